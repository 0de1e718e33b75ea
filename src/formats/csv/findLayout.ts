import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import maxBy from 'lodash/maxBy';
import { isValidEmail } from '../../domain/method';
import { extractDigits, isBlank } from '../../domain/text';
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
const PHONE_NUMBER = /^\+?[\d\s().-]+$/;
/** One more than a date has. */
const MIN_PHONE_DIGITS = 9;
/** Membership systems write `="0123"` so that Excel keeps the leading zero. */
const TEXT_FORMULA = /^="([^"]*)"$/;

export function cleanCell(cell: string): string {
  const text = cell.trim();
  switch (text[0]) {
    case "'":
      return unescapeFormula(text).trim();
    case '=':
      return TEXT_FORMULA.exec(text)?.[1].trim() ?? text;
    default:
      return text;
  }
}

function countFilledCells(row: string[]): number {
  return row.filter(cell => !isBlank(cell)).length;
}

export function isPhoneNumber(cell: string): boolean {
  return (
    PHONE_NUMBER.test(cell) && extractDigits(cell).length >= MIN_PHONE_DIGITS
  );
}

function hasMethodValue(row: string[]): boolean {
  return row.some(cell => isValidEmail(cell) || isPhoneNumber(cell));
}

function countKnownHeaders(row: string[]): number {
  const knownHeaders = row.filter(
    cell => cell !== '' && (parseFieldHeader(cell) ?? recognizeHeader(cell)),
  );
  return new Set(knownHeaders).size;
}

/** The header is the first row with enough known headers, else the first wide row unless that is a record. */
function evaluateDelimiter(rows: string[][], delimiter: string) {
  const cellCounts = rows.map(countFilledCells);
  const scores = rows.map(countKnownHeaders);
  // One or two known words also occur in a title, such as "Notes:", and in a record, such as "Mobile".
  const hasKnownHeaders = (index: number) =>
    scores[index] > 2 ||
    (scores[index] === 2 &&
      (cellCounts[index] === 2 ||
        cellCounts.slice(0, index).every(count => count < cellCounts[index])));
  // A title such as "Phone: 555 010 1234, E-mail: …" has values, and a row of sections has a fuller row below it.
  const isTitle = (index: number) =>
    rows.some(
      (row, laterIndex) =>
        laterIndex > index &&
        hasKnownHeaders(laterIndex) &&
        !hasMethodValue(row) &&
        (hasMethodValue(rows[index]) ||
          (laterIndex === index + 1 &&
            scores[laterIndex] > scores[index] &&
            cellCounts[laterIndex] > cellCounts[index])),
    );
  const knownIndex = rows.findIndex(
    (_, index) => hasKnownHeaders(index) && !isTitle(index),
  );
  const maxCellCount = Math.max(...cellCounts);
  const wideIndex = cellCounts.findIndex(count => count * 2 > maxCellCount);
  const headerIndex = knownIndex >= 0 ? knownIndex : Math.max(wideIndex, 0);
  const hasHeader = knownIndex >= 0 || !hasMethodValue(rows[headerIndex] ?? []);
  const score = hasHeader ? scores[headerIndex] ?? 0 : 0;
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
