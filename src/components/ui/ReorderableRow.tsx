import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Menu } from './Menu';
import { getShiftDirection } from './reorderGeometry';
import { useOverlay } from './useOverlay';
import { NO_INDEX, type ReorderDrag } from './useReorderDrag';

const PRESS_SUPPRESSION_MS = 100;
const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ReorderableRowProps {
  label: string;
  index: number;
  rowCount: number;
  isLifted: boolean;
  drag: ReorderDrag;
  onHeightChange: (height: number) => void;
  onDragStart: () => void;
  onMove: (toIndex: number) => void;
  children: ReactNode;
}

/** One row of a ReorderableList, with its handle. */
export function ReorderableRow({
  label,
  index,
  rowCount,
  isLifted,
  drag,
  onHeightChange,
  onDragStart,
  onMove,
  children,
}: ReorderableRowProps) {
  const styles = useStyles();
  const menu = useOverlay();
  // The release that ends a drag must not count as a press on the handle.
  const hasDraggedRef = useRef(false);
  const {
    fromIndex,
    toIndex,
    startY,
    pointerY,
    scrollDistance,
    translation,
    rowHeights,
  } = drag;

  function startDrag() {
    hasDraggedRef.current = true;
    onDragStart();
  }

  function finishDrag(targetIndex: number) {
    onMove(targetIndex);
    setTimeout(() => {
      hasDraggedRef.current = false;
    }, PRESS_SUPPRESSION_MS);
  }

  const pan = Gesture.Pan()

    .minDistance(3)
    .onBegin(event => {
      startY.set(event.absoluteY);
    })
    .onStart(event => {
      pointerY.set(event.absoluteY);
      scrollDistance.set(0);
      fromIndex.set(index);
      scheduleOnRN(startDrag);
    })
    .onUpdate(event => {
      pointerY.set(event.absoluteY);
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(finishDrag, isCompleted ? toIndex.get() : index);
    });

  const offsetStyle = useAnimatedStyle(() => {
    const draggedIndex = fromIndex.get();
    if (draggedIndex === NO_INDEX || draggedIndex === index) {
      return {
        transform: [
          { translateY: draggedIndex === index ? translation.get() : 0 },
        ],
      };
    }
    const offset =
      getShiftDirection(index, draggedIndex, toIndex.get()) *
      (rowHeights.get()[draggedIndex] ?? 0);
    return {
      transform: [{ translateY: withTiming(offset, { duration: 140 }) }],
    };
  });

  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  return (
    <Animated.View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[isLifted && styles.raised, offsetStyle]}
    >
      <View
        style={[
          styles.row,
          (isFirst || isLifted) && styles.withoutDivider,
          isLifted && styles.lifted,
        ]}
      >
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.handle}>
            <IconButton
              ref={menu.triggerProps.ref}
              icon="drag"
              feedback="opacity"
              color="muted"
              label={`Reorder ${label}`}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={event =>
                onMove(
                  index + (event.nativeEvent.actionName === 'moveUp' ? -1 : 1),
                )
              }
              onPress={() => !hasDraggedRef.current && menu.open()}
            />
          </View>
        </GestureDetector>
        <View style={styles.content}>{children}</View>
      </View>
      <Menu
        title={label}
        width={220}
        items={[
          {
            label: 'Move up',
            icon: 'arrow-up',
            isDisabled: isFirst,
            onPress: () => onMove(index - 1),
          },
          {
            label: 'Move down',
            icon: 'arrow-down',
            isDisabled: isLast,
            onPress: () => onMove(index + 1),
          },
          {
            label: 'Move to top',
            icon: 'arrow-collapse-up',
            isDisabled: isFirst,
            onPress: () => onMove(0),
          },
          {
            label: 'Move to bottom',
            icon: 'arrow-collapse-down',
            isDisabled: isLast,
            onPress: () => onMove(rowCount - 1),
          },
        ]}
        {...menu.overlayProps}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  raised: { zIndex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
  },
  withoutDivider: {
    borderTopColor: colors.card,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lifted: {
    marginHorizontal: -6,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.lifted,
  },
  // The handle overlaps the leading padding of a Row.
  handle: { zIndex: 1, marginLeft: 2, marginRight: -sizes.rowPadding + 2 },
  content: { flex: 1 },
}));
