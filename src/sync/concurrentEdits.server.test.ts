// The storage decisions that exist because two devices can write at the same time.
import { startGoServer } from '../../dev/server/startGoServer';
import { createSyncedPair } from '../../dev/testing/sync/createSyncedPair';
import { setUpServer } from '../../dev/testing/sync/setUpServer';
import { syncDevices, TestDevice } from '../../dev/testing/sync/TestDevice';
import { setTitle } from '../../dev/testing/sync/testRecords';
import { getAllRecords } from '../database/recordQueries';
import { createContactEdit } from '../domain/contactEdit';
import { readCustomValue } from '../domain/customField';
import { createFieldDraft } from '../domain/fieldDraft';
import { LIMITS } from '../domain/limits';
import { createMethodContent } from '../domain/method';
import {
  createDismissedPairWrite,
  createLayoutWrite,
  createMarkWrite,
  createMembershipWrite,
  createMethodWrite,
} from '../domain/recordWrites';
import { getContact } from '../repositories/ContactRepository';
import { openStore } from '../store/openStore';
import { updateView } from '../store/viewSlice';
import { deleteContacts } from '../usecases/contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../usecases/contacts/MarkContactsUseCase';
import { saveContact } from '../usecases/contacts/SaveContactUseCase';
import { mergeContacts } from '../usecases/duplicates/MergeContactsUseCase';
import { deleteField } from '../usecases/fields/DeleteFieldUseCase';
import { setFieldValue } from '../usecases/fields/SetFieldValueUseCase';
import { updateField } from '../usecases/fields/UpdateFieldUseCase';
import {
  deleteList,
  renameList,
  restoreList,
} from '../usecases/lists/EditListUseCases';

const getServer = setUpServer(startGoServer);
let pair: Awaited<ReturnType<typeof createSyncedPair>>;

beforeEach(async () => {
  pair = await createSyncedPair(getServer());
});

function syncPair(): Promise<void> {
  return syncDevices(pair.phone, pair.tablet, pair.phone);
}

async function addSyncedField() {
  await pair.list.addField('Code', 'text');
  await syncPair();
  return (await pair.list.getSchema()).customFields[0];
}

test('a mark is its own record, so marking on a stale device overwrites no edit', async () => {
  const { phone, tablet, listId, contactId } = pair;
  await setTitle(phone.services, contactId, 'Director');
  await pair.advanceTime();
  await setContactsMarked(tablet.services, listId, [contactId], true);
  await syncPair();
  expect(await pair.readContact(phone)).toMatchObject({
    title: 'Director',
    marked: true,
  });
});

test('columns are their own record, so a resize reverts no rename', async () => {
  const { phone, tablet, list, listId } = pair;
  await renameList(phone.services, listId, 'Office');
  await pair.advanceTime();
  await tablet.services.records.write([
    createLayoutWrite(listId, 'tablet', [
      { fieldKey: 'name', visible: true, order: 0, width: 300 },
    ]),
  ]);
  await syncPair();
  expect((await list.getSchema()).list.name).toBe('Office');
});

test('two devices that make the same membership, mark, layout or dismissal write the same record', async () => {
  const { account, phone, tablet, list, listId, groupId, contactId } = pair;
  const otherId = await list.addContact({ givenName: 'Ben' });
  await syncPair();
  const recordCount = (await account.getRecords()).length;
  const writeAll = (device: TestDevice, contactIds: [string, string]) =>
    device.services.records.write([
      createMembershipWrite(groupId, otherId, true),
      createMarkWrite(listId, otherId, true),
      createLayoutWrite(listId, 'phone', []),
      createDismissedPairWrite(listId, contactIds),
    ]);
  await writeAll(phone, [contactId, otherId]);
  await writeAll(tablet, [otherId, contactId]);
  await syncPair();
  expect(await account.getRecords()).toHaveLength(recordCount + 4);
});

test('children can arrive before their parents', async () => {
  const { account, phone, readContact } = pair;
  const device = await TestDevice.open(account);
  const page = await account.api.pullChanges({});
  await device.sync({
    async pullChanges() {
      const records = page.records.splice(-1);
      return { ...page, records, hasMore: page.records.length > 0 };
    },
  });
  expect(await readContact(device)).toEqual(await readContact(phone));
});

test('the preferred method is resolved on read when two devices each flag one', async () => {
  const { phone, tablet, contactId } = pair;
  for (const [order, device] of [phone, tablet].entries()) {
    await pair.advanceTime();
    const method = createMethodContent('email', { preferred: true });
    await device.services.records.write([
      createMethodWrite(`email-${order}`, contactId, method, order + 1),
    ]);
  }
  await syncPair();
  expect((await pair.readContact(phone))?.methods.slice(1)).toMatchObject([
    { id: 'email-0', preferred: false },
    { id: 'email-1', preferred: true },
  ]);
});

