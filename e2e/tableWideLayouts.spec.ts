import {
  addContacts,
  createList,
  expect,
  expectRows,
  getRowButton,
  loadSampleList,
  test,
  VIEWPORTS,
} from './support';
import {
  ALL_NAMES,
  createSmallList,
  getTopRowName,
  scrollRows,
} from './support/tableScenarios';

test.describe('desktop', () => {
  test.use({ widthClass: 'desktop' });

  test('the sidebar switches to another list', async ({ page }) => {
    await createSmallList(page);
    await createList(page, 'Family');

    await page.getByRole('button', { name: 'Switch list: Family' }).click();
    await page.getByRole('menuitem', { name: 'Work' }).click();

    await expectRows(page, ALL_NAMES);
  });

  test('a group in the sidebar filters the table', async ({ page }) => {
    await loadSampleList(page, 100);
    const item = page
      .getByRole('navigation')
      .getByRole('button', { name: 'Clients' });
    await expect(item).toContainText(/\d/);
    const memberCount = (await item.innerText()).replace(/\D/g, '');

    await item.click();

    await expect(
      page.getByText(`${memberCount} of 100 contacts`),
    ).toBeVisible();
  });

  test('the arrow keys move through the rows, and the open card follows', async ({
    page,
  }) => {
    await createSmallList(page);
    await getRowButton(page, 'Priya Anand').press('Enter');
    await expect(
      page.getByRole('heading', { name: 'Priya Anand' }),
    ).toBeVisible();

    await page.keyboard.press('ArrowDown');

    await expect(getRowButton(page, 'Marcus Bell')).toBeFocused();
    await expect(
      page.getByRole('heading', { name: 'Marcus Bell' }),
    ).toBeVisible();
  });

  test('End moves the focus to the last row', async ({ page }) => {
    const listId = await loadSampleList(page, 300);
    await addContacts(page, listId, [
      { familyName: 'Aaa' },
      { familyName: 'Zzz' },
    ]);

    await getRowButton(page, 'Aaa').press('End');

    await expect(getRowButton(page, 'Zzz')).toBeFocused();
  });

  test('Tab goes from a row to the open card, past the other rows', async ({
    page,
  }) => {
    await createSmallList(page);
    await getRowButton(page, 'Marcus Bell').press('Enter');
    await expect(
      page.getByRole('heading', { name: 'Marcus Bell' }),
    ).toBeVisible();

    await page.keyboard.press('Tab');

    await expect(page.getByRole('button', { name: 'Previous' })).toBeFocused();
  });

  test('resizing the window keeps the scroll position and the open card', async ({
    page,
  }) => {
    await loadSampleList(page, 300);
    const names = await scrollRows(page, 150);
    const cardHeading = page.getByRole('heading', { name: names[3] });
    await getRowButton(page, names[3]).first().click();
    await expect(cardHeading).toBeVisible();

    await page.setViewportSize(VIEWPORTS.phone);
    await expect(page.getByRole('table')).toBeHidden();
    await expect(cardHeading).toBeVisible();
    await page.setViewportSize(VIEWPORTS.desktop);

    await expect(page.getByRole('table')).toBeVisible();
    await expect(cardHeading).toBeVisible();
    await expect.poll(() => getTopRowName(page)).toBe(names[0]);
  });
});

test.describe('tablet', () => {
  test.use({ widthClass: 'tablet' });

  test('the drawer applies a saved search and closes', async ({ page }) => {
    await loadSampleList(page, 100);

    await page.getByRole('button', { name: 'Show sidebar' }).click();
    await page.getByRole('button', { name: 'Not paid' }).click();

    await expect(
      page.getByRole('button', { name: 'Saved: Not paid' }),
    ).toBeVisible();
    await expect(page.getByRole('navigation')).toBeHidden();
  });
});
