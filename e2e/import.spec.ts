import type { Page } from '@playwright/test';
import {
  createList,
  expect,
  expectRows,
  getColumnHeader,
  getRow,
  getRowButton,
  getSystemLog,
  navigateTo,
  openApp,
  runTableAction,
  setSwitches,
  test,
} from './support';
import {
  getTextbox,
  openEditor,
  pressButton,
  saveEditor,
} from './support/contacts';
import {
  ARCHIVE_PATH,
  chooseImportFile,
  createLargeCsvFile,
  createTextFile,
  getFixturePath,
  mapColumn,
  startImport,
} from './support/import';
import { addCondition } from './support/search';

test.use({ widthClass: 'desktop' });

async function openImport(page: Page): Promise<void> {
  await createList(page);
  await runTableAction(page, 'Import');
}

async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

function importAllContacts(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: 'Import all device contacts' })
    .click();
}

test('a newcomer imports a file, searches, sorts and edits, and a restart keeps everything', async ({
  page,
}) => {
  await pressButton(page, 'New list');
  await getTextbox(page, 'List name').fill('Work');
  await pressButton(page, 'Create');
  await runTableAction(page, 'Import');
  await chooseImportFile(page, getFixturePath('duplicate-candidates.vcf'));
  await startImport(page);
  await expectHeading(page, '6 contacts added');
  await pressButton(page, 'Show contacts');

  const searchBox = page.getByRole('searchbox', { name: 'Search' });
  await searchBox.fill('tallis');
  await expectRows(page, ['R. Tallis', 'Renée Tallis']);
  await searchBox.fill('ing');
  await expectRows(page, ['Alder Plumbing', 'Birch Roofing']);
  await getColumnHeader(page, 'Name').click();
  await expectRows(page, ['Birch Roofing', 'Alder Plumbing']);

  await getRowButton(page, 'Birch Roofing').click();
  await openEditor(page);
  await getTextbox(page, 'Company').fill('Cedar Roofing');
  await saveEditor(page);

  await openApp(page);
  await page.getByRole('button', { name: /^Work/ }).click();
  await searchBox.fill('');
  await expectRows(page, [
    'R. Tallis',
    'Renée Tallis',
    'Cedar Roofing',
    'Wren Askew',
    'wren askew',
    'Alder Plumbing',
  ]);
});

test('Acceptance 11: denied access to contacts is explained, with "Open settings"', async ({
  page,
}) => {
  await openImport(page);
  await setSwitches(page, { contactsAccess: 'denied' });
  await importAllContacts(page);

  await expectHeading(page, 'Kithbook can’t see your contacts');
  await pressButton(page, 'Open settings');
  await expect
    .poll(async () => (await getSystemLog(page)).openedSettingsCount)
    .toBe(1);
});

test('picking people needs no permission, and "Import all" then skips them', async ({
  page,
}) => {
  await openImport(page);
  await setSwitches(page, { contactsAccess: 'denied' });
  await page.getByRole('button', { name: 'Pick people' }).click();
  await expectHeading(page, '3 contacts added');
  await pressButton(page, 'Show contacts');

  await setSwitches(page, { contactsAccess: 'granted' });
  await runTableAction(page, 'Import');
  await importAllContacts(page);
  await expectHeading(page, '5 contacts added');
  await expectHeading(page, 'Skipped: already imported from this device · 3');
});

test('limited access imports the shared contacts and offers the settings', async ({
  page,
}) => {
  await openImport(page);
  await setSwitches(page, { contactsAccess: 'limited' });
  await importAllContacts(page);

  await expectHeading(page, '4 contacts added');
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
});

test('a restricted picker says so and offers full access', async ({ page }) => {
  await createList(page);
  await setSwitches(page, { isContactPickerRestricted: true });
  await runTableAction(page, 'Import');

  await expect(page.getByText('On this version of Android')).toBeVisible();
  await pressButton(page, 'Import all');
  await expectHeading(page, '8 contacts added');
});

