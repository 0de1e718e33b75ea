import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import type { ContactPayload } from '../domain/contact';
import { MethodPayload, resolvePreferredMethods } from '../domain/method';
import { getParentKeys, RecordChange } from '../domain/record';
import { ContactWithMethods, getContactsWithMethods } from './contactQueries';
import { queryJsonElements, SqlExecutor } from './Database';
import { getFieldSlots, updateFieldSlot } from './fieldSlots';
import { flattenRecord, getListRecords } from './recordQueries';
import { createSearchRow, IndexedField, SearchRow } from './searchKeys';
import {
  insertSearchRows,
  removeSearchRows,
  updateSearchTimestamps,
  upsertSearchRows,
} from './searchStatements';

/** Bounds the time between two statements, during which the JavaScript thread is busy. */
const BATCH_SIZE = 200;
const CHANGE_BATCH_SIZE = 1000;

async function getIndexedFields(
  sql: SqlExecutor,
  listId: string,
): Promise<IndexedField[]> {
  const slots = await getFieldSlots(sql, listId);
  const records = await getListRecords(sql, 'custom_field', listId);
  return records.map(record => ({
    ...flattenRecord(record),
    slot: slots.get(record.id),
  }));
}

/** Returns a function that derives search rows. It reads the fields of each list once. */
function createSearchRowFactory(
  sql: SqlExecutor,
): (contacts: ContactWithMethods[]) => Promise<SearchRow[]> {
  const fieldsByListId = new Map<string, IndexedField[]>();
  return async contacts => {
    const rows: SearchRow[] = [];
    for (const contact of contacts) {
      const fields =
        fieldsByListId.get(contact.listId) ??
        (await getIndexedFields(sql, contact.listId));
      fieldsByListId.set(contact.listId, fields);
      rows.push(createSearchRow(contact, fields));
    }
    return rows;
  };
}

/** Derives the search rows of `contactIds` from their records. */
export async function rebuildSearchRows(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<void> {
  const createSearchRows = createSearchRowFactory(sql);
  for (const batchIds of chunk(contactIds, BATCH_SIZE)) {
    const contacts = await getContactsWithMethods(sql, batchIds);
    if (contacts.size > 0) {
      await upsertSearchRows(
        sql,
        await createSearchRows([...contacts.values()]),
      );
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

/** Returns whether `change` of a contact only deleted, restored or redated it. */
function isTimestampChange({
  previousPayload,
  payload,
}: RecordChange): boolean {
  return (
    previousPayload !== null &&
    payload !== null &&
    Object.keys(payload).every(
      key => key === 'deletedAt' || isEqual(payload[key], previousPayload[key]),
    )
  );
}

/** Brings the search rows up to date with `changes`. */
export async function updateSearchIndex(
  sql: SqlExecutor,
  changes: RecordChange[],
): Promise<void> {
  const contactIds = new Set<string>();
  for (const batch of chunk(changes, CHANGE_BATCH_SIZE)) {
    const redatedIds: string[] = [];
    for (const change of batch) {
      if (change.type === 'contact' && isTimestampChange(change)) {
        redatedIds.push(change.id);
      } else if (change.type === 'contact') {
        contactIds.add(change.id);
      } else if (change.type === 'contact_method') {
        contactIds.add(
          (change.payload ?? change.previousPayload)?.contactId as string,
        );
      } else if (change.type === 'custom_field') {
        await updateFieldSlot(sql, change);
        (await findContactIdsOfField(sql, change)).forEach(id =>
          contactIds.add(id),
        );
      }
    }
    if (redatedIds.length > 0) {
      await updateSearchTimestamps(sql, redatedIds);
    }
  }
  await rebuildSearchRows(sql, [...contactIds]);
}

/** Adds the search rows for `changes`, which created whole contacts at `updatedAt`, without reading their records. */
export async function indexNewRecords(
  sql: SqlExecutor,
  changes: RecordChange[],
  updatedAt: number,
): Promise<void> {
  const {
    contact: contactChanges = [],
    contact_method: methodChanges = [],
    custom_field: fieldChanges = [],
  } = groupBy(changes, change => change.type);
  for (const change of fieldChanges) {
    await updateFieldSlot(sql, change);
  }
  const methodChangesByContactId = groupBy(
    methodChanges,
    change => change.payload?.contactId,
  );
  const createSearchRows = createSearchRowFactory(sql);
  for (const batch of chunk(contactChanges, BATCH_SIZE)) {
    const contacts = batch.map(({ id, payload }) => {
      const methods = (methodChangesByContactId[id] ?? []).map(change =>
        Object.assign(
          { id: change.id, updatedAt },
          change.payload as MethodPayload,
        ),
      );
      return Object.assign(
        { id, updatedAt, methods: resolvePreferredMethods(methods) },
        payload as ContactPayload,
      );
    });
    await insertSearchRows(sql, await createSearchRows(contacts));
  }
}
