import keyBy from 'lodash/keyBy';
import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';
import type { ApiSchemas } from '../api/responseSchemas';
import type { SqlExecutor } from '../database/Database';
import type { RecordTransaction } from '../database/RecordTransaction';
import { RETENTION_MS } from '../domain/limits';
import type { RecordWrite } from '../domain/record';
import {
  formatRecordKey,
  getOwnerKeys,
  isOwnerType,
} from '../domain/recordOwners';
import {
  findSkippedIndexes,
  findTombstones,
  getLiveEnvelopes,
  LiveEnvelope,
} from '../repositories/sync/EnvelopeRepository';
import {
  getSyncValue,
  setSyncValue,
} from '../repositories/sync/SyncStateRepository';

export type RemoteRecord = ApiSchemas['StoredRecord'];

/**
 * Returns whether `tombstone` purged `record` because of its owner. A contact's own purge follows a
 * deleted version, so a purge that directly follows a version that is not deleted came from its list.
 */
function isPurgeOfChild(
  record: LiveEnvelope,
  tombstone: RemoteRecord,
): boolean {
  if (record.type !== 'contact') {
    return record.type !== 'contact_list';
  }
  return (
    record.payload.deletedAt === null &&
    tombstone.updatedAt === record.updatedAt + 1 &&
    tombstone.versions[record.deviceId] >= record.versions[record.deviceId]
  );
}

/** Returns the live records of this device that `records` purge because of their owner. */
async function findPurgedChildren(
  sql: SqlExecutor,
  records: RemoteRecord[],
): Promise<LiveEnvelope[]> {
  const tombstones = records.filter(record => record.purged);
  if (tombstones.length === 0) {
    return [];
  }
  const tombstonesByKey = keyBy(tombstones, formatRecordKey);
  return (await getLiveEnvelopes(sql, tombstones)).filter(record =>
    isPurgeOfChild(record, tombstonesByKey[formatRecordKey(record)]),
  );
}

/** Writes each of `children` again, 1 ms after its tombstone, unless one of its owners is a tombstone too. */
async function rewriteChildren(
  transaction: RecordTransaction,
  children: LiveEnvelope[],
): Promise<void> {
  if (children.length === 0) {
    return;
  }
  const tombstones = await findTombstones(
    transaction,
    children.flatMap(({ type, payload }) => getOwnerKeys(type, payload)),
  );
  const tombstoneKeys = new Set(tombstones.map(formatRecordKey));
  const survivors = children.filter(({ type, payload }) =>
    getOwnerKeys(type, payload).every(
      owner => !tombstoneKeys.has(formatRecordKey(owner)),
    ),
  );
  await transaction.write(
    survivors.map(
      ({ type, id, payload }) => ({ type, id, payload } as RecordWrite),
    ),
    { isBackdated: true },
  );
}

/** Replaces the rows of `records`, pending or not, and keeps the children of owners that survived a purge. */
export async function replaceWithRemoteRecords(
  transaction: RecordTransaction,
  records: RemoteRecord[],
): Promise<void> {
  const children = await findPurgedChildren(transaction, records);
  await transaction.storeRecords(
    records.map(record => Object.assign(record, { pending: false })),
  );
  // Contacts come first, because they own other children.
  await rewriteChildren(
    transaction,
    children.filter(child => child.type === 'contact'),
  );
  await rewriteChildren(
    transaction,
    children.filter(child => child.type !== 'contact'),
  );
}

/** Stores `records`, except where the row is pending: the next push settles those. */
export async function storeRemoteRecords(
  transaction: RecordTransaction,
  records: RemoteRecord[],
): Promise<void> {
  if (records.length > 0) {
    const skippedIndexes = await findSkippedIndexes(transaction, records);
    await replaceWithRemoteRecords(
      transaction,
      records.filter((_, index) => !skippedIndexes.has(index)),
    );
  }
}

async function haveOrphans(
  sql: SqlExecutor,
  records: RemoteRecord[],
): Promise<boolean> {
  if (records.some(({ type, payload }) => isOwnerType(type) && !payload)) {
    return true;
  }
  const owners = uniqBy(
    records.flatMap(({ type, payload }) =>
      payload ? getOwnerKeys(type, payload) : [],
    ),
    owner => owner.id,
  );
  return owners.length > 0 && (await findTombstones(sql, owners)).length > 0;
}

/** Notes the purge work that the stored `records` cause, so that the purge need not search for any. */
export async function schedulePurge(
  sql: SqlExecutor,
  records: RemoteRecord[],
): Promise<void> {
  if (await haveOrphans(sql, records)) {
    await setSyncValue(sql, 'hasOrphans', true);
  }
  const storedAt = min(
    records
      .filter(
        ({ type, payload }) =>
          isOwnerType(type) && typeof payload?.deletedAt === 'number',
      )
      .map(record => record.storedAt),
  );
  if (storedAt !== undefined) {
    const nextExpiryAt = (await getSyncValue(sql, 'nextExpiryAt')) ?? Infinity;
    await setSyncValue(
      sql,
      'nextExpiryAt',
      Math.min(nextExpiryAt, storedAt + RETENTION_MS),
    );
  }
}
