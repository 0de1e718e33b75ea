import Papa from 'papaparse';

/** A quoted cell that is still open after this many characters is taken for a stray quote. */
export const MAX_ROW_LENGTH = 2 * 1024 * 1024;

/** Splits a line whose quotes are unbalanced at every `delimiter`. */
function splitMalformedLine(line: string, delimiter: string): string[] {
  return line.split(delimiter).map(cell => cell.replace(/^"([^"]*)"$/, '$1'));
}

/** Splits CSV text into rows. A stray quote affects its own line only. */
export class CsvParser {
  /** Complete lines that end inside a quoted cell. */
  private pendingText = '';
  private previousCellCount = 0;

  constructor(private readonly delimiter: string) {}

  /** Returns the rows that `lines`, which ends with a line feed, completes, empty ones included. */
  parseLines(lines: string, isLast: boolean): string[][] {
    this.pendingText += lines;
    const rows: string[][] = [];
    while (this.pendingText !== '') {
      const hasStrayQuote = this.takeRows(rows);
      const isOpenCell =
        !hasStrayQuote && !isLast && this.pendingText.length < MAX_ROW_LENGTH;
      if (this.pendingText === '' || isOpenCell) {
        break;
      }
      const endIndex = this.pendingText.indexOf('\n');
      const line = this.pendingText.slice(0, endIndex);
      rows.push(splitMalformedLine(line, this.delimiter));
      this.pendingText = this.pendingText.slice(endIndex + 1);
    }
    return rows;
  }

  /** Moves rows from `pendingText` to `rows` up to a quoting error. Returns whether that is a stray quote. */
  private takeRows(rows: string[][]): boolean {
    const text = this.pendingText;
    let endIndex = 0;
    let hasStrayQuote = false;
    Papa.parse<string[]>(text, {
      delimiter: this.delimiter,
      newline: '\n',
      step: ({ data: cells, errors, meta }, parser) => {
        // An unescaped quote inside a quoted cell is harmless when the row keeps its line and its cells.
        const isIntact =
          errors.length === 0 ||
          (cells.length === this.previousCellCount &&
            errors.every(error => error.code === 'InvalidQuotes') &&
            text.indexOf('\n', endIndex) === meta.cursor - 1);
        if (!isIntact) {
          hasStrayQuote = errors[0].code === 'InvalidQuotes';
          parser.abort();
        } else if (endIndex < text.length) {
          rows.push(cells);
          this.previousCellCount = cells.length;
          endIndex = meta.cursor;
        }
      },
    });
    this.pendingText = text.slice(endIndex);
    return hasStrayQuote;
  }
}
