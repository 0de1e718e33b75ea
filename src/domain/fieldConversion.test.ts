import type { CustomValue, FieldType } from './customField';
import { createValueConverter } from './fieldConversion';
import type { ChoiceDraft } from './fieldDraft';
import { createLocale } from './locale';
import { createValueConventions } from './parseCustomValue';

const CHOICES: ChoiceDraft[] = [
  { name: 'Gold', previousName: 'Gold' },
  { name: 'Silver', previousName: 'Silver' },
];

function convertValue(
  sourceType: FieldType,
  targetType: FieldType,
  value: CustomValue,
  choices = CHOICES,
  languageTag = 'en-US',
) {
  const field = {
    id: 'field',
    listId: 'list',
    name: 'Field',
    order: 0,
    type: sourceType,
    choices: ['Gold', 'Silver'],
  };
  return createValueConverter(
    field,
    { name: 'Field', type: targetType, choices },
    createValueConventions(createLocale(languageTag), Date.UTC(2027, 0, 11)),
  )(value);
}

it.each<[FieldType, FieldType, CustomValue, CustomValue]>([
  ['text', 'number', '1,250.5', 1250.5],
  ['number', 'text', 1250.5, '1250.5'],
  ['text', 'date', '2027-01-28', '2027-01-28'],
  ['text', 'date', '1/28/2027', '2027-01-28'],
  ['text', 'number', '$40', 40],
  ['date', 'text', '2027-01-28', '2027-01-28'],
  ['date', 'datetime', '2027-01-28', new Date(2027, 0, 28).toISOString()],
  [
    'datetime',
    'date',
    new Date(2027, 0, 28, 23, 30).toISOString(),
    '2027-01-28',
  ],
  ['text', 'bool', 'YES', true],
  ['bool', 'text', false, 'No'],
  ['bool', 'number', true, 1],
  ['multiline', 'text', 'one\ntwo', 'one two'],
  ['text', 'single', 'gold', 'Gold'],
  ['text', 'multi', 'silver, gold', ['Silver', 'Gold']],
  ['single', 'multi', 'Gold', ['Gold']],
  ['multi', 'single', ['Gold'], 'Gold'],
  ['multi', 'text', ['Gold', 'Silver'], 'Gold, Silver'],
])('converts %s to %s: %j', (sourceType, targetType, value, expected) => {
  expect(convertValue(sourceType, targetType, value)).toEqual({
    value: expected,
    isLossy: false,
  });
});

it.each<[FieldType, FieldType, CustomValue]>([
  ['text', 'number', 'many'],
  ['text', 'date', '2027-02-30'],
  ['text', 'bool', 'constructor'],
  ['text', 'single', 'Bronze'],
  ['multi', 'single', ['Gold', 'Silver']],
])('clears %s that is no %s: %j', (sourceType, targetType, value) => {
  expect(convertValue(sourceType, targetType, value)).toEqual({
    value: null,
    isLossy: true,
  });
});

it('reads a number in the locale', () => {
  expect(convertValue('text', 'number', '1.250,5', [], 'de-DE').value).toBe(
    1250.5,
  );
});

it('keeps the remaining choices of a multiple choice', () => {
  expect(
    convertValue('multi', 'multi', ['Gold', 'Silver'], [CHOICES[1]]),
  ).toEqual({ value: ['Silver'], isLossy: true });
});

it('lets two choices swap their names', () => {
  const swappedChoices = [
    { name: 'Silver', previousName: 'Gold' },
    { name: 'Gold', previousName: 'Silver' },
  ];
  expect(convertValue('single', 'single', 'Gold', swappedChoices).value).toBe(
    'Silver',
  );
});
