import type { Page } from '@playwright/test';
import { TestAccount } from '../dev/testing/sync/TestAccount';
import {
  addContacts,
  expect,
  expectRows,
  getRowButton,
  getRowNames,
  loadSampleList,
  navigateTo,
  test,
} from './support';
import {
  getCard,
  getTextbox,
  openEditor,
  openNewCard,
  saveEditor,
  writeRecords,
} from './support/contacts';
import { restartSignedIn } from './support/session';

let otherPage: Page;

test.beforeEach(async ({ page, openDevice, goServer }) => {
  const { session } = await TestAccount.signIn(goServer);
  otherPage = await openDevice();
  await restartSignedIn(page, session);
  await restartSignedIn(otherPage, session);
});

/** Opens the card of a new contact on both devices. */
async function openSharedCard(page: Page): Promise<string> {
  const { contactId } = await openNewCard(otherPage);
  await page.getByRole('button', { name: /^Work/ }).click();
  await getRowButton(page, 'Priya Anand').click();
  await expect(getCard(page)).toContainText('Priya Anand');
  return contactId;
}

test('a remote edit and its photo appear on the open card', async ({
  page,
}) => {
  const id = await openSharedCard(page);

  const photoRef = await otherPage.evaluate(
    base64 => window.kithbookDev.services.photos.addImageBytes(base64),
    (await otherPage.screenshot()).toString('base64'),
  );
  await writeRecords(otherPage, [
    { type: 'contact', id, patch: { company: 'Acme', photoRef } },
  ]);

  await expect(getCard(page)).toContainText('Acme');
  await expect(getCard(page).locator('img')).toBeAttached();
});

test('a remote edit leaves an open draft alone, and survives its save', async ({
  page,
}) => {
  const id = await openSharedCard(page);
  await openEditor(page);
  await getTextbox(page, 'First name').fill('Pri');

  await writeRecords(otherPage, [
    { type: 'contact', id, patch: { company: 'Acme' } },
  ]);

  await expect(page.getByText('Acme').first()).toBeAttached();
  await expect(getTextbox(page, 'First name')).toHaveValue('Pri');
  await saveEditor(page);
  await expect(getCard(otherPage)).toContainText('Pri Anand');
  await expect(getCard(otherPage)).toContainText('Acme');
});

test('a remote contact appears in the open table without moving its rows', async ({
  page,
}) => {
  const listId = await loadSampleList(otherPage, 300);
  await addContacts(otherPage, listId, [{ familyName: 'Maa' }]);
  await expect(page.getByText('301 contacts')).toBeVisible({ timeout: 60_000 });
  await navigateTo(page, 'Table', { listId });
  await page.getByRole('slider').getByText('M').click();
  await expect.poll(async () => (await getRowNames(page))[0]).toBe('Maa');
  await expect(page.getByTestId('skeleton-row')).toHaveCount(0);
  const names = await getRowNames(page);

  await addContacts(otherPage, listId, [{ familyName: 'Aaa' }]);

  await expect(page.getByText('302 contacts').last()).toBeVisible();
  await expectRows(page, names);
});
