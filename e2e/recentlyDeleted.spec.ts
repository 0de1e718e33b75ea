import {
  addContacts,
  createList,
  expect,
  expectRows,
  getRowButton,
  runTableAction,
  test,
} from './support';
import { writeRecords } from './support/contacts';

test.use({ widthClass: 'desktop' });

test.beforeEach(async ({ page }) => {
  const listId = await createList(page);
  await writeRecords(page, [
    {
      type: 'group',
      id: 'clients',
      payload: { listId, name: 'Clients' },
    },
  ]);
  await addContacts(page, listId, [
    { givenName: 'Priya', familyName: 'Anand', groupIds: ['clients'] },
    { givenName: 'Marcus', familyName: 'Bell' },
  ]);
  await getRowButton(page, 'Priya Anand').click();
  await page.getByRole('button', { name: 'Contact actions' }).click();
  await page.getByRole('menuitem', { name: 'Delete contact' }).click();
  await expectRows(page, ['Marcus Bell']);
  await runTableAction(page, 'Recently deleted');
});

test('Acceptance 8: a restored contact returns with its group memberships', async ({
  page,
}) => {
  await expect(page.getByText(/\d{4} · 30 days left/)).toBeVisible();
  await page.getByRole('button', { name: 'Restore Priya Anand' }).click();
  await expect(page.getByText('Restored Priya Anand')).toBeVisible();
  await page.getByRole('button', { name: 'Back to contacts' }).click();
  await page.getByRole('button', { name: 'Group: All' }).click();
  await page.getByRole('menuitem', { name: 'Clients' }).click();
  await expectRows(page, ['Priya Anand']);
});

test('a contact is deleted permanently after a confirmation', async ({
  page,
}) => {
  await page
    .getByRole('button', { name: 'Delete Priya Anand permanently' })
    .click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByText('Nothing deleted lately')).toBeVisible();
});

test('emptying Recently deleted keeps the other contacts', async ({ page }) => {
  await page
    .getByRole('button', { name: 'Actions for all deleted contacts' })
    .click();
  await page.getByRole('menuitem', { name: 'Delete all permanently' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByText('Deleted 1 contact permanently')).toBeVisible();
  await page.getByRole('button', { name: 'Back to contacts' }).click();
  await expectRows(page, ['Marcus Bell']);
});
