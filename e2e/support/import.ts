import type { Page } from '@playwright/test';
import path from 'node:path';
import { chooseFile } from './files';

type PickerFile = Parameters<typeof chooseFile>[1];

export const ARCHIVE_PATH = path.resolve(
  __dirname,
  '../../src/usecases/archive/fixtures/version1.kithbook.zip',
);

export function getFixturePath(fileName: string): string {
  return path.resolve(__dirname, '../../src/formats/fixtures', fileName);
}

export function createTextFile(
  name: string,
  content: string | Buffer,
): PickerFile {
  return {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
}

/** Returns a CSV file that takes several seconds to import. */
export function createLargeCsvFile(): PickerFile {
  const rows = Array.from(
    { length: 60_000 },
    (_, index) => `Member,No${index},member${index}@example.com`,
  );
  return createTextFile(
    'Members.csv',
    ['First name,Last name,E-mail', ...rows].join('\n'),
  );
}

/** Answers the Import screen's file source with `file`. */
export function chooseImportFile(page: Page, file: PickerFile): Promise<void> {
  return chooseFile(page, file, () =>
    page.getByRole('button', { name: /^File \(vCard/ }).click(),
  );
}

export function startImport(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /^Import [\d,]+ (row|card)/ })
    .click();
}

/** Picks `target` in the menu of the CSV column `header`. */
export async function mapColumn(
  page: Page,
  header: string,
  target: string,
): Promise<void> {
  await page.getByRole('button', { name: `${header}: ` }).click();
  await page.getByRole('menu').getByText(target, { exact: true }).click();
  await page.getByRole('menu').waitFor({ state: 'detached' });
}
