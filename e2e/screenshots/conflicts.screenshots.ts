import type { Page } from '@playwright/test';
import { createConflictWrite } from '../../dev/testing/sync/createConflictWrite';
import { createContactContent } from '../../src/domain/contact';
import { createMethodContent } from '../../src/domain/method';
import { createContactWrites } from '../../src/domain/recordWrites';
import {
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  navigateTo,
  test,
} from '../support';
import { writeRecords } from '../support/contacts';

const NOTES =
  '**2027-01-08 09:30** Met at the Austin trade fair, where she runs the purchasing for three warehouses and two shops. Wants the renewal quote';
const PHONE = createMethodContent('phone', {
  label: 'Mobile',
  value: '(512) 555-0142',
});

async function addContactConflicts(page: Page, listId: string) {
  const values = {
    givenName: 'Priya',
    familyName: 'Anand',
    company: 'Northwind Studio',
    title: 'Head of purchasing',
    notesRich: `${NOTES} by Friday.`,
  };
  const content = createContactContent({ ...values, methods: [PHONE] });
  const contact = { listId, createdAt: 0, deletedAt: null };
  const method = { ...PHONE, contactId: 'priya', order: 0 };
  await writeRecords(page, [
    ...createContactWrites({ ...contact, id: 'priya', content }, () => 'phone'),
    createConflictWrite('contact_method', 'phone', {
      ...method,
      value: '(512) 555-0188',
    }),
    createConflictWrite('contact', 'priya', {
      ...createContactContent(values),
      ...contact,
      company: 'Northwind Trading',
      title: '',
      notesRich: `${NOTES} split by warehouse.`,
    }),
  ]);
}

async function addListConflicts(page: Page, listId: string) {
  const field = { listId, name: 'Tier', type: 'single' as const, order: 0 };
  await writeRecords(page, [
    {
      type: 'custom_field',
      id: 'tier',
      payload: { ...field, choices: ['Gold', 'Silver'] },
    },
    createConflictWrite('custom_field', 'tier', {
      ...field,
      choices: ['Gold', 'Silver', 'Bronze'],
    }),
    { type: 'group', id: 'choir', payload: { listId, name: 'Choir' } },
    createConflictWrite('group', 'choir', null),
    createConflictWrite('reminder', 'call', { listId, text: 'Call Mei' }),
  ]);
}

describeEachWidth(() => {
  test('Overwritten edits', async ({ page }) => {
    const listId = await createList(page);
    await navigateTo(page, 'Conflicts', {});
    await captureScreen(page, 'conflicts-empty');
    await addContactConflicts(page, listId);
    await expect(page.getByText('2 edits to review')).toBeVisible();
    await captureScreen(page, 'conflicts-contact');
    await page.getByText('Take back all').scrollIntoViewIfNeeded();
    await captureScreen(page, 'conflicts-scrolled');
    await addListConflicts(page, listId);
    await expect(page.getByText('5 edits to review')).toBeVisible();
    await page.getByText('Take back what you need').scrollIntoViewIfNeeded();
    await captureScreen(page, 'conflicts-list');
  });
});