test('a form that was opened before a pull saves only its difference', async () => {
  const { phone, tablet, listId, contactId, readContact } = pair;
  const edit = createContactEdit(listId, await readContact(phone), {
    company: 'Acme',
  });
  await setTitle(tablet.services, contactId, 'Director');
  await syncPair();
  await saveContact(phone.services, edit);
  await syncPair();
  expect(await readContact(tablet)).toMatchObject({
    company: 'Acme',
    title: 'Director',
  });
});

test('a value of the previous type from an offline device reads as empty and stays stored', async () => {
  const { phone, tablet, list, contactId } = pair;
  const field = await addSyncedField();
  const numberField = { ...field, type: 'number' } as const;
  await updateField(phone.services, field, createFieldDraft(numberField));
  await setFieldValue(tablet.services, [contactId], field.id, 'A-17');
  await syncPair();
  const { custom } = await list.getContact(contactId);
  expect(readCustomValue(numberField, custom)).toBeNull();
  expect(custom[field.id]).toBe('A-17');
});

test('fields that two devices add past the limit of a list block no pull', async () => {
  const { phone, tablet, list, listId } = pair;
  for (const { services } of [phone, tablet]) {
    await services.records.write(
      Array.from({ length: LIMITS.fieldsPerList }, (_, order) => ({
        type: 'custom_field',
        id: services.createId(),
        payload: { listId, name: `${order}`, type: 'text', choices: [], order },
      })),
    );
  }
  await syncPair();
  expect((await list.getSchema()).customFields).toHaveLength(
    2 * LIMITS.fieldsPerList,
  );
});

test('the deletion of a field keeps a concurrent edit of a contact as a conflict', async () => {
  const { phone, tablet, contactId } = pair;
  const field = await addSyncedField();
  await setFieldValue(phone.services, [contactId], field.id, 'A-17');
  await syncPair();
  await setTitle(tablet.services, contactId, 'Director');
  await pair.advanceTime();
  await deleteField(phone.services, field);
  await syncPair();
  expect(await getAllRecords(tablet.services.database, 'custom_field')).toEqual(
    [],
  );
  expect(await tablet.getConflicts()).toMatchObject([
    { payload: { payload: { title: 'Director' } } },
  ]);
});

test('a deletion writes only the contact, so its methods and memberships survive on other devices', async () => {
  const { phone, tablet, groupId, contactId } = pair;
  await deleteContacts(phone.services, [contactId]);
  expect(await phone.countPendingRecords()).toBe(1);
  await syncPair();
  expect(await pair.readContact(tablet)).toMatchObject({
    deletedAt: expect.any(Number),
    methods: [{ value: '555 0100' }],
    groupIds: [groupId],
  });
});

test('opposite merges on two devices leave one contact', async () => {
  const { phone, tablet, list, contactId } = pair;
  const otherId = await list.addContact({ givenName: 'Ada', company: 'Acme' });
  await syncPair();
  await mergeContacts(phone.services, [contactId, otherId]);
  await mergeContacts(tablet.services, [otherId, contactId]);
  await syncPair();
  expect(await list.getViewContacts()).toMatchObject([
    { company: 'Acme', methods: [{ value: '555 0100' }] },
  ]);
});

test('a date is a YYYY-MM-DD string, and phones and postcodes are text, on every device', async () => {
  const { tablet, list } = pair;
  const custom = { [await list.addField('Birthday', 'date')]: '1990-01-01' };
  const methods = [
    createMethodContent('phone', { value: '0044' }),
    createMethodContent('address', { postcode: '01067' }),
  ];
  const id = await list.addContact({ givenName: 'Ben', custom, methods });
  await syncPair();
  expect(await getContact(tablet.services.database, id)).toMatchObject({
    custom,
    methods: [{ value: '0044' }, { postcode: '01067' }],
  });
});

test('the active sort is local view state, so it leaves nothing to sync', async () => {
  const { phone, listId } = pair;
  const store = await openStore(phone.services.database);
  store.dispatch(updateView({ listId, changes: { sortLevels: [] } }));
  expect(await phone.countPendingRecords()).toBe(0);
});

test('an edit in a list that another device deleted is there when the list is restored', async () => {
  const { phone, tablet, list, listId, contactId } = pair;
  await setTitle(tablet.services, contactId, 'Director');
  await pair.advanceTime();
  await deleteList(phone.services, listId);
  await syncPair();
  await restoreList(phone.services, listId);
  expect(await list.getViewContacts()).toMatchObject([{ title: 'Director' }]);
});
