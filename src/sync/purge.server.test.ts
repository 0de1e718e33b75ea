import { startGoServer } from '../../dev/server/startGoServer';
import { createSyncedPair } from '../../dev/testing/sync/createSyncedPair';
import { setUpServer } from '../../dev/testing/sync/setUpServer';
import {
  createConnectionError,
  syncDevices,
} from '../../dev/testing/sync/TestDevice';
import { setTitle } from '../../dev/testing/sync/testRecords';
import { DAY_MS } from '../domain/limits';
import { createDismissedPairWrite } from '../domain/recordWrites';
import { deleteContacts } from '../usecases/contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../usecases/contacts/MarkContactsUseCase';
import { setMemberships } from '../usecases/groups/SetMembershipsUseCase';
import { deleteList, restoreList } from '../usecases/lists/EditListUseCases';
import {
  deleteContactsPermanently,
  deleteListPermanently,
} from '../usecases/purge/DeletePermanentlyUseCase';
import {
  purgeAfterPull,
  purgeWhileSignedOut,
} from '../usecases/purge/PurgeExpiredUseCase';

const getServer = setUpServer(startGoServer);
let pair: Awaited<ReturnType<typeof createSyncedPair>>;

beforeEach(async () => {
  pair = await createSyncedPair(getServer());
});

async function getLiveTypes(): Promise<string[]> {
  const records = await pair.account.getRecords();
  return records.flatMap(record => (record.payload ? record.type : [])).sort();
}

async function deleteAndSync(): Promise<void> {
  await deleteContacts(pair.phone.services, [pair.contactId]);
  await syncDevices(pair.phone, pair.tablet);
}

function restoreOnTablet() {
  return pair.tablet.services.records.write([
    { type: 'contact', id: pair.contactId, patch: { deletedAt: null } },
  ]);
}

async function expectWholeContactOnBothDevices(): Promise<void> {
  for (const device of [pair.phone, pair.tablet]) {
    expect(await pair.readContact(device)).toMatchObject({
      deletedAt: null,
      methods: [{ value: '555 0100' }],
      groupIds: [pair.groupId],
    });
  }
}

describe('Purge', () => {
  it('tombstones a contact that the server stored 30 days ago, 1 ms after its updatedAt', async () => {
    const { account, phone, contactId } = pair;
    await deleteAndSync();
    const deleted = await account.getRecord('contact', contactId);
    await pair.advanceTime(30 * DAY_MS + 60_000);
    await phone.sync();
    expect(await account.getRecord('contact', contactId)).toMatchObject({
      payload: null,
      purged: true,
      updatedAt: (deleted?.updatedAt ?? 0) + 1,
    });
  });

  it('counts the 30 days from the upload of an old deletion', async () => {
    const { phone, contactId, readContact } = pair;
    await deleteContacts(phone.services, [contactId]);
    await pair.advanceTime(40 * DAY_MS);
    await phone.sync();
    await pair.advanceTime(29 * DAY_MS);
    await phone.sync();
    expect(await readContact(phone)).not.toBeNull();
  });

  it('ignores the clock of a signed-in device', async () => {
    await deleteAndSync();
    pair.clock.advance(400 * DAY_MS);
    await pair.phone.sync();
    expect(await pair.readContact(pair.phone)).not.toBeNull();
  });

  it('waits for a complete pull', async () => {
    await deleteAndSync();
    await pair.advanceTime(31 * DAY_MS);
    const sync = pair.phone.sync({
      pullChanges: () => Promise.reject(createConnectionError()),
    });
    await expect(sync).rejects.toThrow();
    expect(await pair.readContact(pair.phone)).not.toBeNull();
  });

  it('follows the same rules for a list, with all that it holds', async () => {
    const { phone, list, listId } = pair;
    await list.addField('Tier', 'text');
    await deleteList(phone.services, listId);
    await phone.sync();
    await pair.advanceTime(31 * DAY_MS);
    await phone.sync();
    expect(await getLiveTypes()).toEqual([]);
  });

  it('ends the conflicts of a contact that is deleted permanently', async () => {
    const { phone, tablet, contactId } = pair;
    await setTitle(tablet.services, contactId, 'Older');
    await tablet.sync();
    await pair.advanceTime();
    await deleteAndSync();
    expect(await phone.getConflicts()).toHaveLength(1);
    await deleteContactsPermanently(phone.services, [contactId]);
    expect(await phone.getConflicts()).toEqual([]);
  });

  it('reads two values, and no record, when there is nothing to do', async () => {
    const { phone, clock } = pair;
    await deleteAndSync();
    const read = jest.spyOn(phone.services.database, 'read');
    await purgeAfterPull(phone.services, clock.now());
    expect(read).toHaveBeenCalledTimes(2);
  });
});

