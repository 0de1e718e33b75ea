import type { Column } from '../../domain/columns';
import type { Field } from '../../domain/field';

export const MARK_COLUMN_WIDTH = 44;
export const CELL_PADDING = 10;
export const RAIL_WIDTH = 24;
/** Leaves room to grab the edge of the last column. */
const TRAILING_WIDTH = 16;
const MAX_PINNED_FRACTION = 0.6;
const BASE_ROW_HEIGHT = 48;
const BASE_HEADER_HEIGHT = 44;
/** The part of a row's height that is text: a name and the line that names a matched field. */
const ROW_TEXT_HEIGHT = 37;
const HEADER_TEXT_HEIGHT = 16;

export interface ColumnSpan {
  /** The offset from the left edge of the scrolling content. */
  left: number;
  width: number;
}

export interface TableColumn extends ColumnSpan {
  field: Field;
}

export interface TableGeometry {
  columns: TableColumn[];
  /** The fields that are wholly on screen without scrolling sideways, and the first. */
  shownFields: Field[];
  /** The width left of the rail. */
  viewportWidth: number;
  contentWidth: number;
  maxScrollOffset: number;
  /** The width of the mark box and the first column, or 0 when they scroll with the rest. */
  pinnedWidth: number;
}

/** Lays out the visible `columns` in a table of `tableWidth`, which includes the rail. */
export function computeGeometry(
  columns: Column[],
  tableWidth: number,
): TableGeometry {
  let right = MARK_COLUMN_WIDTH;
  const tableColumns = columns
    .filter(column => column.visible)
    .map(({ field, width }) => {
      right += width;
      return { field, width, left: right - width };
    });
  const viewportWidth = Math.max(tableWidth - RAIL_WIDTH, 0);
  const contentWidth = Math.max(
    right + TRAILING_WIDTH + RAIL_WIDTH,
    tableWidth,
  );
  const leadingWidth = MARK_COLUMN_WIDTH + tableColumns[0].width;
  return {
    columns: tableColumns,
    shownFields: tableColumns
      .filter(
        ({ left, width }, index) =>
          index === 0 || left + width <= viewportWidth,
      )
      .map(column => column.field),
    viewportWidth,
    contentWidth,
    maxScrollOffset: contentWidth - tableWidth,
    pinnedWidth:
      leadingWidth <= tableWidth * MAX_PINNED_FRACTION ? leadingWidth : 0,
  };
}

export function getRowHeight(fontScale: number): number {
  return (
    BASE_ROW_HEIGHT + Math.ceil(ROW_TEXT_HEIGHT * Math.max(fontScale - 1, 0))
  );
}

export function getHeaderHeight(fontScale: number): number {
  return (
    BASE_HEADER_HEIGHT +
    Math.ceil(HEADER_TEXT_HEIGHT * Math.max(fontScale - 1, 0))
  );
}

/** Returns the index of the span that contains `contentX`, or of the nearest one. */
export function findSpanIndex(spans: ColumnSpan[], contentX: number): number {
  'worklet';
  const index = spans.findIndex(span => contentX < span.left + span.width);
  return index === -1 ? spans.length - 1 : index;
}

const TAG_CHARACTER_WIDTH = 6.5;
/** The padding of a tag and the gap after it. */
const TAG_SPACING = 20;
const OVERFLOW_LABEL_WIDTH = 18;

/** Estimates how many tags of `labels` fit in a column of `width` beside the "+2" of the rest; at least one. */
export function countFittingTags(
  labels: string[],
  width: number,
  fontScale: number,
): number {
  let freeWidth = width - 2 * CELL_PADDING;
  const overflowIndex = labels.findIndex((label, index) => {
    freeWidth -= label.length * TAG_CHARACTER_WIDTH * fontScale + TAG_SPACING;
    const isLast = index === labels.length - 1;
    return freeWidth < (isLast ? 0 : OVERFLOW_LABEL_WIDTH * fontScale);
  });
  return overflowIndex === -1 ? labels.length : Math.max(overflowIndex, 1);
}
