import type { Page } from '@playwright/test';
import type { ContactContent } from '../../src/domain/contact';
import type { FieldType } from '../../src/domain/customField';
import { createMethodContent } from '../../src/domain/method';
import {
  addContacts,
  captureScreen,
  describeEachWidth,
  expect,
  loadSampleList,
  navigateTo,
  openApp,
  setSwitches,
  test,
} from '../support';
import {
  getCard,
  getNotesEditor,
  getTextbox,
  openEditor,
  openNewCard,
  pressButton,
  writeRecords,
} from '../support/contacts';

const FIELDS: [string, FieldType, string[]?][] = [
  ['Tier', 'single', ['Gold', 'Silver', 'Trial']],
  ['Balance', 'number'],
  ['Renewal', 'date'],
  ['Next call', 'datetime'],
  ['Paid', 'bool'],
  ['Interests', 'multi', ['Golf', 'Sailing', 'Jazz', 'Wine', 'Chess']],
  ['Account', 'text'],
  ['Directions', 'multiline'],
];

const PRIYA: Partial<ContactContent> = {
  company: 'Acme Logistics',
  title: 'Director',
  groupIds: ['Clients', 'Holiday cards'],
  notesRich:
    '**2027-01-08 09:30** Wants the renewal quote split by warehouse. *Call after 2 pm.*\n- Austin\n- Dallas',
  custom: {
    Tier: 'Gold',
    Balance: 3800.25,
    Renewal: '2027-01-28',
    Paid: true,
    Interests: ['Sailing', 'Jazz'],
    Directions: 'Loading dock B, behind the main building.',
  },
  methods: [
    createMethodContent('phone', { label: 'Mobile', value: '(512) 555-0142' }),
    createMethodContent('phone', { label: 'Work', value: '(512) 555-0188' }),
    createMethodContent('email', {
      label: 'Work',
      value: 'priya@acme.example',
    }),
    createMethodContent('address', {
      label: 'Office',
      street: '410 Lavaca Street',
      city: 'Austin',
      region: 'TX',
      postcode: '78701',
    }),
  ],
};

const LONG_CONTACT: Partial<ContactContent> = {
  givenName: 'Maximiliana-Guadalupe',
  middleName: 'Theodora',
  familyName: 'Wolfeschlegelsteinhausenbergerdorff',
  company: 'International Consolidated Freight and Warehousing Cooperative',
  title: 'Senior Vice President of Regional Operations',
  groupIds: ['Clients', 'Holiday cards', 'Conference speakers and panellists'],
  custom: { Interests: ['Golf', 'Sailing', 'Jazz', 'Wine', 'Chess'] },
  methods: [
    createMethodContent('email', {
      label: 'Assistant at the head office',
      value: 'office.of.the.senior.vice.president@consolidated-freight.example',
    }),
  ],
};

/** Opens a card in a list with every field type. The name of a field or group is also its id. */
async function openFullCard(page: Page, values: Partial<ContactContent>) {
  const target = await openNewCard(page, values);
  const { listId } = target;
  await writeRecords(page, [
    ...FIELDS.map(([name, type, choices = []], order) => ({
      type: 'custom_field' as const,
      id: name,
      payload: { listId, name, type, choices, order },
    })),
    ...(LONG_CONTACT.groupIds ?? []).map(name => ({
      type: 'group' as const,
      id: name,
      payload: { listId, name },
    })),
  ]);
  await addContacts(page, listId, [
    { givenName: 'Amara', familyName: 'Abara' },
    { givenName: 'Marcus', familyName: 'Bell' },
  ]);
  await expect(getCard(page).getByText('Interests')).toBeAttached();
  return target;
}

describeEachWidth(() => {
  test('card', async ({ page }) => {
    await openFullCard(page, PRIYA);
    await captureScreen(page, 'card-filled');
    await getCard(page).getByText('Modified').scrollIntoViewIfNeeded();
    await captureScreen(page, 'card-notes');
    await page.getByRole('button', { name: /^Groups: / }).click();
    await expect(page.getByRole('checkbox', { name: 'Clients' })).toBeVisible();
    await captureScreen(page, 'card-groups');
  });

  test('card with long content and a conflict', async ({ page }) => {
    const { contactId } = await openFullCard(page, LONG_CONTACT);
    await writeRecords(page, [
      {
        type: 'conflict',
        id: 'conflict-1',
        payload: {
          recordType: 'contact',
          recordId: contactId,
          updatedAt: 1,
          deviceId: 'other',
          versions: {},
          payload: null,
        },
      },
    ]);
    await expect(page.getByText('1 edit overwritten')).toBeVisible();
    await captureScreen(page, 'card-long');
    await openEditor(page);
    await captureScreen(page, 'editor-long');
  });

  test('empty and deleted card', async ({ page }) => {
    const { contactId } = await openNewCard(page);
    await captureScreen(page, 'card-empty');
    await writeRecords(page, [
      { type: 'contact', id: contactId, patch: { deletedAt: Date.now() } },
    ]);
    await expect(page.getByText('This contact was deleted')).toBeVisible();
    await captureScreen(page, 'card-deleted');
  });

  test('editor', async ({ page }) => {
    await openFullCard(page, PRIYA);
    await openEditor(page);
    await getTextbox(page, 'E-mail').fill('priya@acme');
    await pressButton(page, 'Save');
    await expect(page.getByText('Use the form')).toBeVisible();
    await captureScreen(page, 'editor-invalid');
    await getTextbox(page, 'Postcode').scrollIntoViewIfNeeded();
    await captureScreen(page, 'editor-address');
    await getTextbox(page, 'Account').scrollIntoViewIfNeeded();
    await captureScreen(page, 'editor-fields');
    await getNotesEditor(page).click();
    await captureScreen(page, 'editor-notes');
    await page.getByRole('button', { name: /^Interests/ }).click();
    await expect(page.getByRole('checkbox', { name: 'Golf' })).toBeVisible();
    await captureScreen(page, 'editor-choices');
  });

  test('new contact', async ({ page }) => {
    const listId = await loadSampleList(page, 30);
    await navigateTo(page, 'ContactEditor', { listId });
    await expect(page.getByRole('button', { name: 'Stamp' })).toBeEnabled();
    await captureScreen(page, 'editor-new');
    await getTextbox(page, 'First name').fill('Noor');
    await pressButton(page, 'Cancel');
    await expect(page.getByText('Discard your changes?')).toBeVisible();
    await captureScreen(page, 'editor-discard');

    await openApp(page);
    await expect(page.getByText('Unsaved contact')).toBeVisible();
    await captureScreen(page, 'lists-draft');
    await pressButton(page, 'Continue');
    await setSwitches(page, { isDiskFull: true, cameraAccess: 'denied' });
    await pressButton(page, 'Save');
    await expect(page.getByText('Couldn’t save')).toBeVisible();
    await captureScreen(page, 'editor-failed');
    await pressButton(page, 'Add photo');
    await page.getByRole('menuitem', { name: 'Take photo' }).click();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScreen(page, 'editor-camera-denied');
  });
});
