// The statements that write rows of `records`. Each takes its rows as one JSON array.
import { UserError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import {
  getParentKeys,
  RecordChange,
  RecordType,
  StoredRecord,
} from '../domain/record';
import type { SqlExecutor } from './Database';

export interface LocalVersion {
  deviceId: string;
  writeCounter: number;
  /** The lower bound of `updatedAt`. A record's previous `updatedAt` plus 1 is the other. */
  minUpdatedAt: number;
  purged: boolean;
}

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function checkRecordSize(json: string): void {
  if (
    json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > LIMITS.recordBytes &&
    encodeURI(json).replace(/%../g, '.').length > LIMITS.recordBytes
  ) {
    throw new UserError(
      `This is too large to save: the limit is ${
        LIMITS.recordBytes / 1000
      } KB of text. Shorten the longest text and try again.`,
    );
  }
}

function serializeChange({ type, id, payload }: RecordChange): string {
  const { listId, contactId, groupId } = getParentKeys(type, payload);
  const json = JSON.stringify([id, listId, contactId, groupId, payload]);
  checkRecordSize(json);
  return json;
}

/** Writes `changes`, which are all of `type`, as new pending versions. */
export async function upsertLocalVersions(
  sql: SqlExecutor,
  type: RecordType,
  changes: RecordChange[],
  version: LocalVersion,
): Promise<void> {
  await sql.query(
    `INSERT INTO records (type, updated_at, device_id, versions, purged, pending,
       id, list_id, contact_id, group_id, payload, live)
     SELECT ?, ?, ?, ?, ?, 1,
       value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, json_type(value, '$[4]') <> 'null'
     FROM json_each(?) WHERE true
     ON CONFLICT (type, id) DO UPDATE SET
       updated_at = max(excluded.updated_at, updated_at + 1), device_id = excluded.device_id,
       versions = json_patch(versions, excluded.versions), purged = excluded.purged, pending = 1,
       sync_error = NULL, list_id = excluded.list_id, contact_id = excluded.contact_id,
       group_id = excluded.group_id, payload = excluded.payload, live = excluded.live`,
    [
      type,
      version.minUpdatedAt,
      version.deviceId,
      JSON.stringify({ [version.deviceId]: version.writeCounter }),
      Number(version.purged),
      `[${changes.map(serializeChange).join()}]`,
    ],
  );
}

/** Replaces the rows of `records` with exactly these envelopes. `liveRecords` are the readable ones. */
export async function replaceStoredRecords(
  sql: SqlExecutor,
  records: StoredRecord[],
  liveRecords: Set<StoredRecord>,
): Promise<void> {
  const rows = records.map(record => {
    const isLive = liveRecords.has(record);
    const { listId, contactId, groupId } = getParentKeys(
      record.type,
      isLive ? record.payload : null,
    );
    return [
      record.type,
      record.id,
      isLive,
      listId,
      contactId,
      groupId,
      record.updatedAt,
      record.deviceId,
      record.versions,
      record.purged,
      record.pending,
      record.changeTag,
      record.storedAt,
      record.payload,
    ];
  });
  await sql.query(
    `INSERT OR REPLACE INTO records (type, id, live, list_id, contact_id, group_id, updated_at, device_id,
       versions, purged, pending, change_tag, stored_at, payload)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
       value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11, value ->> 12, value ->> 13
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
