// State of this device that is never synced: view state, preferences, drafts and the sync cursor.
import type { SqlExecutor } from './Database';

/** Milliseconds that the server's clock is ahead of this device's. The record writer adds it to each timestamp. */
export const SERVER_CLOCK_OFFSET_KEY = 'serverClockOffset';

export async function getStoredValue<Value>(
  sql: SqlExecutor,
  key: string,
): Promise<Value | null> {
  const [row] = await sql.query<{ value: string }>(
    'SELECT value FROM key_values WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

/** Returns the values whose key starts with `prefix`, by the remainder of the key. */
export async function getStoredValues<Value>(
  sql: SqlExecutor,
  prefix: string,
): Promise<Record<string, Value>> {
  const rows = await sql.query<{ key: string; value: string }>(
    'SELECT key, value FROM key_values WHERE instr(key, ?) = 1',
    [prefix],
  );
  return Object.fromEntries(
    rows.map(row => [row.key.slice(prefix.length), JSON.parse(row.value)]),
  );
}

export async function setStoredValue(
  sql: SqlExecutor,
  key: string,
  value: unknown,
): Promise<void> {
  await sql.query(
    'INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
}

export async function removeStoredValue(
  sql: SqlExecutor,
  key: string,
): Promise<void> {
  await sql.query('DELETE FROM key_values WHERE key = ?', [key]);
}

/** Increments the device-wide write counter and returns its new value. */
export async function incrementWriteCounter(sql: SqlExecutor): Promise<number> {
  const [{ value }] = await sql.query<{ value: string }>(
    `INSERT INTO key_values (key, value) VALUES ('writeCounter', '1')
     ON CONFLICT (key) DO UPDATE SET value = value + 1 RETURNING value`,
  );
  return Number(value);
}
