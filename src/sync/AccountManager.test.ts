import { createTestAdapters } from '../../dev/testing/createTestAdapters';
import { EngineDevice, waitUntil } from '../../dev/testing/sync/EngineDevice';
import { setUpEngines, TEST_EMAIL } from '../../dev/testing/sync/setUpEngines';
import { TestAccount, TestServer } from '../../dev/testing/sync/TestAccount';
import { ApiClient } from '../api/ApiClient';
import { getListSummaries } from '../repositories/ListRepository';
import { countPendingRecords } from '../repositories/sync/PendingRepository';
import { createList } from '../usecases/lists/CreateListUseCase';

const OTHER_EMAIL = 'ben@example.com';

const { getServer, startServer, startDevice, startSignedInDevice } =
  setUpEngines();

async function getListNames(device: EngineDevice): Promise<string[]> {
  const lists = await getListSummaries(device.services.database);
  return lists.map(list => list.name).sort();
}

async function getServerRecords(server: TestServer, email: string) {
  return (await TestAccount.signIn(server, email)).getRecords();
}

async function startDeviceWithSyncedList() {
  const device = await startSignedInDevice();
  await createList(device.services, 'Work');
  await device.engine.syncNow();
  return device;
}

describe('Accounts', () => {
  it('the first sign-in takes the union of device and server', async () => {
    const phone = await startDeviceWithSyncedList();
    const tablet = await startDevice();
    await createList(tablet.services, 'Home');
    await tablet.signIn(getServer(), TEST_EMAIL);
    await tablet.engine.syncNow();
    await phone.engine.syncNow();
    expect(await getListNames(phone)).toEqual(['Home', 'Work']);
    expect(await getListNames(tablet)).toEqual(['Home', 'Work']);
  });

  it('signing out works offline, forgets the token and keeps all data', async () => {
    const device = await startDeviceWithSyncedList();
    getServer().switches.unreachable = true;
    await device.account.signOut();
    expect(device.getState()).toBe('signedOut');
    expect(
      await device.services.adapters.secrets.getSecret('session'),
    ).toBeNull();
    expect(await getListNames(device)).toEqual(['Work']);
  });

  it('signing in to the same account again asks nothing and uploads the edits made meanwhile', async () => {
    const device = await startDeviceWithSyncedList();
    await device.account.signOut();
    await createList(device.services, 'Home');
    expect(await device.signIn(getServer(), TEST_EMAIL)).toBe(true);
    await device.engine.syncNow();
    expect(await getServerRecords(getServer(), TEST_EMAIL)).toHaveLength(2);
  });

  it('nothing is uploaded to another account when the user declines', async () => {
    const device = await startDeviceWithSyncedList();
    await device.account.signOut();
    const confirm = jest.fn(async () => false);
    expect(await device.signIn(getServer(), OTHER_EMAIL, confirm)).toBe(false);
    await device.engine.syncNow();
    expect(confirm).toHaveBeenCalledWith({
      email: TEST_EMAIL,
      serverUrl: getServer().url,
    });
    expect(await getServerRecords(getServer(), OTHER_EMAIL)).toEqual([]);
  });

  it('everything is uploaded to another account when the user agrees', async () => {
    const device = await startDeviceWithSyncedList();
    await device.account.signOut();
    await device.signIn(getServer(), OTHER_EMAIL, async () => true);
    await device.engine.syncNow();
    expect(await getServerRecords(getServer(), OTHER_EMAIL)).toHaveLength(1);
  });

  it('the same address on another server is another account', async () => {
    const device = await startDeviceWithSyncedList();
    expect(await device.signIn(await startServer(), TEST_EMAIL)).toBe(false);
  });

  it('deleting the account empties the server and keeps all data on the device', async () => {
    const device = await startDeviceWithSyncedList();
    await device.account.deleteAccount();
    expect(device.getState()).toBe('signedOut');
    expect(await getServerRecords(getServer(), TEST_EMAIL)).toEqual([]);
    expect(await getListNames(device)).toEqual(['Work']);
  });

  it('signing out revokes a token that the keychain fails to remove', async () => {
    const device = await startSignedInDevice();
    const signOut = jest.spyOn(ApiClient.prototype, 'signOut');
    jest
      .spyOn(device.services.adapters.secrets, 'removeSecret')
      .mockRejectedValue(new Error('errSecInteractionNotAllowed'));
    await expect(device.account.signOut()).rejects.toThrow();
    expect(signOut).toHaveBeenCalled();
  });

  it('a slow deletion of an account does not end a later session', async () => {
    const device = await startSignedInDevice();
    jest
      .spyOn(ApiClient.prototype, 'deleteAccount')
      .mockImplementation(async () => {
        await device.account.signOut();
        await device.signIn(getServer(), OTHER_EMAIL);
      });
    await device.account.deleteAccount();
    expect(device.status.email).toBe(OTHER_EMAIL);
  });

  it('a response that is in flight at sign-out leaves its records pending', async () => {
    const device = await startSignedInDevice();
    getServer().switches.slow = 1000;
    const pushChanges = jest.spyOn(ApiClient.prototype, 'pushChanges');
    await createList(device.services, 'Work');
    await waitUntil(() => pushChanges.mock.calls.length > 0);
    await device.account.signOut();
    await expect(pushChanges.mock.results[0].value).rejects.toMatchObject({
      failure: 'cancelled',
    });
    expect(await countPendingRecords(device.services.database)).toBe(1);
  });

  it('a phone restored without its keychain is signed out and keeps all data', async () => {
    const device = await startDeviceWithSyncedList();
    await device.engine.stop();
    const { sql } = device.services.adapters;
    const restored = await startDevice({ adapters: { sql } });
    expect(restored.status).toMatchObject({
      email: null,
      lastEmail: TEST_EMAIL,
    });
    expect(await getListNames(restored)).toEqual(['Work']);
  });

  it('a locked keychain is read again in the foreground', async () => {
    const device = await startSignedInDevice();
    await device.engine.stop();
    jest
      .spyOn(device.services.adapters.secrets, 'getSecret')
      .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
    const restarted = await startDevice(device.services);
    restarted.events.setForeground(true);
    await restarted.waitForState('upToDate');
    expect(restarted.status.email).toBe(TEST_EMAIL);
  });
});

