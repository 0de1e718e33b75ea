// Reads that compare records from the server with the rows of this device.
import { queryJsonElements, SqlExecutor } from '../../database/Database';
import type { Envelope, RecordKey } from '../../domain/record';
import { KEYED_ROWS } from './PendingRepository';

function serializeKeys(keys: RecordKey[]): string {
  return JSON.stringify(keys.map(({ type, id }) => [type, id]));
}

/** Returns the indexes of the `records` whose row is pending or already has that `changeTag`. */
export async function findSkippedIndexes(
  sql: SqlExecutor,
  records: (RecordKey & { changeTag: string })[],
): Promise<Set<number>> {
  const tags = records.map(({ type, id, changeTag }) => [type, id, changeTag]);
  return new Set(
    await queryJsonElements<number>(
      sql,
      'keys.key',
      `${KEYED_ROWS} WHERE r.pending = 1 OR r.change_tag = keys.value ->> 2`,
      [JSON.stringify(tags)],
    ),
  );
}

/** Returns the tombstones among `keys`. */
export function findTombstones(
  sql: SqlExecutor,
  keys: RecordKey[],
): Promise<RecordKey[]> {
  return queryJsonElements(
    sql,
    "json_object('type', r.type, 'id', r.id)",
    `${KEYED_ROWS} WHERE r.payload IS NULL`,
    [serializeKeys(keys)],
  );
}

export interface LiveEnvelope extends Omit<Envelope, 'payload' | 'purged'> {
  payload: NonNullable<Envelope['payload']>;
}

/** Returns the live records among `keys`, in no defined order. */
export function getLiveEnvelopes(
  sql: SqlExecutor,
  keys: RecordKey[],
): Promise<LiveEnvelope[]> {
  return queryJsonElements(
    sql,
    `json_object('type', r.type, 'id', r.id, 'updatedAt', r.updated_at, 'deviceId', r.device_id,
       'versions', json(r.versions), 'payload', json(r.payload))`,
    `${KEYED_ROWS} WHERE r.live = 1`,
    [serializeKeys(keys)],
  );
}
