import { createTestList, TestList } from '../../../dev/testing/TestList';
import { getContactRecords } from '../../database/recordQueries';
import type { Contact } from '../../domain/contact';
import {
  ContactDraft,
  createContactEdit,
  createDraft,
  DraftMethod,
  preferMethod,
} from '../../domain/contactEdit';
import { LIMITS } from '../../domain/limits';
import { createMethodContent, MethodKind } from '../../domain/method';
import { getStoredEdits, storeEdit } from '../../repositories/DraftRepository';
import { deleteContacts } from './DeleteContactsUseCase';
import { saveContact } from './SaveContactUseCase';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function createMethod(kind: MethodKind, value: string): DraftMethod {
  const id = list.services.createId();
  return { ...createMethodContent(kind, { value }), id };
}

async function saveDraft(
  original: Contact | null,
  changes: Partial<ContactDraft>,
): Promise<Contact> {
  const edit = createContactEdit(list.listId, original, changes);
  return list.getContact(await saveContact(list.services, edit));
}

function createPriya(changes: Partial<ContactDraft> = {}): Promise<Contact> {
  const methods = [createMethod('phone', '111'), createMethod('phone', '222')];
  return saveDraft(null, { givenName: 'Priya', methods, ...changes });
}

/** Returns the draft methods of `contact` with `changes` applied to the one at `index`. */
function editMethod(
  contact: Contact,
  index: number,
  changes: Partial<DraftMethod>,
): Partial<ContactDraft> {
  const { methods } = createDraft(contact);
  methods[index] = { ...methods[index], ...changes };
  return { methods };
}

function removeFirstMethod(contact: Contact): Partial<ContactDraft> {
  return { methods: createDraft(contact).methods.slice(1) };
}

function getValues({ methods }: Contact): string[] {
  return methods.map(({ value, preferred }) => value + (preferred ? '*' : ''));
}

async function getConflictPayloads({ id }: Contact) {
  const { database } = list.services;
  const conflicts = await getContactRecords(database, 'conflict', [id]);
  return conflicts.map(conflict => conflict.payload.payload);
}

describe('validation', () => {
  test('refuses a contact without a name or company', async () => {
    await expect(saveDraft(null, { middleName: 'X' })).rejects.toThrow(
      'Enter a first name, a last name or a company',
    );
  });

  test('refuses a malformed e-mail address', async () => {
    const methods = [createMethod('email', 'priya@acme')];
    await expect(createPriya({ methods })).rejects.toThrow('name@example.com');
  });

  test('refuses text in a number field', async () => {
    const fieldId = await list.addField('Balance', 'number');
    await expect(createPriya({ custom: { [fieldId]: '1,5' } })).rejects.toThrow(
      'Enter a number',
    );
  });

  test('refuses a value that is not among the choices', async () => {
    const fieldId = await list.addField('Tier', 'single', ['A']);
    await expect(createPriya({ custom: { [fieldId]: 'B' } })).rejects.toThrow(
      'choices',
    );
  });

  test('refuses notes over the limit', async () => {
    const notesRich = 'a'.repeat(LIMITS.notesLength + 2);
    await expect(createPriya({ notesRich })).rejects.toThrow(
      'Notes hold up to 100,000 characters. Remove 2.',
    );
  });

  test('does not count markup towards the notes limit', async () => {
    const notesRich = '\\*'.repeat(LIMITS.notesLength);
    expect((await createPriya({ notesRich })).notesRich).toBe(notesRich);
  });

  test('refuses a save into a deleted list', async () => {
    await list.services.records.write([
      { type: 'contact_list', id: list.listId, patch: { deletedAt: 1 } },
    ]);
    await expect(createPriya()).rejects.toThrow('This list was deleted');
  });
});

describe('a new contact', () => {
  test('is trimmed', async () => {
    expect((await saveDraft(null, { company: ' Acme ' })).company).toBe('Acme');
  });

  test('prefers its first method that is not blank', async () => {
    const blank = { ...createMethod('phone', ' '), preferred: true };
    const methods = [blank, createMethod('phone', '111')];
    expect(getValues(await createPriya({ methods }))).toEqual(['111*']);
  });
});

describe('an edit', () => {
  test('without changes writes nothing', async () => {
    const original = await createPriya();
    const listener = jest.fn();
    list.services.records.subscribe(listener);
    await saveDraft(original, {});
    expect(listener).not.toHaveBeenCalled();
  });

  test('moves the preferred flag', async () => {
    const original = await createPriya();
    const { methods } = createDraft(original);
    const saved = await saveDraft(original, {
      methods: preferMethod(methods, methods[1]),
    });
    expect(getValues(saved)).toEqual(['111', '222*']);
  });

  test('prefers the next method when the preferred one is removed', async () => {
    const original = await createPriya();
    const saved = await saveDraft(original, removeFirstMethod(original));
    expect(getValues(saved)).toEqual(['222*']);
  });

  test('changes memberships', async () => {
    const [oldId, newId] = [await list.addGroup('A'), await list.addGroup('B')];
    const original = await createPriya({ groupIds: [oldId] });
    const saved = await saveDraft(original, { groupIds: [newId] });
    expect(saved.groupIds).toEqual([newId]);
  });

  test('keeps a stored value that does not fit its field', async () => {
    const custom = { [await list.addField('Balance', 'number')]: 'old text' };
    const id = await list.addContact({ givenName: 'Priya', custom });
    const saved = await saveDraft(await list.getContact(id), { title: 'CEO' });
    expect(saved.custom).toEqual(custom);
  });
});

