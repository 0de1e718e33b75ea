import { PLACEHOLDERS_BY_ALIAS } from './headerAliases';
import { getHeaderAlias } from './recognizeHeader';

/** What the mapping step knows of a column. */
export interface CsvColumn {
  /** "Column 3" when the file gives none. */
  header: string;
  /** The first distinct values. None means that the column is empty. */
  samples: string[];
  /** Matches the text that stands for an empty cell. */
  placeholder: RegExp | undefined;
}

const SAMPLE_COUNT = 3;

export function createColumn(header: string, index: number): CsvColumn {
  return {
    header: header || `Column ${index + 1}`,
    samples: [],
    placeholder: PLACEHOLDERS_BY_ALIAS.get(getHeaderAlias(header)),
  };
}

export function isCellEmpty(column: CsvColumn, cell: string): boolean {
  return cell === '' || (column.placeholder?.test(cell) ?? false);
}

/** Adds the samples of one record to `columns`, and a column for each cell past the last header. */
export function collectSamples(columns: CsvColumn[], cells: string[]): void {
  for (let index = 0; index < cells.length; index += 1) {
    const cell = cells[index];
    while (cell !== '' && columns.length <= index) {
      columns.push(createColumn('', columns.length));
    }
    const column = columns[index];
    if (
      cell !== '' &&
      column.samples.length < SAMPLE_COUNT &&
      !isCellEmpty(column, cell) &&
      !column.samples.includes(cell)
    ) {
      column.samples.push(cell);
    }
  }
}
