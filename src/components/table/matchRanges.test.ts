import { splitSearchWords } from '../../domain/quickSearch';
import { createExcerpt, findMatchRanges } from './matchRanges';

function getMatches(text: string, query: string, isPhone = false): string[] {
  return findMatchRanges(text, splitSearchWords(query), isPhone).map(
    ({ start, end }) => text.slice(start, end),
  );
}

describe('findMatchRanges', () => {
  it.each([
    ['Priya Anand', 'anand priya', ['Priya', 'Anand']],
    ['Jan Łęcki', 'lecki', ['Łęcki']],
    ['Nguyễn Văn', 'nguyen', ['Nguyễn']],
    ['Straßner', 'ssner', ['ßner']],
    ['Chloe\u0301 Bernard', 'chloe', ['Chloe\u0301']],
    ['Banana', 'ana ban', ['Bana']],
    ['100% (net)', '% (', ['%', '(']],
    ['🚣 Rowing', '🚣', ['🚣']],
    ['Anand', 'zanzibar', []],
  ])('finds in "%s" the words "%s"', (text, query, expectedMatches) => {
    expect(getMatches(text, query)).toEqual(expectedMatches);
  });

  it('ignores the punctuation of a phone number', () => {
    expect(getMatches('(512) 555-0142', '5550142', true)).toEqual(['555-0142']);
  });
});

describe('createExcerpt', () => {
  it('puts the text on one line', () => {
    expect(createExcerpt('First\n\nSecond', [])).toBe('First Second');
  });

  it('starts at a word shortly before a match deep in the text', () => {
    const text = `${'Nothing here. '.repeat(100)}Met in Lisbon`;

    expect(createExcerpt(text, ['lisbon'])).toBe('…Met in Lisbon');
  });
});
