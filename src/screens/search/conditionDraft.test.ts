import { Field, findField, listFields } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { createLocale } from '../../domain/locale';
import type { Condition, Operator } from '../../domain/view';
import {
  changeDraft,
  createDraft,
  describeDraftFault,
  getCondition,
} from './conditionDraft';
import { describeConditions } from './describeConditions';

const customFields = (
  [
    ['Balance', 'number', []],
    ['Paid', 'bool', []],
    ['Tier', 'single', ['Gold']],
    ['Size', 'single', ['Large']],
  ] as const
).map(([name, type, choices], order) => ({
  id: name,
  listId: 'list',
  name,
  type,
  choices: [...choices],
  order,
}));

const schema: ListSchema = {
  list: {
    id: 'list',
    name: 'Work',
    createdAt: 0,
    sortLevels: [],
    deletedAt: null,
  },
  customFields,
  fields: listFields(customFields),
  groups: [{ id: 'clients', listId: 'list', name: 'Clients' }],
  savedSearches: [],
};

type Row = [fieldKey: string, op: Operator, value: string];

function createCondition([fieldKey, op, value]: Row): Condition {
  return { fieldKey, op, value };
}

test.each<[Row, string, Row]>([
  [['company', 'begins', 'Ac'], 'title', ['title', 'begins', 'Ac']],
  [['company', 'begins', 'Ac'], 'Balance', ['Balance', 'equals', '']],
  [['company', 'equals', 'Ac'], 'Paid', ['Paid', 'equals', 'true']],
  [['Tier', 'equals', 'Gold'], 'Size', ['Size', 'equals', '']],
  [['deleted', 'contains', 'Ac'], 'title', ['title', 'contains', 'Ac']],
])('%j on the field %s becomes %j', (row, fieldKey, expectedRow) => {
  const draft = createDraft(createCondition(row));
  const field = findField(schema.fields, fieldKey) as Field;
  expect(getCondition(changeDraft(schema, draft, field, draft.op))).toEqual(
    createCondition(expectedRow),
  );
});

test.each<[Row, string]>([
  [['deleted', 'empty', ''], 'This field was deleted'],
  [['Balance', 'contains', '1'], 'Balance has changed type'],
  [['Balance', 'equals', 'abc'], 'Enter the value again'],
  [['Tier', 'equals', 'Trial'], '“Trial” is no longer a choice'],
  [['groups', 'equals', 'deleted'], 'This group was deleted'],
])('%j is broken: %s', (row, message) => {
  expect(
    describeDraftFault(schema, createDraft(createCondition(row))),
  ).toContain(message);
});

test('a draft without a value is not broken', () => {
  const draft = createDraft(createCondition(['Tier', 'equals', '']));
  expect(describeDraftFault(schema, draft)).toBeNull();
});

test('conditions read as one sentence in the locale', () => {
  const rows: Row[] = [
    ['Balance', 'greaterThan', '1250.5'],
    ['Paid', 'equals', 'false'],
    ['groups', 'notEquals', 'clients'],
    ['deleted', 'empty', ''],
  ];
  const conditions = rows.map(createCondition);
  expect(
    describeConditions(
      schema,
      { match: 'any', conditions },
      createLocale('de-DE'),
    ),
  ).toBe(
    'Balance is greater than 1.250,5 or Paid is No or Groups does not include Clients or Deleted field (broken)',
  );
});
