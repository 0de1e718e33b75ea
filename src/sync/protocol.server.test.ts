import { startGoServer } from '../../dev/server/startGoServer';
import { ManualClock } from '../../dev/testing/createTestAdapters';
import { createSyncedPair } from '../../dev/testing/sync/createSyncedPair';
import { setUpServer } from '../../dev/testing/sync/setUpServer';
import {
  createConnectionError,
  syncDevices,
  TestDevice,
} from '../../dev/testing/sync/TestDevice';
import { createEnvelope, setTitle } from '../../dev/testing/sync/testRecords';
import { DAY_MS } from '../domain/limits';
import { getRejectedRecords } from '../repositories/sync/PendingRepository';
import { getSyncPosition } from '../repositories/sync/SyncStateRepository';
import type { SyncApi } from './RecordSync';

const getServer = setUpServer(startGoServer);
let pair: Awaited<ReturnType<typeof createSyncedPair>>;

beforeEach(async () => {
  pair = await createSyncedPair(getServer());
});

const failingPull: Partial<SyncApi> = {
  pullChanges: () => Promise.reject(createConnectionError()),
};

const lostPushResponse: Partial<SyncApi> = {
  async pushChanges(request) {
    await pair.account.api.pushChanges(request);
    throw createConnectionError();
  },
};

async function editOnBothDevices() {
  await setTitle(pair.phone.services, pair.contactId, 'Older');
  await pair.advanceTime();
  await setTitle(pair.tablet.services, pair.contactId, 'Newer');
}

test('the newer edit wins, whichever device syncs last', async () => {
  const { phone, tablet, readContact } = pair;
  await editOnBothDevices();
  await syncDevices(tablet, phone, tablet);
  expect(await readContact(phone)).toMatchObject({ title: 'Newer' });
  expect(await readContact(tablet)).toMatchObject({ title: 'Newer' });
});

test('Device id: a phone restored from a backup writes under a new id, and records keep their author', async () => {
  const { account, phone, contactId, listId } = pair;
  const { sql, clock } = phone.services.adapters;
  const restoredPhone = await TestDevice.open(account, { sql, clock });
  await setTitle(restoredPhone.services, contactId, 'Director');
  await restoredPhone.sync();
  expect(restoredPhone.services.deviceId).not.toBe(phone.services.deviceId);
  expect(await account.getRecord('contact', contactId)).toMatchObject({
    deviceId: restoredPhone.services.deviceId,
  });
  expect(await account.getRecord('contact_list', listId)).toMatchObject({
    deviceId: phone.services.deviceId,
  });
});

test('any text reaches the other device unchanged', async () => {
  const title = 'nul \u0000, lone surrogate \ud83d, emoji 😀, <b>&"\\';
  await setTitle(pair.phone.services, pair.contactId, title);
  await syncDevices(pair.phone, pair.tablet);
  expect(await pair.readContact(pair.tablet)).toMatchObject({ title });
});

describe('Clock', () => {
  it('dates a write by the server, so a device that is a day behind still wins with a later edit', async () => {
    const { account, phone, contactId, readContact } = pair;
    const clock = new ManualClock(pair.clock.now() - DAY_MS);
    const slowDevice = await TestDevice.open(account, { clock });
    await slowDevice.sync();
    await setTitle(phone.services, contactId, 'Older');
    clock.advance(60_000);
    await setTitle(slowDevice.services, contactId, 'Newer');
    await syncDevices(phone, slowDevice, phone);
    expect(await readContact(phone)).toMatchObject({ title: 'Newer' });
  });

  it('sets exactly the date that the server returns for a record that is ahead, and retries', async () => {
    const { account, phone, clock, contactId } = pair;
    clock.advance(DAY_MS);
    await setTitle(phone.services, contactId, 'Director');
    const corrections: unknown[] = [];
    await phone.sync({
      async pushChanges(request) {
        const response = await account.api.pushChanges(request);
        const [result] = response.results;
        corrections.push('error' in result && result.error.correctedUpdatedAt);
        return response;
      },
    });
    expect(await account.getRecord('contact', contactId)).toMatchObject({
      updatedAt: corrections[0],
      payload: { title: 'Director' },
    });
    expect(await phone.countPendingRecords()).toBe(0);
  });
});

