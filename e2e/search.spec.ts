import type { Page } from '@playwright/test';
import { createMethodContent } from '../src/domain/method';
import {
  addContacts,
  createList,
  expect,
  expectRows,
  setSwitches,
  test,
} from './support';
import { getTextbox, pressButton, writeRecords } from './support/contacts';
import {
  addCondition,
  getConditionGroup,
  pickMenuItem,
  writeSavedSearch,
} from './support/search';

const ALL_NAMES = ['Priya Anand', 'Marcus Bell', 'Mei Chen'];
let listId: string;

test.beforeEach(async ({ page }) => {
  listId = await createList(page);
  const fields = [
    ['Balance', 'number'],
    ['Renewal', 'date'],
    ['Paid', 'bool'],
    ['Tier', 'single'],
  ] as const;
  await writeRecords(page, [
    { type: 'group', id: 'clients', payload: { listId, name: 'Clients' } },
    ...fields.map(([name, type], order) => ({
      type: 'custom_field' as const,
      id: name,
      payload: { listId, name, type, choices: ['Gold', 'Trial'], order },
    })),
  ]);
  const methods = [createMethodContent('email', { value: 'a@mail.example' })];
  await addContacts(page, listId, [
    {
      givenName: 'Priya',
      familyName: 'Anand',
      company: 'Acme',
      methods,
      custom: {
        Balance: 1250.5,
        Renewal: '2027-01-28',
        Paid: true,
        Tier: 'Gold',
      },
      groupIds: ['clients'],
    },
    { givenName: 'Marcus', familyName: 'Bell', company: 'Birch' },
    {
      givenName: 'Mei',
      familyName: 'Chen',
      company: 'Pacific',
      methods,
      custom: {
        Balance: 96,
        Renewal: '2027-04-01',
        Paid: false,
        Tier: 'Trial',
      },
    },
  ]);
  await expectRows(page, ALL_NAMES);
});

async function submitName(page: Page, name: string): Promise<void> {
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Name').press('Enter');
}

function getSavedSearch(page: Page, name: string) {
  return page
    .getByRole('dialog', { name: 'Saved searches' })
    .getByRole('button', { name, exact: true });
}

test.describe('advanced search', () => {
  test.beforeEach(({ page }) => pressButton(page, 'Advanced'));

  test('Acceptance 4: an "any" search shows only its matches and can be saved', async ({
    page,
  }) => {
    await page.getByRole('radio', { name: 'Any condition' }).click();
    await addCondition(page, 'E-mail', 'is empty');
    const company = await addCondition(page, 'Company', 'begins with');
    await company.getByRole('textbox').fill('Ac');
    await pressButton(page, 'Show 2 contacts');
    await expectRows(page, ['Priya Anand', 'Marcus Bell']);

    await pressButton(page, 'Advanced · 2');
    await pressButton(page, 'Save');
    await submitName(page, 'Follow up');
    await pressButton(page, 'Saved: Follow up');
    await expect(getSavedSearch(page, 'Follow up')).toBeVisible();
  });

  test('a number is typed in the locale’s form', async ({ page }) => {
    const balance = await addCondition(page, 'Balance', 'is greater than');
    await balance.getByRole('textbox').pressSequentially('1,250.25');
    await pressButton(page, 'Show 1 contact');
    await expectRows(page, ['Priya Anand']);
  });

  test('a date is picked', async ({ page }) => {
    const renewal = await addCondition(page, 'Renewal', 'is after');
    await renewal.getByRole('button', { name: /Add date/ }).click();
    await page
      .getByRole('dialog', { name: 'Date picker' })
      .getByLabel('Date')
      .fill('2027-01-28');
    await pressButton(page, 'OK');
    await pressButton(page, 'Show 1 contact');
    await expectRows(page, ['Mei Chen']);
  });

  test('a choice is picked', async ({ page }) => {
    const tier = await addCondition(page, 'Tier');
    await tier.getByRole('button', { name: 'Choice' }).click();
    await page.getByRole('radio', { name: 'Trial' }).click();
    await pressButton(page, 'Show 1 contact');
    await expectRows(page, ['Mei Chen']);
  });

  test('a group can be excluded', async ({ page }) => {
    const groups = await addCondition(page, 'Groups', 'does not include');
    await groups.getByRole('button', { name: /^Group Choose/ }).click();
    await pickMenuItem(page, 'Clients');
    await pressButton(page, 'Show 2 contacts');
    await expectRows(page, ['Marcus Bell', 'Mei Chen']);
  });

  test('"Paid is No" includes a contact where it was never set', async ({
    page,
  }) => {
    const paid = await addCondition(page, 'Paid');
    await paid.getByRole('radio', { name: 'No' }).click();
    await pressButton(page, 'Show 2 contacts');
    await expectRows(page, ['Marcus Bell', 'Mei Chen']);
  });

  test('a condition without a value is not applied', async ({ page }) => {
    const company = await addCondition(page, 'Company');
    await pressButton(page, 'Show 3 contacts');
    await expect(company.getByRole('alert')).toContainText('Add a value');
  });

  test('Cancel asks before it discards conditions', async ({ page }) => {
    await pressButton(page, 'No e-mail');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Discard');
    await expectRows(page, ALL_NAMES);
  });

  test('a failed save shows the error and keeps the name', async ({ page }) => {
    await pressButton(page, 'No e-mail');
    await pressButton(page, 'Save');
    await setSwitches(page, { isDiskFull: true });
    await submitName(page, 'Follow up');
    await expect(page.getByText(/out of storage/)).toBeVisible();
    await expect(getTextbox(page, 'Name')).toHaveValue('Follow up');
  });
});

