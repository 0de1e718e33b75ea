import { useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { clampColumnWidth } from '../../domain/columns';
import type { SortLevel } from '../../domain/view';
import { createThemedStyles } from '../../theme';
import { Touchable } from '../ui';
import { getShiftDirection } from '../ui/reorderGeometry';
import { NO_INDEX } from '../ui/useReorderDrag';
import { useCellStyles } from './cellStyles';
import type { ColumnActions } from './ColumnActions';
import { createHeaderGesture } from './createHeaderGesture';
import { HeaderLabel } from './HeaderLabel';
import type { TableGeometry } from './tableGeometry';
import type { ColumnDrag } from './useColumnDrag';
import type { HorizontalScroll } from './useHorizontalScroll';

const SLIDE_DURATION_MS = 160;
const RESIZE_STEP = 40;
const DIRECTION_LABELS = { asc: 'ascending', desc: 'descending' };
const ACCESSIBILITY_ACTIONS = [
  { name: 'moveLeft', label: 'Move left' },
  { name: 'moveRight', label: 'Move right' },
  { name: 'widen', label: 'Make wider' },
  { name: 'narrow', label: 'Make narrower' },
  { name: 'fit', label: 'Fit to content' },
];

interface HeaderCellProps {
  index: number;
  geometry: TableGeometry;
  sortLevels: SortLevel[];
  drag: ColumnDrag;
  scroll: HorizontalScroll;
  actions: ColumnActions;
  onFit(fieldKey: string): void;
}

/** A column's heading: a tap sorts by it, and a drag moves it. */
export function HeaderCell({
  index,
  geometry: { columns, pinnedWidth },
  sortLevels,
  drag,
  scroll,
  actions,
  onFit,
}: HeaderCellProps) {
  const styles = useStyles();
  const cellStyles = useCellStyles();
  const { field, left, width } = columns[index];
  const { fromIndex, toIndex, start, translation, spans } = drag;
  const { offset } = scroll;
  const isPinned = index === 0 && pinnedWidth > 0;
  const isLifted = index === drag.liftedIndex;
  const level = sortLevels.find(({ fieldKey }) => fieldKey === field.key);
  const hasDraggedRef = useRef(false);

  function moveTo(targetIndex: number) {
    drag.setLiftedIndex(NO_INDEX);
    if (targetIndex !== index && columns[targetIndex]) {
      actions.moveColumn(field.key, columns[targetIndex].field.key);
      AccessibilityInfo.announceForAccessibility(
        `${field.label} is column ${targetIndex + 1} of ${columns.length}`,
      );
    }
  }

  function resizeBy(step: number) {
    const nextWidth = clampColumnWidth(width + step);
    actions.resizeColumn(field.key, nextWidth);
    AccessibilityInfo.announceForAccessibility(
      `${field.label} is ${nextWidth} points wide`,
    );
  }

  const accessibilityHandlers: Record<string, () => void> = {
    moveLeft: () => moveTo(index - 1),
    moveRight: () => moveTo(index + 1),
    widen: () => resizeBy(RESIZE_STEP),
    narrow: () => resizeBy(-RESIZE_STEP),
    fit: () => onFit(field.key),
  };
  const gesture = createHeaderGesture({
    label: field.label,
    index,
    isPinned,
    drag,
    scroll,
    onActivate: () => {
      hasDraggedRef.current = true;
    },
    onDrop: moveTo,
  });

  const slideOffset = useDerivedValue(() => {
    const draggedIndex = fromIndex.get();
    if (draggedIndex === NO_INDEX) {
      return 0;
    }
    const direction = getShiftDirection(index, draggedIndex, toIndex.get());
    return withTiming(direction * (spans[draggedIndex]?.width ?? 0), {
      duration: SLIDE_DURATION_MS,
    });
  });
  const offsetStyle = useAnimatedStyle(() => {
    const translateX =
      fromIndex.get() === index
        ? start.get().headerX + translation.get() + offset.get() - left
        : slideOffset.get() + (isPinned ? offset.get() : 0);
    return { transform: [{ translateX }] };
  });

  return (
    <Animated.View
      role="columnheader"
      style={[
        styles.frame,
        isPinned && styles.pinned,
        isLifted && styles.lifted,
        { left, width },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Touchable
            aria-label={
              level
                ? `${field.label}, sorted ${DIRECTION_LABELS[level.direction]}`
                : field.label
            }
            accessibilityHint="Sorts by this column"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={event =>
              accessibilityHandlers[event.nativeEvent.actionName]?.()
            }
            onPressIn={() => {
              hasDraggedRef.current = false;
            }}
            onPress={() =>
              !hasDraggedRef.current && actions.sortByColumn(field.key)
            }
            feedback={isLifted ? 'opacity' : 'highlight'}
            style={[
              cellStyles.cell,
              index === 0 && !isLifted && cellStyles.firstCell,
              field.type === 'number' && styles.alignedRight,
              styles.fill,
            ]}
          >
            <HeaderLabel field={field} width={width} sortLevels={sortLevels} />
          </Touchable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  frame: { position: 'absolute', top: 0, bottom: 0 },
  pinned: { zIndex: 2, backgroundColor: colors.bar },
  lifted: {
    zIndex: 4,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    boxShadow: shadows.lifted,
  },
  fill: { flex: 1 },
  alignedRight: { justifyContent: 'flex-end' },
}));
