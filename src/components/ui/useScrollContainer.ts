import { createContext, useMemo, useRef } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

type ScrollHandle = Pick<ScrollView, 'scrollTo' | 'getNativeScrollRef'>;

/** The scrolling body of the nearest Screen or Sheet. */
export interface ScrollContainer {
  /** Pass to the scroll view as `ref`. */
  attach: (handle: unknown) => void;
  /** Pass to the scroll view as `onScroll`. */
  trackOffset: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  getOffset: () => number;
  scrollToOffset: (offset: number) => void;
  /** Reports the viewport's edges in window coordinates. */
  measureViewport: (onMeasure: (top: number, bottom: number) => void) => void;
}

export const ScrollContainerContext = createContext<ScrollContainer | null>(
  null,
);

/** Creates the value of ScrollContainerContext for a scroll view whose last `coveredHeight` points lie under a footer. */
export function useScrollContainer(coveredHeight = 0): ScrollContainer {
  const scrollViewRef = useRef<ScrollHandle | null>(null);
  const offsetRef = useRef(0);
  return useMemo(
    () => ({
      attach: handle => {
        scrollViewRef.current = handle as ScrollHandle | null;
      },
      trackOffset: event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      },
      getOffset: () => offsetRef.current,
      scrollToOffset: y =>
        scrollViewRef.current?.scrollTo({ y, animated: false }),
      measureViewport: onMeasure =>
        scrollViewRef.current
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, y, _width, height) =>
            onMeasure(y, y + height - coveredHeight),
          ),
    }),
    [coveredHeight],
  );
}
