import type { Page } from '@playwright/test';
import { addContacts, createList, expect, navigateTo, test } from './support';
import { writeRecords } from './support/contacts';

/** Opens the editor of the text field "Tier", whose values are "1", "1" and "Gold". */
async function openTierEditor(page: Page): Promise<void> {
  const listId = await createList(page);
  await writeRecords(page, [
    {
      type: 'custom_field',
      id: 'tier',
      payload: {
        listId,
        name: 'Tier',
        type: 'text',
        choices: [],
        order: 0,
      },
    },
  ]);
  await addContacts(
    page,
    listId,
    ['1', '1', 'Gold'].map(tier => ({ givenName: 'Priya', custom: { tier } })),
  );
  await navigateTo(page, 'CustomFields', { listId });
  await page.getByRole('button', { name: 'Tier Text' }).click();
}

test.beforeEach(({ page }) => openTierEditor(page));

test('changing the type warns with the number of values that are cleared', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Number' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('1 value can’t be converted')).toBeVisible();
  await page.getByRole('button', { name: 'Change field' }).click();
  await expect(page.getByRole('button', { name: 'Tier Number' })).toBeVisible();
});

test('a text field that becomes a choice keeps its values as choices', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Single choice' }).click();
  await expect(page.getByRole('textbox', { name: 'Choice 2' })).toHaveValue(
    'Gold',
  );
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Single choice · 1, Gold')).toBeVisible();
});

test('deleting a field warns with its count and can be undone', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Delete field' }).click();
  await expect(page.getByText('3 values will be lost.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No custom fields yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'Tier Text' })).toBeVisible();
});

test('Cancel asks before it discards a change', async ({ page }) => {
  await page.getByLabel('Field name').fill('Level');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Field name')).toHaveValue('Level');
});
