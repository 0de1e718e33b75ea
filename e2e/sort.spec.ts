import type { Page } from '@playwright/test';
import {
  addContacts,
  createList,
  dragTouchBy,
  expect,
  expectRows,
  openApp,
  test,
} from './support';
import { pressButton, writeRecords } from './support/contacts';
import { addSortLevel, pickMenuItem } from './support/search';

const NAME_ORDER = ['Eve Abara', 'Bo Bell', 'Al Chen'];
const TIER_ORDER = ['Al Chen', 'Bo Bell', 'Eve Abara'];

test.beforeEach(async ({ page }) => {
  const listId = await createList(page);
  const choices = ['A', 'B', 'C'];
  await writeRecords(page, [
    {
      type: 'custom_field',
      id: 'tier',
      payload: { listId, name: 'Tier', type: 'single', choices, order: 0 },
    },
  ]);
  await addContacts(page, listId, [
    { givenName: 'Bo', familyName: 'Bell', custom: { tier: 'B' } },
    { givenName: 'Al', familyName: 'Chen', custom: { tier: 'A' } },
    { givenName: 'Eve', familyName: 'Abara' },
  ]);
  await expectRows(page, NAME_ORDER);
  await pressButton(page, 'Sort');
});

async function sortByTier(page: Page): Promise<void> {
  await pressButton(page, 'Sort by Name');
  await pickMenuItem(page, 'Tier');
}

async function closeEditor(page: Page): Promise<void> {
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Acceptance 3: a multi-level sort puts A, then B, then the empty value', async ({
  page,
}) => {
  await sortByTier(page);
  await addSortLevel(page, 'Last name');
  await pressButton(page, 'Last name: A to Z');
  await expect(
    page.getByRole('button', { name: 'Last name: Z to A' }),
  ).toBeVisible();
  await closeEditor(page);
  await expectRows(page, TIER_ORDER);
});

test('a reversed level keeps the empty value last', async ({ page }) => {
  await sortByTier(page);
  await pressButton(page, 'Tier: A to Z');
  await closeEditor(page);
  await expectRows(page, ['Bo Bell', 'Al Chen', 'Eve Abara']);
});

test('dragging a level to the top makes it the primary sort', async ({
  page,
}) => {
  await addSortLevel(page, 'Tier');
  const handle = page.getByRole('button', { name: 'Reorder Tier' });
  await handle.click({ trial: true });
  await dragTouchBy(handle, { y: -60 });
  await expect(
    page.getByRole('button', { name: 'Sort by Tier' }),
  ).toBeVisible();
  await closeEditor(page);
  await expectRows(page, TIER_ORDER);
});

test('removing the first level promotes the second', async ({ page }) => {
  await addSortLevel(page, 'Tier');
  await pressButton(page, 'Remove Name');
  await closeEditor(page);
  await expectRows(page, TIER_ORDER);
});

test('a sixth level cannot be added', async ({ page }) => {
  for (const label of ['Tier', 'Company', 'City', 'Created']) {
    await addSortLevel(page, label);
  }
  await expect(page.getByRole('button', { name: 'Add level' })).toBeDisabled();
});

test('Reset returns to the sort by name', async ({ page }) => {
  await sortByTier(page);
  await pressButton(page, 'Reset');
  await closeEditor(page);
  await expectRows(page, NAME_ORDER);
});

test('the sort survives a restart', async ({ page }) => {
  await sortByTier(page);
  await closeEditor(page);
  await expectRows(page, TIER_ORDER);
  await openApp(page);
  await page.getByRole('button', { name: /^Work/ }).click();
  await expectRows(page, TIER_ORDER);
});
