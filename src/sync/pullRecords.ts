import {
  getSyncPosition,
  setSyncValue,
  SyncPosition,
} from '../repositories/sync/SyncStateRepository';
import type { BatchSizer } from './BatchSizer';
import type { SyncDependencies } from './RecordSync';
import { schedulePurge, storeRemoteRecords } from './storeRemoteRecords';

/** Applies every page after the cursor, and returns the server's time at the last one. */
export async function pullRecords(
  { services, api, photoUploader, onProgress }: SyncDependencies,
  sizer: BatchSizer,
): Promise<number> {
  async function fetchPage({ cursor, latestTag }: SyncPosition) {
    const page = await sizer.measureRequest(() =>
      api.pullChanges({
        since: cursor ?? undefined,
        latestTag: latestTag ?? undefined,
        limit: sizer.getLimits().maxRecords,
      }),
    );
    const clockOffset = page.serverTime - services.adapters.clock.now();
    return { ...page, clockOffset };
  }

  let nextPage = fetchPage(await getSyncPosition(services.database));
  let completedCount = 0;
  for (;;) {
    const page = await nextPage;
    const position = { cursor: page.cursor, latestTag: page.latestTag };
    if (page.hasMore) {
      // The next page downloads while this one is saved. If saving fails, nothing awaits it.
      nextPage = fetchPage(position);
      nextPage.catch(() => undefined);
    }
    await services.records.runTransaction(async transaction => {
      await storeRemoteRecords(transaction, page.records);
      await schedulePurge(transaction, page.records);
      await setSyncValue(transaction, 'serverClockOffset', page.clockOffset);
      await setSyncValue(transaction, 'syncPosition', position);
    });
    if (!page.hasMore) {
      photoUploader.setMissingPhotos(page.missingPhotos);
      return page.serverTime;
    }
    completedCount += page.records.length;
    const totalCount = completedCount + page.remainingCount;
    onProgress({ direction: 'download', completedCount, totalCount });
  }
}
