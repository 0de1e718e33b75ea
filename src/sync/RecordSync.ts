import type { ApiClient } from '../api/ApiClient';
import { isApiFailure } from '../api/ApiError';
import { countSendableRecords } from '../repositories/sync/PendingRepository';
import { resetSyncPosition } from '../repositories/sync/SyncStateRepository';
import type { Services } from '../services/Services';
import { purgeAfterPull } from '../usecases/purge/PurgeExpiredUseCase';
import { BatchSizer } from './BatchSizer';
import type { PhotoUploader } from './PhotoUploader';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import type { SyncProgress } from './syncStatus';

/** Enough for a 410, a corrected date and the purge of a list, its contacts and their children. */
const MAX_ROUNDS = 6;

export type SyncApi = Pick<ApiClient, 'pushChanges' | 'pullChanges'>;

export interface SyncDependencies {
  services: Services;
  api: SyncApi;
  photoUploader: PhotoUploader;
  /** Called after each batch and page that was saved. */
  onProgress(progress: SyncProgress): void;
}

/** The record protocol of one session, without any scheduling. */
export class RecordSync {
  private readonly pushSizer: BatchSizer;
  private readonly pullSizer: BatchSizer;

  constructor(
    private readonly dependencies: SyncDependencies,
    timeoutMs: number,
  ) {
    this.pushSizer = new BatchSizer(timeoutMs);
    this.pullSizer = new BatchSizer(timeoutMs);
  }

  /** Pushes, pulls and purges until nothing is left to send. Returns false when records are left after `MAX_ROUNDS`. */
  async syncRecords(): Promise<boolean> {
    const { database } = this.dependencies.services;
    for (let round = 0; round < MAX_ROUNDS; round += 1) {
      try {
        await this.runRound();
        if ((await database.read(countSendableRecords)) === 0) {
          return true;
        }
      } catch (error) {
        if (!isApiFailure(error, 'unknown_tag')) {
          throw error;
        }
        await database.runTransaction(resetSyncPosition);
      }
    }
    return false;
  }

  private async runRound(): Promise<void> {
    const { dependencies } = this;
    const deferredError = await pushRecords(dependencies, this.pushSizer);
    const serverTime = await pullRecords(dependencies, this.pullSizer);
    await purgeAfterPull(dependencies.services, serverTime);
    if (deferredError) {
      throw deferredError;
    }
  }
}
