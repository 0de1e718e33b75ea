import {
  countSheets,
  getNextFreePosition,
  layOutSheet,
  SHEET_LAYOUTS,
} from './sheetLayouts';

const LAYOUT = SHEET_LAYOUTS[30];

test('position 4 of the 30 sheet starts the second row', () => {
  expect(layOutSheet(LAYOUT, ['first'], 4, 0)[3]).toEqual({
    position: 4,
    x: 13.5,
    y: 108,
    label: 'first',
  });
});

test('a later sheet starts at position 1', () => {
  const slots = layOutSheet(LAYOUT, ['first', 'second'], 30, 1);
  expect(slots.slice(0, 2).map(slot => slot.label)).toEqual([
    'second',
    undefined,
  ]);
});

test.each([
  [0, 4, 0, 4],
  [4, 4, 1, 8],
  [27, 4, 1, 1],
  [28, 4, 2, 2],
  [211, 4, 8, 5],
])(
  '%i labels from position %i take %i sheets and leave position %i free',
  (labelCount, start, sheetCount, position) => {
    expect(countSheets(LAYOUT, labelCount, start)).toBe(sheetCount);
    expect(getNextFreePosition(LAYOUT, labelCount, start)).toBe(position);
  },
);
