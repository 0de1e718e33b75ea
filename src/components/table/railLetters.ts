import { RAIL_LETTERS, RailIndex } from '../../domain/rail';
import type { SortLevel } from '../../domain/view';

const DESCENDING_LETTERS = [...RAIL_LETTERS.slice(0, -1).reverse(), '#'];

export function getRailLetters(direction: SortLevel['direction']): string[] {
  return direction === 'asc' ? RAIL_LETTERS : DESCENDING_LETTERS;
}

/** Returns the letter that a touch on `letters[index]` jumps to: that one, else the next with rows, else the previous. */
export function findJumpLetter(
  letters: string[],
  index: number,
  railIndex: RailIndex,
): string | undefined {
  // The rows of "#" can come before those of "A", so it stands in for no other letter.
  const candidates = [
    letters[index],
    ...letters.slice(index, -1),
    ...letters.slice(0, index).reverse(),
  ];
  return candidates.find(letter => railIndex[letter] !== undefined);
}
