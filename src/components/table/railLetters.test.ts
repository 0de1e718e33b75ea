import { findJumpLetter, getRailLetters } from './railLetters';

const RAIL_INDEX = { '#': 0, B: 3, M: 9 };

describe('findJumpLetter', () => {
  it.each([
    ['asc', 'M', 'M'],
    ['asc', 'C', 'M'],
    ['asc', 'Z', 'M'],
    ['asc', '#', '#'],
    ['desc', 'L', 'B'],
    ['desc', 'A', 'B'],
  ] as const)(
    'in %s order, jumps from %s to %s',
    (direction, touchedLetter, expectedLetter) => {
      const letters = getRailLetters(direction);

      const letter = findJumpLetter(
        letters,
        letters.indexOf(touchedLetter),
        RAIL_INDEX,
      );

      expect(letter).toBe(expectedLetter);
    },
  );

  it('finds no letter when the sort values are empty', () => {
    expect(findJumpLetter(getRailLetters('asc'), 4, {})).toBeUndefined();
  });
});
