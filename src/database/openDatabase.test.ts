import { createMemorySqlDriver } from '../../dev/testing/createMemorySqlDriver';
import { openDatabase } from './openDatabase';

const FIRST_MIGRATION = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('kept')",
];

it('applies only the migrations that are new', async () => {
  const driver = createMemorySqlDriver();
  await openDatabase(driver, [FIRST_MIGRATION]);
  const database = await openDatabase(driver, [
    FIRST_MIGRATION,
    ['ALTER TABLE notes ADD COLUMN author TEXT'],
  ]);
  expect(await database.query('SELECT * FROM notes')).toEqual([
    { text: 'kept', author: null },
  ]);
});

it('rolls a failed migration back and keeps the data', async () => {
  const driver = createMemorySqlDriver();
  await expect(
    openDatabase(driver, [FIRST_MIGRATION, ['DELETE FROM notes', 'NOT SQL']]),
  ).rejects.toThrow();
  const database = await openDatabase(driver, [FIRST_MIGRATION]);
  expect(await database.query('SELECT * FROM notes')).toEqual([
    { text: 'kept' },
  ]);
});

it('refuses a database of a newer version', async () => {
  const driver = createMemorySqlDriver();
  await openDatabase(driver, [FIRST_MIGRATION, []]);
  await expect(openDatabase(driver, [FIRST_MIGRATION])).rejects.toThrow(
    'newer version',
  );
});

it('hides an open transaction from readers', async () => {
  const database = await openDatabase(createMemorySqlDriver(), [
    FIRST_MIGRATION,
  ]);
  const failedTransaction = database.runTransaction(async sql => {
    await sql.query('DELETE FROM notes');
    await sql.query('NOT SQL');
  });
  const rows = database.query('SELECT * FROM notes');
  await expect(failedTransaction).rejects.toThrow();
  expect(await rows).toHaveLength(1);
});
