/** Returns the index at which the row `fromIndex` lands after moving by `translation`. */
export function getTargetIndex(
  rowHeights: number[],
  fromIndex: number,
  translation: number,
): number {
  'worklet';
  const step = translation < 0 ? -1 : 1;
  let remainingDistance = Math.abs(translation);
  let index = fromIndex;
  while (remainingDistance > (rowHeights[index + step] ?? Infinity) / 2) {
    index += step;
    remainingDistance -= rowHeights[index];
  }
  return index;
}

/** Returns -1, 0 or 1: the direction in which the row `index` makes room for the dragged row. */
export function getShiftDirection(
  index: number,
  fromIndex: number,
  toIndex: number,
): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) {
    return -1;
  }
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

/** Limits `translation` so that the row `fromIndex` stays inside the list. */
export function clampTranslation(
  rowHeights: number[],
  fromIndex: number,
  translation: number,
): number {
  'worklet';
  let minimum = 0;
  let maximum = 0;
  for (let index = 0; index < rowHeights.length; index += 1) {
    minimum -= index < fromIndex ? rowHeights[index] : 0;
    maximum += index > fromIndex ? rowHeights[index] : 0;
  }
  return Math.min(Math.max(translation, minimum), maximum);
}
