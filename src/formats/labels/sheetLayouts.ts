// All lengths are in points, with the origin at the top left of the page.

export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;
export const POINTS_PER_MILLIMETER = 72 / 25.4;
export const LABEL_CORNER_RADIUS = 5;

export const LABELS_PER_SHEET = [30, 20, 14, 10] as const;
export type LabelsPerSheet = (typeof LABELS_PER_SHEET)[number];

export interface SheetLayout {
  labelCount: LabelsPerSheet;
  sizeName: string;
  /** The Avery product with the same geometry. */
  productNumber: string;
  columnCount: number;
  width: number;
  height: number;
  left: number;
  top: number;
  /** The distance between the left edges of two columns. Rows have no gap. */
  columnPitch: number;
  maxFontSize: number;
}

const TWO_COLUMNS = {
  columnCount: 2,
  width: 288,
  left: 11.25,
  columnPitch: 301.5,
};

/** The values of LibreOffice's label table. */
export const SHEET_LAYOUTS: Record<LabelsPerSheet, SheetLayout> = {
  30: {
    labelCount: 30,
    sizeName: '1 × 2⅝″',
    productNumber: '5160',
    columnCount: 3,
    width: 189,
    height: 72,
    left: 13.5,
    top: 36,
    columnPitch: 198,
    maxFontSize: 10,
  },
  20: {
    ...TWO_COLUMNS,
    labelCount: 20,
    sizeName: '1 × 4″',
    productNumber: '5161',
    height: 72,
    top: 36,
    maxFontSize: 11,
  },
  14: {
    ...TWO_COLUMNS,
    labelCount: 14,
    sizeName: '1⅓ × 4″',
    productNumber: '5162',
    height: 96,
    top: 60,
    maxFontSize: 12,
  },
  10: {
    ...TWO_COLUMNS,
    labelCount: 10,
    sizeName: '2 × 4″',
    productNumber: '5163',
    height: 144,
    top: 36,
    maxFontSize: 15,
  },
};

export interface Slot<Label> {
  /** 1 to `labelCount`, row by row. */
  position: number;
  x: number;
  y: number;
  /** Undefined before the start position and after the last label. */
  label: Label | undefined;
}

/** Returns every slot of the sheet `sheetIndex`, when the first of `labels` is at `startPosition` of sheet 0. */
export function layOutSheet<Label>(
  layout: SheetLayout,
  labels: Label[],
  startPosition: number,
  sheetIndex: number,
): Slot<Label>[] {
  const firstIndex = sheetIndex * layout.labelCount - (startPosition - 1);
  return Array.from({ length: layout.labelCount }, (_, index) => ({
    position: index + 1,
    x: layout.left + (index % layout.columnCount) * layout.columnPitch,
    y: layout.top + Math.floor(index / layout.columnCount) * layout.height,
    label: labels[firstIndex + index],
  }));
}

export function countSheets(
  layout: SheetLayout,
  labelCount: number,
  startPosition: number,
): number {
  return labelCount === 0
    ? 0
    : Math.ceil((startPosition - 1 + labelCount) / layout.labelCount);
}

/** Returns the first unused position of the last sheet, or 1 when that sheet is full. */
export function getNextFreePosition(
  layout: SheetLayout,
  labelCount: number,
  startPosition: number,
): number {
  return ((startPosition - 1 + labelCount) % layout.labelCount) + 1;
}
