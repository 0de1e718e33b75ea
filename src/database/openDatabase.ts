import { UserError } from '../domain/errors';
import type { SqlDriver } from '../platform/SqlDriver';
import { Database } from './Database';
import { MIGRATIONS } from './migrations';

const PRAGMAS = [
  // Takes effect only in a new file, so it precedes the switch to WAL.
  'page_size = 16384',
  'journal_mode = WAL',
  'synchronous = FULL',
  // Without a limit, the log keeps the size of the largest import.
  'journal_size_limit = 33554432',
  'mmap_size = 268435456',
  'cache_size = -65536',
  // Android gives SQLite no writable directory for temporary files.
  'temp_store = MEMORY',
];

async function migrateDatabase(
  database: Database,
  migrations: string[][],
): Promise<void> {
  const [{ user_version: currentVersion }] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (currentVersion > migrations.length) {
    throw new UserError(
      'Your contacts were saved by a newer version of Kithbook. Update the app to open them.',
    );
  }
  for (let index = currentVersion; index < migrations.length; index += 1) {
    await database.runTransaction(async sql => {
      for (const statement of migrations[index]) {
        await sql.query(statement);
      }
      await sql.query(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Opens and migrates the database. A file that fails to open is left as it is. */
export async function openDatabase(
  driver: SqlDriver,
  migrations = MIGRATIONS,
): Promise<Database> {
  const database = new Database(await driver.open());
  try {
    for (const pragma of PRAGMAS) {
      await database.query(`PRAGMA ${pragma}`);
    }
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
