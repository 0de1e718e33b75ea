import { ManualClock } from '../../../dev/testing/createTestAdapters';
import { addConflict } from '../../../dev/testing/sync/addConflict';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { WHOLE_RECORD_KEY } from '../../domain/conflicts/differences';
import { createMethodContent } from '../../domain/method';
import type { Payload } from '../../domain/record';
import { getCardData } from '../../repositories/CardRepository';
import { getConflictIds } from '../../repositories/ConflictRepository';
import { dismissConflicts } from './DismissConflictsUseCase';
import { restoreConflict } from './RestoreConflictUseCase';

let list: TestList;
let contactId: string;
let methodId: string;

beforeEach(async () => {
  list = await createTestList({ clock: new ManualClock() });
  contactId = await list.addContact({
    givenName: 'Priya',
    title: 'Buyer',
    methods: [createMethodContent('phone', { value: '555 0100' })],
  });
  methodId = (await list.getContact(contactId)).methods[0].id;
});

const addContactConflict = (changes: Payload | null) =>
  addConflict(list.services, 'contact', contactId, changes);
const restoreKeys = (conflictId: string, ...keys: string[]) =>
  restoreConflict(list.services, conflictId, keys);
const getContact = () => list.getContact(contactId);
const getIds = () => getConflictIds(list.services.database);

describe('restoring a contact', () => {
  test('one key leaves the other values and the conflict', async () => {
    const id = await addContactConflict({ company: 'Acme', title: 'Chef' });
    await restoreKeys(id, 'company');
    expect(await getContact()).toMatchObject({
      company: 'Acme',
      title: 'Buyer',
    });
    expect(await getIds()).toEqual([id]);
  });

  test('the last difference ends the conflict', async () => {
    await restoreKeys(await addContactConflict({ title: 'Chef' }), 'title');
    expect(await getIds()).toEqual([]);
  });

  test('Undo brings back the value and the conflict', async () => {
    const id = await addContactConflict({ title: 'Chef' });
    await list.services.records.undo(await restoreKeys(id, 'title'));
    expect((await getContact()).title).toBe('Buyer');
    expect(await getIds()).toEqual([id]);
  });

  test('one custom value leaves the others', async () => {
    const ageId = await list.addField('Age', 'number');
    const petId = await list.addField('Pet', 'text');
    contactId = await list.addContact({
      givenName: 'Mei',
      custom: { [ageId]: 40, [petId]: 'Cat' },
    });
    const id = await addContactConflict({ custom: { [ageId]: 41 } });
    await restoreKeys(id, ageId);
    expect((await getContact()).custom).toEqual({
      [ageId]: 41,
      [petId]: 'Cat',
    });
  });

  test('a value that no longer fits its field stays in the conflict', async () => {
    const ageId = await list.addField('Age', 'number');
    const id = await addContactConflict({
      title: 'Chef',
      custom: { [ageId]: 'forty' },
    });
    await restoreKeys(id, 'title', ageId);
    expect((await getContact()).custom).toEqual({});
    expect(await getIds()).toEqual([id]);
  });

  test('a mix without a name is refused', async () => {
    const id = await addContactConflict({ givenName: '', company: 'Acme' });
    await expect(restoreKeys(id, 'givenName')).rejects.toThrow(
      'without a name',
    );
  });

  test('an old deletion starts its 30 days now', async () => {
    await restoreKeys(await addContactConflict({ deletedAt: 1 }), 'deletedAt');
    expect((await getContact()).deletedAt).toBe(
      list.services.adapters.clock.now(),
    );
  });

  test('a permanent deletion that lost moves it to Recently deleted', async () => {
    await restoreKeys(await addContactConflict(null), WHOLE_RECORD_KEY);
    expect((await getContact()).deletedAt).not.toBeNull();
  });

  test('a dismissed conflict changes nothing', async () => {
    const id = await addContactConflict({ title: 'Chef' });
    await dismissConflicts(list.services, [id]);
    await expect(restoreKeys(id, 'title')).rejects.toThrow('already');
  });
});

describe('restoring a method', () => {
  const addMethodConflict = (changes: Payload | null) =>
    addConflict(list.services, 'contact_method', methodId, changes);

  test('an edit that lost to a deletion brings the method back', async () => {
    const id = await addMethodConflict({ value: '555 0199' });
    await list.services.records.write([
      { type: 'contact_method', id: methodId, payload: null },
    ]);
    await restoreKeys(id, WHOLE_RECORD_KEY);
    expect((await getContact()).methods).toMatchObject([{ value: '555 0199' }]);
  });

  test('a deletion that lost removes the method', async () => {
    await restoreKeys(await addMethodConflict(null), WHOLE_RECORD_KEY);
    expect((await getContact()).methods).toEqual([]);
  });

  test('the card counts a deletion that lost', async () => {
    await addMethodConflict(null);
    const card = await getCardData(list.services.database, contactId);
    expect(card.conflictCount).toBe(1);
  });

  test('a method of a permanently deleted contact is refused', async () => {
    const id = await addMethodConflict({ value: '555 0199' });
    await list.services.records.write([
      { type: 'contact', id: contactId, payload: null },
    ]);
    await expect(restoreKeys(id, 'value')).rejects.toThrow('permanently');
  });
});

describe('restoring a definition', () => {
  test('a field’s type converts its values', async () => {
    const ageId = await list.addField('Age', 'number');
    contactId = await list.addContact({
      givenName: 'Mei',
      custom: { [ageId]: 40 },
    });
    const id = await addConflict(list.services, 'custom_field', ageId, {
      type: 'text',
    });
    await restoreKeys(id, 'type');
    expect((await getContact()).custom).toEqual({ [ageId]: '40' });
  });

  test('a group name that is now in use is refused', async () => {
    const groupId = await list.addGroup('Clients');
    await list.addGroup('Choir');
    const id = await addConflict(list.services, 'group', groupId, {
      name: 'Choir',
    });
    await expect(restoreKeys(id, 'name')).rejects.toThrow('already in use');
  });

  test('a list gets its name back', async () => {
    const id = await addConflict(list.services, 'contact_list', list.listId, {
      name: 'Office',
    });
    await restoreKeys(id, 'name');
    expect((await list.getSchema()).list.name).toBe('Office');
  });
});

test('dismissing keeps the current version', async () => {
  const id = await addContactConflict({ title: 'Chef' });
  await dismissConflicts(list.services, [id]);
  expect((await getContact()).title).toBe('Buyer');
  expect(await getIds()).toEqual([]);
});

test('conflicts are ordered by owner: lists, then contacts by name', async () => {
  const { services } = list;
  const adaId = await list.addContact({ givenName: 'Ada' });
  const methodConflict = await addConflict(
    services,
    'contact_method',
    methodId,
    null,
  );
  const adaConflict = await addConflict(services, 'contact', adaId, null);
  const listConflict = await addConflict(
    services,
    'contact_list',
    list.listId,
    null,
  );
  expect(await getIds()).toEqual([listConflict, adaConflict, methodConflict]);
});
