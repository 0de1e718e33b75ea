import chunk from 'lodash/chunk';
import {
  findChildrenOfTombstones,
  findTombstonesWithChildren,
  findUnindexedOrphans,
} from '../../repositories/sync/PurgeRepository';
import {
  getSyncValue,
  setSyncValue,
} from '../../repositories/sync/SyncStateRepository';
import type { Services } from '../../services/Services';
import { purgeInBatches } from './purgeInBatches';

const OWNER_BATCH_SIZE = 200;

/**
 * Tombstones the records that belong to a tombstoned list or contact. A signed-in device waits until
 * the server has accepted the owner's tombstone. Without the flag `hasOrphans` this reads one value.
 */
export async function purgeOrphans(
  services: Services,
  { isSignedIn }: { isSignedIn: boolean },
): Promise<void> {
  const { database } = services;
  if (!(await getSyncValue(database, 'hasOrphans'))) {
    return;
  }
  const includesPending = !isSignedIn;
  for (const ownerType of ['contact_list', 'contact'] as const) {
    for (const ownerIds of chunk(
      await findTombstonesWithChildren(database, ownerType, includesPending),
      OWNER_BATCH_SIZE,
    )) {
      await purgeInBatches(services, (sql, limit) =>
        findChildrenOfTombstones(
          sql,
          ownerType,
          ownerIds,
          includesPending,
          limit,
        ),
      );
    }
  }
  await purgeInBatches(services, (sql, limit) =>
    findUnindexedOrphans(sql, includesPending, limit),
  );
  // A pending tombstone sets the flag again when a pull returns it.
  await setSyncValue(database, 'hasOrphans', false);
}
