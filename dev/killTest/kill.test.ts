import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getAllRecords } from '../../src/database/recordQueries';
import {
  getAllContactIds,
  getContacts,
} from '../../src/repositories/ContactRepository';
import { createTestServices } from '../testing/createTestServices';
import { waitUntil } from '../testing/sync/EngineDevice';
import { createDiskSqlDriver } from './createDiskSqlDriver';

const WRITER_PATH = path.join(__dirname, 'runWriterProcess.ts');
const TIMEOUT_MS = 180_000;

let databasePath: string;

beforeEach(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'kithbook-kill-'));
  databasePath = path.join(directory, 'kithbook.sqlite');
});

afterEach(() => rmSync(path.dirname(databasePath), { recursive: true }));

/** Returns the acknowledged ids. An infinite `statementLimit` kills from outside, so possibly inside a statement. */
async function runUntilKilled(mode: string, statementLimit: number) {
  const logPath = `${databasePath}.acknowledged`;
  const writer = spawn(
    process.execPath,
    ['--import', 'tsx', WRITER_PATH, mode, databasePath, `${statementLimit}`],
    { stdio: 'inherit' },
  );
  const exit = once(writer, 'exit');
  if (statementLimit === Infinity) {
    await waitUntil(() => existsSync(logPath), TIMEOUT_MS);
    writer.kill('SIGKILL');
  }
  expect(await exit).toEqual([null, 'SIGKILL']);
  return readFileSync(logPath, 'utf8').split('\n').slice(0, -1);
}

test.each([
  ['save', 7],
  ['save', 11],
  ['save', Infinity],
  ['import', 6],
  ['import', 11],
  ['import', Infinity],
])(
  'a process killed during %s (statement %d) reopens with every acknowledged write and no half-written contact',
  async (mode, statementLimit) => {
    const acknowledgedIds = await runUntilKilled(mode, statementLimit);

    const { database } = await createTestServices({
      sql: createDiskSqlDriver(databasePath),
    });
    const [list] = await getAllRecords(database, 'contact_list');
    const ids = (await getAllRecords(database, 'contact')).map(({ id }) => id);
    const contacts = await getContacts(database, ids);
    expect(await database.query('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
    expect(ids).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(contacts.filter(({ methods }) => methods.length !== 2)).toEqual([]);
    expect(await getAllRecords(database, 'contact_method')).toHaveLength(
      2 * ids.length,
    );
    expect(await getAllContactIds(database, list.id)).toEqual(ids.sort());
    await database.close();
  },
  TIMEOUT_MS,
);
