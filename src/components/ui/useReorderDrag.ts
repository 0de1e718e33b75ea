import clamp from 'lodash/clamp';
import { useContext, useEffect, useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { clampTranslation, getTargetIndex } from './reorderGeometry';
import { ScrollContainerContext } from './useScrollContainer';

const EDGE_HEIGHT = 56;
const MAX_SCROLL_STEP = 14;

export const NO_INDEX = -1;

/** Returns the shared values of a drag in a ReorderableList. */
export function useReorderDrag() {
  const rowHeights = useSharedValue<number[]>([]);
  const fromIndex = useSharedValue(NO_INDEX);
  const startY = useSharedValue(0);
  const pointerY = useSharedValue(0);
  const scrollDistance = useSharedValue(0);
  const translation = useDerivedValue(() =>
    clampTranslation(
      rowHeights.get(),
      fromIndex.get(),
      pointerY.get() - startY.get() + scrollDistance.get(),
    ),
  );
  const toIndex = useDerivedValue(() =>
    fromIndex.get() === NO_INDEX
      ? NO_INDEX
      : getTargetIndex(rowHeights.get(), fromIndex.get(), translation.get()),
  );
  return useMemo(
    () => ({
      rowHeights,
      fromIndex,
      startY,
      pointerY,
      scrollDistance,
      translation,
      toIndex,
    }),
    [
      rowHeights,
      fromIndex,
      startY,
      pointerY,
      scrollDistance,
      translation,
      toIndex,
    ],
  );
}

export type ReorderDrag = ReturnType<typeof useReorderDrag>;

/** Scrolls the enclosing Screen or Sheet while the pointer is near an edge that hides rows. */
export function useAutoScroll(
  drag: ReorderDrag,
  listRef: RefObject<View | null>,
  isDragging: boolean,
) {
  const container = useContext(ScrollContainerContext);
  useEffect(() => {
    if (!isDragging || !container) {
      return;
    }
    let frameId = 0;
    let isCancelled = false;
    const startOffset = container.getOffset();
    container.measureViewport((top, bottom) =>
      listRef.current?.measureInWindow((_x, listTop, _width, listHeight) => {
        const minDistance = Math.min(0, listTop - top);
        const maxDistance = Math.max(0, listTop + listHeight - bottom);
        const scrollOneFrame = () => {
          if (isCancelled) {
            return;
          }
          const pointerY = drag.pointerY.get();
          const overshoot =
            pointerY - clamp(pointerY, top + EDGE_HEIGHT, bottom - EDGE_HEIGHT);
          if (overshoot !== 0) {
            const step =
              clamp(overshoot / EDGE_HEIGHT, -1, 1) * MAX_SCROLL_STEP;
            const distance = clamp(
              drag.scrollDistance.get() + step,
              minDistance,
              maxDistance,
            );
            drag.scrollDistance.set(distance);
            container.scrollToOffset(startOffset + distance);
          }
          frameId = requestAnimationFrame(scrollOneFrame);
        };
        scrollOneFrame();
      }),
    );
    return () => {
      isCancelled = true;
      cancelAnimationFrame(frameId);
    };
  }, [container, drag, listRef, isDragging]);
}
