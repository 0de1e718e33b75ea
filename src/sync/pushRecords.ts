import sumBy from 'lodash/sumBy';
import { ApiError, isApiFailure } from '../api/ApiError';
import {
  countSendableRecords,
  getPendingBatch,
  PendingRecord,
} from '../repositories/sync/PendingRepository';
import {
  getSyncPosition,
  setSyncValue,
} from '../repositories/sync/SyncStateRepository';
import { applyPushResults } from './applyPushResults';
import type { BatchSizer } from './BatchSizer';
import type { SyncDependencies } from './RecordSync';

/** A timeout of a single record above this size says nothing about the smaller records behind it. */
const LARGE_RECORD_BYTES = 16 * 1024;

async function pushBatch(
  { services, api, photoUploader }: SyncDependencies,
  sizer: BatchSizer,
  batch: PendingRecord[],
): Promise<void> {
  const records = batch.map(record => record.envelope);
  const photos = await photoUploader.readNewPhotos(
    records,
    sizer.getLimits().maxBytes - sumBy(batch, record => record.byteCount),
  );
  const { cursor, latestTag } = await getSyncPosition(services.database);
  const response = await sizer.measureRequest(() =>
    api.pushChanges({ latestTag, records, photos }),
  );
  const clockOffset = response.serverTime - services.adapters.clock.now();
  await services.records.runTransaction(async transaction => {
    await applyPushResults(transaction, records, response.results);
    await setSyncValue(transaction, 'serverClockOffset', clockOffset);
    await setSyncValue(transaction, 'syncPosition', {
      cursor,
      latestTag: response.latestTag,
    });
  });
  photoUploader.acknowledgePhotos(response.photoResults);
}

/** Handles a 413 for the single record of `batch` like the server's own rejection of it. */
async function rejectOversizedRecord(
  { services }: SyncDependencies,
  [{ envelope }]: PendingRecord[],
  { message }: ApiError,
): Promise<void> {
  const { type, id } = envelope;
  const error = { httpStatus: 413, code: 'record_too_large', message } as const;
  await services.records.runTransaction(transaction =>
    applyPushResults(
      transaction,
      [envelope],
      [{ status: 'rejected', type, id, error }],
    ),
  );
}

/**
 * Sends each pending record once. Returns the timeout of a large record that did not fit the link,
 * which must block neither the other records nor the pull.
 */
export async function pushRecords(
  dependencies: SyncDependencies,
  sizer: BatchSizer,
): Promise<ApiError | null> {
  const { database } = dependencies.services;
  const totalCount = await database.read(countSendableRecords);
  let completedCount = 0;
  let afterRowId = 0;
  let deferredError: ApiError | null = null;
  while (completedCount < totalCount) {
    const limits = sizer.getLimits();
    const batch = await getPendingBatch(database, afterRowId, limits);
    if (batch.length === 0) {
      break;
    }
    // Only a batch of one record exceeds `maxBytes`, and then it has no photos.
    const { byteCount } = batch[0];
    const isIndivisible =
      byteCount > limits.maxBytes || limits.maxRecords === 1;
    try {
      await pushBatch(dependencies, sizer, batch);
      dependencies.onProgress({
        direction: 'upload',
        completedCount: Math.min(completedCount + batch.length, totalCount),
        totalCount,
      });
    } catch (error) {
      if (isApiFailure(error, 'request_too_large')) {
        if (!isIndivisible) {
          continue;
        }
        await rejectOversizedRecord(dependencies, batch, error);
      } else if (
        isApiFailure(error, 'timeout') &&
        isIndivisible &&
        byteCount > LARGE_RECORD_BYTES
      ) {
        deferredError = error;
      } else {
        throw error;
      }
    }
    completedCount += batch.length;
    afterRowId = batch[batch.length - 1].rowId;
  }
  return deferredError;
}
