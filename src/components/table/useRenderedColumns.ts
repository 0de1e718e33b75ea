import { useMemo, useState } from 'react';
import { SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TableColumn, TableGeometry } from './tableGeometry';

/** The rendered columns change once per this distance of scrolling. */
const SEGMENT_WIDTH = 800;
/** At least this much is rendered on each side of the viewport. */
const MARGIN_WIDTH = 1200;

/** Returns the columns after the first that are near the viewport, so 200 columns cost no more than 20. */
export function useRenderedColumns(
  { columns, viewportWidth }: TableGeometry,
  scrollOffset: SharedValue<number>,
): TableColumn[] {
  const [segmentIndex, setSegmentIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / SEGMENT_WIDTH),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? 0)) {
        scheduleOnRN(setSegmentIndex, index);
      }
    },
  );
  const minX = segmentIndex * SEGMENT_WIDTH - MARGIN_WIDTH;
  const maxX = minX + SEGMENT_WIDTH + viewportWidth + 2 * MARGIN_WIDTH;
  const startIndex = Math.max(
    columns.filter(({ left, width }) => left + width < minX).length,
    1,
  );
  const endIndex = columns.filter(({ left }) => left < maxX).length;
  return useMemo(
    () => columns.slice(startIndex, endIndex),
    [columns, startIndex, endIndex],
  );
}
