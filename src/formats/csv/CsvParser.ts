import Papa from 'papaparse';

/** A quoted cell that is still open after this many characters is taken for a stray quote. */
export const MAX_ROW_LENGTH = 2 * 1024 * 1024;

type QuotingError = 'strayQuote' | 'openCell';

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
    let windowLength = this.pendingText.length;
    while (this.pendingText !== '') {
      const windowEnd =
        this.pendingText.indexOf('\n', windowLength) + 1 ||
        this.pendingText.length;
      const isWholeText = windowEnd === this.pendingText.length;
      const error = this.takeRows(rows, this.pendingText.slice(0, windowEnd));
      if (error === null || (error === 'openCell' && !isWholeText)) {
        windowLength = 2 * windowEnd;
      } else if (
        error === 'openCell' &&
        !isLast &&
        this.pendingText.length < MAX_ROW_LENGTH
      ) {
        break;
      } else {
        const lineEnd = this.pendingText.indexOf('\n');
        rows.push(
          splitMalformedLine(
            this.pendingText.slice(0, lineEnd),
            this.delimiter,
          ),
        );
        this.pendingText = this.pendingText.slice(lineEnd + 1);
        // The parser searches all of its input for a closing quote, so many stray ones would take quadratic time.
        windowLength = 0;
      }
    }
    return rows;
  }

  /** Moves the rows of `text`, the start of `pendingText`, to `rows` up to a quoting error, which it returns. */
  private takeRows(rows: string[][], text: string): QuotingError | null {
    let endIndex = 0;
    let quotingError: QuotingError | null = null;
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
          quotingError =
            errors[0].code === 'InvalidQuotes' ? 'strayQuote' : 'openCell';
          parser.abort();
        } else if (endIndex < text.length) {
          rows.push(cells);
          this.previousCellCount = cells.length;
          endIndex = meta.cursor;
        }
      },
    });
    this.pendingText = this.pendingText.slice(endIndex);
    return quotingError;
  }
}
