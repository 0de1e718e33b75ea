import { createContext, useMemo } from 'react';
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

/** Creates the value of ScrollContainerContext for one scroll view. */
export function useScrollContainer(): ScrollContainer {
  return useMemo(() => {
    let scrollView: ScrollHandle | null = null;
    let offset = 0;
    return {
      attach: handle => {
        scrollView = handle as ScrollHandle | null;
      },
      trackOffset: event => {
        offset = event.nativeEvent.contentOffset.y;
      },
      getOffset: () => offset,
      scrollToOffset: y => scrollView?.scrollTo({ y, animated: false }),
      measureViewport: onMeasure =>
        scrollView
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, y, _width, height) =>
            onMeasure(y, y + height),
          ),
    };
  }, []);
}
