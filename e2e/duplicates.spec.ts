import { createMethodContent } from '../src/domain/method';
import {
  addContacts,
  createList,
  expect,
  expectRows,
  getRow,
  openApp,
  navigateTo,
  runTableAction,
  test,
} from './support';

function createContact(givenName: string, phone: string, company = '') {
  return {
    givenName,
    familyName: 'Anand',
    company,
    methods: [createMethodContent('phone', { value: phone })],
  };
}

const CANDIDATES = [
  createContact('Priya', '(555) 010-2000', 'Acme'),
  createContact('P.', '5550102000', 'Kiln'),
];

test('Acceptance 9: two contacts that share a phone number are listed and merged', async ({
  page,
}) => {
  await addContacts(page, await createList(page), CANDIDATES);
  await runTableAction(page, 'Find duplicates');
  await expect(page.getByText('Same phone')).toBeVisible();
  await page.getByRole('button', { name: 'Merge…' }).click();
  await page.getByRole('radio', { name: 'Kiln' }).click();
  await page.getByRole('button', { name: 'Merge contacts' }).click();
  await page.getByRole('button', { name: 'Back to contacts' }).click();
  await expectRows(page, ['Priya Anand']);
  await expect(getRow(page, 'Priya Anand')).toContainText('Kiln');
});

test('"Not duplicates" is remembered after a restart', async ({ page }) => {
  const listId = await createList(page);
  await addContacts(page, listId, CANDIDATES);
  await runTableAction(page, 'Find duplicates');
  await page.getByRole('button', { name: 'Not duplicates' }).click();
  await expect(page.getByText('No duplicates', { exact: true })).toBeVisible();
  await openApp(page);
  await navigateTo(page, 'Duplicates', { listId });
  await expect(page.getByText('No duplicates', { exact: true })).toBeVisible();
});

test('two exports of one address book combine in one step, with Undo', async ({
  page,
}) => {
  const addressBook = [
    createContact('Priya', '555 010 2000'),
    createContact('Raj', '555 010 3000'),
  ];
  await addContacts(page, await createList(page), [
    ...addressBook,
    ...addressBook,
  ]);
  await runTableAction(page, 'Find duplicates');
  await page.getByRole('button', { name: 'Merge all' }).click();
  await page
    .getByRole('dialog', { name: 'Merge 2 exact matches?' })
    .getByRole('button', { name: 'Merge' })
    .click();
  await expect(page.getByText('No duplicates', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('2 pairs to review')).toBeVisible();
});
