import { cleanText, convertToCapitals } from './labelText';

test.each([
  ['composes accents', 'Nguye\u0302\u0303n', 'Nguyễn'],
  ['removes invisible characters', '\u202aAn\u200bna\u202c', 'Anna'],
  ['collapses white space', ' 4\tElm\u00a0 Road\n', '4 Elm Road'],
  ['removes stray commas', ', 4 Elm Road , , Flat 2,', '4 Elm Road, Flat 2'],
])('cleanText %s', (_, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

test.each([
  ['Łódź', 'ŁÓDŹ'],
  ['Weiß', 'WEISS'],
  ['Αθήνα', 'ΑΘΗΝΑ'],
  ['Ταΰγετος', 'ΤΑΫΓΕΤΟΣ'],
])('%s in capitals is %s', (text, expected) => {
  expect(convertToCapitals(text)).toBe(expected);
});