test('Version vector: an edit after a lost response, and one on top of it, make no conflict', async () => {
  const { phone, tablet, contactId, readContact } = pair;
  await setTitle(phone.services, contactId, 'First');
  await expect(phone.sync(lostPushResponse)).rejects.toThrow();
  await setTitle(phone.services, contactId, 'Second');
  await syncDevices(phone, tablet);
  await setTitle(tablet.services, contactId, 'Third');
  await syncDevices(tablet, phone);
  expect(await readContact(phone)).toMatchObject({ title: 'Third' });
  expect(await phone.getConflicts()).toEqual([]);
});

describe('Push', () => {
  it('leaves a record pending that was written while its push was in flight', async () => {
    const { account, phone, contactId } = pair;
    await setTitle(phone.services, contactId, 'First');
    const sync = phone.sync({
      ...failingPull,
      async pushChanges(request) {
        await setTitle(phone.services, contactId, 'Second');
        return account.api.pushChanges(request);
      },
    });
    await expect(sync).rejects.toThrow();
    expect(await phone.getRecord('contact', contactId)).toMatchObject({
      pending: true,
      payload: { title: 'Second' },
    });
  });

  it('keeps a record that the server rejects pending with its reason, and sends the others', async () => {
    const { phone, tablet, listId, contactId, readContact } = pair;
    await phone.services.records.write([
      { type: 'group', id: 'é', payload: { listId, name: 'Invalid id' } },
    ]);
    await setTitle(phone.services, contactId, 'Chef');
    await syncDevices(phone, tablet);
    expect(await getRejectedRecords(phone.services.database)).toMatchObject([
      { id: 'é', rejection: { code: 'invalid_record' } },
    ]);
    expect(await readContact(tablet)).toMatchObject({ title: 'Chef' });
  });

  it('changes nothing on the server when it is repeated', async () => {
    const { account, phone, contactId } = pair;
    await setTitle(phone.services, contactId, 'Director');
    await expect(phone.sync(lostPushResponse)).rejects.toThrow();
    const records = await account.getRecords();
    await phone.sync();
    expect(await account.getRecords()).toEqual(records);
    expect(await phone.countPendingRecords()).toBe(0);
  });

  it('bounds each batch by count and by bytes', async () => {
    const { account, phone, list } = pair;
    await phone.services.records.write(
      Array.from({ length: 1500 }, (_, index) => ({
        type: 'group',
        id: `group-${index}`,
        payload: { listId: list.listId, name: 'Group' },
      })),
    );
    for (let index = 0; index < 25; index += 1) {
      await list.addContact({ givenName: 'B', notesRich: 'x'.repeat(100_000) });
    }
    const pushChanges = jest.spyOn(account.api, 'pushChanges');
    await phone.sync();
    for (const [request] of pushChanges.mock.calls) {
      expect(request.records.length).toBeLessThanOrEqual(1000);
      expect(JSON.stringify(request).length).toBeLessThan(1_100_000);
    }
    expect(await phone.countPendingRecords()).toBe(0);
  });
});

describe('The loser is kept', () => {
  it('as a conflict on every device', async () => {
    const { phone, tablet } = pair;
    await editOnBothDevices();
    await syncDevices(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      expect(await device.getConflicts()).toMatchObject([
        { payload: { payload: { title: 'Older' } } },
      ]);
    }
  });

  it('with the push result, also of a repeated push', async () => {
    const { phone, tablet } = pair;
    await editOnBothDevices();
    await tablet.sync();
    await expect(phone.sync(lostPushResponse)).rejects.toThrow();
    await expect(phone.sync(failingPull)).rejects.toThrow();
    expect(await phone.getConflicts()).toHaveLength(1);
  });

  it('until one device dismisses it', async () => {
    const { phone, tablet } = pair;
    await editOnBothDevices();
    await syncDevices(phone, tablet, phone);
    const [{ id }] = await phone.getConflicts();
    await phone.services.records.write([
      { type: 'conflict', id, payload: null },
    ]);
    await syncDevices(phone, tablet);
    expect(await tablet.getConflicts()).toEqual([]);
  });
});

