export const RAIL_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];

/** The index of the first row under each of `RAIL_LETTERS`. A letter without rows is absent. */
export type RailIndex = Partial<Record<string, number>>;

/** `initials` has one character per row: a lower-case letter, `#`, or a space for an empty value. */
export function createRailIndex(initials: string): RailIndex {
  const railIndex: RailIndex = {};
  for (const letter of RAIL_LETTERS) {
    const rowIndex = initials.indexOf(letter.toLowerCase());
    if (rowIndex >= 0) {
      railIndex[letter] = rowIndex;
    }
  }
  return railIndex;
}
