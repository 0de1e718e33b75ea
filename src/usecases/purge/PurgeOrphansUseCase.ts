import chunk from 'lodash/chunk';
import type { SqlExecutor } from '../../database/Database';
import {
  getStoredEdits,
  removeStoredEdit,
} from '../../repositories/DraftRepository';
import { findTombstones } from '../../repositories/sync/EnvelopeRepository';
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

async function removeDraftsOfPurgedLists(sql: SqlExecutor): Promise<void> {
  for (const edit of await getStoredEdits(sql)) {
    const listKey = { type: 'contact_list', id: edit.listId };
    if ((await findTombstones(sql, [listKey])).length > 0) {
      await removeStoredEdit(sql, edit);
    }
  }
}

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
  await database.runTransaction(removeDraftsOfPurgedLists);
  // A pending tombstone sets the flag again when a pull returns it.
  await setSyncValue(database, 'hasOrphans', false);
}
