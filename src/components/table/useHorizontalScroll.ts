import { useMemo } from 'react';
import Animated, {
  cancelAnimation,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { TableGeometry } from './tableGeometry';

/** Tracks the one horizontal ScrollView that holds both the header and the rows. */
export function useHorizontalScroll({
  pinnedWidth,
  maxScrollOffset: maxOffset,
}: TableGeometry) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  /** Setting it scrolls the table, as the header's gestures do. */
  const requestedOffset = useSharedValue(0);
  const isPinned = pinnedWidth > 0;

  const onScroll = useAnimatedScrollHandler({
    onScroll: event => offset.set(event.contentOffset.x),
    // Ends the momentum of a swipe on the header.
    onBeginDrag: () => cancelAnimation(requestedOffset),
  });
  useAnimatedReaction(
    () => requestedOffset.get(),
    (x, previousX) => {
      if (previousX !== null && x !== previousX) {
        scrollTo(scrollRef, x, 0, false);
      }
    },
  );
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isPinned ? offset.get() : 0 }],
  }));

  return useMemo(
    () => ({
      scrollRef,
      offset,
      requestedOffset,
      maxOffset,
      onScroll,
      pinnedStyle,
    }),
    [scrollRef, offset, requestedOffset, maxOffset, onScroll, pinnedStyle],
  );
}

export type HorizontalScroll = ReturnType<typeof useHorizontalScroll>;
