import {
  addContacts,
  expect,
  expectRows,
  getColumnHeader,
  getMarkBox,
  getRow,
  getRowButton,
  getRowNames,
  getRowScroller,
  loadSampleList,
  navigateTo,
  openApp,
  test,
} from './support';
import {
  ALL_NAMES,
  createSmallList,
  getTopRowName,
  scrollRows,
} from './support/tableScenarios';

test('Acceptance 1: a new list shows an empty table that prompts to add a contact', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'New list', exact: true }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Work');
  await page.getByRole('button', { name: 'Create' }).click();

  await expect(page.getByRole('heading', { name: 'Work' })).toBeVisible();
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add a contact' }),
  ).toBeVisible();
});

test('Acceptance 5: with "Marked only", card paging reaches only the marked contacts', async ({
  page,
}) => {
  await createSmallList(page);
  await getMarkBox(page, 'Marcus Bell').click();
  await getMarkBox(page, 'Owen Davies').click();
  await page.getByRole('checkbox', { name: 'Marked only' }).click();
  await expectRows(page, ['Marcus Bell', 'Owen Davies']);

  await getRowButton(page, 'Marcus Bell').click();
  await expect(
    page.getByRole('heading', { name: 'Marcus Bell' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous' })).toBeDisabled();
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(
    page.getByRole('heading', { name: 'Owen Davies' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a header tap cycles through ascending, descending and off', async ({
  page,
}) => {
  await createSmallList(page);
  const header = getColumnHeader(page, 'Company');

  await header.tap();
  await expectRows(page, [
    'Marcus Bell',
    'Owen Davies',
    'Priya Anand',
    'Mei Chen',
  ]);
  await header.tap();
  await expectRows(page, [
    'Priya Anand',
    'Owen Davies',
    'Marcus Bell',
    'Mei Chen',
  ]);
  await header.tap();
  await expectRows(page, ALL_NAMES);
});

test('a row names the hidden field that matched the search', async ({
  page,
}) => {
  await createSmallList(page);
  await page.getByRole('searchbox').fill('lisbon');

  await expectRows(page, ['Mei Chen']);
  await expect(getRow(page, 'Mei Chen')).toContainText('Notes: Met in Lisbon');
  await expect(page.getByTestId('search-match')).toHaveText('Lisbon');
});

test('the scope menu limits the search to one field', async ({ page }) => {
  await createSmallList(page);
  await page.getByRole('searchbox').fill('ar');
  await expectRows(page, ['Marcus Bell', 'Owen Davies']);

  await page.getByRole('button', { name: 'Search in: All fields' }).click();
  await page.getByRole('menuitem', { name: 'Company' }).click();
  await expectRows(page, ['Owen Davies']);
});

test('"Clear filters" brings every contact back', async ({ page }) => {
  await createSmallList(page);
  await page.getByRole('searchbox').fill('zanzibar');
  await expect(page.getByText('No contacts match')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expectRows(page, ALL_NAMES);
});

test('the search, the sort, the marks and the columns survive a restart', async ({
  page,
}) => {
  const listId = await createSmallList(page);
  await page.getByRole('searchbox').fill('m');
  await getColumnHeader(page, 'Name').click();
  await expectRows(page, ['Mei Chen', 'Marcus Bell']);
  await page.getByRole('button', { name: 'Columns' }).click();
  await page.getByRole('switch', { name: 'Company' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await getMarkBox(page, 'Mei Chen').click();
  await expect(page.getByText('1 marked')).toBeVisible();

  await openApp(page);
  await navigateTo(page, 'Table', { listId });

  await expectRows(page, ['Mei Chen', 'Marcus Bell']);
  await expect(page.getByRole('searchbox')).toHaveValue('m');
  await expect(getMarkBox(page, 'Mei Chen')).toBeChecked();
  await expect(getColumnHeader(page, 'Company')).toHaveCount(0);
});

test('contacts that are added above the visible rows do not move them', async ({
  page,
}) => {
  const listId = await loadSampleList(page, 300);
  const names = await scrollRows(page, 150);

  await addContacts(page, listId, [
    { familyName: 'Aaa' },
    { familyName: 'Aab' },
  ]);

  await expect(page.getByText('302 contacts').last()).toBeVisible();
  await expect
    .poll(() => getRowScroller(page).evaluate(list => list.scrollTop))
    .toBe(152 * 48);
  await expectRows(page, names);
});

test('a contact that is added above the first row shows while the table is at the top', async ({
  page,
}) => {
  const listId = await loadSampleList(page, 100);
  await expect.poll(() => getTopRowName(page)).toBeDefined();

  await addContacts(page, listId, [{ familyName: 'Aaa' }]);

  await expect.poll(() => getTopRowName(page)).toBe('Aaa');
});

test('renaming the top visible contact does not scroll after it', async ({
  page,
}) => {
  const listId = await loadSampleList(page, 300);
  const [contactId] = await addContacts(page, listId, [{ familyName: 'Maa' }]);
  await page.getByRole('slider').getByText('M').click();
  await expect.poll(() => getTopRowName(page)).toBe('Maa');
  const names = await getRowNames(page);

  await page.evaluate(
    id =>
      window.kithbookDev.services.records.write([
        { type: 'contact', id, patch: { familyName: 'Zzz' } },
      ]),
    contactId,
  );

  await expect
    .poll(async () => (await getRowNames(page)).slice(1, 5))
    .toEqual(names.slice(1, 5));
  await expect(getRowButton(page, 'Maa')).toHaveCount(0);
});

test('a new sort starts at the top', async ({ page }) => {
  const listId = await loadSampleList(page, 300);
  await addContacts(page, listId, [{ familyName: 'Zzz' }]);
  await scrollRows(page, 150);

  await getColumnHeader(page, 'Name').click();

  await expect.poll(() => getTopRowName(page)).toBe('Zzz');
});

test('the scroll position is the same after a card is closed', async ({
  page,
}) => {
  await loadSampleList(page, 300);
  const names = await scrollRows(page, 150);

  await getRowButton(page, names[3]).first().click();
  await expect(page.getByRole('heading', { name: names[3] })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expectRows(page, names);
});

test('the route parameter shouldFocusSearch puts the cursor in the search field', async ({
  page,
}) => {
  const listId = await createSmallList(page);

  await navigateTo(page, 'Table', { listId, shouldFocusSearch: true });

  await expect(page.getByRole('searchbox')).toBeFocused();
});
