import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import maxBy from 'lodash/maxBy';
import { isValidEmail } from '../../domain/method';
import { isBlank } from '../../domain/text';
import { normalizeLineEndings } from '../text/LineBuffer';
import { CsvParser } from './CsvParser';
import { unescapeFormula } from './formulaEscaping';
import { parseFieldHeader } from './kithbookHeaders';
import { recognizeHeader } from './recognizeHeader';

export interface CsvLayout {
  delimiter: string;
  /** The number of rows before the first record: title rows, empty rows and the header. */
  leadingRowCount: number;
  /** Empty when the file has no header. */
  headers: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LEADING_ROWS = 30;
const MAX_HEAD_LINES = 100;
const PHONE_NUMBER = /^\+?[\d\s().-]{9,}$/;

export function cleanCell(cell: string): string {
  return cell === '' ? cell : unescapeFormula(cell.trim()).trim();
}

function countFilledCells(row: string[]): number {
  return row.filter(cell => !isBlank(cell)).length;
}

function hasContactData(row: string[]): boolean {
  return row.some(
    cell =>
      isValidEmail(cell) ||
      (PHONE_NUMBER.test(cell) && !/^\d{4}-\d\d-\d\d$/.test(cell)),
  );
}

function countKnownHeaders(row: string[]): number {
  const knownHeaders = row.filter(
    cell => cell !== '' && (parseFieldHeader(cell) ?? recognizeHeader(cell)),
  );
  return new Set(knownHeaders).size;
}

/** The header is the row with the most known headers above the first record, else the first wide row. */
function evaluateDelimiter(rows: string[][], delimiter: string) {
  const cellCounts = rows.map(countFilledCells);
  const maxCellCount = Math.max(1, ...cellCounts);
  const firstWideIndex = Math.max(
    cellCounts.findIndex(count => count * 2 > maxCellCount),
    0,
  );
  const firstRecordIndex = rows.findIndex(
    (row, index) => index >= firstWideIndex && hasContactData(row),
  );
  const scores = rows
    .slice(0, firstRecordIndex < 0 ? rows.length : firstRecordIndex)
    .map(countKnownHeaders)
    // One known word is also a title such as "Notes:", or a cell such as "Mobile".
    .map((score, index) => (score > 1 || index === firstWideIndex ? score : 0));
  const score = Math.max(0, ...scores);
  const headerIndex = score > 0 ? scores.indexOf(score) : firstWideIndex;
  const hasHeader = headerIndex !== firstRecordIndex;
  const width = rows[headerIndex]?.length ?? 0;
  const equalWidthCount = rows.filter(row => row.length === width).length;
  const layout: CsvLayout = {
    delimiter,
    leadingRowCount: hasHeader ? headerIndex + 1 : headerIndex,
    headers: hasHeader ? rows[headerIndex] ?? [] : [],
  };
  const regularity = width > 1 ? equalWidthCount / (rows.length + 1) : 0;
  return { layout, rank: score + regularity };
}

/** Finds the delimiter and the header in `head`, the first bytes of a file. */
export function findLayout(head: Uint8Array, encoding: string): CsvLayout {
  const lines = normalizeLineEndings(legacyHookDecode(head, encoding)).split(
    '\n',
    MAX_HEAD_LINES,
  );
  const candidates = DELIMITERS.map(delimiter => {
    const rows = new CsvParser(delimiter)
      .parseLines(`${lines.join('\n')}\n`, true)
      .slice(0, MAX_LEADING_ROWS)
      .map(row => row.map(cleanCell));
    return evaluateDelimiter(rows, delimiter);
  });
  return (maxBy(candidates, 'rank') ?? candidates[0]).layout;
}