describe('the server address', () => {
  it('signs out when it changes, so the token never reaches another server', async () => {
    const device = await startSignedInDevice();
    await device.account.setServerUrl((await startServer()).url);
    const pullChanges = jest.spyOn(ApiClient.prototype, 'pullChanges');
    await device.engine.syncNow();
    expect(device.getState()).toBe('signedOut');
    expect(pullChanges).not.toHaveBeenCalled();
  });

  it('must be HTTPS outside development', async () => {
    const configuration = {
      ...createTestAdapters().configuration,
      allowsInsecureServer: false,
    };
    const { account } = await startDevice({ adapters: { configuration } });
    await expect(account.setServerUrl(getServer().url)).rejects.toMatchObject({
      failure: 'insecureServerUrl',
    });
  });

  it('is needed before a code is requested', async () => {
    const { account } = await startDevice();
    await expect(account.requestCode(TEST_EMAIL)).rejects.toMatchObject({
      failure: 'missingServerUrl',
    });
  });
});

describe('a sign-in fails with its reason', () => {
  it('for a wrong code', async () => {
    const { account } = await startDevice();
    await account.setServerUrl(getServer().url);
    await expect(
      account.verifyCode(TEST_EMAIL, '123 456', async () => true),
    ).rejects.toMatchObject({ failure: 'codeIncorrect' });
  });

  it('for a rate limit', async () => {
    const device = await startDevice();
    getServer().switches.refuse = 429;
    await expect(device.signIn(getServer(), TEST_EMAIL)).rejects.toMatchObject({
      failure: 'rateLimited',
    });
  });

  it('when offline', async () => {
    const device = await startDevice();
    getServer().switches.unreachable = true;
    device.events.setOnline(false);
    await expect(device.signIn(getServer(), TEST_EMAIL)).rejects.toMatchObject({
      failure: 'offline',
    });
  });
});
