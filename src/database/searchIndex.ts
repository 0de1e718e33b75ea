import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import type { CustomField } from '../domain/customField';
import { getParentKeys, RecordChange } from '../domain/record';
import type { SqlValue } from '../platform/SqlDriver';
import { getContactsWithMethods } from './contactQueries';
import { formatValuesList, queryJsonElements, SqlExecutor } from './Database';
import { flattenRecord, getListRecords } from './recordQueries';
import { createSearchRow, KEY_COLUMNS, SearchRow } from './searchKeys';

/** Bounds the time between two statements, during which the JavaScript thread is busy. */
const BATCH_SIZE = 200;

// Reading a member of JSONB parses nothing.
const KEY_VALUES = KEY_COLUMNS.map((column, index) =>
  column === 'custom' ? `jsonb(column${index + 1})` : `column${index + 1}`,
).join(', ');

const KEY_ASSIGNMENTS = KEY_COLUMNS.slice(1)
  .map(column => `${column} = excluded.${column}`)
  .join(', ');

async function upsertSearchRows(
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

async function removeSearchRows(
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

/** Derives the search rows of `contactIds` from their records. */
export async function rebuildSearchRows(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<void> {
  const fieldsByListId = new Map<string, CustomField[]>();
  for (const batchIds of chunk(contactIds, BATCH_SIZE)) {
    const contacts = await getContactsWithMethods(sql, batchIds);
    const rows: SearchRow[] = [];
    for (const contact of contacts.values()) {
      let fields = fieldsByListId.get(contact.listId);
      if (!fields) {
        fields = (
          await getListRecords(sql, 'custom_field', contact.listId)
        ).map(flattenRecord);
        fieldsByListId.set(contact.listId, fields);
      }
      rows.push(createSearchRow(contact, fields));
    }
    if (rows.length > 0) {
      await upsertSearchRows(sql, rows);
    }
    if (contacts.size < batchIds.length) {
      await removeSearchRows(
        sql,
        batchIds.filter(id => !contacts.has(id)),
      );
    }
  }
}

/** Returns the contacts whose keys depend on the part of a custom field that `change` changed. */
async function findContactIdsOfField(
  sql: SqlExecutor,
  change: RecordChange,
): Promise<string[]> {
  const { id, payload, previousPayload } = change;
  if (
    isEqual(
      [payload?.type, payload?.choices],
      [previousPayload?.type, previousPayload?.choices],
    )
  ) {
    return [];
  }
  const { listId } = getParentKeys(change.type, payload ?? previousPayload);
  return queryJsonElements(
    sql,
    'json_quote(id)',
    "records WHERE list_id = ? AND type = 'contact' AND instr(payload, ?) > 0",
    [listId ?? null, JSON.stringify(id)],
  );
}

/** Brings the search rows up to date with `changes`. */
export async function updateSearchIndex(
  sql: SqlExecutor,
  changes: RecordChange[],
): Promise<void> {
  const contactIds = new Set<string>();
  for (const change of changes) {
    if (change.type === 'contact') {
      contactIds.add(change.id);
    } else if (change.type === 'contact_method') {
      contactIds.add(
        (change.payload ?? change.previousPayload)?.contactId as string,
      );
    } else if (change.type === 'custom_field') {
      (await findContactIdsOfField(sql, change)).forEach(id =>
        contactIds.add(id),
      );
    }
  }
  await rebuildSearchRows(sql, [...contactIds]);
}
