import type { Page } from '@playwright/test';
import { createMethodContent } from '../src/domain/method';
import {
  addContacts,
  captureDownload,
  createList,
  dragTouchBy,
  expect,
  getRowButton,
  getSystemLog,
  pressLong,
  setSwitches,
  test,
} from './support';
import {
  getCard,
  getTextbox,
  openEditor,
  openNewCard,
  pressButton,
  saveEditor,
  writeRecords,
} from './support/contacts';

const METHODS = [
  createMethodContent('phone', { label: 'Work', value: '555-0188' }),
  createMethodContent('phone', { value: '555-0142', preferred: true }),
  createMethodContent('email', { value: 'priya@acme.example' }),
  createMethodContent('url', { value: 'acme.example/team' }),
  createMethodContent('address', { street: '410 Lavaca', city: 'Austin' }),
];

/** Shows the group "Clients", which holds three of four contacts, and opens the card of its second. */
async function openClientCard(page: Page): Promise<void> {
  const listId = await createList(page);
  await writeRecords(page, [
    { type: 'group', id: 'clients', payload: { listId, name: 'Clients' } },
  ]);
  await addContacts(page, listId, [
    { familyName: 'Abara', groupIds: ['clients'] },
    { familyName: 'Bell', groupIds: ['clients'] },
    { familyName: 'Chen' },
    { familyName: 'Demir', groupIds: ['clients'] },
  ]);
  await pressButton(page, 'Group: All');
  await page.getByRole('menuitem', { name: 'Clients' }).click();
  await expect(getRowButton(page, 'Chen')).toBeHidden();
  await getRowButton(page, 'Bell').click();
  await expectCard(page, 'Bell', '2 of 3 in Clients');
}

async function expectCard(page: Page, name: string, position: string) {
  await expect(getCard(page).getByRole('heading')).toHaveText(name);
  await expect(getCard(page).getByText(position)).toBeVisible();
}

for (const widthClass of ['phone', 'desktop'] as const) {
  test.describe(widthClass, () => {
    test.use({ widthClass });

    test('Next pages to the end of the current view', async ({ page }) => {
      await openClientCard(page);
      await pressButton(page, 'Next contact');
      await expectCard(page, 'Demir', '3 of 3 in Clients');
      await expect(page.getByLabel('Next contact')).toBeDisabled();
    });

    test('Undo brings back a deleted contact', async ({ page }) => {
      await openClientCard(page);
      await pressButton(page, 'Contact actions');
      await page.getByRole('menuitem', { name: 'Delete contact' }).click();
      await expect(getCard(page)).toBeHidden();
      await expect(getRowButton(page, 'Bell')).toBeHidden();
      await pressButton(page, 'Undo');
      await expect(getRowButton(page, 'Bell')).toBeVisible();
    });
  });
}

test('a swipe to the left shows the next contact', async ({ page }) => {
  await openClientCard(page);
  await dragTouchBy(getCard(page), { x: -150 });
  await expectCard(page, 'Demir', '3 of 3 in Clients');
});

test('a swipe to the right shows the previous contact', async ({ page }) => {
  await openClientCard(page);
  await dragTouchBy(getCard(page), { x: 150 });
  await expectCard(page, 'Abara', '1 of 3 in Clients');
});

test('a swipe that starts on a phone number does not call it', async ({
  page,
}) => {
  await openNewCard(page, { methods: METHODS });
  await dragTouchBy(page.getByRole('link', { name: /0188/ }), { x: -150 });
  await page.getByRole('link', { name: /0142/ }).click();
  await expect
    .poll(async () => (await getSystemLog(page)).openedUrls)
    .toEqual(['tel:5550142']);
});

test('paging continues after the contact has left the view', async ({
  page,
}) => {
  await openClientCard(page);
  await pressButton(page, 'Groups: Clients');
  await page.getByRole('checkbox', { name: 'Clients' }).click();
  await pressButton(page, 'Done');
  await expectCard(page, 'Bell', 'Not in this view');
  await pressButton(page, 'Next contact');
  await expectCard(page, 'Demir', '2 of 2 in Clients');
});

test('the position follows an edit that changes the order', async ({
  page,
}) => {
  await openClientCard(page);
  await openEditor(page);
  await getTextbox(page, 'Last name').fill('Zell');
  await saveEditor(page);
  await expectCard(page, 'Zell', '3 of 3 in Clients');
});

test('a group can be created from the card', async ({ page }) => {
  await openNewCard(page);
  await pressButton(page, 'Add to a group');
  await pressButton(page, 'New group');
  await getTextbox(page, 'Group name').fill('Speakers');
  await pressButton(page, 'Create');
  await expect(page.getByRole('checkbox', { name: 'Speakers' })).toBeChecked();
});

test('the buttons hand the preferred values to the system', async ({
  page,
}) => {
  await openNewCard(page, { methods: METHODS });
  for (const name of ['Call', 'Message', 'E-mail', 'Map']) {
    await getCard(page).getByRole('button', { name }).click();
  }
  await page.getByRole('link', { name: /team/ }).click();
  await expect
    .poll(() => getSystemLog(page))
    .toMatchObject({
      openedUrls: [
        'tel:5550142',
        'sms:5550142',
        'mailto:priya@acme.example',
        'https://acme.example/team',
      ],
      openedMapAddresses: ['410 Lavaca, Austin'],
    });
});

test('a long press on Message offers every number', async ({ page }) => {
  await openNewCard(page, { methods: METHODS });
  await pressLong(page.getByRole('button', { name: 'Message' }));
  await page.getByRole('menuitem', { name: '555-0188' }).click();
  await expect
    .poll(async () => (await getSystemLog(page)).openedUrls)
    .toEqual(['sms:5550188']);
});

test('Share contact hands a vCard to the share sheet', async ({ page }) => {
  await openNewCard(page, { methods: METHODS });
  await pressButton(page, 'Contact actions');
  const file = await captureDownload(page, () =>
    page.getByRole('menuitem', { name: 'Share contact' }).click(),
  );
  expect(file.content.toString()).toContain('FN:Priya Anand');
});

test('a missing handler is explained', async ({ page }) => {
  await openNewCard(page, { methods: METHODS });
  await setSwitches(page, { hasLinkHandler: false });
  await pressButton(page, 'Call');
  await expect(
    page.getByText('No app on this device can make calls.'),
  ).toBeVisible();
});

test('a long press copies a value without opening it', async ({ page }) => {
  await openNewCard(page, { methods: METHODS });
  await pressLong(page.getByRole('link', { name: /Lavaca/ }));
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await getSystemLog(page)).toMatchObject({
    copiedTexts: ['410 Lavaca\nAustin'],
    openedMapAddresses: [],
  });
});
