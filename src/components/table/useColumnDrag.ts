import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import {
  clamp,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { NO_INDEX } from '../ui/useReorderDrag';
import { findSpanIndex, TableGeometry } from './tableGeometry';
import type { HorizontalScroll } from './useHorizontalScroll';

const EDGE_WIDTH = 48;
const MAX_SCROLL_POINTS_PER_MS = 0.8;
/** The table stays still until a lifted header has moved this far. */
const MIN_SCROLL_TRANSLATION = 8;

/** Holds the state of a header that is dragged to a new index, and scrolls the table at its edges. */
export function useColumnDrag(
  { columns, pinnedWidth, viewportWidth }: TableGeometry,
  { offset, requestedOffset, maxOffset }: HorizontalScroll,
) {
  const [liftedIndex, setLiftedIndex] = useState(NO_INDEX);
  const fromIndex = useSharedValue(NO_INDEX);
  /** The header's left edge and the pointer at the start, from the viewport's left edge. */
  const start = useSharedValue({ headerX: 0, pointerX: 0 });
  const translation = useSharedValue(0);
  const spans = useMemo(
    () => columns.map(({ left, width }) => ({ left, width })),
    [columns],
  );

  const toIndex = useDerivedValue(() => {
    if (fromIndex.get() === NO_INDEX) {
      return NO_INDEX;
    }
    const pointerX = start.get().pointerX + translation.get();
    return pointerX < pinnedWidth
      ? 0
      : findSpanIndex(spans, pointerX + offset.get());
  });

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const pointerX = start.get().pointerX + translation.get();
    const minX = pinnedWidth > 0 ? pinnedWidth + EDGE_WIDTH / 2 : EDGE_WIDTH;
    const overshoot =
      pointerX - clamp(pointerX, minX, viewportWidth - EDGE_WIDTH);
    if (Math.abs(translation.get()) > MIN_SCROLL_TRANSLATION) {
      const step =
        clamp(overshoot / EDGE_WIDTH, -1, 1) *
        MAX_SCROLL_POINTS_PER_MS *
        (timeSincePreviousFrame ?? 0);
      requestedOffset.set(clamp(requestedOffset.get() + step, 0, maxOffset));
    }
  }, false);
  useEffect(
    () => autoScroll.setActive(liftedIndex !== NO_INDEX),
    [autoScroll, liftedIndex],
  );

  // The headers keep their drag offsets until the commit that renders the new order.
  useLayoutEffect(() => {
    if (liftedIndex === NO_INDEX) {
      fromIndex.set(NO_INDEX);
    }
  }, [fromIndex, liftedIndex]);

  return {
    liftedIndex,
    setLiftedIndex,
    fromIndex,
    toIndex,
    start,
    translation,
    spans,
  };
}

export type ColumnDrag = ReturnType<typeof useColumnDrag>;
