import { useCallback, useContext, useRef } from 'react';
import type { View } from 'react-native';
import { ScrollContainerContext } from '../../components/ui/useScrollContainer';

const MARGIN = 12;

/** Returns a ref, and a function that scrolls the screen until that view is visible above `maxBottom`. */
export function useScrollIntoView() {
  const ref = useRef<View>(null);
  const container = useContext(ScrollContainerContext);
  const scrollIntoView = useCallback(
    (maxBottom = Infinity) =>
      container?.measureViewport((viewportTop, viewportBottom) =>
        ref.current?.measureInWindow((_x, top, _width, height) => {
          const bottomOverflow =
            top + height + MARGIN - Math.min(viewportBottom, maxBottom);
          const distance = Math.min(
            Math.max(bottomOverflow, 0),
            top - MARGIN - viewportTop,
          );
          if (distance !== 0) {
            container.scrollToOffset(
              Math.max(container.getOffset() + distance, 0),
            );
          }
        }),
      ),
    [container],
  );
  return { ref, scrollIntoView };
}
