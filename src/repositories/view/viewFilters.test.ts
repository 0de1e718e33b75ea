import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { CustomValue, FieldType } from '../../domain/customField';
import { createMethodContent } from '../../domain/method';
import type { Condition, ConditionSet, Operator } from '../../domain/view';
import { deleteContacts } from '../../usecases/contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../../usecases/contacts/MarkContactsUseCase';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function search(match: ConditionSet['match'], ...conditions: Condition[]) {
  return list.getViewIds({ advancedSearch: { match, conditions } });
}

function getLocalTimestamp(localTime: string): string {
  return new Date(localTime).toISOString();
}

/** The values of the contacts a, b and c. Contact d has none. */
const VALUES_BY_TYPE: Partial<Record<FieldType, CustomValue[]>> = {
  text: ['Émile', 'emile zola', 'Saint-Emile'],
  number: [-2.5, 9, 10],
  date: ['2026-12-31', '2027-01-01', '2027-01-02'],
  datetime: [
    getLocalTimestamp('2026-12-31T23:59'),
    getLocalTimestamp('2027-01-01T23:59'),
    getLocalTimestamp('2027-01-02T00:00'),
  ],
  bool: [true, false, true],
  single: ['Gold', 'Gold plus', 'Trial'],
  multi: [['Gold'], ['Gold', 'Trial'], ['Gold plus']],
};

test.each<[FieldType, Operator, string, string]>([
  ['text', 'contains', 'EMILE', 'abc'],
  ['text', 'notContains', 'zola', 'acd'],
  ['text', 'begins', 'émi', 'ab'],
  ['text', 'equals', 'emile', 'a'],
  ['text', 'notEquals', 'emile', 'bcd'],
  ['text', 'empty', '', 'd'],
  ['text', 'notEmpty', '', 'abc'],
  ['number', 'equals', '9', 'b'],
  ['number', 'greaterThan', '9', 'c'],
  ['number', 'lessThan', '10', 'ab'],
  ['date', 'equals', '2027-01-01', 'b'],
  ['date', 'before', '2027-01-01', 'a'],
  ['date', 'after', '2027-01-01', 'c'],
  ['datetime', 'equals', '2027-01-01', 'b'],
  ['datetime', 'before', '2027-01-01', 'a'],
  ['datetime', 'after', '2027-01-01', 'c'],
  ['bool', 'equals', 'true', 'ac'],
  ['bool', 'equals', 'false', 'bd'],
  ['bool', 'empty', '', 'd'],
  ['single', 'equals', 'Gold', 'a'],
  ['multi', 'equals', 'Gold', 'ab'],
  ['multi', 'notEquals', 'Trial', 'acd'],
  ['text', 'greaterThan', '1', ''],
  ['number', 'notContains', '7', ''],
  ['number', 'notEquals', 'abc', ''],
  ['single', 'notEquals', 'Removed choice', ''],
])('%s %s "%s" matches [%s]', async (type, op, value, expectedNames) => {
  const choices = ['Gold', 'Gold plus', 'Trial'];
  const fieldKey = await list.addField('Field', type, choices);
  for (const [index, givenName] of [...'abcd'].entries()) {
    const custom = { [fieldKey]: VALUES_BY_TYPE[type]?.[index] };
    await list.addContact({ givenName, custom });
  }
  const contacts = await list.getViewContacts({
    advancedSearch: { match: 'all', conditions: [{ fieldKey, op, value }] },
  });
  expect(contacts.map(contact => contact.givenName).join('')).toBe(
    expectedNames,
  );
});

test('a multi-valued field matches when any of its values does', async () => {
  const id = await list.addContact({
    givenName: 'Priya',
    methods: ['first@a.example', 'second@b.example'].map(value =>
      createMethodContent('email', { value }),
    ),
  });
  expect(
    await search('all', { fieldKey: 'email', op: 'begins', value: 'second' }),
  ).toEqual([id]);
});

describe('two conditions', () => {
  const hasNoTitle: Condition = { fieldKey: 'title', op: 'empty', value: '' };
  const isAcme: Condition = { fieldKey: 'company', op: 'begins', value: 'Ac' };
  const isBroken: Condition = { fieldKey: 'deleted', op: 'empty', value: '' };
  let ids: string[];

  beforeEach(async () => {
    ids = [
      await list.addContact({ company: 'Acme' }),
      await list.addContact({ company: 'Acorn', title: 'Owner' }),
      await list.addContact({ company: 'Birch' }),
      await list.addContact({ company: 'Cedar', title: 'Owner' }),
    ];
  });

  test('"all" needs both', async () => {
    expect(await search('all', hasNoTitle, isAcme)).toEqual([ids[0]]);
  });

  test('"any" needs one', async () => {
    expect(await search('any', hasNoTitle, isAcme)).toEqual(ids.slice(0, 3));
  });

  test('a deleted field makes "all" match nothing', async () => {
    expect(await search('all', isBroken, isAcme)).toEqual([]);
  });

  test('a deleted field adds nothing to "any"', async () => {
    expect(await search('any', isBroken, isAcme)).toEqual(ids.slice(0, 2));
  });
});

describe('groups', () => {
  let groupId: string;
  let memberId: string;
  let otherId: string;

  beforeEach(async () => {
    groupId = await list.addGroup('Clients');
    memberId = await list.addContact({ givenName: 'A', groupIds: [groupId] });
    otherId = await list.addContact({ givenName: 'B' });
  });

  function deleteGroup() {
    return list.services.records.write([
      { type: 'group', id: groupId, payload: null },
    ]);
  }

  test('a group shows its members', async () => {
    expect(await list.getViewIds({ groupId })).toEqual([memberId]);
  });

  test('a deleted group shows nothing', async () => {
    await deleteGroup();
    expect(await list.getViewIds({ groupId })).toEqual([]);
  });

  test('"is not" finds the contacts outside a group', async () => {
    expect(
      await search('all', {
        fieldKey: 'groups',
        op: 'notEquals',
        value: groupId,
      }),
    ).toEqual([otherId]);
  });

  test('"does not contain" compares group names', async () => {
    expect(
      await search('all', {
        fieldKey: 'groups',
        op: 'notContains',
        value: 'LIEN',
      }),
    ).toEqual([otherId]);
  });

  test('"is not" a deleted group matches nothing', async () => {
    await deleteGroup();
    expect(
      await search('all', {
        fieldKey: 'groups',
        op: 'notEquals',
        value: groupId,
      }),
    ).toEqual([]);
  });
});

test('"marked only" shows the marked contacts', async () => {
  await list.addContact({ givenName: 'A' });
  const id = await list.addContact({ givenName: 'B' });
  await setContactsMarked(list.services, list.listId, [id], true);
  expect(await list.getViewIds({ markedOnly: true })).toEqual([id]);
});

test('a deleted contact is not in the view', async () => {
  const id = await list.addContact({ givenName: 'A' });
  await deleteContacts(list.services, [id]);
  expect(await list.getViewIds()).toEqual([]);
});
