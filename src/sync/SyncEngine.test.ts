import { EngineDevice, waitUntil } from '../../dev/testing/sync/EngineDevice';
import {
  FAST_RETRIES,
  INFINITE_DELAY_MS,
  setUpEngines,
  TEST_EMAIL,
} from '../../dev/testing/sync/setUpEngines';
import { TestAccount } from '../../dev/testing/sync/TestAccount';
import { createEnvelope } from '../../dev/testing/sync/testRecords';
import { ApiClient } from '../api/ApiClient';
import { getAllRecords } from '../database/recordQueries';
import { getRejectedRecords } from '../repositories/sync/PendingRepository';
import { createList } from '../usecases/lists/CreateListUseCase';

const { getServer, startDevice, startSignedInDevice } = setUpEngines();
let account: TestAccount;

beforeEach(async () => {
  account = await TestAccount.signIn(getServer(), TEST_EMAIL);
});

async function pushRemoteGroup(): Promise<void> {
  await account.api.pushChanges({ records: [createEnvelope()] });
}

async function getGroupCount(device: EngineDevice): Promise<number> {
  return (await getAllRecords(device.services.database, 'group')).length;
}

async function expectRemoteGroup(device: EngineDevice): Promise<void> {
  await waitUntil(() => getGroupCount(device));
  expect(await getGroupCount(device)).toBe(1);
}

async function expectUpload(): Promise<void> {
  await waitUntil(async () => (await account.getRecords()).length > 0);
  expect(await account.getRecords()).toMatchObject([{ type: 'contact_list' }]);
}

describe('a sync starts', () => {
  it('shortly after a local write', async () => {
    const device = await startSignedInDevice();
    await createList(device.services, 'Work');
    await expectUpload();
  });

  it('on start', async () => {
    const device = await startSignedInDevice();
    await device.engine.stop();
    await pushRemoteGroup();
    await expectRemoteGroup(await startDevice(device.services));
  });

  it('on returning to the foreground', async () => {
    const device = await startSignedInDevice();
    await pushRemoteGroup();
    device.events.setForeground(true);
    await expectRemoteGroup(device);
  });

  it('on leaving the foreground, before the app is suspended', async () => {
    const device = await startSignedInDevice({
      writeDelayMs: INFINITE_DELAY_MS,
    });
    await createList(device.services, 'Work');
    device.events.setForeground(false);
    await expectUpload();
  });

  it('on reconnecting', async () => {
    const device = await startSignedInDevice();
    device.events.setOnline(false);
    await pushRemoteGroup();
    device.events.setOnline(true);
    await expectRemoteGroup(device);
  });

  it('on "Sync now", which resolves when it has ended', async () => {
    const device = await startSignedInDevice();
    await pushRemoteGroup();
    await device.engine.syncNow();
    expect(await getGroupCount(device)).toBe(1);
  });
});

describe('Live updates', () => {
  it('a WebSocket message only triggers a pull', async () => {
    const device = await startSignedInDevice();
    await pushRemoteGroup();
    device.events.sockets[0].onMessage('any text');
    await expectRemoteGroup(device);
  });

  it('one sync runs at a time, and triggers during it share the next', async () => {
    const device = await startSignedInDevice();
    const pullChanges = jest.spyOn(ApiClient.prototype, 'pullChanges');
    await Promise.all([1, 2, 3, 4].map(() => device.engine.syncNow()));
    expect(pullChanges).toHaveBeenCalledTimes(2);
  });

  it('a closed socket is opened again', async () => {
    const { events } = await startSignedInDevice(FAST_RETRIES);
    events.sockets[0].onClose();
    await waitUntil(() => events.sockets.length > 1);
    expect(events.sockets).toHaveLength(2);
  });
});

