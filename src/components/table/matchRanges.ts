import { getPhoneDigits } from '../../domain/quickSearch';
import { extractDigits, foldText } from '../../domain/text';

/** The characters `start` to `end - 1` of a text. */
export interface TextRange {
  start: number;
  end: number;
}

const PRINTABLE_ASCII = /^[\x20-\x7e]*$/;
const CHARACTERS_WITH_MARKS = /[^][\u0300-\u036f]*/g;
/** The number of characters that an excerpt keeps before its first match. */
const EXCERPT_LEAD_LENGTH = 8;
const MAX_EXCERPT_LENGTH = 160;

interface MappedText {
  text: string;
  /** The source of each character of `text`; null when the indexes are the same. */
  sourceRanges: TextRange[] | null;
}

function mapCharacters(
  source: string,
  mapCharacter: (character: string) => string,
): MappedText {
  let text = '';
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of source.match(CHARACTERS_WITH_MARKS) ?? []) {
    const end = start + character.length;
    text += mapCharacter(character);
    while (sourceRanges.length < text.length) {
      sourceRanges.push({ start, end });
    }
    start = end;
  }
  return { text, sourceRanges };
}

function foldCharacter(character: string): string {
  return character.length === 1 && character <= '~'
    ? character.toLowerCase()
    : foldText(character);
}

function findWordRanges(
  { text, sourceRanges }: MappedText,
  word: string,
): TextRange[] {
  const ranges: TextRange[] = [];
  let start = text.indexOf(word);
  while (start !== -1) {
    const end = start + word.length;
    ranges.push(
      sourceRanges
        ? { start: sourceRanges[start].start, end: sourceRanges[end - 1].end }
        : { start, end },
    );
    start = text.indexOf(word, end);
  }
  return ranges;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns whether `text` contains the folded `word`. A phone number also matches by its digits alone. */
export function containsWord(
  text: string,
  word: string,
  isPhone: boolean,
): boolean {
  const digits = isPhone ? getPhoneDigits(word) : null;
  return digits === null
    ? foldText(text).includes(word)
    : extractDigits(text).includes(digits);
}

/** Returns the ordered, disjoint ranges of `text` that match one of the folded `words`. */
export function findMatchRanges(
  text: string,
  words: string[],
  isPhone = false,
): TextRange[] {
  if (words.length === 0) {
    return [];
  }
  const foldedText = PRINTABLE_ASCII.test(text)
    ? { text: text.toLowerCase(), sourceRanges: null }
    : mapCharacters(text, foldCharacter);
  return mergeRanges(
    words.flatMap(word => {
      const digits = isPhone ? getPhoneDigits(word) : null;
      return digits === null
        ? findWordRanges(foldedText, word)
        : findWordRanges(mapCharacters(text, extractDigits), digits);
    }),
  );
}

/** Returns one short line of `text` that starts at most a few characters before the first match of `words`. */
export function createExcerpt(text: string, words: string[]): string {
  const hasMatch = words.some(word => containsWord(text, word, false));
  const matchStart = hasMatch ? findMatchRanges(text, words)[0]?.start ?? 0 : 0;
  let start = 0;
  if (matchStart > EXCERPT_LEAD_LENGTH) {
    const leadStart = matchStart - EXCERPT_LEAD_LENGTH;
    start = leadStart + text.slice(leadStart, matchStart).search(/\s/) + 1;
  }
  const line = text
    .slice(start, start + MAX_EXCERPT_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
  return start > 0 ? `…${line}` : line;
}
