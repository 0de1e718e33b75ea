import { rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import type { SqlDriver } from '../../src/platform/SqlDriver';

/** SQLite on a file, without a native build. `onStatement` runs after each statement. */
export function createDiskSqlDriver(
  databasePath: string,
  onStatement: () => void = () => undefined,
): SqlDriver {
  return {
    databasePath,
    async open() {
      // This build locks with a directory, which outlives a killed process.
      rmSync(`${databasePath}.lock`, { recursive: true, force: true });
      const database = new Database(databasePath);
      // This build has no shared memory, without which WAL needs an exclusive lock.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        async execute(sql, parameters) {
          const rows = database.all(sql, parameters);
          onStatement();
          return rows;
        },
        close: async () => database.close(),
      };
    },
  };
}