describe('a failure leaves the records pending and shows its reason', () => {
  it.each([
    ['an unreachable server', { unreachable: true }, 'unreachable'],
    ['a 5xx', { refuse: 503 }, 'serverError'],
    ['a 403', { refuse: 403 }, 'refused'],
    ['a page that is not from the server', { refuse: 200 }, 'invalidResponse'],
  ])('%s', async (_case, switches, failure) => {
    const device = await startSignedInDevice();
    Object.assign(getServer().switches, switches);
    await createList(device.services, 'Work');
    await device.waitForState('error');
    expect(device.status).toMatchObject({ failure, pendingCount: 1 });
  });

  it('a timeout', async () => {
    const device = await startSignedInDevice({ requestTimeoutMs: 2000 });
    getServer().switches.slow = INFINITE_DELAY_MS;
    await createList(device.services, 'Work');
    await device.waitForState('error');
    expect(device.status).toMatchObject({
      failure: 'timeout',
      pendingCount: 1,
    });
  });

  it('being offline, which shows as pending', async () => {
    const device = await startSignedInDevice();
    getServer().switches.unreachable = true;
    device.events.setOnline(false);
    await createList(device.services, 'Work');
    await device.engine.syncNow();
    expect(device.getState()).toBe('pending');
    expect(device.status).toMatchObject({
      failure: 'offline',
      pendingCount: 1,
    });
  });
});

test('retries never give up', async () => {
  const device = await startSignedInDevice(FAST_RETRIES);
  const pushChanges = jest.spyOn(ApiClient.prototype, 'pushChanges');
  getServer().switches.refuse = 500;
  await createList(device.services, 'Work');
  await waitUntil(() => pushChanges.mock.calls.length > 20);
  getServer().switches.refuse = 0;
  await expectUpload();
});

test('a 401 signs out and keeps the pending records for the next sign-in', async () => {
  const device = await startSignedInDevice();
  getServer().switches.refuse = 401;
  await createList(device.services, 'Work');
  await device.waitForState('signedOut');
  expect(device.status.isSessionExpired).toBe(true);
  getServer().switches.refuse = 0;
  await device.signIn(getServer(), TEST_EMAIL);
  await expectUpload();
});

test('the loss of a session is still shown after a restart', async () => {
  const device = await startSignedInDevice();
  getServer().switches.refuse = 401;
  await device.engine.syncNow();
  await device.engine.stop();
  const restarted = await startDevice(device.services);
  expect(restarted.status).toMatchObject({
    email: null,
    isSessionExpired: true,
  });
});

describe('a 4xx on a record', () => {
  const invalidId = 'é';

  async function syncInvalidRecord() {
    const device = await startSignedInDevice();
    await device.services.records.write([
      { type: 'group', id: invalidId, payload: { listId: '1', name: 'A' } },
    ]);
    await createList(device.services, 'Work');
    await device.engine.syncNow();
    return device;
  }

  it('lets the other records continue', async () => {
    await syncInvalidRecord();
    await expectUpload();
  });

  it('marks an error and keeps the record pending', async () => {
    const device = await syncInvalidRecord();
    await device.waitForState('error');
    expect(device.status).toMatchObject({ pendingCount: 1, rejectedCount: 1 });
    expect(await getRejectedRecords(device.services.database)).toMatchObject([
      { id: invalidId, listId: '1', rejection: { code: 'invalid_record' } },
    ]);
  });

  it('is retried by "Sync now"', async () => {
    const device = await syncInvalidRecord();
    const pushChanges = jest.spyOn(ApiClient.prototype, 'pushChanges');
    await device.engine.syncNow();
    expect(pushChanges.mock.calls[0][0].records).toMatchObject([
      { id: invalidId },
    ]);
  });
});

test('a large first sync reports its progress', async () => {
  const records = Array.from({ length: 2500 }, (_, index) =>
    createEnvelope({ id: `group-${index}` }),
  );
  await account.api.pushChanges({ records });
  const device = await startSignedInDevice();
  expect(device.statusHistory.map(status => status.progress)).toContainEqual({
    direction: 'download',
    completedCount: 2000,
    totalCount: 2500,
  });
});

test('the time of the last sync survives a restart', async () => {
  const device = await startSignedInDevice();
  await device.engine.stop();
  getServer().switches.unreachable = true;
  const restarted = await startDevice(device.services);
  expect(device.status.lastSyncedAt).not.toBeNull();
  expect(restarted.status.lastSyncedAt).toBe(device.status.lastSyncedAt);
});
