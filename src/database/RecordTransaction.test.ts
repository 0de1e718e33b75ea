import { loadSampleList } from '../../dev/sampleData/loadSampleList';
import { createTestList, TestList } from '../../dev/testing/TestList';
import { createContactContent } from '../domain/contact';
import type { RecordWrite } from '../domain/record';
import { getAllContactIds } from '../repositories/ContactRepository';
import { writeNewContacts } from '../usecases/contacts/AddContactsUseCase';
import { getPayload } from './recordQueries';
import { rebuildSearchRows } from './searchIndex';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function getSearchRows(): Promise<unknown[]> {
  return list.services.database.query(
    'SELECT * FROM contact_keys JOIN contact_text USING (row_id) ORDER BY row_id',
  );
}

function createGroupWrite(id: string): RecordWrite {
  return { type: 'group', id, payload: { listId: list.listId, name: id } };
}

describe('insert', () => {
  it('writes the search rows that a rebuild derives from the records', async () => {
    const { database } = list.services;
    const listId = await loadSampleList(list.services, 250);
    const insertedRows = await getSearchRows();
    await rebuildSearchRows(database, await getAllContactIds(database, listId));
    expect(insertedRows).toHaveLength(250);
    expect(insertedRows).toEqual(await getSearchRows());
  });

  it('indexes the values of a field that the same transaction created', async () => {
    const { services, listId } = list;
    await services.records.runTransaction(async transaction => {
      await transaction.write([
        {
          type: 'custom_field',
          id: 'pet',
          payload: { listId, name: 'Pet', type: 'text', choices: [], order: 0 },
        },
      ]);
      await writeNewContacts(services, transaction, listId, [
        createContactContent({ givenName: 'Priya', custom: { pet: 'Rex' } }),
      ]);
    });
    expect(
      await list.getViewIds({ quickText: 'rex', quickFieldKey: 'pet' }),
    ).toHaveLength(1);
  });

  it('indexes a later write of the same transaction', async () => {
    const { services, listId } = list;
    await services.records.runTransaction(async transaction => {
      const [id] = await writeNewContacts(services, transaction, listId, [
        createContactContent({ givenName: 'Priya' }),
      ]);
      await transaction.write([
        { type: 'contact', id, patch: { givenName: 'Maya' } },
      ]);
    });
    expect(await list.getViewIds({ quickText: 'maya' })).toHaveLength(1);
  });

  it('writes nothing when an id exists', async () => {
    const { records, database } = list.services;
    await records.write([createGroupWrite('existing')]);
    await expect(
      records.runTransaction(transaction =>
        transaction.insert(['new', 'existing'].map(createGroupWrite)),
      ),
    ).rejects.toBeDefined();
    expect(await getPayload(database, 'group', 'new')).toBeNull();
  });
});
