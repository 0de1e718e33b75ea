import type { FieldType } from './customField';
import { formatList, parseList } from './listText';
import { createLocale } from './locale';
import { createValueConventions, parseCustomValue } from './parseCustomValue';
import { getDateOrder } from './parseDate';

function parseText(type: FieldType, text: string, languageTag = 'en-US') {
  const conventions = createValueConventions(
    createLocale(languageTag),
    Date.UTC(2027, 5, 1),
  );
  return parseCustomValue(
    { type, choices: ['Gold', 'Café', 'Cards, winter'] },
    text,
    conventions,
  );
}

test.each([
  ['Yes', true],
  ['x', true],
  ['1', true],
  ['FALSE', false],
  ['0', false],
  ['Paid', true],
  ['✔\ufe0f', true],
  ['maybe', null],
])('yes/no: %s is %s', (text, expected) => {
  expect(parseText('bool', text)).toBe(expected);
});

test.each([
  ['$1,250.50', 'en-US', 1250.5],
  ['-$3', 'en-US', -3],
  ['($40.00)', 'en-US', -40],
  ['USD 12', 'en-US', 12],
  ['1.234,50 €', 'de-DE', 1234.5],
  ['1234,50', 'en-US', null],
  ['12 apples', 'en-US', null],
  ['$', 'en-US', null],
  ['12345678901234567890', 'en-US', null],
])('number: %s in %s is %s', (text, languageTag, expected) => {
  expect(parseText('number', text, languageTag)).toBe(expected);
});

test.each([
  ['1984-03-04', 'en-GB', '1984-03-04'],
  ['19840304', 'en-GB', '1984-03-04'],
  ['1984/3/4', 'en-GB', '1984-03-04'],
  ['1984-03-04T23:30:00-08:00', 'en-US', '1984-03-04'],
  ['3/4/1984 0:00', 'en-US', '1984-03-04'],
  ['3/4/84', 'en-GB', '1984-04-03'],
  ['3/4/30', 'en-US', '2030-03-04'],
  ['15 Jan 2023', 'de-DE', '2023-01-15'],
  ['Monday, January 16th, 2023', 'en-US', '2023-01-16'],
  ['5. März 1979', 'de-DE', '1979-03-05'],
  ['1979年6月5日', 'ja-JP', '1979-06-05'],
  ['24.03.1984', 'en-US', '1984-03-24'],
  ['24/03/1984', 'en-US', null],
  ['2/30/1990', 'en-US', null],
  ['3/4', 'en-US', null],
  ['March 1984', 'en-US', null],
  ['mar-15', 'en-US', null],
  ['moved out 3 May 2020', 'en-US', null],
])('date: %s in %s is %s', (text, languageTag, expected) => {
  expect(parseText('date', text, languageTag)).toBe(expected);
});

test.each([
  ['2027-01-11T09:30:05.250Z', '2027-01-11T09:30:05.250Z'],
  ['2027-01-11 09:30 +0100', '2027-01-11T08:30:00.000Z'],
  ['1/11/2027 12:05 AM', new Date(2027, 0, 11, 0, 5).toISOString()],
  ['1/11/2027 2:05 pm', new Date(2027, 0, 11, 14, 5).toISOString()],
  ['2027-01-11 25:00', null],
])('date and time: %s is %s', (text, expected) => {
  expect(parseText('datetime', text)).toBe(expected);
});

test.each([
  ['en-US', 'mdy'],
  ['de-DE', 'dmy'],
  ['ja-JP', 'ymd'],
])('%s writes dates as %s', (languageTag, order) => {
  expect(getDateOrder(languageTag)).toBe(order);
});

test('a choice matches without letter case and accents', () => {
  expect(parseText('single', 'CAFE')).toBe('Café');
});

test.each([
  ['café, gold', ['Gold', 'Café']],
  ['Cards, winter', ['Cards, winter']],
  ['Gold; Tin', null],
])('multiple choice: %s is %j', (text, expected) => {
  expect(parseText('multi', text)).toEqual(expected);
});

test.each([[['a, b']], [['a; b']], [['a\\', 'b']], [['a\\;', 'b, c']]])(
  'the list %j survives its text',
  items => {
    expect(parseList(formatList(items))).toEqual(items);
  },
);
