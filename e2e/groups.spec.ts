import type { Page } from '@playwright/test';
import { expect, loadSampleList, navigateTo, test } from './support';

async function selectGroupAction(page: Page, action: string): Promise<void> {
  await page.getByRole('button', { name: 'Actions for Clients' }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

test.beforeEach(async ({ page }) => {
  await navigateTo(page, 'Groups', { listId: await loadSampleList(page, 20) });
});

test('a new group is listed with no contacts', async ({ page }) => {
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByLabel('Group name').fill('Board');
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(
    page.getByRole('button', { name: 'Board 0 contacts' }),
  ).toBeVisible();
});

test('a group cannot take the name of another', async ({ page }) => {
  await selectGroupAction(page, 'Rename');
  await page.getByLabel('Group name').fill('suppliers');
  await page.getByRole('button', { name: 'Rename' }).click();
  await expect(page.getByText('“suppliers” is already in use.')).toBeVisible();
});

test('deleting a group can be undone with its members', async ({ page }) => {
  const row = page.getByRole('button', { name: /^Clients [1-9]\d* contacts/ });
  const expectedText = await row.innerText();
  await selectGroupAction(page, 'Delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toHaveText(expectedText, { useInnerText: true });
});
