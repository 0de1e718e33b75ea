import { expect, type Locator, type Page } from '@playwright/test';
import type { ConditionSet } from '../../src/domain/view';
import { pressButton, writeRecords } from './contacts';

export async function pickMenuItem(page: Page, name: string): Promise<void> {
  const item = page.getByRole('menuitem', { name, exact: true });
  await item.click();
  await expect(item).toBeHidden();
}

export function getConditionGroup(page: Page, position: number): Locator {
  return page.getByRole('group', { name: `Condition ${position}` });
}

/** Adds a condition in the open advanced search, and returns its group of controls. */
export async function addCondition(
  page: Page,
  fieldLabel: string,
  operatorLabel?: string,
): Promise<Locator> {
  const groups = page.getByRole('group', { name: /^Condition \d+$/ });
  await expect(
    page.getByRole('button', { name: 'Add condition' }),
  ).toBeVisible();
  const condition = getConditionGroup(page, (await groups.count()) + 1);
  await pressButton(page, 'Add condition');
  await pickMenuItem(page, fieldLabel);
  if (operatorLabel) {
    await condition.getByRole('button', { name: /^Comparison/ }).click();
    await pickMenuItem(page, operatorLabel);
  }
  return condition;
}

/** Adds a level in the open sort editor. */
export async function addSortLevel(
  page: Page,
  fieldLabel: string,
): Promise<void> {
  await pressButton(page, 'Add level');
  await pickMenuItem(page, fieldLabel);
}

export function writeSavedSearch(
  page: Page,
  listId: string,
  name: string,
  conditionSet: ConditionSet,
): Promise<void> {
  const payload = { listId, name, ...conditionSet };
  return writeRecords(page, [{ type: 'saved_search', id: name, payload }]);
}
