// The statements that write `contact_keys` and `contact_text`.
import type { SqlValue } from '../platform/SqlDriver';
import { formatValuesList, SqlExecutor } from './Database';
import { KEY_COLUMNS, SearchRow } from './searchKeys';

const CUSTOM_KEY_INDEX = KEY_COLUMNS.indexOf('custom');

const PLAIN_KEY_VALUES = KEY_COLUMNS.map((_, index) => `column${index + 1}`);

// Reading a member of JSONB parses nothing.
const JSONB_KEY_VALUES = PLAIN_KEY_VALUES.map((value, index) =>
  index === CUSTOM_KEY_INDEX ? `jsonb(${value})` : value,
);

const KEY_ASSIGNMENTS = KEY_COLUMNS.slice(1)
  .map(column => `${column} = excluded.${column}`)
  .join(', ');

/**
 * A function call or an upsert makes SQLite copy each page that the statement changes to a statement
 * journal, so neither is used without need.
 */
async function writeSearchRows(
  sql: SqlExecutor,
  rows: SearchRow[],
  upsertClause: string,
): Promise<void> {
  const keyParameters: SqlValue[] = [];
  const textParameters: SqlValue[] = [];
  for (const { keys, fieldsText, notesText } of rows) {
    keyParameters.push(...keys);
    textParameters.push(keys[0], fieldsText, notesText);
  }
  const keyValues = rows.some(row => row.keys[CUSTOM_KEY_INDEX] !== null)
    ? JSONB_KEY_VALUES
    : PLAIN_KEY_VALUES;
  const keyRows = formatValuesList(rows.length, KEY_COLUMNS.length);
  await sql.query(
    `INSERT OR FAIL INTO contact_keys (${KEY_COLUMNS.join(', ')})
     SELECT ${keyValues.join(
       ', ',
     )} FROM (${keyRows}) WHERE true ${upsertClause}`,
    keyParameters,
  );
  const textRows = formatValuesList(rows.length, 3);
  await sql.query(
    `INSERT OR REPLACE INTO contact_text (row_id, fields, notes)
     SELECT k.row_id, column2, column3 FROM (${textRows})
     CROSS JOIN contact_keys k ON k.contact_id = column1`,
    textParameters,
  );
}

/** Rejects when a contact of `rows` has search rows. */
export function insertSearchRows(
  sql: SqlExecutor,
  rows: SearchRow[],
): Promise<void> {
  return writeSearchRows(sql, rows, '');
}

export function upsertSearchRows(
  sql: SqlExecutor,
  rows: SearchRow[],
): Promise<void> {
  return writeSearchRows(
    sql,
    rows,
    `ON CONFLICT (contact_id) DO UPDATE SET ${KEY_ASSIGNMENTS}`,
  );
}

export async function removeSearchRows(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<void> {
  const keyRows =
    'FROM contact_keys WHERE contact_id IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(contactIds)];
  await sql.query(
    `DELETE FROM contact_text WHERE row_id IN (SELECT row_id ${keyRows})`,
    parameters,
  );
  await sql.query(`DELETE ${keyRows}`, parameters);
}

/** Copies `deletedAt` and `updatedAt` from the records, for contacts whose other keys are unchanged. */
export async function updateSearchTimestamps(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<void> {
  await sql.query(
    `UPDATE contact_keys AS k SET deleted_at = c.payload ->> 'deletedAt', updated_at = max(c.updated_at, (
       SELECT coalesce(max(m.updated_at), 0) FROM records m INDEXED BY records_by_contact
       WHERE m.contact_id = c.id AND m.type = 'contact_method'))
     FROM records c WHERE c.type = 'contact' AND c.id = k.contact_id AND c.live = 1
       AND k.contact_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(contactIds)],
  );
}
