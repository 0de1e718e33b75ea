import type { Page } from '@playwright/test';
import {
  createLabelContact,
  VARIED_CONTACTS,
} from '../../dev/testing/labels/labelContacts';
import {
  addContacts,
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  loadSampleList,
  navigateTo,
  test,
} from '../support';
import { pressButton } from '../support/contacts';
import { generatePdf, getLabelPosition } from '../support/labels';

/** Opens the sheet of the row `rowName`, captures it and closes it. */
async function captureSheet(
  page: Page,
  rowName: string,
  state: string,
): Promise<void> {
  await page.getByRole('button', { name: rowName }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen(page, `labels-${state}`);
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

describeEachWidth(widthClass => {
  test('labels of the sample list', async ({ page }) => {
    await navigateTo(page, 'Labels', { listId: await loadSampleList(page) });
    await getLabelPosition(page, 4).click();
    await captureScreen(page, 'labels-preview');
    if (widthClass !== 'desktop') {
      await captureSheet(page, 'Name and address', 'format');
    }
    await captureSheet(page, 'Printer alignment', 'alignment');
    await captureSheet(page, 'skipped: no address', 'skipped');
    await generatePdf(page);
    await captureScreen(page, 'labels-ready');
    await pressButton(page, 'Print');
    await expect(page.getByText('Did the labels print?')).toBeVisible();
    await captureScreen(page, 'labels-printed');
  });

  test('labels with long and foreign text', async ({ page }) => {
    const listId = await createList(page);
    await addContacts(page, listId, VARIED_CONTACTS);
    await navigateTo(page, 'Labels', { listId });
    await pressButton(page, 'Zoom in');
    await captureScreen(page, 'labels-zoomed');
    await captureSheet(page, 'cut short to fit', 'truncated');
    await captureSheet(page, 'letters that can’t print', 'unprintable');
    await pressButton(page, 'Zoom out');
    await page.getByRole('radio', { name: /^10 per sheet/ }).click();
    await pressButton(page, 'Next sheet');
    await captureScreen(page, 'labels-last-sheet');
  });

  test('labels without contacts or addresses', async ({ page }) => {
    const listId = await createList(page);
    await navigateTo(page, 'Labels', { listId });
    await expect(page.getByText('No contacts showing')).toBeVisible();
    await captureScreen(page, 'labels-empty');
    await addContacts(page, listId, [createLabelContact('Mei Chen', null)]);
    await expect(page.getByText('No addresses to print')).toBeVisible();
    await captureScreen(page, 'labels-no-addresses');
  });

  test('labels while a long view is checked', async ({ page }) => {
    const listId = await loadSampleList(page, 1500);
    await page.evaluate(() => {
      const { database } = window.kithbookDev.services;
      const read = database.read.bind(database);
      database.read = callback =>
        document.querySelector('[aria-label="Checking addresses"]')
          ? new Promise(() => {})
          : read(callback);
    });
    await navigateTo(page, 'Labels', { listId });
    await expect(page.getByLabel('Checking addresses')).toBeVisible();
    await captureScreen(page, 'labels-checking');
  });

  test('labels while the PDF is written', async ({ page }) => {
    await navigateTo(page, 'Labels', {
      listId: await loadSampleList(page, 20),
    });
    await page.evaluate(() => {
      window.kithbookDev.services.adapters.files.appendFile = () =>
        new Promise(() => {});
    });
    await pressButton(page, 'Generate PDF');
    await expect(page.getByText('Making the PDF')).toBeVisible();
    await captureScreen(page, 'labels-generating');
  });

  test('labels while the font loads, and when it fails', async ({ page }) => {
    const listId = await loadSampleList(page, 20);
    await page.evaluate(() => {
      window.kithbookDev.services.adapters.labelFont.readFont = () =>
        new Promise((_, reject) =>
          window.addEventListener('failFontRead', () =>
            reject(new Error('EIO')),
          ),
        );
    });
    await navigateTo(page, 'Labels', { listId });
    await expect(page.getByText('checking 20 contacts')).toBeVisible();
    await captureScreen(page, 'labels-loading');
    await page.evaluate(() => window.dispatchEvent(new Event('failFontRead')));
    await expect(page.getByText('Couldn’t prepare the labels')).toBeVisible();
    await captureScreen(page, 'labels-error');
  });
});
