/** What the table's headers can do to the sort and the layout. */
export interface ColumnActions {
  sortByColumn(fieldKey: string): void;
  /** Moves the column of `fieldKey` to the index of `targetKey`. */
  moveColumn(fieldKey: string, targetKey: string): void;
  resizeColumn(fieldKey: string, width: number): void;
}
