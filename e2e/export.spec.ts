import type { Page } from '@playwright/test';
import { parseWithIcal } from '../dev/testing/parseWithIcal';
import { createMethodContent } from '../src/domain/method';
import {
  addContacts,
  captureDownload,
  createList,
  expect,
  expectRows,
  getColumnHeader,
  getRow,
  getRowButton,
  navigateTo,
  runTableAction,
  setSwitches,
  test,
} from './support';
import { getCard, pressButton, writeRecords } from './support/contacts';
import {
  addPhoto,
  chooseOption,
  exportFile,
  pauseFileWrites,
} from './support/exports';
import { chooseImportFile } from './support/import';

/** Opens a list with a custom field, a group, photos and one deleted contact. */
async function createWorkList(page: Page): Promise<void> {
  const listId = await createList(page);
  await writeRecords(page, [
    { type: 'group', id: 'clients', payload: { listId, name: 'Clients' } },
    {
      type: 'custom_field',
      id: 'tier',
      payload: {
        listId,
        name: 'Tier',
        type: 'single',
        choices: ['Gold'],
        order: 0,
      },
    },
  ]);
  const [deletedId] = await addContacts(page, listId, [
    { givenName: 'Otto', familyName: 'Venn' },
    {
      givenName: 'Zoë',
      familyName: 'Åberg',
      photoRef: await addPhoto(page, 'teal'),
      custom: { tier: 'Gold' },
      groupIds: ['clients'],
      methods: [createMethodContent('phone', { value: '+1 202 555 0117' })],
    },
    { givenName: 'Mei', familyName: 'Chen', groupIds: ['clients'] },
    { company: 'Northwind', photoRef: await addPhoto(page, 'orange') },
  ]);
  await writeRecords(page, [
    { type: 'contact', id: deletedId, patch: { deletedAt: Date.now() } },
  ]);
  await expectRows(page, ['Zoë Åberg', 'Mei Chen', 'Northwind']);
}

async function importFile(page: Page, buffer: Buffer): Promise<void> {
  await navigateTo(page, 'Import', {});
  await chooseImportFile(page, {
    name: 'Work.kithbook.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

async function exportArchive(page: Page): Promise<Buffer> {
  await runTableAction(page, 'Export');
  await chooseOption(page, 'Full archive');
  const { content } = await exportFile(page);
  await pressButton(page, 'Done');
  return content;
}

test.beforeEach(({ page }) => createWorkList(page));

test('Acceptance 10: an archive imports as a new list with its fields, groups, photos and deleted contact', async ({
  page,
  openDevice,
}) => {
  const archive = await exportArchive(page);
  const newPage = await openDevice();
  await importFile(newPage, archive);
  await pressButton(newPage, 'Show contacts');

  await expectRows(newPage, ['Zoë Åberg', 'Mei Chen', 'Northwind']);
  await expect(getColumnHeader(newPage, 'Tier')).toBeVisible();
  await expect(getRow(newPage, 'Zoë Åberg')).toContainText('Gold');
  for (const name of ['Zoë Åberg', 'Northwind']) {
    await expect(getRow(newPage, name).locator('img')).toHaveCount(1);
  }
  await getRowButton(newPage, 'Mei Chen').click();
  await expect(getCard(newPage)).toContainText('Clients');
  await pressButton(newPage, 'Back');
  await pressButton(newPage, 'Actions');
  await newPage.getByRole('menuitem', { name: /^Recently deleted/ }).click();
  await expect(newPage.getByText('Otto Venn')).toBeVisible();
});

test('a truncated archive is refused with its cause', async ({ page }) => {
  const archive = await exportArchive(page);
  await importFile(page, archive.subarray(0, archive.length / 2));
  await expect(
    page.getByText(/archive is damaged or incomplete/),
  ).toBeVisible();
});

test('a vCard export has the contacts that show, in their order', async ({
  page,
}) => {
  await getColumnHeader(page, 'Name').click();
  await page.getByRole('searchbox').fill('n');
  await expectRows(page, ['Northwind', 'Mei Chen']);
  await runTableAction(page, 'Export');
  await expect(page.getByText('2 contacts in Work')).toBeVisible();
  const { name, content } = await exportFile(page);

  expect(name).toMatch(/^Work \d{4}-\d\d-\d\d\.vcf$/);
  expect(
    parseWithIcal(content.toString()).map(card =>
      card.getFirstPropertyValue('fn'),
    ),
  ).toEqual(['Northwind', 'Mei Chen']);
  await expect(page.getByText('2 contacts exported')).toBeVisible();
});

test('a CSV export can have only the visible columns', async ({ page }) => {
  await runTableAction(page, 'Export');
  await chooseOption(page, 'CSV');
  await chooseOption(page, 'Visible columns');
  const { content } = await exportFile(page);
  expect(content.toString().split('\r\n').slice(0, 2)).toEqual([
    '\ufeffName,Tier,Company,Phone,E-mail,City',
    "Zoë Åberg,Gold,,'+1 202 555 0117,,",
  ]);
});

test('an empty view offers to clear the filters', async ({ page }) => {
  await page.getByRole('searchbox').fill('zanzibar');
  await expect(page.getByText('No contacts match')).toBeVisible();
  await runTableAction(page, 'Export');
  await expect(
    page.getByRole('button', { name: 'Export vCard' }),
  ).toBeDisabled();
  await pressButton(page, 'Clear filters');
  await expect(page.getByText('3 contacts in Work')).toBeVisible();
});

test('a file can be shared after the share sheet was closed', async ({
  page,
}) => {
  await setSwitches(page, { cancelsOutput: true });
  await runTableAction(page, 'Export');
  await pressButton(page, 'Export vCard');
  await expect(page.getByText('Your file is ready')).toBeVisible();
  await setSwitches(page, { cancelsOutput: false });
  await captureDownload(page, () => pressButton(page, 'Share or save'));
  await expect(page.getByText('3 contacts exported')).toBeVisible();
});

test('Cancel returns to the formats', async ({ page }) => {
  await runTableAction(page, 'Export');
  const resumeWrites = await pauseFileWrites(page);
  await pressButton(page, 'Export vCard');
  await pressButton(page, 'Cancel');
  await resumeWrites();
  await expect(
    page.getByRole('button', { name: 'Export vCard' }),
  ).toBeEnabled();
});

test('an export that failed on a full disk can be retried', async ({
  page,
}) => {
  await runTableAction(page, 'Export');
  await setSwitches(page, { isDiskFull: true });
  await pressButton(page, 'Export vCard');
  await expect(page.getByText(/enough storage for the file/)).toBeVisible();
  await setSwitches(page, { isDiskFull: false });
  await captureDownload(page, () => pressButton(page, 'Try again'));
  await expect(page.getByText('3 contacts exported')).toBeVisible();
});
