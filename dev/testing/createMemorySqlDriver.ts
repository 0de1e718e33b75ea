import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver } from '../../src/platform/SqlDriver';

/** Under Jest, SqliteEnvironment has loaded the module; a script loads it on first use. */
async function loadSqlite(): Promise<Sqlite3Static> {
  const host = globalThis as { sqlite?: Sqlite3Static };
  host.sqlite ??= await (await import('@sqlite.org/sqlite-wasm')).default();
  return host.sqlite;
}

/** Real SQLite in memory. The content outlives `close`, so opening the driver again simulates a restart. */
export function createMemorySqlDriver(): SqlDriver {
  let database: Database | undefined;
  return {
    databasePath: '/documents/kithbook.sqlite',
    async open() {
      const { oo1 } = await loadSqlite();
      const openedDatabase = (database ??= new oo1.DB());
      return {
        execute: async (sql, parameters) =>
          openedDatabase
            .selectObjects(sql, parameters.length > 0 ? parameters : undefined)
            .map(row => ({ ...row })),
        close: async () => undefined,
      };
    },
  };
}
