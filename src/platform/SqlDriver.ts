export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement off the JavaScript thread and returns its rows. */
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** The path of the database file, which the user can share when it fails to open. */
  databasePath: string;
  /** Opens the app's database, creating the file when it is missing. */
  open(): Promise<SqlConnection>;
}
