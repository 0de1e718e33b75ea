import times from 'lodash/times';
import { compareTexts } from './textDifferences';

/** Returns both texts with brackets around the marked runs. */
function markTexts(first: string, second: string): string[] {
  return compareTexts(first, second).map(segments =>
    segments
      .map(({ text, isChanged }) => (isChanged ? `[${text}]` : text))
      .join(''),
  );
}

function createWords(prefix: string, wordCount: number): string {
  return times(wordCount, index => prefix + index).join(' ');
}

test('only the words that differ are marked', () => {
  expect(markTexts('Northwind Studio', 'Northwind Trading')).toEqual([
    'Northwind [Studio]',
    'Northwind [Trading]',
  ]);
});

test('adjacent changed words form one mark', () => {
  expect(markTexts('call on Monday', 'call by Friday')).toEqual([
    'call [on Monday]',
    'call [by Friday]',
  ]);
});

test('an empty text has no segments', () => {
  expect(compareTexts('', 'Buyer')[0]).toEqual([]);
});

test('a long shared start is shortened alike in both texts', () => {
  const shared = createWords('word', 500);
  const [first, second] = markTexts(`${shared} one`, `${shared} two`);
  expect(first).toMatch(/^….{20,45}word499 \[one]$/);
  expect(second).toBe(first.replace('one', 'two'));
});

test('a long added paragraph is marked by line', () => {
  const paragraph = createWords('new', 400);
  expect(markTexts('Hello\nBye', `Hello\n${paragraph}\nBye`)).toEqual([
    'Hello\nBye',
    `Hello\n[${paragraph}\n]Bye`,
  ]);
});

test('texts past the edit limit are marked whole', () => {
  const first = createWords('a', 400).replaceAll(' ', '\n');
  const second = createWords('b', 400).replaceAll(' ', '\n');
  expect(markTexts(first, second)).toEqual([`[${first}]`, `[${second}]`]);
});