describe('Pull', () => {
  it('resumes after the last page that it applied', async () => {
    const { account, readContact } = pair;
    const device = await TestDevice.open(account);
    const sync = device.sync({
      pullChanges: query =>
        query.since
          ? Promise.reject(createConnectionError())
          : account.api.pullChanges({ limit: 2 }),
    });
    await expect(sync).rejects.toThrow();
    const restarted = await TestDevice.open(account, device.services.adapters);
    const [, secondRecord] = await account.getRecords();
    const pullChanges = jest.spyOn(account.api, 'pullChanges');
    await restarted.sync();
    expect(pullChanges.mock.calls[0][0].since).toBe(secondRecord.changeTag);
    expect(await readContact(restarted)).toEqual(await readContact(pair.phone));
  });

  it('keeps its cursor when a page cannot be saved', async () => {
    const { account, readContact } = pair;
    const device = await TestDevice.open(account);
    jest
      .spyOn(device.services.records, 'runTransaction')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const smallPages: Partial<SyncApi> = {
      pullChanges: query => account.api.pullChanges({ ...query, limit: 2 }),
    };
    await expect(device.sync(smallPages)).rejects.toThrow('SQLITE_FULL');
    expect((await getSyncPosition(device.services.database)).cursor).toBeNull();
    await device.sync(smallPages);
    expect(await readContact(device)).toEqual(await readContact(pair.phone));
  });

  it('skips a pending row', async () => {
    const { account, phone, tablet, contactId, readContact } = pair;
    await setTitle(tablet.services, contactId, 'Remote');
    await tablet.sync();
    const sync = phone.sync({
      pushChanges: () => Promise.reject(createConnectionError()),
      async pullChanges(query) {
        await setTitle(phone.services, contactId, 'Local');
        return account.api.pullChanges(query);
      },
    });
    await expect(sync).rejects.toThrow();
    expect(await readContact(phone)).toMatchObject({ title: 'Local' });
  });

  it('alone moves the cursor', async () => {
    const { phone, contactId } = pair;
    const { cursor } = await getSyncPosition(phone.services.database);
    await setTitle(phone.services, contactId, 'Director');
    await expect(phone.sync(failingPull)).rejects.toThrow();
    expect(await getSyncPosition(phone.services.database)).toMatchObject({
      cursor,
    });
  });

  it('keeps unknown and unreadable records, which block no other', async () => {
    const { account, phone, listId } = pair;
    const records = [
      createEnvelope({ type: 'reminder' }),
      createEnvelope({ type: 'contact', payload: { listId: 7 } }),
      createEnvelope({ payload: { listId, name: 'Suppliers' } }),
    ];
    await account.api.pushChanges({ records });
    await phone.sync();
    for (const record of records) {
      expect(await phone.getRecord(record.type, record.id)).toMatchObject(
        record,
      );
    }
    expect((await pair.list.getSchema()).groups).toHaveLength(2);
  });
});

describe('Restored server', () => {
  it('gets every record again with its envelope unchanged; absence deletes nothing', async () => {
    const { account, phone, tablet, list } = pair;
    const restoreBackup = await account.createBackup();
    const id = await list.addContact({ givenName: 'Ben' });
    await syncDevices(phone, tablet);
    const record = await account.getRecord('contact', id);
    await restoreBackup();
    await tablet.sync();
    expect(await account.getRecord('contact', id)).toEqual({
      ...record,
      changeTag: expect.any(String),
      storedAt: expect.any(Number),
    });
    expect(await tablet.getConflicts()).toEqual([]);
  });

  it('is detected by a device that has pushed, but not pulled, since the backup', async () => {
    const { account, phone, contactId } = pair;
    const restoreBackup = await account.createBackup();
    await setTitle(phone.services, contactId, 'Director');
    await expect(phone.sync(failingPull)).rejects.toThrow();
    await restoreBackup();
    await phone.sync();
    expect(await account.getRecord('contact', contactId)).toMatchObject({
      payload: { title: 'Director' },
    });
  });
});
