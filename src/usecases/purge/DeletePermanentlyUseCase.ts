import chunk from 'lodash/chunk';
import { getRecords } from '../../database/recordQueries';
import { reportProgress, TaskControl } from '../../domain/progress';
import {
  findConflictsOfOwners,
  OwnerType,
} from '../../repositories/sync/PurgeRepository';
import {
  getSyncValue,
  setSyncValue,
} from '../../repositories/sync/SyncStateRepository';
import type { Services } from '../../services/Services';
import { createTombstoneWrite, PURGE_BATCH_SIZE } from './purgeInBatches';
import { purgeOrphans } from './PurgeOrphansUseCase';

async function deletePermanently(
  services: Services,
  type: OwnerType,
  ids: string[],
  control: TaskControl = {},
): Promise<void> {
  await services.records.runTransaction(async transaction => {
    const batches = chunk(ids, PURGE_BATCH_SIZE);
    for (const [index, batchIds] of batches.entries()) {
      reportProgress(control, index, batches.length);
      const deletedIds = (await getRecords(transaction, type, batchIds))
        .filter(record => record.payload.deletedAt !== null)
        .map(record => record.id);
      const conflicts = await findConflictsOfOwners(
        transaction,
        type,
        deletedIds,
      );
      await transaction.write(conflicts.map(createTombstoneWrite));
      await transaction.write(
        deletedIds.map(id => createTombstoneWrite({ type, id })),
        { isPurge: true },
      );
    }
    await setSyncValue(transaction, 'hasOrphans', true);
  });
  const account = await getSyncValue(services.database, 'syncAccount');
  if (!account?.isSignedIn) {
    await purgeOrphans(services, { isSignedIn: false });
  }
}

/** Erases contacts of Recently deleted, without Undo. One that has been restored meanwhile is left alone. */
export function deleteContactsPermanently(
  services: Services,
  contactIds: string[],
  control: TaskControl = {},
): Promise<void> {
  return deletePermanently(services, 'contact', contactIds, control);
}

/** Erases a deleted list with all that it holds, without Undo. A list that is not deleted is left alone. */
export function deleteListPermanently(
  services: Services,
  listId: string,
): Promise<void> {
  return deletePermanently(services, 'contact_list', [listId]);
}
