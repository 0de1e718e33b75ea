import type { Page } from '@playwright/test';
import type { GoServer } from '../dev/server/startGoServer';
import {
  addContacts,
  createList,
  expect,
  getRow,
  getRowButton,
  getRowNames,
  getRowScroller,
  navigateTo,
  openApp,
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
import {
  createEmail,
  expectStatus,
  pressBack,
  requestCode,
  signIn,
} from './support/sync';

test.use({ serverUrl: ({ goServer }, provide) => provide(goServer.url) });
test.describe.configure({ timeout: 240_000 });

async function signInDevices(server: GoServer, pages: Page[]): Promise<void> {
  const email = createEmail();
  for (const page of pages) {
    await signIn(page, server, email);
  }
}

async function editContact(page: Page, label: string, text: string) {
  await openEditor(page);
  await getTextbox(page, label).fill(text);
  await saveEditor(page);
}

test('Acceptance 7: an offline edit is pending, then syncs to a second device', async ({
  page,
  openDevice,
  goServer,
}) => {
  const secondPage = await openDevice();
  const ids = await openNewCard(page, { company: 'Acme' });
  await signInDevices(goServer, [page, secondPage]);
  await navigateTo(secondPage, 'Table', ids);
  await expect(getCard(secondPage)).toContainText('Acme');

  await page.context().setOffline(true);
  await editContact(page, 'Company', 'Northwind');
  await expect(getCard(page)).toContainText('Northwind');
  await pressBack(page);
  await pressButton(page, 'Sync status: 1 pending');
  await expectStatus(page, '1 pending');
  await expect(getCard(secondPage)).toContainText('Acme');

  await page.context().setOffline(false);
  await pressButton(page, 'Sync now');
  await expectStatus(page, 'Up to date');
  await expect(getCard(secondPage)).toContainText('Northwind');
});

test('a wrong code is refused, and the right one then signs in', async ({
  page,
  goServer,
}) => {
  const email = createEmail();
  await requestCode(page, email);
  const code = await goServer.getSignInCode(email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.keyboard.type(code);
  await expectStatus(page, 'Up to date');
});

test('a concurrent edit is shown, and taking it back keeps the newer edit', async ({
  page,
  openDevice,
  goServer,
}) => {
  const secondPage = await openDevice();
  const ids = await openNewCard(page, { company: 'Acme', title: 'Buyer' });
  await signInDevices(goServer, [page, secondPage]);
  await navigateTo(secondPage, 'Table', ids);
  await page.context().setOffline(true);
  await editContact(page, 'Company', 'Northwind');
  await editContact(secondPage, 'Title', 'Director');
  await page.context().setOffline(false);

  await expect(getCard(page)).toContainText('1 edit overwritten');
  await getCard(page).getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('group', { name: 'Company' })).toContainText(
    /Acme.*Northwind/,
  );
  await pressButton(page, 'Take back Company');
  await expect(page.getByRole('group', { name: 'Company' })).toBeHidden();
  await pressButton(page, 'Dismiss');
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await expect(getCard(secondPage)).toContainText('Northwind');
  await expect(getCard(secondPage)).toContainText('Director');
  await expect(getCard(secondPage)).not.toContainText('overwritten');
});

test('a remote change appears in the table and the card without moving the rows', async ({
  page,
  openDevice,
  goServer,
}) => {
  const desktopPage = await openDevice({ widthClass: 'desktop' });
  const listId = await createList(page);
  const names = Array.from({ length: 100 }, (_, i) => `Person ${100 + i}`);
  const contactIds = await addContacts(
    page,
    listId,
    names.map(familyName => ({ familyName })),
  );
  await signInDevices(goServer, [page, desktopPage]);
  await navigateTo(desktopPage, 'Table', { listId });
  await expect(getRowButton(desktopPage, names[0])).toBeVisible();
  await getRowScroller(desktopPage).evaluate(scroller => {
    scroller.scrollTop = 48 * 45;
  });
  await getRowButton(desktopPage, names[50]).click();
  await expect(getCard(desktopPage)).toContainText(names[50]);
  const visibleNames = await getRowNames(desktopPage);

  await addContacts(page, listId, [{ familyName: 'Abara' }]);
  await writeRecords(page, [
    { type: 'contact', id: contactIds[50], patch: { company: 'Northwind' } },
  ]);

  await expect(getCard(desktopPage)).toContainText('Northwind');
  await expect(getRow(desktopPage, names[50])).toContainText('Northwind');
  await expect(getCard(desktopPage)).toContainText('52 of 101');
  await expect.poll(() => getRowNames(desktopPage)).toEqual(visibleNames);
});

test('a remote change leaves an open draft alone, and Save keeps both', async ({
  page,
  openDevice,
  goServer,
}) => {
  const desktopPage = await openDevice({ widthClass: 'desktop' });
  const ids = await openNewCard(page, { company: 'Acme', title: 'Buyer' });
  await signInDevices(goServer, [page, desktopPage]);
  await navigateTo(desktopPage, 'Table', ids);
  await openEditor(desktopPage);
  await getTextbox(desktopPage, 'Title').fill('Director');

  await editContact(page, 'Company', 'Northwind');
  await expect(desktopPage.getByText('Northwind').first()).toBeAttached();
  await expect(getTextbox(desktopPage, 'Title')).toHaveValue('Director');
  await expect(getTextbox(desktopPage, 'Title')).toBeFocused();

  await saveEditor(desktopPage);
  await expect(getCard(page)).toContainText('Director');
  await expect(getCard(page)).toContainText('Northwind');
});

test('signing out keeps the contacts, also after a restart', async ({
  page,
  goServer,
}) => {
  const { listId } = await openNewCard(page);
  await signInDevices(goServer, [page]);
  await navigateTo(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog', { name: /^Sign out/ })
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expectStatus(page, 'Signed out');

  await openApp(page);
  await navigateTo(page, 'Table', { listId });
  await expect(getRowButton(page, 'Priya Anand')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Sync status: Signed out' }),
  ).toBeVisible();
});
