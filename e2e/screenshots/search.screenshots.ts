import {
  addContacts,
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  loadSampleList,
  test,
} from '../support';
import { getTextbox, pressButton } from '../support/contacts';
import {
  addCondition,
  addSortLevel,
  pickMenuItem,
  writeSavedSearch,
} from '../support/search';

const LONG_NAME = 'Wholesale customers who have not renewed since last spring';

describeEachWidth(() => {
  test('advanced search', async ({ page }) => {
    await loadSampleList(page);
    await pressButton(page, 'Advanced');
    await expect(page.getByText('Or start with')).toBeVisible();
    await captureScreen(page, 'advanced-search-empty');

    const company = await addCondition(page, 'Company');
    await company.getByRole('textbox').fill('Studio');
    const balance = await addCondition(page, 'Balance', 'is greater than');
    await balance.getByRole('textbox').fill('1000');
    await addCondition(page, 'Paid');
    await captureScreen(page, 'advanced-search-default');

    await pressButton(page, 'Save');
    await getTextbox(page, 'Name').fill('Not paid');
    await getTextbox(page, 'Name').press('Enter');
    await expect(page.getByText('is already in use')).toBeVisible();
    await captureScreen(page, 'advanced-search-name-error');
  });

  test('advanced search without values', async ({ page }) => {
    await loadSampleList(page);
    await page.getByRole('searchbox').fill('an');
    await pressButton(page, 'Advanced');
    await pressButton(page, 'Add condition');
    await captureScreen(page, 'advanced-search-field-menu');
    await pickMenuItem(page, 'Tier');
    await addCondition(page, 'Renewal', 'is before');
    await addCondition(page, 'Groups', 'does not include');
    await page.getByRole('button', { name: /^Show \d+ contacts/ }).click();
    await captureScreen(page, 'advanced-search-error');
  });

  test('saved searches', async ({ page }) => {
    const listId = await loadSampleList(page);
    await writeSavedSearch(page, listId, LONG_NAME, {
      match: 'any',
      conditions: [
        { fieldKey: 'deleted', op: 'equals', value: 'Gold' },
        { fieldKey: 'groups', op: 'equals', value: 'deleted' },
        { fieldKey: 'notes', op: 'notContains', value: 'renewal quote' },
      ],
    });
    await writeSavedSearch(page, listId, 'Follow up', {
      match: 'any',
      conditions: [
        { fieldKey: 'email', op: 'empty', value: '' },
        { fieldKey: 'company', op: 'begins', value: 'Ac' },
      ],
    });
    await pressButton(page, 'Saved');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Follow up', exact: true })
      .click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, 'Saved: Follow up');
    await captureScreen(page, 'saved-searches-default');
    await pressButton(page, `Actions for ${LONG_NAME}`);
    await captureScreen(page, 'saved-searches-actions');
    await pickMenuItem(page, 'Edit conditions');
    await expect(page.getByText('This group was deleted')).toBeVisible();
    await captureScreen(page, 'advanced-search-broken');
  });

  test('no saved searches', async ({ page }) => {
    await addContacts(page, await createList(page), [{ company: 'Acme' }]);
    await pressButton(page, 'Saved');
    await captureScreen(page, 'saved-searches-empty');
  });

  test('sort editor', async ({ page }) => {
    await loadSampleList(page);
    await pressButton(page, 'Sort');
    await captureScreen(page, 'sort-editor-default');
    for (const label of ['Tier', 'Balance', 'Renewal', 'Paid']) {
      await addSortLevel(page, label);
    }
    await pressButton(page, 'Balance: Low to high');
    await captureScreen(page, 'sort-editor-full');
  });
});
