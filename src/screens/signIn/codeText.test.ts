import { parseCodeInput } from './codeText';

test.each([
  ['a typed digit is appended', '123', '12', '123'],
  ['a deleted digit is removed', '12345', '123456', '12345'],
  ['a letter is ignored', '12a', '12', '12'],
  ['a seventh digit is ignored', '1234567', '123456', '123456'],
  ['a pasted code loses its space', '481 516', '', '481516'],
  ['a pasted code replaces typed digits', '12481516', '12', '481516'],
  ['a code is found in a sentence', 'For 10 minutes: 481516.', '', '481516'],
])('%s', (_, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
