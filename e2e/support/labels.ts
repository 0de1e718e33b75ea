import { expect, type Locator, type Page } from '@playwright/test';

export function getLabelPosition(page: Page, position: number): Locator {
  return page.getByRole('radio', { name: `Position ${position}:` });
}

/** Presses Generate and returns the sheet that reports the PDF. */
export async function generatePdf(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Generate PDF' }).click();
  const report = page.getByRole('dialog', { name: 'Your PDF is ready' });
  await expect(report.getByText('Print at 100%')).toBeVisible();
  return report;
}
