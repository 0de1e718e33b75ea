import { createTestList, TestList } from '../../../dev/testing/TestList';
import { getListRecords } from '../../database/recordQueries';
import { createMethodContent } from '../../domain/method';
import { CancelledError } from '../../domain/progress';
import {
  createDismissedPairWrite,
  createLayoutWrite,
} from '../../domain/recordWrites';
import {
  getListSchema,
  getListSummaries,
} from '../../repositories/ListRepository';
import { deleteContacts } from '../contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../contacts/MarkContactsUseCase';
import { createList } from './CreateListUseCase';
import { duplicateList } from './DuplicateListUseCase';
import { deleteList, renameList, restoreList } from './EditListUseCases';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

describe('createList', () => {
  it('refuses a blank name', async () => {
    await expect(createList(list.services, '  ')).rejects.toThrow(
      'Enter a name.',
    );
  });

  it('accepts 60 characters, counting an emoji as one', async () => {
    const name = '🚣'.repeat(60);
    const listId = await createList(list.services, name);
    expect(
      (await getListSchema(list.services.database, listId))?.list.name,
    ).toBe(name);
  });

  it('refuses 61 characters', async () => {
    await expect(createList(list.services, 'a'.repeat(61))).rejects.toThrow(
      '60 characters or fewer',
    );
  });
});

it('renameList trims the name', async () => {
  await renameList(list.services, list.listId, ' Clients ');
  expect((await list.getSchema()).list.name).toBe('Clients');
});

it('a summary counts only contacts that are not deleted', async () => {
  await list.addContact({ givenName: 'Priya' });
  await deleteContacts(list.services, [
    await list.addContact({ givenName: 'Raj' }),
  ]);
  expect(await getListSummaries(list.services.database)).toMatchObject([
    { name: 'Work', contactCount: 1 },
  ]);
});

it('a deleted list has no schema', async () => {
  await deleteList(list.services, list.listId);
  expect(await getListSchema(list.services.database, list.listId)).toBeNull();
});

it('a restored list has its contacts', async () => {
  const contactId = await list.addContact({ givenName: 'Priya' });
  await deleteList(list.services, list.listId);
  await restoreList(list.services, list.listId);
  expect(await list.getViewIds()).toEqual([contactId]);
});

describe('duplicateList', () => {
  let sourceIds: string[];

  beforeEach(async () => {
    const { services, listId } = list;
    const fieldId = await list.addField('Tier', 'single', ['A', 'B']);
    const groupId = await list.addGroup('Clients');
    const contactId = await list.addContact({
      givenName: 'Priya',
      custom: { [fieldId]: 'A' },
      groupIds: [groupId],
      methods: [createMethodContent('phone', { value: '555-0142' })],
    });
    const deletedId = await list.addContact({ givenName: 'Raj' });
    await deleteContacts(services, [deletedId]);
    await setContactsMarked(services, listId, [contactId], true);
    await services.records.write([
      {
        type: 'contact_list',
        id: listId,
        patch: { sortLevels: [{ fieldKey: fieldId, direction: 'desc' }] },
      },
      createLayoutWrite(listId, 'phone', [
        { fieldKey: fieldId, visible: true, order: 0, width: 90 },
      ]),
      createDismissedPairWrite(listId, [contactId, deletedId]),
      {
        type: 'saved_search',
        id: services.createId(),
        payload: {
          listId,
          name: 'Top clients',
          match: 'all',
          conditions: [
            { fieldKey: fieldId, op: 'equals', value: 'A' },
            { fieldKey: 'groups', op: 'equals', value: groupId },
          ],
        },
      },
    ]);
    sourceIds = (await getRows()).map(row => row.id);
  });

  function getRows() {
    return list.services.database.query<{ id: string; payload: string }>(
      'SELECT id, payload FROM records',
    );
  }

  async function createCopy(): Promise<TestList> {
    return new TestList(
      list.services,
      await duplicateList(list.services, list.listId, 'Copy'),
    );
  }

  it('copies every record', async () => {
    await createCopy();
    expect(await getRows()).toHaveLength(sourceIds.length * 2);
  });

  it('leaves no id of the source in the copy', async () => {
    await createCopy();
    const copiedText = JSON.stringify(
      (await getRows()).filter(row => !sourceIds.includes(row.id)),
    );
    expect(sourceIds.filter(id => copiedText.includes(id))).toEqual([]);
  });

  it('links the copied contact to the copied field and group', async () => {
    const copy = await createCopy();
    const { customFields, groups } = await copy.getSchema();
    expect(await copy.getViewContacts()).toMatchObject([
      {
        marked: true,
        custom: { [customFields[0].id]: 'A' },
        groupIds: [groups[0].id],
        methods: [{ value: '555-0142' }],
      },
    ]);
  });

  it('links the copied search and layout to the copied field and group', async () => {
    const copy = await createCopy();
    const { customFields, groups, savedSearches } = await copy.getSchema();
    const [layout] = await getListRecords(
      list.services.database,
      'list_layout',
      copy.listId,
    );
    expect(savedSearches[0].conditions).toMatchObject([
      { fieldKey: customFields[0].id },
      { value: groups[0].id },
    ]);
    expect(layout.payload.columns[0].fieldKey).toBe(customFields[0].id);
  });

  it('leaves no list when it is cancelled', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(
      duplicateList(list.services, list.listId, 'Copy', {
        signal: controller.signal,
      }),
    ).rejects.toThrow(CancelledError);
    expect(await getListSummaries(list.services.database)).toHaveLength(1);
  });
});
