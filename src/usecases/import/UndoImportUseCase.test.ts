import {
  createPickedFile,
  importPickedFile,
} from '../../../dev/testing/importFile';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { Contact } from '../../domain/contact';
import type { RecordWrite } from '../../domain/record';
import { createMembershipWrite } from '../../domain/recordWrites';
import {
  getListSchema,
  getListSummaries,
} from '../../repositories/ListRepository';
import { setContactsMarked } from '../contacts/MarkContactsUseCase';
import { restoreList } from '../lists/EditListUseCases';
import { undoImport } from './UndoImportUseCase';

const CSV =
  'Name,Phone,Groups,Size,Hobby\nAda,555 0100,Choir,M,\nBo,555 0101,Rowing,,Chess';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function importText(name: string, text: string, listId?: string) {
  return importPickedFile(
    list.services,
    createPickedFile(list.services, name, text),
    { listId },
  );
}

function getLiveRecords() {
  return list.services.database.query(
    'SELECT type, id, payload FROM records WHERE live = 1 ORDER BY type, id',
  );
}

test('undo leaves the records that the list had before', async () => {
  await list.addContact({ givenName: 'Cy' });
  await list.addGroup('Choir');
  await list.addField('Size', 'text');
  const recordsBefore = await getLiveRecords();
  const summary = await importText('people.csv', CSV, list.listId);
  await setContactsMarked(
    list.services,
    list.listId,
    summary.receipt.contactIds,
    true,
  );

  expect(await undoImport(list.services, summary)).toEqual({
    removedCount: 2,
    editedCount: 0,
  });
  expect(await getLiveRecords()).toEqual(recordsBefore);
});

test('undo removes the memberships of a group card', async () => {
  const recordsBefore = await getLiveRecords();
  const vcard =
    'BEGIN:VCARD\nKIND:group\nFN:Choir\nMEMBER:1\nEND:VCARD\nBEGIN:VCARD\nFN:Ada\nUID:1\nEND:VCARD';
  await undoImport(
    list.services,
    await importText('people.vcf', vcard, list.listId),
  );
  expect(await getLiveRecords()).toEqual(recordsBefore);
});

test('undo moves a list that the import created to Recently deleted', async () => {
  await undoImport(list.services, await importText('people.csv', CSV));
  const lists = await getListSummaries(list.services.database);
  expect(lists.filter(({ deletedAt }) => deletedAt === null)).toMatchObject([
    { name: 'Work' },
  ]);
});

test('a list restored after undo has the fields that contacts from another device use', async () => {
  const summary = await importText('people.csv', CSV);
  const listId = summary.listId ?? '';
  await undoImport(list.services, summary);
  await restoreList(list.services, listId);
  expect(await getListSchema(list.services.database, listId)).toMatchObject({
    customFields: [{ name: 'Size' }, { name: 'Hobby' }],
  });
});

test.each<[string, (contact: Contact) => RecordWrite]>([
  [
    'a changed name',
    ({ id }) => ({ type: 'contact', id, patch: { title: 'Owner' } }),
  ],
  [
    'a changed phone',
    ({ methods }) => ({
      type: 'contact_method',
      id: methods[0].id,
      patch: { value: '1' },
    }),
  ],
  [
    'a removed phone',
    ({ methods }) => ({
      type: 'contact_method',
      id: methods[0].id,
      payload: null,
    }),
  ],
  [
    'a removed membership',
    ({ id, groupIds }) => createMembershipWrite(groupIds[0], id, false),
  ],
])('undo spares a contact with %s', async (_, createEdit) => {
  const summary = await importText('people.csv', CSV, list.listId);
  await list.services.records.write([
    createEdit(await list.getContact(summary.receipt.contactIds[0])),
  ]);

  expect(await undoImport(list.services, summary)).toEqual({
    removedCount: 1,
    editedCount: 1,
  });
  expect(await list.getViewContacts()).toMatchObject([{ familyName: 'Ada' }]);
});

test('undo keeps the new groups and fields that a spared contact uses', async () => {
  const summary = await importText('people.csv', CSV, list.listId);
  await list.services.records.write([
    {
      type: 'contact',
      id: summary.receipt.contactIds[0],
      patch: { title: 'Owner' },
    },
  ]);
  await undoImport(list.services, summary);
  expect(await list.getSchema()).toMatchObject({
    groups: [{ name: 'Choir' }],
    customFields: [{ name: 'Size' }],
  });
});
