import { ChunkDecoder, hasReplacementCharacter } from '../text/encodings';
import { LineBuffer } from '../text/LineBuffer';
import { CsvParser, MAX_ROW_LENGTH } from './CsvParser';
import { cleanCell, CsvLayout } from './findLayout';

/** A rule or a code fence around pasted rows. */
const SEPARATOR_LINE = /^[-=_*`~#]+$/;

export interface CsvRecord {
  /** The row's number in a spreadsheet, starting at 1. */
  rowNumber: number;
  /** Trimmed, and without formula escapes. */
  cells: string[];
}

/** Reads the records of a CSV file: its rows without titles, headers and empty rows. */
export class CsvReader {
  hasUndecodableText = false;
  private readonly decoder: ChunkDecoder;
  private readonly lineBuffer = new LineBuffer(MAX_ROW_LENGTH);
  private readonly parser: CsvParser;
  private rowCount = 0;

  constructor(encoding: string, private readonly layout: CsvLayout) {
    this.decoder = new ChunkDecoder(encoding);
    this.parser = new CsvParser(layout.delimiter);
  }

  /** Returns the records that `bytes` completes. */
  parseChunk(bytes: Uint8Array): CsvRecord[] {
    const text = this.decoder.decodeChunk(bytes);
    return this.readRecords(this.lineBuffer.takeLines(text), false);
  }

  /** Returns the remaining records at the end of the file. */
  parseRemainder(): CsvRecord[] {
    const text = this.decoder.decodeRemainder();
    return this.readRecords(this.lineBuffer.takeLastLines(text), true);
  }

  private readRecords(lines: string, isLast: boolean): CsvRecord[] {
    this.hasUndecodableText ||= hasReplacementCharacter(lines);
    const { headers, leadingRowCount } = this.layout;
    const records: CsvRecord[] = [];
    for (const row of this.parser.parseLines(lines, isLast)) {
      this.rowCount += 1;
      const cells = row.map(cleanCell);
      const isSeparator =
        cells.length === 1 &&
        headers.length > 1 &&
        SEPARATOR_LINE.test(cells[0]);
      // Joined exports repeat their header.
      const isHeader =
        headers.length > 1 &&
        headers.every((header, index) => cells[index] === header);
      if (
        this.rowCount > leadingRowCount &&
        !isHeader &&
        !isSeparator &&
        cells.some(cell => cell !== '')
      ) {
        records.push({ rowNumber: this.rowCount, cells });
      }
    }
    return records;
  }
}
