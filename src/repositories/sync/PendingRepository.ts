// Reads and envelope-only updates of pending records.
import sortBy from 'lodash/sortBy';
import { queryJsonElements, SqlExecutor } from '../../database/Database';
import type { Envelope, Payload, RecordKey } from '../../domain/record';

export interface PendingRecord {
  rowId: number;
  byteCount: number;
  envelope: Envelope & { changeTag: string | null };
}

export interface BatchLimits {
  maxRecords: number;
  maxBytes: number;
}

export interface RecordRejection {
  code: 'invalid_record' | 'record_too_large';
  /** The server's technical description. */
  message: string;
}

export interface RejectedRecord extends RecordKey {
  payload: Payload | null;
  listId: string | null;
  /** The contact that the record is, or belongs to. */
  contactId: string | null;
  rejection: RecordRejection;
}

/** An estimate of the JSON around a payload. */
const ENVELOPE_BYTES = 250;

/** Joins each element `[type, id, ...]` of the JSON array parameter with its row `r`. */
export const KEYED_ROWS =
  'json_each(?) keys CROSS JOIN records r ON r.type = keys.value ->> 0 AND r.id = keys.value ->> 1';

const PENDING_RECORD_JSON = `'{"rowId":' || row_id || ',"byteCount":' || byte_count
  || ',"envelope":{"type":' || json_quote(type) || ',"id":' || json_quote(id) || ',"updatedAt":' || updated_at
  || ',"deviceId":' || json_quote(device_id) || ',"versions":' || versions
  || ',"purged":' || iif(purged, 'true', 'false') || ',"changeTag":' || json_quote(change_tag)
  || ',"payload":' || coalesce(payload, 'null') || '}}'`;

/** Returns the pending records after `afterRowId` that are not rejected. The first one may exceed `maxBytes`. */
export async function getPendingBatch(
  sql: SqlExecutor,
  afterRowId: number,
  { maxRecords, maxBytes }: BatchLimits,
): Promise<PendingRecord[]> {
  const batch = await queryJsonElements<PendingRecord>(
    sql,
    PENDING_RECORD_JSON,
    `(SELECT *, sum(byte_count) OVER (ORDER BY row_id) AS total_bytes FROM (
        SELECT rowid AS row_id, coalesce(octet_length(payload), 0) + ${ENVELOPE_BYTES} AS byte_count
        FROM records WHERE pending = 1 AND rowid > ? AND sync_error IS NULL ORDER BY rowid LIMIT ?)
      ) CROSS JOIN records r ON r.rowid = row_id WHERE total_bytes <= ? OR total_bytes = byte_count`,
    [afterRowId, maxRecords, maxBytes],
  );
  return sortBy(batch, record => record.rowId);
}

/** Returns the indexes of the `envelopes` whose row no longer has the write counter that was sent. */
export async function findRewrittenIndexes(
  sql: SqlExecutor,
  envelopes: Envelope[],
): Promise<Set<number>> {
  const sentVersions = envelopes.map(({ type, id, deviceId, versions }) => [
    type,
    id,
    deviceId,
    versions[deviceId],
  ]);
  return new Set(
    await queryJsonElements<number>(
      sql,
      'keys.key',
      `${KEYED_ROWS} WHERE r.device_id <> keys.value ->> 2
         OR r.versions ->> ('$.' || json_quote(r.device_id)) IS NOT keys.value ->> 3`,
      [JSON.stringify(sentVersions)],
    ),
  );
}

/** Applies `assignments` to the row of each element `[type, id, ...]` of `rows`, which it reads as `value`. */
async function updateRows(
  sql: SqlExecutor,
  assignments: string,
  rows: (string | number)[][],
): Promise<void> {
  if (rows.length > 0) {
    await sql.query(
      `UPDATE records SET ${assignments} FROM (SELECT value FROM json_each(?))
       WHERE type = value ->> 0 AND id = value ->> 1`,
      [JSON.stringify(rows)],
    );
  }
}

export function markRecordsAccepted(
  sql: SqlExecutor,
  records: (RecordKey & { changeTag: string; storedAt: number })[],
): Promise<void> {
  return updateRows(
    sql,
    'pending = 0, change_tag = value ->> 2, stored_at = value ->> 3',
    records.map(({ type, id, changeTag, storedAt }) => [
      type,
      id,
      changeTag,
      storedAt,
    ]),
  );
}

export function correctRecordDates(
  sql: SqlExecutor,
  records: (RecordKey & { updatedAt: number })[],
): Promise<void> {
  return updateRows(
    sql,
    'updated_at = value ->> 2',
    records.map(({ type, id, updatedAt }) => [type, id, updatedAt]),
  );
}

/** The records stay pending, but no push includes them until they change or `clearRejections` runs. */
export function markRecordsRejected(
  sql: SqlExecutor,
  records: (RecordKey & RecordRejection)[],
): Promise<void> {
  return updateRows(
    sql,
    'sync_error = value ->> 2',
    records.map(({ type, id, code, message }) => [
      type,
      id,
      JSON.stringify({ code, message }),
    ]),
  );
}

export async function clearRejections(sql: SqlExecutor): Promise<void> {
  await sql.query(
    'UPDATE records SET sync_error = NULL WHERE pending = 1 AND sync_error IS NOT NULL',
  );
}

/** Returns the number of pending records, rejected ones included. It reads only an index. */
export async function countPendingRecords(sql: SqlExecutor): Promise<number> {
  const [{ recordCount }] = await sql.query<{ recordCount: number }>(
    'SELECT count(*) AS recordCount FROM records WHERE pending = 1',
  );
  return recordCount;
}

export async function countRejectedRecords(sql: SqlExecutor): Promise<number> {
  const [{ recordCount }] = await sql.query<{ recordCount: number }>(
    'SELECT count(*) AS recordCount FROM records WHERE pending = 1 AND sync_error IS NOT NULL',
  );
  return recordCount;
}

/** Returns the number of pending records that are not rejected. */
export async function countSendableRecords(sql: SqlExecutor): Promise<number> {
  return (await countPendingRecords(sql)) - (await countRejectedRecords(sql));
}

/** Returns the records that the server refused, in no defined order. */
export function getRejectedRecords(
  sql: SqlExecutor,
): Promise<RejectedRecord[]> {
  return queryJsonElements(
    sql,
    `json_object('type', r.type, 'id', r.id, 'payload', json(r.payload), 'rejection', json(r.sync_error),
       'listId', iif(r.type = 'contact_list', r.id, coalesce(r.list_id, contact.list_id)),
       'contactId', iif(r.type = 'contact', r.id, r.contact_id))`,
    `records r LEFT JOIN records contact ON contact.type = 'contact' AND contact.id = r.contact_id
     WHERE r.pending = 1 AND r.sync_error IS NOT NULL`,
    [],
  );
}
