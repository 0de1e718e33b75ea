import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../SqlDriver';

const DATABASE_FILE_NAME = 'kithbook.sqlite';

/** Returns a driver for the database in `directory`, an absolute path. */
export function createOpSqliteDriver(directory: string): SqlDriver {
  return {
    databasePath: `${directory}/${DATABASE_FILE_NAME}`,
    async open() {
      const database = await openAsync({
        name: DATABASE_FILE_NAME,
        location: directory,
      });
      return {
        async execute(sql, parameters) {
          const { rows } = await database.execute(
            sql,
            parameters.length > 0 ? parameters : undefined,
          );
          return rows;
        },
        close: () => database.closeAsync(),
      };
    },
  };
}
