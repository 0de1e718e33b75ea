import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { ReorderableRow } from './ReorderableRow';
import { NO_INDEX, useAutoScroll, useReorderDrag } from './useReorderDrag';

export interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Names the item in its handle's label, "Reorder <label>". */
  getLabel: (item: Item) => string;
  /** Renders the content after the handle, usually a Row. */
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[], fromIndex: number, toIndex: number) => void;
}

/** A card of rows with drag handles, for the scrolling body of a Screen or Sheet. Pressing a handle offers Move up and Move down. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>) {
  const styles = useStyles();
  const listRef = useRef<View>(null);
  const heightsByKey = useRef<Record<string, number>>({}).current;
  const [draggedIndex, setDraggedIndex] = useState(NO_INDEX);
  const drag = useReorderDrag();
  useAutoScroll(drag, listRef, draggedIndex !== NO_INDEX);

  // The rows keep their drag offsets until the commit that renders the new order.
  useLayoutEffect(() => {
    if (draggedIndex === NO_INDEX) {
      drag.fromIndex.set(NO_INDEX);
    }
  }, [drag, draggedIndex]);

  function publishRowHeights() {
    drag.rowHeights.set(items.map(item => heightsByKey[getKey(item)] ?? 0));
  }

  function moveItem(fromIndex: number, toIndex: number) {
    setDraggedIndex(NO_INDEX);
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= items.length) {
      return;
    }
    const reorderedItems = [...items];
    const [item] = reorderedItems.splice(fromIndex, 1);
    reorderedItems.splice(toIndex, 0, item);
    onReorder(reorderedItems, fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      `${getLabel(item)} moved to position ${toIndex + 1} of ${items.length}`,
    );
  }

  return (
    <View ref={listRef} style={styles.card}>
      {items.map((item, index) => (
        <ReorderableRow
          key={getKey(item)}
          label={getLabel(item)}
          index={index}
          rowCount={items.length}
          isLifted={index === draggedIndex}
          drag={drag}
          onHeightChange={height => {
            heightsByKey[getKey(item)] = height;
          }}
          onDragStart={() => {
            publishRowHeights();
            setDraggedIndex(index);
          }}
          onMove={toIndex => moveItem(index, toIndex)}
        >
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  card: { borderRadius: radii.lg, backgroundColor: colors.card },
}));
