import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { CustomValue, FieldType } from '../../domain/customField';
import { createMethodContent } from '../../domain/method';
import { DEFAULT_VIEW_STATE, SortLevel } from '../../domain/view';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function sortBy(fieldKey: string, direction: SortLevel['direction'] = 'asc') {
  return list.getViewIds({ sortLevels: [{ fieldKey, direction }] });
}

describe.each<[FieldType, CustomValue, CustomValue]>([
  ['text', 'éa', 'Eb'],
  ['number', 9, 10],
  ['date', '2026-12-31', '2027-01-01'],
  ['datetime', '2001-01-01T09:00:00.000Z', '2027-01-01T08:00:00.000Z'],
  ['bool', false, true],
  ['single', 'A', 'B'],
  ['multi', ['A'], ['A', 'B']],
])('a %s field', (type, lowValue, highValue) => {
  let fieldId: string;
  let emptyId: string;
  let highId: string;
  let lowId: string;

  beforeEach(async () => {
    fieldId = await list.addField('Field', type, ['B', 'A']);
    emptyId = await list.addContact({ givenName: 'A' });
    highId = await list.addContact({
      givenName: 'B',
      custom: { [fieldId]: highValue },
    });
    lowId = await list.addContact({
      givenName: 'C',
      custom: { [fieldId]: lowValue },
    });
  });

  test('ascends with empty values last', async () => {
    expect(await sortBy(fieldId)).toEqual([lowId, highId, emptyId]);
  });

  test('descends with empty values last', async () => {
    expect(await sortBy(fieldId, 'desc')).toEqual([highId, lowId, emptyId]);
  });
});

test('Name sorts by family name, else given name, else company', async () => {
  const companyId = await list.addContact({ company: 'Cedar' });
  const givenId = await list.addContact({ givenName: 'Bo', company: 'Zinc' });
  const familyId = await list.addContact({
    givenName: 'Zoe',
    familyName: 'Abara',
  });
  expect(await list.getViewIds()).toEqual([familyId, givenId, companyId]);
});

test('ties ascend by family name, given name and id, also in a descending sort', async () => {
  const addTie = (givenName: string, familyName: string) =>
    list.addContact({ givenName, familyName, company: 'Acme' });
  const chenId = await addTie('Al', 'Chen');
  const firstZoeId = await addTie('Zoe', 'Bell');
  const secondZoeId = await addTie('Zoe', 'Bell');
  const alId = await addTie('Al', 'Bell');
  expect(await sortBy('company', 'desc')).toEqual([
    alId,
    firstZoeId,
    secondZoeId,
    chenId,
  ]);
});

test('a method field sorts by its preferred value', async () => {
  const secondId = await list.addContact({
    givenName: 'A',
    methods: [
      createMethodContent('email', { value: 'a@a.example' }),
      createMethodContent('email', { value: 'z@a.example', preferred: true }),
    ],
  });
  const firstId = await list.addContact({
    givenName: 'B',
    methods: [createMethodContent('email', { value: 'm@a.example' })],
  });
  expect(await sortBy('email')).toEqual([firstId, secondId]);
});

test('a level on a deleted field is ignored', async () => {
  const firstId = await list.addContact({ givenName: 'A' });
  const secondId = await list.addContact({ givenName: 'B' });
  expect(
    await list.getViewIds({
      sortLevels: [
        { fieldKey: 'deleted', direction: 'asc' },
        { fieldKey: 'givenName', direction: 'desc' },
      ],
    }),
  ).toEqual([secondId, firstId]);
});

test('the rail follows a descending primary sort and skips empty values', async () => {
  for (const company of ['', '3M', 'Acme', 'Acorn', 'Zinc']) {
    await list.addContact({ givenName: 'Bo', company });
  }
  const { views, database } = list.services;
  const { railIndex } = await views.getCurrentView(database, list.listId, {
    ...DEFAULT_VIEW_STATE,
    sortLevels: [{ fieldKey: 'company', direction: 'desc' }],
  });
  expect(railIndex).toEqual({ Z: 0, A: 1, '#': 3 });
});
