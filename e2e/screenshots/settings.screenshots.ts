import type { Page } from '@playwright/test';
import {
  startMemoryServer,
  type MemoryServer,
} from '../../dev/memoryServer/startMemoryServer';
import { setServerClockOffset } from '../../dev/testing/sync/TestAccount';
import {
  addContacts,
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  navigateTo,
  test,
} from '../support';
import { getTextbox, pressButton } from '../support/contacts';
import { expectStatus, pressBack, requestCode } from '../support/sync';

const EMAIL = 'priya@northwind.example';

let server: MemoryServer;
test.beforeEach(async () => {
  server = await startMemoryServer();
});
test.afterEach(() => server.stop());

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function captureSignIn(page: Page) {
  await pressButton(page, 'Sign in to sync');
  await captureWithText(page, 'Sync your devices', 'signIn-email');
  await getTextbox(page, 'Server address').fill(server.url);
  await getTextbox(page, 'E-mail address').fill(EMAIL);
  server.switches.refuse = 429;
  await pressButton(page, 'Send code');
  await captureWithText(page, 'Too many attempts', 'signIn-rateLimited');
  server.switches.refuse = 0;
  await pressButton(page, 'Send code');
  const codeInput = getTextbox(page, 'Sign-in code');
  await codeInput.fill('481');
  await captureScreen(page, 'signIn-code');
  const code = await server.getSignInCode(EMAIL);
  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await captureWithText(page, 'That code isn’t right', 'signIn-wrongCode');
  await setServerClockOffset(server, 11 * 60_000);
  await codeInput.fill(code);
  await captureWithText(page, 'That code has expired', 'signIn-expired');
  await setServerClockOffset(server, 0);
  await page.context().setOffline(true);
  await codeInput.fill(code);
  await captureWithText(page, 'You’re offline', 'signIn-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Sign in');
}

async function captureRejectedRecords(page: Page, listId: string) {
  await page.evaluate(() =>
    window.kithbookDev.services.database.query(
      `UPDATE records SET pending = 1, sync_error = ? WHERE type = 'contact'`,
      ['{"code":"record_too_large","message":"record exceeds 1048576 bytes"}'],
    ),
  );
  await addContacts(page, listId, [{ company: 'Harbor Dental' }]);
  await captureWithText(page, 'The server refused', 'settings-error');
  await page.getByRole('button', { name: 'Refused changes' }).click();
  await captureWithText(page, 'The server said', 'rejected-default');
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Nothing refused', 'rejected-empty');
  await pressBack(page);
}

describeEachWidth(() => {
  test('Settings and sign-in', async ({ page }) => {
    test.slow();
    const listId = await createList(page);
    await addContacts(page, listId, [{ givenName: 'Mei', familyName: 'Chen' }]);
    await navigateTo(page, 'Settings');
    await captureWithText(page, 'Export an archive', 'settings-signedOut');
    await captureSignIn(page);
    await expectStatus(page, 'Up to date');
    await captureScreen(page, 'settings-upToDate');
    server.switches.slow = 10_000;
    await pressButton(page, 'Sync now');
    await captureWithText(page, 'Checking for changes', 'settings-syncing');
    server.switches.slow = 0;
    await expectStatus(page, 'Up to date');

    await page.context().setOffline(true);
    await addContacts(page, listId, [{ givenName: 'Jonas' }]);
    await expectStatus(page, '1 pending');
    await captureScreen(page, 'settings-pending');
    await page.context().setOffline(false);
    await expectStatus(page, 'Up to date');
    await captureRejectedRecords(page, listId);

    await pressButton(page, 'Delete account');
    await captureWithText(page, 'Delete your account?', 'settings-delete');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Sign out');
    await captureWithText(page, 'Sign out?', 'settings-signOut');
    await page.getByRole('button', { name: 'Sign out' }).last().click();
    await expectStatus(page, 'Signed out');
    await requestCode(page, 'sam@example.com');
    await getTextbox(page, 'Sign-in code').fill(
      await server.getSignInCode('sam@example.com'),
    );
    await captureWithText(page, 'Upload to a different', 'signIn-otherAccount');
  });
});
