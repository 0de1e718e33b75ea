import { expect, loadSampleList, openApp, test } from './support';

test('keeps the database across a restart', async ({ page }) => {
  await loadSampleList(page, 20);

  await openApp(page);

  await expect(page.getByText('20 contacts').first()).toBeVisible();
});

test('keeps the document directory across a restart', async ({ page }) => {
  await page.evaluate(async () => {
    const { files } = window.kithbookDev.services.adapters;
    await files.writeFile(`${files.documentDirectory}/note`, btoa('first '));
    await files.appendFile(`${files.documentDirectory}/note`, btoa('second'));
  });

  await openApp(page);

  const text = await page.evaluate(async () => {
    const { files } = window.kithbookDev.services.adapters;
    return atob(await files.readChunk(`${files.documentDirectory}/note`, 3, 6));
  });
  expect(text).toBe('st sec');
});
