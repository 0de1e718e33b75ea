import { ChangeObject, diffLines, diffWordsWithSpace } from 'diff';

/** Bounds the time of one comparison, which is quadratic in the number of edits. */
const DIFF_OPTIONS = { maxEditLength: 300 };
/** The characters of a long unchanged run that stay beside a change. */
const CONTEXT_LENGTH = 40;

export interface TextSegment {
  text: string;
  isChanged: boolean;
}

function shortenUnchangedText(text: string, isFirst: boolean, isLast: boolean) {
  if (text.length <= 3 * CONTEXT_LENGTH) {
    return text;
  }
  const characters = Array.from(text);
  const start = characters.slice(0, CONTEXT_LENGTH).join('');
  const end = characters.slice(-CONTEXT_LENGTH).join('');
  return [
    isFirst ? '' : start.replace(/\s\S*$/, ' '),
    isLast ? '' : end.replace(/^\S*\s/, ' '),
  ].join('…');
}

function createSegments(changes: ChangeObject<string>[]): TextSegment[] {
  const segments: TextSegment[] = [];
  changes.forEach(({ value, added, removed }, index) => {
    const previous = segments[segments.length - 1];
    const next = changes[index + 1];
    // A space between two changed words is marked with them.
    const isChanged =
      added ||
      removed ||
      (value === ' ' &&
        !!previous?.isChanged &&
        (next?.added || next?.removed));
    if (previous?.isChanged === !!isChanged) {
      previous.text += value;
    } else {
      segments.push({ text: value, isChanged: !!isChanged });
    }
  });
  return segments;
}

function shortenSegments(segments: TextSegment[]): TextSegment[] {
  return segments.map(({ text, isChanged }, index) => ({
    isChanged,
    text: isChanged
      ? text
      : shortenUnchangedText(text, index === 0, index === segments.length - 1),
  }));
}

/** Splits both texts into shared runs, shortened when long, and the words that only one of them has. */
export function compareTexts(
  first: string,
  second: string,
): [TextSegment[], TextSegment[]] {
  const changes = diffWordsWithSpace(first, second, DIFF_OPTIONS) ??
    diffLines(first, second, DIFF_OPTIONS) ?? [
      { value: first, added: false, removed: true, count: 1 },
      { value: second, added: true, removed: false, count: 1 },
    ];
  // The other text's changes stay as empty markers, so both texts are shortened around the same positions.
  const createSide = (otherKind: 'added' | 'removed') =>
    shortenSegments(
      createSegments(
        changes.map(change =>
          change[otherKind] ? { ...change, value: '' } : change,
        ),
      ),
    ).filter(segment => segment.text !== '');
  return [createSide('added'), createSide('removed')];
}