test.describe('a saved search', () => {
  test.use({ widthClass: 'tablet' });

  test.beforeEach(async ({ page }) => {
    await writeSavedSearch(page, listId, 'Gold', {
      match: 'all',
      conditions: [{ fieldKey: 'Tier', op: 'equals', value: 'Gold' }],
    });
  });

  async function runSearchAction(page: Page, action: string): Promise<void> {
    await page.getByRole('button', { name: /^Saved(:|$)/ }).click();
    await pressButton(page, 'Actions for Gold');
    await pickMenuItem(page, action);
  }

  test('is applied and turned off', async ({ page }) => {
    await pressButton(page, 'Saved');
    await getSavedSearch(page, 'Gold').click();
    await expectRows(page, ['Priya Anand']);
    await pressButton(page, 'Saved: Gold');
    await pressButton(page, 'Turn off search');
    await expectRows(page, ALL_NAMES);
  });

  test('is renamed', async ({ page }) => {
    await runSearchAction(page, 'Rename');
    await submitName(page, 'Top tier');
    await expect(getSavedSearch(page, 'Top tier')).toBeVisible();
  });

  test('keeps its name from a second search', async ({ page }) => {
    await runSearchAction(page, 'Edit conditions');
    await pressButton(page, 'Save');
    await pickMenuItem(page, 'Save as new search');
    await submitName(page, 'gold');
    await expect(page.getByText('“gold” is already in use.')).toBeVisible();
  });

  test('is updated in the editor', async ({ page }) => {
    await runSearchAction(page, 'Edit conditions');
    await pressButton(page, 'Comparison: is');
    await pickMenuItem(page, 'is not');
    await pressButton(page, 'Save');
    await pickMenuItem(page, 'Update “Gold”');
    await pressButton(page, 'Saved: Gold');
    await expect(getSavedSearch(page, 'Gold')).toContainText(
      'Tier is not Gold',
    );
  });

  test('is updated with the current search', async ({ page }) => {
    await pressButton(page, 'Advanced');
    await pressButton(page, 'No e-mail');
    await pressButton(page, 'Show 1 contact');
    await runSearchAction(page, 'Update with current search');
    await pressButton(page, 'Saved: Gold');
    await expect(getSavedSearch(page, 'Gold')).toContainText('E-mail is empty');
  });

  test('is deleted, and Undo brings it back', async ({ page }) => {
    await runSearchAction(page, 'Delete');
    await expect(page.getByText('Deleted “Gold”')).toBeVisible();
    await pressButton(page, 'Undo');
    await pressButton(page, 'Saved');
    await expect(getSavedSearch(page, 'Gold')).toBeVisible();
  });

  test('on a deleted field is shown as broken and matches nobody', async ({
    page,
  }) => {
    await writeRecords(page, [
      { type: 'custom_field', id: 'Tier', payload: null },
    ]);
    await runSearchAction(page, 'Edit conditions');
    await expect(getConditionGroup(page, 1)).toContainText(
      'This field was deleted',
    );
    await pressButton(page, 'Show 0 contacts');
    await expect(page.getByText('No contacts match')).toBeVisible();
  });
});
