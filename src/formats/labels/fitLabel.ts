import minBy from 'lodash/minBy';
import range from 'lodash/range';
import type { LabelLine } from './labelText';
import type { PrintFont } from './PrintFont';
import type { SheetLayout } from './sheetLayouts';

export const MIN_FONT_SIZE = 7;
const FONT_SIZE_STEP = 0.25;
const HORIZONTAL_INSET = 9;
const VERTICAL_INSET = 4.5;
// In em. The ascent covers stacked Vietnamese accents, as in "Ễ".
const LINE_HEIGHT = 1.22;
const ASCENT = 1.1;
const DESCENT = 0.25;
const ELLIPSIS = '…';

/** The text of one label as it prints. Lengths are in points from the label's top left corner. */
export interface FittedLabel {
  lines: string[];
  fontSize: number;
  x: number;
  /** The baseline of the first line. */
  y: number;
  lineHeight: number;
  isTruncated: boolean;
}

function getBlockHeight(lineCount: number): number {
  return ASCENT + (lineCount - 1) * LINE_HEIGHT + DESCENT;
}

/** Joins the shortest run of lines after the first, so that `maxLineCount` lines remain. */
function joinExcessLines(
  lines: LabelLine[],
  maxLineCount: number,
): LabelLine[] {
  const runLength = lines.length - maxLineCount + 1;
  if (runLength <= 1) {
    return lines;
  }
  const joinRun = (start: number): LabelLine => {
    const run = lines.slice(start, start + runLength);
    return {
      text: run.map(line => line.text).join(', '),
      postcode: run.find(line => line.postcode)?.postcode,
    };
  };
  const runStart =
    minBy(range(1, maxLineCount), start => joinRun(start).text.length) ?? 1;
  return [
    ...lines.slice(0, runStart),
    joinRun(runStart),
    ...lines.slice(runStart + runLength),
  ];
}

/** Returns `text`, or its start with an ellipsis, within `maxWidth` em. */
function truncateText(font: PrintFont, text: string, maxWidth: number): string {
  if (font.measureText(text) <= maxWidth) {
    return text;
  }
  let width = font.measureText(ELLIPSIS);
  let start = '';
  for (const character of text) {
    width += font.measureText(character);
    if (width > maxWidth) {
      break;
    }
    start += character;
  }
  return start === '' ? '' : start.replace(/[ ,]+$/, '') + ELLIPSIS;
}

/** Cuts the text on both sides of the postcode. Each side gets at least half of the remaining width. */
function truncateLine(
  font: PrintFont,
  { text, postcode = '' }: LabelLine,
  maxWidth: number,
): string {
  const index = text.lastIndexOf(postcode);
  if (postcode === '' || index < 0 || font.measureText(postcode) > maxWidth) {
    return truncateText(font, text, maxWidth);
  }
  const before = text.slice(0, index).trimEnd();
  const after = text.slice(index + postcode.length);
  const freeWidth =
    maxWidth - font.measureText(before ? ` ${postcode}` : postcode);
  const keptBefore = truncateText(
    font,
    before,
    Math.max(freeWidth / 2, freeWidth - font.measureText(after)),
  );
  const keptAfter = truncateText(
    font,
    after,
    freeWidth - font.measureText(keptBefore),
  );
  return `${keptBefore} ${postcode}${keptAfter}`.trim();
}

/** Shrinks `lines` until they fit a label of `layout`, truncates them at `MIN_FONT_SIZE`, and centers them vertically. */
export function fitLabel(
  font: PrintFont,
  layout: SheetLayout,
  lines: LabelLine[],
): FittedLabel {
  const innerWidth = layout.width - 2 * HORIZONTAL_INSET;
  const innerHeight = layout.height - 2 * VERTICAL_INSET;
  const maxLineCount =
    1 +
    Math.floor((innerHeight / MIN_FONT_SIZE - getBlockHeight(1)) / LINE_HEIGHT);
  const keptLines = joinExcessLines(lines, maxLineCount);
  const widths = keptLines.map(line => font.measureText(line.text));
  const blockHeight = getBlockHeight(keptLines.length);
  const fittingSize = Math.min(
    layout.maxFontSize,
    innerWidth / Math.max(...widths),
    innerHeight / blockHeight,
  );
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.floor(fittingSize / FONT_SIZE_STEP) * FONT_SIZE_STEP,
  );
  const maxWidth = innerWidth / fontSize;
  const isTruncated = fittingSize < MIN_FONT_SIZE;
  return {
    lines: keptLines.map((line, index) =>
      isTruncated && widths[index] > maxWidth
        ? truncateLine(font, line, maxWidth)
        : line.text,
    ),
    fontSize,
    x: HORIZONTAL_INSET,
    y: (layout.height - blockHeight * fontSize) / 2 + ASCENT * fontSize,
    lineHeight: LINE_HEIGHT * fontSize,
    isTruncated,
  };
}
