import type { Page } from '@playwright/test';
import {
  addContacts,
  createList,
  expect,
  expectRows,
  getRowButton,
  getRowNames,
  getRowScroller,
} from '.';

export const ALL_NAMES = [
  'Priya Anand',
  'Marcus Bell',
  'Mei Chen',
  'Owen Davies',
];

export async function createSmallList(page: Page): Promise<string> {
  const listId = await createList(page);
  await addContacts(page, listId, [
    { givenName: 'Priya', familyName: 'Anand', company: 'Zenith' },
    { givenName: 'Marcus', familyName: 'Bell', company: 'Acme' },
    { givenName: 'Mei', familyName: 'Chen', notesRich: 'Met in **Lisbon**' },
    { givenName: 'Owen', familyName: 'Davies', company: 'Larch' },
  ]);
  await expectRows(page, ALL_NAMES);
  return listId;
}

/** Scrolls the rows down and returns the names on screen. */
export async function scrollRows(
  page: Page,
  rowCount: number,
): Promise<string[]> {
  await expect.poll(() => getRowNames(page)).not.toEqual([]);
  const [firstName] = await getRowNames(page);
  await getRowScroller(page).evaluate(
    (list, top) => list.scrollTo({ top }),
    rowCount * 48,
  );
  await expect(getRowButton(page, firstName)).toHaveCount(0);
  await expect
    .poll(async () => (await getRowNames(page)).length)
    .toBeGreaterThan(10);
  await expect(page.getByTestId('skeleton-row')).toHaveCount(0);
  return getRowNames(page);
}

export async function getTopRowName(page: Page): Promise<string> {
  return (await getRowNames(page))[0];
}
