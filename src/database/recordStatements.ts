// The statements that write rows of `records`. Each takes from 1 to 2,000 rows.
import { UserError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import {
  getParentKeys,
  RecordChange,
  RecordType,
  StoredRecord,
} from '../domain/record';
import type { SqlValue } from '../platform/SqlDriver';
import { formatValuesList, SqlExecutor } from './Database';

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

/** Returns the part of an INSERT that follows its conflict resolution, with its parameters. */
function buildLocalVersionRows(
  type: RecordType,
  changes: RecordChange[],
  version: LocalVersion,
): { text: string; parameters: SqlValue[] } {
  const parameters: SqlValue[] = [
    type,
    version.minUpdatedAt,
    version.deviceId,
    JSON.stringify({ [version.deviceId]: version.writeCounter }),
    Number(version.purged),
  ];
  for (const { id, payload } of changes) {
    const { listId, contactId, groupId } = getParentKeys(type, payload);
    const json = payload && JSON.stringify(payload);
    checkRecordSize(json ?? '');
    parameters.push(
      id,
      listId ?? null,
      contactId ?? null,
      groupId ?? null,
      json,
    );
  }
  const text = `INTO records (type, updated_at, device_id, versions, purged, pending,
       id, list_id, contact_id, group_id, payload, live)
     SELECT ?, ?, ?, ?, ?, 1, column1, column2, column3, column4, column5, column5 IS NOT NULL
     FROM (${formatValuesList(changes.length, 5)})`;
  return { text, parameters };
}

/** Writes `changes`, which are all of `type`, as first pending versions. Rejects when an id exists. */
export async function insertLocalVersions(
  sql: SqlExecutor,
  type: RecordType,
  changes: RecordChange[],
  version: LocalVersion,
): Promise<void> {
  const { text, parameters } = buildLocalVersionRows(type, changes, version);
  // OR FAIL leaves the rollback to the transaction, so SQLite copies no page to a statement journal.
  await sql.query(`INSERT OR FAIL ${text}`, parameters);
}

function hasSameParents({
  type,
  previousPayload,
  payload,
}: RecordChange): boolean {
  const previous = getParentKeys(type, previousPayload);
  const next = getParentKeys(type, payload);
  return (
    previous.listId === next.listId &&
    previous.contactId === next.contactId &&
    previous.groupId === next.groupId
  );
}

/** Writes `changes`, which are all of `type`, as new pending versions. */
export async function upsertLocalVersions(
  sql: SqlExecutor,
  type: RecordType,
  changes: RecordChange[],
  version: LocalVersion,
): Promise<void> {
  const { text, parameters } = buildLocalVersionRows(type, changes, version);
  // An assignment rewrites the column's index entry even when the value is the same.
  const parentAssignments = changes.every(hasSameParents)
    ? ''
    : ', list_id = excluded.list_id, contact_id = excluded.contact_id, group_id = excluded.group_id';
  await sql.query(
    `INSERT ${text} WHERE true
     ON CONFLICT (type, id) DO UPDATE SET
       updated_at = max(excluded.updated_at, updated_at + 1), device_id = excluded.device_id,
       versions = json_patch(versions, excluded.versions), purged = excluded.purged, pending = 1,
       sync_error = NULL, payload = excluded.payload, live = excluded.live${parentAssignments}`,
    parameters,
  );
}

/** Replaces the rows of `records` with exactly these envelopes. `liveRecords` are the readable ones. */
export async function replaceStoredRecords(
  sql: SqlExecutor,
  records: StoredRecord[],
  liveRecords: Set<StoredRecord>,
): Promise<void> {
  const parameters: SqlValue[] = [];
  for (const record of records) {
    const isLive = liveRecords.has(record);
    const { listId, contactId, groupId } = getParentKeys(
      record.type,
      isLive ? record.payload : null,
    );
    parameters.push(
      record.type,
      record.id,
      Number(isLive),
      listId ?? null,
      contactId ?? null,
      groupId ?? null,
      record.updatedAt,
      record.deviceId,
      JSON.stringify(record.versions),
      Number(record.purged),
      Number(record.pending),
      record.changeTag,
      record.storedAt,
      record.payload && JSON.stringify(record.payload),
    );
  }
  await sql.query(
    `INSERT OR REPLACE INTO records (type, id, live, list_id, contact_id, group_id, updated_at, device_id,
       versions, purged, pending, change_tag, stored_at, payload)
     ${formatValuesList(records.length, 14)}`,
    parameters,
  );
}
