import { useMemo, useState } from 'react';
import { SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TableColumn, TableGeometry } from './tableGeometry';

export interface ColumnWindow {
  /** The result changes at most once per this distance of scrolling. */
  segmentWidth: number;
  /** At least this much is included on each side of the viewport. */
  marginWidth: number;
}

/** Returns the columns after the first that are near the viewport. */
export function useColumnsNearViewport(
  { columns, viewportWidth }: TableGeometry,
  scrollOffset: SharedValue<number>,
  { segmentWidth, marginWidth }: ColumnWindow,
): TableColumn[] {
  const [segmentIndex, setSegmentIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / segmentWidth),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? 0)) {
        scheduleOnRN(setSegmentIndex, index);
      }
    },
  );
  const minX = segmentIndex * segmentWidth - marginWidth;
  const maxX = minX + segmentWidth + viewportWidth + 2 * marginWidth;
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
