import type { SqlExecutor } from '../../database/Database';
import type { RecordWrite } from '../../domain/record';
import type { PurgeKey } from '../../repositories/sync/PurgeRepository';
import type { Services } from '../../services/Services';

export const PURGE_BATCH_SIZE = 1000;

export function createTombstoneWrite({ type, id }: PurgeKey): RecordWrite {
  return { type, id, payload: null } as RecordWrite;
}

/**
 * Tombstones the records that `findBatch` returns, one transaction per batch, and returns their number.
 * Each tombstone is dated 1 ms after its record, so an edit that this device has not seen wins.
 */
export async function purgeInBatches(
  services: Services,
  findBatch: (sql: SqlExecutor, limit: number) => Promise<PurgeKey[]>,
): Promise<number> {
  let purgedCount = 0;
  let batchCount: number;
  do {
    const changes = await services.records.runTransaction(async transaction => {
      const keys = await findBatch(transaction, PURGE_BATCH_SIZE);
      await transaction.write(keys.map(createTombstoneWrite), {
        isBackdated: true,
        isPurge: true,
      });
    });
    batchCount = changes.length;
    purgedCount += batchCount;
  } while (batchCount === PURGE_BATCH_SIZE);
  return purgedCount;
}
