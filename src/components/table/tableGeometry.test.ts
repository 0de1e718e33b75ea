import { listFields } from '../../domain/field';
import {
  computeGeometry,
  countFittingTags,
  getRowHeight,
} from './tableGeometry';

const [NAME_FIELD] = listFields([]);

describe('computeGeometry', () => {
  it.each([
    [196, 240],
    [197, 0],
  ])(
    'in a table of 400 pt with a first column of %i pt, pins %i pt',
    (width, expectedWidth) => {
      const geometry = computeGeometry(
        [{ field: NAME_FIELD, visible: true, width }],
        400,
      );

      expect(geometry.pinnedWidth).toBe(expectedWidth);
    },
  );
});

describe('getRowHeight', () => {
  it.each([
    [0.8, 48],
    [1, 48],
    [2, 85],
  ])('at font scale %d is %i pt', (fontScale, expectedHeight) => {
    expect(getRowHeight(fontScale)).toBe(expectedHeight);
  });
});

describe('countFittingTags', () => {
  it.each([
    [60, 1],
    [150, 2],
    [600, 3],
  ])('fits in %i pt %i of three tags', (width, expectedCount) => {
    expect(countFittingTags(['Golf', 'Jazz', 'Rowing'], width, 1)).toBe(
      expectedCount,
    );
  });
});
