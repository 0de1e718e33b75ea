import range from 'lodash/range';
import { fitLabel } from './fitLabel';
import type { LabelDocument, Polyline } from './LabelDocument';
import { MAX_OFFSET_MM } from './labelSettings';
import type { PrintFont } from './PrintFont';
import {
  layOutSheet,
  POINTS_PER_MILLIMETER,
  SheetLayout,
} from './sheetLayouts';

const TICK_LENGTH = 6;

function createOutline(x: number, y: number, layout: SheetLayout): Polyline {
  const right = x + layout.width;
  const bottom = y + layout.height;
  return [
    [x, y],
    [right, y],
    [right, bottom],
    [x, bottom],
    [x, y],
  ];
}

/** Returns a tick for each millimeter on both sides of the left and the top edge of the label at `x`, `y`. */
function createScales(x: number, y: number, layout: SheetLayout): Polyline[] {
  const centerX = x + layout.width / 2;
  const centerY = y + layout.height / 2;
  return range(-MAX_OFFSET_MM, MAX_OFFSET_MM + 1).flatMap<Polyline>(mm => {
    const distance = mm * POINTS_PER_MILLIMETER;
    const length = mm % 5 === 0 ? TICK_LENGTH : TICK_LENGTH / 2;
    return [
      [
        [x + distance, centerY - length],
        [x + distance, centerY + length],
      ],
      [
        [centerX - length, y + distance],
        [centerX + length, y + distance],
      ],
    ];
  });
}

/** Adds a page for plain paper with the outline of each label, instructions and millimeter scales. */
export function addAlignmentPage(
  document: LabelDocument,
  font: PrintFont,
  layout: SheetLayout,
): void {
  const labels = [
    [
      'Alignment page',
      `${layout.labelCount} per sheet, ${layout.sizeName}`,
      `Fits Avery ${layout.productNumber}`,
    ],
    ['1. Hold this page behind a', 'label sheet, against the light.'],
    [
      '2. If the lines miss the label',
      'edges, move the print in',
      'Kithbook. One tick is 1 mm.',
    ],
    ['3. If the gap grows down the', 'page, print again at 100%.'],
  ].map(lines =>
    fitLabel(
      font,
      layout,
      lines.map(text => ({ text })),
    ),
  );
  const slots = layOutSheet(layout, labels, 1, 0);
  // These slots are clear of the text and of the margin that printers cannot reach.
  const scaleSlots = [
    slots[3 * layout.columnCount + 1],
    slots[slots.length - 1],
  ];
  document.addSheet(slots, [
    ...slots.map(({ x, y }) => createOutline(x, y, layout)),
    ...scaleSlots.flatMap(({ x, y }) => createScales(x, y, layout)),
  ]);
}
