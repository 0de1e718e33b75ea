// Reads of live records. Tombstones and unreadable records are never returned.
import type { PayloadOf, RecordType } from '../domain/record';
import type { SqlValue } from '../platform/SqlDriver';
import { queryJsonElements, SqlExecutor } from './Database';

export interface LiveRecord<Type extends RecordType> {
  id: string;
  updatedAt: number;
  payload: PayloadOf<Type>;
}

// `concat` copies the payload once, and `||` once for each operator after it.
const LIVE_RECORD_JSON = `concat('{"id":', json_quote(r.id), ',"updatedAt":', r.updated_at, ',"payload":', r.payload, '}')`;

const RECORDS_BY_ID =
  'json_each(?) ids CROSS JOIN records r ON r.type = ? AND r.id = ids.value WHERE r.live = 1';

function queryLiveRecords<Type extends RecordType>(
  sql: SqlExecutor,
  fromSql: string,
  parameters: SqlValue[],
): Promise<LiveRecord<Type>[]> {
  return queryJsonElements(sql, LIVE_RECORD_JSON, fromSql, parameters);
}

/** Returns the records that exist among `ids`, in no defined order. */
export function getRecords<Type extends RecordType>(
  sql: SqlExecutor,
  type: Type,
  ids: string[],
): Promise<LiveRecord<Type>[]> {
  return queryLiveRecords(sql, RECORDS_BY_ID, [JSON.stringify(ids), type]);
}

/** Returns the `ids` whose record exists, in no defined order. */
export function getLiveIds(
  sql: SqlExecutor,
  type: string,
  ids: string[],
): Promise<string[]> {
  return queryJsonElements(sql, 'json_quote(r.id)', RECORDS_BY_ID, [
    JSON.stringify(ids),
    type,
  ]);
}

export async function getPayload<Type extends RecordType>(
  sql: SqlExecutor,
  type: Type,
  id: string,
): Promise<PayloadOf<Type> | null> {
  const [record] = await getRecords(sql, type, [id]);
  return record?.payload ?? null;
}

export function getAllRecords<Type extends RecordType>(
  sql: SqlExecutor,
  type: Type,
): Promise<LiveRecord<Type>[]> {
  return queryLiveRecords(sql, 'records r WHERE r.type = ? AND r.live = 1', [
    type,
  ]);
}

/** Returns the records of `type` whose payload names `listId`. */
export function getListRecords<Type extends RecordType>(
  sql: SqlExecutor,
  type: Type,
  listId: string,
): Promise<LiveRecord<Type>[]> {
  return queryLiveRecords(
    sql,
    'records r INDEXED BY records_by_list WHERE r.list_id = ? AND r.type = ?',
    [listId, type],
  );
}

/** Returns the records of `type` that belong to one of `contactIds`. */
export function getContactRecords<Type extends RecordType>(
  sql: SqlExecutor,
  type: Type,
  contactIds: string[],
): Promise<LiveRecord<Type>[]> {
  return queryLiveRecords(
    sql,
    'json_each(?) ids CROSS JOIN records r INDEXED BY records_by_contact ON r.contact_id = ids.value AND r.type = ?',
    [JSON.stringify(contactIds), type],
  );
}

/** Returns the payload of `record` with its id, which is the shape of most domain types. */
export function flattenRecord<Type extends RecordType>(
  record: LiveRecord<Type>,
): PayloadOf<Type> & { id: string } {
  return { ...record.payload, id: record.id };
}
