import type { SqlConnection, SqlValue } from '../platform/SqlDriver';

export interface SqlExecutor {
  /** Runs one statement and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/**
 * Serializes the use of one connection, so no reader sees an open transaction.
 * The callback of `read` or `runTransaction` must use the executor that it receives: a call to the
 * database itself would wait for the callback to end.
 */
export class Database implements SqlExecutor {
  private queueTail: Promise<unknown> = Promise.resolve();
  private readonly executor: SqlExecutor;

  constructor(private readonly connection: SqlConnection) {
    this.executor = {
      query: <Row>(sql: string, parameters: SqlValue[] = []) =>
        connection.execute(sql, parameters) as Promise<Row[]>,
    };
  }

  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.read(executor => executor.query<Row>(sql, parameters));
  }

  /** Runs `callback` with no write between its statements. */
  read<Result>(
    callback: (sql: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const result = this.queueTail.then(() => callback(this.executor));
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /** Commits the statements of `callback`, or none of them when it rejects. */
  runTransaction<Result>(
    callback: (sql: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.read(async sql => {
      await sql.query('BEGIN IMMEDIATE');
      try {
        const result = await callback(sql);
        await sql.query('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
        await sql.query('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  /** Runs `callback`, whose writes survive the end of the app but not a power loss, without waiting for the disk. */
  runWithoutDiskSync(
    callback: (sql: SqlExecutor) => Promise<void>,
  ): Promise<void> {
    return this.read(async sql => {
      await sql.query('PRAGMA synchronous = NORMAL');
      try {
        await callback(sql);
      } finally {
        await sql.query('PRAGMA synchronous = FULL');
      }
    });
  }

  close(): Promise<void> {
    return this.read(() => this.connection.close());
  }
}

/**
 * Returns the JSON values of `elementSql` for each row of `fromSql`, in no defined order.
 * One string crosses the native boundary, which is several times faster than one object per row.
 */
export async function queryJsonElements<Element>(
  sql: SqlExecutor,
  elementSql: string,
  fromSql: string,
  parameters: SqlValue[],
): Promise<Element[]> {
  const [{ elements }] = await sql.query<{ elements: string | null }>(
    `SELECT group_concat(${elementSql}) AS elements FROM ${fromSql}`,
    parameters,
  );
  return JSON.parse(`[${elements ?? ''}]`);
}

/**
 * Returns a `VALUES` list of `rowCount` rows of placeholders. Binding rows is faster than reading them
 * from `json_each`. A statement takes at most 32,766 parameters.
 */
export function formatValuesList(
  rowCount: number,
  columnCount: number,
): string {
  const row = `(?${',?'.repeat(columnCount - 1)})`;
  return `VALUES ${row}${`,${row}`.repeat(rowCount - 1)}`;
}