test('CSV columns, field types and the date order follow the mapping', async ({
  page,
}) => {
  await openImport(page);
  await chooseImportFile(
    page,
    createTextFile(
      'Choir.csv',
      'Singer;Dues;DOB;Secret\nAda Reed;$1,200;3/4/1984;hidden',
    ),
  );
  await expect(
    page.getByRole('button', { name: 'Import 1 row' }),
  ).toBeDisabled();

  await mapColumn(page, 'Singer', 'Full name');
  await mapColumn(page, 'Dues', 'Number');
  await mapColumn(page, 'Secret', 'Don’t import');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await startImport(page);
  await pressButton(page, 'Show contacts');

  const row = getRow(page, 'Ada Reed');
  await expect(row.getByText('1,200', { exact: true })).toBeVisible();
  await expect(row).toContainText('Apr 3, 1984');
  await expect(row).not.toContainText('hidden');
});

test('undecodable bytes offer the encoding menu, Western European first', async ({
  page,
}) => {
  await openImport(page);
  await chooseImportFile(
    page,
    getFixturePath('outlook-desktop-windows-1252.csv'),
  );
  await expect(
    page.getByText('Some characters couldn’t be read'),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Encoding' }).click();
  const firstItem = page.getByRole('menu').getByRole('menuitem').first();
  await expect(firstItem).toContainText('Western European (Windows)');
  await firstItem.click();

  await expect(page.getByText('Zoë O’Marrin', { exact: true })).toBeVisible();
  await expect(page.getByText('Some characters couldn’t be read')).toBeHidden();
});

test('a second import of a file skips the identical contacts', async ({
  page,
}) => {
  await createList(page);
  for (const heading of ['2 contacts added', 'No contacts added']) {
    await runTableAction(page, 'Import');
    await chooseImportFile(page, getFixturePath('google-multi-value.csv'));
    await startImport(page);
    await expectHeading(page, heading);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Back' })
      .click();
  }
  await expectRows(page, ['Gannet Freight', 'Marisol Venn']);
});

test("a club's spreadsheet becomes a list that shows who has not paid", async ({
  page,
}) => {
  await pressButton(page, 'Import contacts');
  await chooseImportFile(
    page,
    createTextFile(
      'Members.csv',
      'Rowing Club\n\nMember,Dues,Paid\nAnna Berg,$45,x\nSam Lee,$20,no\nTom Neil,$45,\nTotal,$110,',
    ),
  );
  await mapColumn(page, 'Paid', 'Yes/no');
  await startImport(page);
  await pressButton(page, 'Show contacts');

  await pressButton(page, 'Advanced');
  const condition = await addCondition(page, 'Paid');
  await condition.getByText('No', { exact: true }).click();
  await pressButton(page, 'Show 2 contacts');
  await expectRows(page, ['Sam Lee', 'Tom Neil']);
});

test('Cancel stops a large import, and Undo removes what it added', async ({
  page,
}) => {
  await openImport(page);
  await chooseImportFile(page, createLargeCsvFile());
  await startImport(page);
  await expect(page.getByText('00 of 60,000')).toBeVisible();
  await pressButton(page, 'Cancel');

  await expectHeading(page, 'Import stopped');
  await expect(
    page.getByRole('group', { name: 'Total: 60,000' }),
  ).toBeVisible();
  await pressButton(page, 'Undo import');
  await pressButton(page, 'Done');
  await expect(page.getByText('No contacts yet')).toBeVisible();
});

test('without a list, the import creates one named after the file', async ({
  page,
}) => {
  await navigateTo(page, 'Import', {});
  await chooseImportFile(page, createTextFile('Choir.csv', 'Name\nAda Reed'));
  await startImport(page);
  await pressButton(page, 'Show contacts');

  await expectHeading(page, 'Choir');
  await expectRows(page, ['Ada Reed']);
});

test('an archive becomes a new list, which Undo removes', async ({ page }) => {
  await navigateTo(page, 'Import', {});
  await chooseImportFile(page, ARCHIVE_PATH);
  await expect(
    page.getByRole('heading', { name: 'In the new list' }),
  ).toBeVisible();

  await pressButton(page, 'Undo import');
  await pressButton(page, 'Done');
  await expect(
    page.getByRole('button', { name: 'Actions for deleted list' }),
  ).toBeVisible();
});

test('an Excel workbook is refused with how to save it as CSV', async ({
  page,
}) => {
  await openImport(page);
  await chooseImportFile(
    page,
    createTextFile('Clients.xlsx', 'PK\x03\x04xl/workbook.xml'),
  );
  await expect(page.getByText('choose File, Save As')).toBeVisible();
});
