import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** One line of text. Lengths are in points from the top left of the page. */
export interface PdfText {
  text: string;
  x: number;
  baseline: number;
  width: number;
  fontSize: number;
}

export interface PdfPage {
  width: number;
  height: number;
  texts: PdfText[];
}

/** Reads `content` with PDF.js, in a child process because Jest cannot load that ES module. */
export function readPdf(content: Uint8Array): PdfPage[] {
  const script = path.join(__dirname, 'printPdfText.mjs');
  const output = execFileSync(process.execPath, [script], { input: content });
  return JSON.parse(output.toString());
}

/** Columns, rows, width, height, left, top and column pitch, stated apart from the app's own table. */
const GEOMETRY = {
  30: [3, 10, 189, 72, 13.5, 36, 198],
  20: [2, 10, 288, 72, 11.25, 36, 301.5],
  14: [2, 7, 288, 96, 11.25, 60, 301.5],
  10: [2, 5, 288, 144, 11.25, 36, 301.5],
};
/** The extent of Inter's letters around the baseline, in em. */
const ASCENT = 1.09;
const DESCENT = 0.22;
const MIN_MARGIN = 4;

/** Returns the lines of `page` by position. Throws when a line is not wholly inside one label, with a margin. */
export function groupTextsByPosition(
  page: PdfPage,
  labelsPerSheet: keyof typeof GEOMETRY,
): Record<number, string[]> {
  const [columnCount, rowCount, width, height, left, top, pitch] =
    GEOMETRY[labelsPerSheet];
  const linesByPosition: Record<number, string[]> = {};
  for (const line of page.texts) {
    const column = Math.floor((line.x - left) / pitch);
    const row = Math.floor((line.baseline - top) / height);
    const x = line.x - left - column * pitch;
    const y = line.baseline - top - row * height;
    const margin = Math.min(
      x,
      width - x - line.width,
      y - ASCENT * line.fontSize,
      height - y - DESCENT * line.fontSize,
    );
    const isOnSheet =
      column >= 0 && column < columnCount && row >= 0 && row < rowCount;
    if (!isOnSheet || margin < MIN_MARGIN) {
      throw new Error(`line is outside its label: ${JSON.stringify(line)}`);
    }
    (linesByPosition[row * columnCount + column + 1] ??= []).push(line.text);
  }
  return linesByPosition;
}
