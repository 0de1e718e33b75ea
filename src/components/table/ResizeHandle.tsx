import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  SharedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LIMITS } from '../../domain/limits';
import { createThemedStyles } from '../../theme';
import type { ColumnSpan, TableColumn } from './tableGeometry';
import type { HorizontalScroll } from './useHorizontalScroll';

const { minColumnWidth, maxColumnWidth } = LIMITS;
/** Narrower than a 44 pt target, which would cover most of a 60 pt header. */
const HANDLE_WIDTH = 28;

interface ResizeHandleProps {
  column: TableColumn;
  isPinned: boolean;
  scroll: HorizontalScroll;
  /** Receives the column's span in the viewport during the drag, and null after it. */
  guide: SharedValue<ColumnSpan | null>;
  onResize(width: number): void;
  onFit(): void;
}

/** The right edge of a header. A drag moves only the guide line, and commits the width on release. */
export function ResizeHandle({
  column: { field, left, width },
  isPinned,
  scroll: { offset, pinnedStyle },
  guide,
  onResize,
  onFit,
}: ResizeHandleProps) {
  const styles = useStyles();
  const startX = useSharedValue(0);

  function getDraggedWidth(pointerX: number): number {
    'worklet';
    const draggedWidth = Math.round(width + pointerX - startX.get());
    return clamp(draggedWidth, minColumnWidth, maxColumnWidth);
  }

  const pan = Gesture.Pan()
    .withTestId(`resize-column-${field.label}`)
    .minDistance(4)
    .activeCursor('col-resize')
    .onBegin(event => startX.set(event.absoluteX))
    .onUpdate(event =>
      guide.set({
        left: isPinned ? left : left - offset.get(),
        width: getDraggedWidth(event.absoluteX),
      }),
    )
    .onEnd((event, isCompleted) => {
      guide.set(null);
      if (isCompleted) {
        scheduleOnRN(onResize, getDraggedWidth(event.absoluteX));
      }
    });
  const doubleTap = Gesture.Tap()
    .withTestId(`fit-column-${field.label}`)
    .numberOfTaps(2)
    .onStart(() => scheduleOnRN(onFit));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.frame,
        { left: left + width - HANDLE_WIDTH / 2 },
        isPinned && [styles.pinned, pinnedStyle],
      ]}
    >
      <GestureDetector gesture={Gesture.Race(pan, doubleTap)}>
        <View
          collapsable={false}
          testID={`resize-${field.label}`}
          style={styles.target}
        >
          <View style={styles.separator} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    zIndex: 1,
  },
  pinned: { zIndex: 3 },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  separator: {
    width: 1.5,
    height: 16,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
}));
