import { createTestList, TestList } from '../../dev/testing/TestList';
import { createMethodContent } from '../domain/method';
import { deleteContacts } from '../usecases/contacts/DeleteContactsUseCase';
import { mergeContacts } from '../usecases/duplicates/MergeContactsUseCase';
import { deleteContactsPermanently } from '../usecases/purge/DeletePermanentlyUseCase';
import { getAllRecords } from './recordQueries';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function addContactWithPhone(value: string): Promise<string> {
  return list.addContact({
    givenName: 'Priya',
    methods: [createMethodContent('phone', { value })],
  });
}

it('does not bring back a permanently deleted contact', async () => {
  const { services } = list;
  const contactId = await addContactWithPhone('555 010 2000');
  const changes = await deleteContacts(services, [contactId]);
  await deleteContactsPermanently(services, [contactId]);
  await services.records.undo(changes);
  expect(await getAllRecords(services.database, 'contact')).toEqual([]);
});

it('does not bring back a method of a permanently deleted contact', async () => {
  const { services } = list;
  const contactId = await addContactWithPhone('555 010 2000');
  const [{ id }] = (await list.getContact(contactId)).methods;
  const changes = await services.records.write([
    { type: 'contact_method', id, payload: null },
  ]);
  await deleteContacts(services, [contactId]);
  await deleteContactsPermanently(services, [contactId]);
  await services.records.undo(changes);
  expect(await getAllRecords(services.database, 'contact_method')).toEqual([]);
});

it('leaves a merge whole when its other contact was deleted permanently', async () => {
  const { services } = list;
  const survivorId = await addContactWithPhone('555 010 2000');
  const loserId = await addContactWithPhone('555 010 3000');
  const changes = await mergeContacts(services, [survivorId, loserId]);
  await deleteContactsPermanently(services, [loserId]);
  await expect(
    services.records.undo(changes, { isAtomic: true }),
  ).rejects.toThrow('can’t be undone');
  expect((await list.getContact(survivorId)).methods).toHaveLength(2);
});