describe('an edit of a contact that changed meanwhile', () => {
  test('keeps the other change to another field', async () => {
    const original = await createPriya();
    await saveDraft(original, { company: 'Acme' });
    const saved = await saveDraft(original, { title: 'CEO' });
    expect(saved).toMatchObject({ company: 'Acme', title: 'CEO' });
    expect(await getConflictPayloads(saved)).toEqual([]);
  });

  test('merges custom values one by one', async () => {
    const original = await createPriya({ custom: { a: 1, b: 1, c: 1 } });
    await saveDraft(original, { custom: { a: 2, b: 1, c: 1, d: 2 } });
    const saved = await saveDraft(original, { custom: { a: 1, b: 3 } });
    expect(saved.custom).toEqual({ a: 2, b: 3, d: 2 });
  });

  test('merges the parts of one method', async () => {
    const original = await createPriya();
    await saveDraft(original, editMethod(original, 0, { label: 'Home' }));
    const saved = await saveDraft(
      original,
      editMethod(original, 0, { value: '999' }),
    );
    expect(saved.methods[0]).toMatchObject({ label: 'Home', value: '999' });
  });

  test('keeps a method that was added', async () => {
    const original = await createPriya();
    const { methods } = createDraft(original);
    await saveDraft(original, {
      methods: [...methods, createMethod('phone', '333')],
    });
    const saved = await saveDraft(original, {
      methods: [...methods, createMethod('phone', '444')],
    });
    expect(getValues(saved)).toEqual(['111*', '222', '333', '444']);
  });

  test('does not bring back a removed method that it left alone', async () => {
    const original = await createPriya();
    await saveDraft(original, removeFirstMethod(original));
    const saved = await saveDraft(original, { title: 'CEO' });
    expect(getValues(saved)).toEqual(['222*']);
  });

  test('brings back a removed method that it changed', async () => {
    const original = await createPriya();
    await saveDraft(original, removeFirstMethod(original));
    const saved = await saveDraft(
      original,
      editMethod(original, 0, { value: '999' }),
    );
    expect(saved.methods.map(({ value }) => value)).toEqual(['222', '999']);
  });

  test('keeps overwritten notes as a conflict', async () => {
    const original = await createPriya();
    await saveDraft(original, { notesRich: 'theirs' });
    const saved = await saveDraft(original, { notesRich: 'mine' });
    expect(saved.notesRich).toBe('mine');
    expect(await getConflictPayloads(saved)).toMatchObject([
      { notesRich: 'theirs' },
    ]);
  });

  test('keeps a changed method that it removes as a conflict', async () => {
    const original = await createPriya();
    await saveDraft(original, editMethod(original, 0, { value: '999' }));
    const saved = await saveDraft(original, removeFirstMethod(original));
    expect(await getConflictPayloads(saved)).toMatchObject([{ value: '999' }]);
  });

  test('restores a deleted contact', async () => {
    const original = await createPriya();
    await deleteContacts(list.services, [original.id]);
    const saved = await saveDraft(original, { title: 'CEO' });
    expect(saved).toMatchObject({ title: 'CEO', deletedAt: null });
  });

  test('recreates a purged contact with exactly the methods of the draft', async () => {
    const original = await createPriya();
    await list.services.records.write([
      { type: 'contact', id: original.id, payload: null },
      { type: 'contact_method', id: original.methods[1].id, payload: null },
    ]);
    const saved = await saveDraft(original, removeFirstMethod(original));
    expect(saved.givenName).toBe('Priya');
    expect(getValues(saved)).toEqual(['222*']);
  });
});

describe('the stored draft', () => {
  test('is removed by a save', async () => {
    const edit = createContactEdit(list.listId, null, { givenName: 'Priya' });
    await storeEdit(list.services.database, edit);
    await saveContact(list.services, edit);
    expect(await getStoredEdits(list.services.database)).toEqual([]);
  });

  test('outlives a save that fails', async () => {
    const company = 'a'.repeat(LIMITS.recordBytes);
    const edit = createContactEdit(list.listId, null, { company });
    await storeEdit(list.services.database, edit);
    await expect(saveContact(list.services, edit)).rejects.toThrow('900');
    expect(await getStoredEdits(list.services.database)).toEqual([edit]);
  });
});
