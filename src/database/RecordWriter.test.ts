import { ManualClock } from '../../dev/testing/createTestAdapters';
import { createTestServices } from '../../dev/testing/createTestServices';
import { createTestList, TestList } from '../../dev/testing/TestList';
import { describeError } from '../domain/errors';
import { createMethodContent } from '../domain/method';
import type { RecordWrite, StoredRecord } from '../domain/record';
import { SERVER_CLOCK_OFFSET_KEY, setStoredValue } from './keyValues';
import { getPayload } from './recordQueries';

interface RecordRow {
  updated_at: number;
  device_id: string;
  versions: string;
  pending: number;
  purged: number;
  payload: string | null;
}

let clock: ManualClock;
let list: TestList;

beforeEach(async () => {
  clock = new ManualClock();
  list = await createTestList({ clock });
});

async function getRow(id: string): Promise<RecordRow> {
  const [row] = await list.services.database.query<RecordRow>(
    'SELECT * FROM records WHERE id = ?',
    [id],
  );
  return row;
}

function createRename(id: string, givenName: string): RecordWrite {
  return { type: 'contact', id, patch: { givenName } };
}

function storeRemoteRecord(values: Partial<StoredRecord>) {
  const record: StoredRecord = {
    type: 'group',
    id: 'remote',
    updatedAt: 5,
    deviceId: 'other',
    versions: { other: 7 },
    payload: { listId: list.listId, name: 'Clients' },
    purged: false,
    changeTag: '1',
    storedAt: 6,
    pending: false,
    ...values,
  };
  return list.services.records.runTransaction(transaction =>
    transaction.storeRecords([record]),
  );
}

describe('the envelope', () => {
  it('is pending and names this device and the time', async () => {
    const id = await list.addContact({ givenName: 'Priya' });
    expect(await getRow(id)).toMatchObject({
      pending: 1,
      device_id: list.services.deviceId,
      updated_at: clock.now(),
    });
  });

  it('is dated after the previous version when the clock goes back', async () => {
    const id = await list.addContact({ givenName: 'Priya' });
    const createdAt = clock.now();
    clock.advance(-60_000);
    await list.services.records.write([createRename(id, 'Raj')]);
    expect((await getRow(id)).updated_at).toBe(createdAt + 1);
  });

  it('is dated by the server clock', async () => {
    await setStoredValue(list.services.database, SERVER_CLOCK_OFFSET_KEY, 9000);
    const id = await list.addContact({ givenName: 'Priya' });
    expect((await getRow(id)).updated_at).toBe(clock.now() + 9000);
  });

  it('keeps the counters of other devices', async () => {
    await storeRemoteRecord({});
    await list.services.records.write([
      { type: 'group', id: 'remote', patch: { name: 'Customers' } },
    ]);
    expect(JSON.parse((await getRow('remote')).versions)).toEqual({
      other: 7,
      [list.services.deviceId]: 2,
    });
  });

  it('of a backdated purge is flagged and 1 ms after the previous version', async () => {
    await storeRemoteRecord({ updatedAt: 5 });
    await list.services.records.runTransaction(transaction =>
      transaction.write([{ type: 'group', id: 'remote', payload: null }], {
        isBackdated: true,
        isPurge: true,
      }),
    );
    expect(await getRow('remote')).toMatchObject({
      updated_at: 6,
      purged: 1,
      payload: null,
    });
  });
});

