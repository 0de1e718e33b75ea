import { memo } from 'react';
import { View } from 'react-native';
import Animated, { SharedValue } from 'react-native-reanimated';
import type { SortLevel } from '../../domain/view';
import { createThemedStyles } from '../../theme';
import { Checkbox } from '../ui';
import { NO_INDEX } from '../ui/useReorderDrag';
import type { ColumnActions } from './ColumnActions';
import { DropIndicator } from './DropIndicator';
import { HeaderCell } from './HeaderCell';
import { ResizeHandle } from './ResizeHandle';
import { ColumnSpan, MARK_COLUMN_WIDTH, TableGeometry } from './tableGeometry';
import { useColumnDrag } from './useColumnDrag';
import type { HorizontalScroll } from './useHorizontalScroll';

interface TableHeaderProps {
  geometry: TableGeometry;
  height: number;
  tableHeight: number;
  sortLevels: SortLevel[];
  /** Whether the showing contacts are marked. */
  markState: boolean | 'mixed';
  scroll: HorizontalScroll;
  resizeGuide: SharedValue<ColumnSpan | null>;
  actions: ColumnActions;
  onFit(fieldKey: string): void;
  onMarkAll(isMarked: boolean): void;
}

/** The row of column headings, inside the table's horizontal ScrollView. */
export const TableHeader = memo(function TableHeaderComponent({
  geometry,
  height,
  tableHeight,
  sortLevels,
  markState,
  scroll,
  resizeGuide,
  actions,
  onFit,
  onMarkAll,
}: TableHeaderProps) {
  const styles = useStyles();
  const drag = useColumnDrag(geometry, scroll);
  return (
    <View role="row" style={[styles.header, { height }]}>
      <Animated.View role="cell" style={[styles.markCell, scroll.pinnedStyle]}>
        <Checkbox
          label="Mark all showing"
          isChecked={markState}
          onChange={onMarkAll}
        />
      </Animated.View>
      {geometry.columns.map(({ field }, index) => (
        <HeaderCell
          key={field.key}
          index={index}
          geometry={geometry}
          sortLevels={sortLevels}
          drag={drag}
          scroll={scroll}
          actions={actions}
          onFit={onFit}
        />
      ))}
      {drag.liftedIndex !== NO_INDEX ? (
        <DropIndicator drag={drag} top={height} height={tableHeight - height} />
      ) : (
        geometry.columns.map((column, index) => (
          <ResizeHandle
            key={`${column.field.key}:${index}`}
            column={column}
            isPinned={index === 0 && geometry.pinnedWidth > 0}
            scroll={scroll}
            guide={resizeGuide}
            onResize={width => actions.resizeColumn(column.field.key, width)}
            onFit={() => onFit(column.field.key)}
          />
        ))
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
    backgroundColor: colors.bar,
  },
  markCell: {
    zIndex: 2,
    width: MARK_COLUMN_WIDTH,
    justifyContent: 'center',
    backgroundColor: colors.bar,
  },
}));
