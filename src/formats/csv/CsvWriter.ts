import { escapeFormula } from './formulaEscaping';

/** A number is written as it is: a spreadsheet reads `-5` as a value, not as a formula. */
export type CsvCell = string | number;

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Spreadsheets also split at semicolons and tabs. */
const QUOTED_CHARACTER = /[",;\t\r\n]/;
/** Needs neither an escape nor quotes. Most cells are such, and one test is cheaper than both. */
const PLAIN_CELL = /^[\w(][^",;\t\r\n]*$/;

function formatText(cell: string): string {
  const text = escapeFormula(cell);
  return QUOTED_CHARACTER.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/**
 * Returns one RFC 4180 record, in which no cell is a formula. `Papa.unparse` makes several passes over
 * each cell, empty ones included, which is too slow without a JIT.
 */
export function formatCsvRow(cells: CsvCell[]): string {
  const texts = cells.slice();
  for (let index = 0; index < cells.length; index += 1) {
    const cell = cells[index];
    if (cell !== '' && typeof cell === 'string' && !PLAIN_CELL.test(cell)) {
      texts[index] = formatText(cell);
    }
  }
  return `${texts.join(',') || '""'}\r\n`;
}