describe('a write', () => {
  it('skips a record whose content is unchanged', async () => {
    const id = await list.addContact({ givenName: 'Priya' });
    expect(
      await list.services.records.write([createRename(id, 'Priya')]),
    ).toEqual([]);
  });

  it('keeps payload keys that it does not know', async () => {
    const { listId } = list;
    await storeRemoteRecord({
      payload: { listId, name: 'Clients', colour: 'teal' },
    });
    await list.services.records.write([
      { type: 'group', id: 'remote', payload: { listId, name: 'Customers' } },
    ]);
    expect(await getPayload(list.services.database, 'group', 'remote')).toEqual(
      { listId, name: 'Customers', colour: 'teal' },
    );
  });

  it('keeps NUL characters and lone surrogates', async () => {
    const title = 'a\u0000b\ud800c';
    const id = await list.addContact({ givenName: 'Priya', title });
    expect((await list.getContact(id)).title).toBe(title);
  });

  it('refuses a record over the size limit', async () => {
    await expect(
      list.addContact({ givenName: 'Priya', title: '語'.repeat(400_000) }),
    ).rejects.toThrow('900 KB');
  });

  it('survives a restart', async () => {
    const id = await list.addContact({ givenName: 'Priya' });
    const restartedList = new TestList(
      await createTestServices(list.services.adapters),
      list.listId,
    );
    expect(await restartedList.getViewIds()).toEqual([id]);
  });
});

describe('on a full disk', () => {
  async function addOversizedContact(): Promise<unknown> {
    await list.services.database.query('PRAGMA max_page_count = 1');
    return list
      .addContact({ givenName: 'Raj', notesRich: 'x'.repeat(90_000) })
      .catch(error => error);
  }

  it('the error tells the user to free up space', async () => {
    expect(describeError(await addOversizedContact())).toMatch(
      /out of storage/,
    );
  });

  it('the database stays as it was', async () => {
    const readRecords = () =>
      list.services.database.query('SELECT * FROM records');
    const expectedRecords = await readRecords();
    await addOversizedContact();
    expect(await readRecords()).toEqual(expectedRecords);
  });
});

describe('undo', () => {
  it('writes the previous payload as a new version', async () => {
    const id = await list.addContact({ givenName: 'Priya' });
    const changes = await list.services.records.write([
      createRename(id, 'Raj'),
      createRename(id, 'Mei'),
    ]);
    const renamedAt = (await getRow(id)).updated_at;
    await list.services.records.undo(changes);
    expect(await list.getContact(id)).toMatchObject({
      givenName: 'Priya',
      updatedAt: renamedAt + 1,
    });
  });

  it('leaves alone a record that has changed since', async () => {
    const id = await list.addContact({ givenName: 'Priya' });
    const changes = await list.services.records.write([
      createRename(id, 'Raj'),
    ]);
    await list.services.records.write([createRename(id, 'Mei')]);
    await list.services.records.undo(changes);
    expect((await list.getContact(id)).givenName).toBe('Mei');
  });
});

describe('a record from the server', () => {
  it('is kept but hidden when it is unreadable', async () => {
    await storeRemoteRecord({ payload: { listId: list.listId, name: 7 } });
    expect((await list.getSchema()).groups).toEqual([]);
    expect((await getRow('remote')).payload).toContain('"name":7');
  });

  it('is kept when its type is unknown', async () => {
    await storeRemoteRecord({ type: 'reminder', payload: { due: 1 } });
    expect((await getRow('remote')).payload).toBe('{"due":1}');
  });
});

describe('the search rows', () => {
  it('follow a removed method', async () => {
    const methods = [
      createMethodContent('email', { value: 'priya@acme.example' }),
    ];
    const contact = await list.getContact(
      await list.addContact({ givenName: 'Priya', methods }),
    );
    await list.services.records.write([
      { type: 'contact_method', id: contact.methods[0].id, payload: null },
    ]);
    expect(await list.getViewIds({ quickText: 'acme' })).toEqual([]);
  });

  it('follow a field that arrives after its values', async () => {
    const id = await list.addContact({
      givenName: 'Priya',
      custom: { boat: 'Kestrel' },
    });
    await storeRemoteRecord({
      type: 'custom_field',
      id: 'boat',
      payload: {
        listId: list.listId,
        name: 'Boat',
        type: 'text',
        choices: [],
        order: 0,
      },
    });
    expect(await list.getViewIds({ quickText: 'kestrel' })).toEqual([id]);
  });

  it('leave with a tombstoned contact', async () => {
    const id = await list.addContact({ givenName: 'Priya' });
    await list.services.records.write([{ type: 'contact', id, payload: null }]);
    expect(
      await list.services.database.query('SELECT * FROM contact_text'),
    ).toEqual([]);
  });
});
