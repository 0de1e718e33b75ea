import { createOpSqliteDriver } from '../../src/platform/native/opSqliteDriver';
import type { SqlDriver } from '../../src/platform/SqlDriver';
import { DOCUMENT_DIRECTORY } from './FileStore';
import type { StandInSwitches } from './StandInState';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/i;

/** Returns the native adapter, running on the web build of op-sqlite, with a switchable full disk. */
export function createPreviewSqlDriver(switches: StandInSwitches): SqlDriver {
  const driver = createOpSqliteDriver(DOCUMENT_DIRECTORY);
  return {
    databasePath: driver.databasePath,
    async open() {
      const connection = await driver.open();
      return {
        close: connection.close,
        execute: (sql, parameters) =>
          switches.isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)
            ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
            : connection.execute(sql, parameters),
      };
    },
  };
}
