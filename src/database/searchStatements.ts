// The statements that write `contact_keys` and `contact_text`.
import type { SqlValue } from '../platform/SqlDriver';
import { formatValuesList, SqlExecutor } from './Database';
import { KEY_COLUMNS, SearchRow } from './searchKeys';

// Reading a member of JSONB parses nothing.
const KEY_VALUES = KEY_COLUMNS.map((column, index) =>
  column === 'custom' ? `jsonb(column${index + 1})` : `column${index + 1}`,
).join(', ');

const KEY_ASSIGNMENTS = KEY_COLUMNS.slice(1)
  .map(column => `${column} = excluded.${column}`)
  .join(', ');

export async function upsertSearchRows(
  sql: SqlExecutor,
  rows: SearchRow[],
): Promise<void> {
  const keyParameters: SqlValue[] = [];
  const textParameters: SqlValue[] = [];
  for (const { keys, fieldsText, notesText } of rows) {
    keyParameters.push(...keys);
    textParameters.push(keys[0], fieldsText, notesText);
  }
  await sql.query(
    `INSERT INTO contact_keys (${KEY_COLUMNS.join(', ')})
     SELECT ${KEY_VALUES} FROM (${formatValuesList(
      rows.length,
      KEY_COLUMNS.length,
    )}) WHERE true
     ON CONFLICT (contact_id) DO UPDATE SET ${KEY_ASSIGNMENTS}`,
    keyParameters,
  );
  await sql.query(
    `INSERT OR REPLACE INTO contact_text (row_id, fields, notes)
     SELECT k.row_id, column2, column3 FROM (${formatValuesList(
       rows.length,
       3,
     )})
     CROSS JOIN contact_keys k ON k.contact_id = column1`,
    textParameters,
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
