import { expect, type Locator, type Page } from '@playwright/test';

/** The button in a contact's row that opens the card. */
export function getRowButton(page: Page, name: string): Locator {
  return page.getByRole('rowheader').getByRole('button', { name, exact: true });
}

export function getRow(page: Page, name: string): Locator {
  return page.getByRole('row').filter({ has: getRowButton(page, name) });
}

export function getMarkBox(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name: `Mark ${name}`, exact: true });
}

export function getColumnHeader(page: Page, label: string): Locator {
  return page
    .getByRole('columnheader')
    .filter({ has: page.getByText(label, { exact: true }) });
}

export function getRowScroller(page: Page): Locator {
  return page.getByTestId('table-rows').locator('> div');
}

/** Returns the names of the rows on screen, from the top. Rows are recycled, so their DOM order means nothing. */
export function getRowNames(page: Page): Promise<string[]> {
  return page
    .getByRole('rowheader')
    .getByRole('button')
    .evaluateAll(buttons => {
      const viewport = buttons[0]
        ?.closest('[data-testid="table-rows"]')
        ?.getBoundingClientRect();
      return buttons
        .map(button => {
          const { top, height } = button.getBoundingClientRect();
          return { y: top + height / 2, name: button.ariaLabel ?? '' };
        })
        .filter(({ y }) => viewport && y > viewport.top && y < viewport.bottom)
        .sort((first, second) => first.y - second.y)
        .map(({ name }) => name);
    });
}

/** Waits until exactly the rows of `names` are on screen, in that order. */
export async function expectRows(page: Page, names: string[]): Promise<void> {
  await expect.poll(() => getRowNames(page)).toEqual(names);
}

/** Picks an item of the table's action menu. */
export async function runTableAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Actions', exact: true }).click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}