describe('Children', () => {
  it('of a permanently deleted contact leave the server: methods, memberships, marks and dismissed pairs', async () => {
    const { phone, list, listId, contactId } = pair;
    const otherId = await list.addContact({ givenName: 'Ben' });
    await setContactsMarked(phone.services, listId, [contactId], true);
    await phone.services.records.write([
      createDismissedPairWrite(listId, [contactId, otherId]),
    ]);
    await deleteAndSync();
    await deleteContactsPermanently(phone.services, [contactId]);
    await phone.sync();
    expect(await getLiveTypes()).toEqual(['contact', 'contact_list', 'group']);
  });

  it('stay while the tombstone of their contact is pending', async () => {
    const { phone, contactId, groupId, clock } = pair;
    await deleteAndSync();
    await deleteContactsPermanently(phone.services, [contactId]);
    await purgeAfterPull(phone.services, clock.now());
    expect(
      await phone.getRecord('group_membership', `${groupId}:${contactId}`),
    ).toMatchObject({ payload: { groupId } });
  });

  it('that arrive after the purge are purged too', async () => {
    const { phone, tablet, listId, contactId } = pair;
    await deleteAndSync();
    await deleteContactsPermanently(phone.services, [contactId]);
    await phone.sync();
    await setContactsMarked(tablet.services, listId, [contactId], true);
    await tablet.sync();
    expect(await getLiveTypes()).toEqual(['contact_list', 'group']);
  });

  it('are written again by a device whose offline restore beats the purge', async () => {
    const { phone, tablet } = pair;
    await deleteAndSync();
    await pair.advanceTime();
    await restoreOnTablet();
    await pair.advanceTime(31 * DAY_MS);
    await syncDevices(phone, tablet, phone);
    await expectWholeContactOnBothDevices();
  });

  it('are written again after a signed-out device purged a contact that was restored', async () => {
    const { phone, tablet } = pair;
    await deleteAndSync();
    await pair.advanceTime();
    await restoreOnTablet();
    await tablet.sync();
    await pair.advanceTime(31 * DAY_MS);
    await purgeWhileSignedOut(phone.services);
    await syncDevices(phone, tablet, phone);
    await expectWholeContactOnBothDevices();
  });

  it('of a list are written again by a device whose offline restore beats the purge', async () => {
    const { phone, tablet, listId } = pair;
    await deleteList(phone.services, listId);
    await syncDevices(phone, tablet);
    await pair.advanceTime();
    await restoreList(tablet.services, listId);
    await pair.advanceTime(31 * DAY_MS);
    await syncDevices(phone, tablet, phone);
    await expectWholeContactOnBothDevices();
  });

  it('are not written again by a device that never saw their contact deleted', async () => {
    const { phone, tablet, contactId } = pair;
    await deleteContacts(phone.services, [contactId]);
    await deleteContactsPermanently(phone.services, [contactId]);
    await syncDevices(phone, tablet);
    expect(await getLiveTypes()).toEqual(['contact_list', 'group']);
  });

  it('of a permanently deleted list leave the server, a late membership included', async () => {
    const { phone, tablet, list, listId, contactId } = pair;
    const groupId = await list.addGroup('Suppliers');
    await deleteList(phone.services, listId);
    await deleteListPermanently(phone.services, listId);
    await phone.sync();
    await setMemberships(tablet.services, groupId, [contactId], true);
    await tablet.sync();
    expect(await getLiveTypes()).toEqual([]);
  });
});
