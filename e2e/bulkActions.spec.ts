import type { Page } from '@playwright/test';
import {
  addContacts,
  createList,
  expect,
  expectRows,
  getMarkBox,
  getRow,
  runTableAction,
  test,
} from './support';
import { writeRecords } from './support/contacts';

const ACME_NAMES = ['Priya Anand', 'Farah Demir'];
const ALL_NAMES = ['Priya Anand', 'Marcus Bell', 'Farah Demir'];

test.use({ widthClass: 'desktop' });

async function searchFor(
  page: Page,
  text: string,
  expectedNames: string[],
): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search' }).fill(text);
  await expectRows(page, expectedNames);
}

async function addToNewGroup(page: Page): Promise<void> {
  await runTableAction(page, 'Add to group');
  await expect(page.getByText('Add 2 contacts to')).toBeVisible();
  await page.getByRole('button', { name: 'New group…' }).click();
  await page.getByLabel('Group name').fill('Board');
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByText('Added 2 contacts to “Board”')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  const listId = await createList(page);
  await writeRecords(page, [
    {
      type: 'custom_field',
      id: 'boat',
      payload: {
        listId,
        name: 'Boat',
        type: 'text',
        choices: [],
        order: 0,
      },
    },
  ]);
  await addContacts(page, listId, [
    { givenName: 'Priya', familyName: 'Anand', company: 'Acme' },
    { givenName: 'Marcus', familyName: 'Bell' },
    { givenName: 'Farah', familyName: 'Demir', company: 'Acme' },
  ]);
  await searchFor(page, 'acme', ACME_NAMES);
});

test('Add to group takes the contacts showing and keeps the search', async ({
  page,
}) => {
  await addToNewGroup(page);
  await expect(page.getByRole('searchbox', { name: 'Search' })).toHaveValue(
    'acme',
  );
  await expectRows(page, ACME_NAMES);
});

test('Remove from group counts only members', async ({ page }) => {
  await addToNewGroup(page);
  await searchFor(page, '', ALL_NAMES);
  await runTableAction(page, 'Remove from group');
  await page.getByRole('dialog').getByRole('button', { name: 'Board' }).click();
  await expect(page.getByText('Removed 2 contacts from “Board”')).toBeVisible();
});

test('Set field names the count, sets the value and can be undone', async ({
  page,
}) => {
  await runTableAction(page, 'Set field…');
  await page.getByRole('textbox', { name: 'Boat' }).fill('Kestrel');
  await page.getByRole('button', { name: 'Set for 2 contacts' }).click();
  await expect(getRow(page, 'Farah Demir')).toContainText('Kestrel');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getRow(page, 'Farah Demir')).not.toContainText('Kestrel');
});

test('Delete names the count, takes only the contacts showing and can be undone', async ({
  page,
}) => {
  await runTableAction(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete 2 contacts?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await searchFor(page, '', ['Marcus Bell']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expectRows(page, ALL_NAMES);
});

test('Mark all showing leaves hidden contacts unmarked', async ({ page }) => {
  await runTableAction(page, 'Mark all showing');
  await expect(getMarkBox(page, 'Farah Demir')).toBeChecked();
  await searchFor(page, '', ALL_NAMES);
  await expect(getMarkBox(page, 'Marcus Bell')).not.toBeChecked();
});

test('Unmark all clears hidden marks too', async ({ page }) => {
  await runTableAction(page, 'Mark all showing');
  await expect(getMarkBox(page, 'Farah Demir')).toBeChecked();
  await searchFor(page, 'bell', ['Marcus Bell']);
  await runTableAction(page, 'Unmark all');
  await searchFor(page, '', ALL_NAMES);
  await expect(getMarkBox(page, 'Farah Demir')).not.toBeChecked();
});
