import { TestAccount } from '../../dev/testing/sync/TestAccount';
import {
  addContacts,
  captureScreen,
  describeEachWidth,
  expect,
  loadSampleList,
  navigateTo,
  openApp,
  test,
} from '../support';
import { writeRecords } from '../support/contacts';
import { restartSignedIn } from '../support/session';

describeEachWidth(() => {
  test('the sync status in the table and the list picker', async ({
    page,
    goServer,
  }) => {
    const account = await TestAccount.signIn(goServer);
    await restartSignedIn(page, account.session);
    const listId = await loadSampleList(page, 30);
    await expect(page.getByText('Up to date')).toBeVisible();
    await captureScreen(page, 'table-up-to-date');

    await openApp(page);
    await page.context().setOffline(true);
    await addContacts(page, listId, [{ givenName: 'A' }, { givenName: 'B' }]);
    await expect(page.getByText('2 changes are saved here')).toBeVisible();
    await captureScreen(page, 'lists-offline');
    await navigateTo(page, 'Table', { listId });
    await captureScreen(page, 'table-pending');

    await account.api.signOut();
    await page.context().setOffline(false);
    await openApp(page);
    const loser = { updatedAt: 1, deviceId: 'a', versions: { a: 1 } };
    const key = { recordType: 'contact_list', recordId: listId };
    await writeRecords(page, [
      {
        type: 'conflict',
        id: '1',
        payload: { ...key, ...loser, payload: null },
      },
    ]);
    await expect(page.getByText('Sign in again to sync')).toBeVisible();
    await expect(page.getByText('1 edit was overwritten')).toBeVisible();
    await captureScreen(page, 'lists-sync-notices');
  });
});
