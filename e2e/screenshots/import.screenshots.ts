import type { Page } from '@playwright/test';
import {
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  navigateTo,
  setSwitches,
  test,
} from '../support';
import {
  ARCHIVE_PATH,
  chooseImportFile,
  createLargeCsvFile,
  createTextFile,
  getFixturePath,
  mapColumn,
  startImport,
} from '../support/import';

const CLIENTS_CSV = `Clients, spring 2027

First name,Surname,Company,Mobile,E-mail,Date of birth,Tier,Balance,Tags,Fax
Amara,Abara,Northwind Studio,(512) 555-0142,amara@example.com,3/4/1984,Gold,"$1,250.00",Clients; Holiday cards,
Jonas,Åberg,Fjord Analytics,(512) 555-0188,jonas@fjord,11/23/1979,Silver,$80.50,Clients,
Priya,Anand,Acme Freight,(512) 555-0119,priya@example.com,6/14,Gold,on request,Suppliers,
,,,(512) 555-0163,,,,,,
Marcus,Bell,Harbor Dental,(512) 555-0170,marcus@example.com,2/9/1991,Trial,$0,,`;

async function openImport(page: Page): Promise<void> {
  await navigateTo(page, 'Import', { listId: await createList(page) });
  await expect(page.getByText('Into Work')).toBeVisible();
}

async function captureWithText(
  page: Page,
  text: string,
  name: string,
): Promise<void> {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `import-${name}`);
}

describeEachWidth(() => {
  test('import from the device', async ({ page }) => {
    await openImport(page);
    await captureScreen(page, 'import-sources');

    await setSwitches(page, {
      contactsAccess: 'denied',
      isContactPickerRestricted: true,
    });
    await page
      .getByRole('button', { name: 'Import all device contacts' })
      .click();
    await captureWithText(page, 'Open settings', 'denied');

    await page.getByRole('button', { name: 'Back' }).last().click();
    await captureWithText(
      page,
      'On this version of Android',
      'restricted-picker',
    );

    await setSwitches(page, { contactsAccess: 'limited' });
    await page
      .getByRole('button', { name: 'Import all device contacts' })
      .click();
    await captureWithText(page, '4 contacts added', 'limited');
  });

  test('import a CSV file', async ({ page }) => {
    await openImport(page);
    await chooseImportFile(page, createTextFile('Clients.csv', CLIENTS_CSV));
    await captureWithText(page, 'Match columns', 'mapping');

    await mapColumn(page, 'Balance', 'Number');
    await page.getByText('Preview').scrollIntoViewIfNeeded();
    await captureScreen(page, 'import-mapping-dates');

    await page.getByRole('button', { name: 'Tier: ' }).click();
    await captureWithText(page, 'Single choice', 'mapping-menu');
    await page.getByRole('menu').getByText('Single choice').click();
    await page.getByRole('menu').waitFor({ state: 'detached' });

    await startImport(page);
    await captureWithText(page, '4 contacts added', 'summary');

    await page.getByRole('button', { name: 'Undo import' }).click();
    await captureWithText(page, 'Import undone', 'undone');
  });

  test('import other files', async ({ page }) => {
    await openImport(page);
    await chooseImportFile(page, getFixturePath('diacritics-sort-search.vcf'));
    await captureWithText(page, 'vCard · 11 cards', 'preview');

    await setSwitches(page, { isDiskFull: true });
    await startImport(page);
    await captureWithText(page, 'out of storage', 'failed');
    await setSwitches(page, { isDiskFull: false });

    await page.getByRole('button', { name: 'Import something else' }).click();
    await chooseImportFile(
      page,
      getFixturePath('outlook-desktop-windows-1252.csv'),
    );
    await captureWithText(page, 'Some characters couldn’t be read', 'encoding');

    await page.getByRole('button', { name: 'Back' }).last().click();
    await chooseImportFile(
      page,
      createTextFile('Clients.xlsx', 'PK\x03\x04xl/workbook.xml'),
    );
    await captureWithText(page, 'Excel workbook', 'refused');
  });

  test('import an archive', async ({ page }) => {
    await navigateTo(page, 'Import', {});
    await chooseImportFile(page, ARCHIVE_PATH);
    await captureWithText(page, 'In the new list', 'archive');
  });

  test('cancel a large import', async ({ page }) => {
    await openImport(page);
    await chooseImportFile(page, createLargeCsvFile());
    await startImport(page);
    await captureWithText(page, '00 of 60,000', 'progress');

    await page.getByRole('button', { name: 'Cancel' }).click();
    await captureWithText(page, 'Import stopped', 'cancelled');
  });
});
