import type { SortLevel } from '../../domain/view';

const ASCENDING_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];
const DESCENDING_LETTERS = [...'ZYXWVUTSRQPONMLKJIHGFEDCBA#'];

/** The index of the first row of each letter that has rows. */
export type RowIndexByLetter = Partial<Record<string, number>>;

export function getRailLetters(direction: SortLevel['direction']): string[] {
  return direction === 'asc' ? ASCENDING_LETTERS : DESCENDING_LETTERS;
}

/** Returns the letter that a touch on `letters[index]` jumps to: that one, else the next with rows, else the previous. */
export function findJumpLetter(
  letters: string[],
  index: number,
  rowIndexByLetter: RowIndexByLetter,
): string | undefined {
  // The rows of "#" can come before those of "A", so it stands in for no other letter.
  const candidates = [
    letters[index],
    ...letters.slice(index, -1),
    ...letters.slice(0, index).reverse(),
  ];
  return candidates.find(letter => rowIndexByLetter[letter] !== undefined);
}
