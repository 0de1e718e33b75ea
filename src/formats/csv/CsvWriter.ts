import { escapeFormula } from './formulaEscaping';

/** A number is written as it is: a spreadsheet reads `-5` as a value, not as a formula. */
export type CsvCell = string | number;

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Spreadsheets also split at semicolons and tabs. */
const QUOTED_CHARACTER = /[",;\t\r\n]/;

// `Papa.unparse` makes several passes over each cell, empty ones included, which is too slow without a JIT.
function formatCell(cell: CsvCell): CsvCell {
  if (cell === '' || typeof cell === 'number') {
    return cell;
  }
  const text = escapeFormula(cell);
  return QUOTED_CHARACTER.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns one RFC 4180 record, in which no cell is a formula. */
export function formatCsvRow(cells: CsvCell[]): string {
  return `${cells.map(formatCell).join(',') || '""'}\r\n`;
}
