import type { Page } from '@playwright/test';
import { expect, loadSampleList, openApp, setSwitches, test } from './support';

async function openListPicker(page: Page): Promise<void> {
  await loadSampleList(page, 20);
  await openApp(page);
}

async function selectListAction(page: Page, action: string): Promise<void> {
  await page.getByRole('button', { name: 'Actions for Work' }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

function getListRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name} 20 contacts`) });
}

test('a name over 60 characters is refused beside the field', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'New list', exact: true }).click();
  await page.getByLabel('List name').fill('a'.repeat(61));
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
});

test('a full disk shows the cause and keeps the typed name', async ({
  page,
}) => {
  await setSwitches(page, { isDiskFull: true });
  await page.getByRole('button', { name: 'New list', exact: true }).click();
  await page.getByLabel('List name').fill('Work');
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByText(/out of storage/)).toBeVisible();
  await expect(page.getByLabel('List name')).toHaveValue('Work');
});

test('a list is renamed', async ({ page }) => {
  await openListPicker(page);
  await selectListAction(page, 'Rename');
  await page.getByLabel('List name').fill('Clients');
  await page.getByRole('button', { name: 'Rename' }).click();
  await expect(getListRow(page, 'Clients')).toBeVisible();
});

test('a list is duplicated with its contacts', async ({ page }) => {
  await openListPicker(page);
  await selectListAction(page, 'Duplicate');
  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(getListRow(page, 'Work copy')).toBeVisible();
});

test('a deleted list is restored after a restart', async ({ page }) => {
  await openListPicker(page);
  await selectListAction(page, 'Delete');
  await expect(page.getByText('It has 20 contacts.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('20 contacts · 30 days left')).toBeVisible();
  await openApp(page);
  await page
    .getByRole('button', { name: 'Actions for deleted list Work' })
    .click();
  await page.getByRole('menuitem', { name: 'Restore' }).click();
  await expect(getListRow(page, 'Work')).toBeVisible();
});
