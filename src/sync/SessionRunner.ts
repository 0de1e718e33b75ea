import { ApiClient } from '../api/ApiClient';
import { isApiFailure } from '../api/ApiError';
import type { Commit } from '../database/RecordWriter';
import { clearRejections } from '../repositories/sync/PendingRepository';
import { setSyncValue } from '../repositories/sync/SyncStateRepository';
import type { Services } from '../services/Services';
import { LiveUpdates } from './LiveUpdates';
import { PhotoDownloader } from './PhotoDownloader';
import { PhotoUploader } from './PhotoUploader';
import { RecordSync } from './RecordSync';
import { RetryingTask } from './RetryingTask';
import type { Session } from './sessionStorage';
import type { StatusCounter } from './StatusCounter';
import { getSyncFailure } from './syncFailures';
import type { StatusStore, SyncProgress, SyncStatus } from './syncStatus';
import type { SyncTimings } from './syncTimings';

export interface SessionEnvironment {
  services: Services;
  timings: SyncTimings;
  statusStore: StatusStore;
  statusCounter: StatusCounter;
  isOnline(): boolean;
  onUnauthorized(): void;
}

/** Schedules the syncs, the photo transfers and the WebSocket of one session. */
export class SessionRunner {
  private readonly abortController = new AbortController();
  private readonly recordSync: RecordSync;
  private readonly photoUploader: PhotoUploader;
  private readonly photoDownloader: PhotoDownloader;
  private readonly liveUpdates: LiveUpdates;
  private readonly recordTask: RetryingTask;
  private readonly uploadTask: RetryingTask;
  private readonly downloadTask: RetryingTask;
  private isRequestedByUser = true;

  constructor(
    private readonly environment: SessionEnvironment,
    readonly session: Session,
  ) {
    const { services, timings } = environment;
    const timeoutMs = timings.requestTimeoutMs;
    const { signal } = this.abortController;
    const api = new ApiClient({ ...session, timeoutMs, signal });
    const photoUploader = new PhotoUploader(services.photos, api, timeoutMs);
    const onProgress = (progress: SyncProgress) => this.showProgress(progress);
    this.photoUploader = photoUploader;
    this.photoDownloader = new PhotoDownloader(services, api);
    this.recordSync = new RecordSync(
      { services, api, photoUploader, onProgress },
      timeoutMs,
    );
    this.recordTask = new RetryingTask(() => this.attemptSync(), timings);
    // A failed transfer is retried, and a cause that persists also shows in the next sync of records.
    const createTransferTask = (transfer: () => Promise<boolean>) =>
      new RetryingTask(() => transfer().catch(() => false), timings);
    this.uploadTask = createTransferTask(() =>
      photoUploader.uploadMissingPhotos(pendingPhotoCount =>
        this.updateStatus({ pendingPhotoCount }),
      ),
    );
    this.downloadTask = createTransferTask(() =>
      this.photoDownloader.downloadMissingPhotos(),
    );
    this.liveUpdates = new LiveUpdates(
      services.adapters.sockets,
      session,
      timings,
      {
        onMessage: () => this.recordTask.run(),
        // Where a proxy blocks WebSockets, this polls at the rate of the reconnects.
        onDisconnect: () => this.recordTask.schedule(0),
      },
    );
  }

  /** Syncs at once, rejected records included. Resolves when the records are synced or the attempt has failed. */
  syncNow(): Promise<void> {
    this.isRequestedByUser = true;
    this.updateStatus({ isSyncing: true });
    this.recordTask.resetBackoff();
    return this.recordTask.run();
  }

  /** For the start, the return to the foreground and a new connection. */
  resume(): void {
    this.liveUpdates.connect();
    this.recordTask.resetBackoff();
    this.recordTask.run();
  }

  /** Pushes before the system suspends the app. */
  suspend(): void {
    this.liveUpdates.disconnect();
    this.recordTask.run();
  }

  handleCommit(commit: Commit): void {
    this.photoUploader.trackCommit(commit);
    this.photoDownloader.trackCommit(commit);
    if (commit.hasLocalWrites) {
      const { statusStore, timings } = this.environment;
      // An import commits many times a second, which must not repeat a failing request as often.
      this.recordTask.schedule(
        statusStore.getStatus().failure
          ? timings.minRetryDelayMs
          : timings.writeDelayMs,
      );
    }
  }

  /** Cancels the requests, and resolves when no response can reach the database any more. */
  async stop(): Promise<void> {
    this.abortController.abort();
    this.liveUpdates.disconnect();
    await Promise.all(
      [this.recordTask, this.uploadTask, this.downloadTask].map(task =>
        task.stop(),
      ),
    );
  }

  private async attemptSync(): Promise<boolean> {
    const { services, statusStore, statusCounter } = this.environment;
    const { isRequestedByUser } = this;
    this.isRequestedByUser = false;
    // A retry leaves the failure on show, and a pull that finds nothing shows nothing.
    const { failure, pendingCount, rejectedCount } = statusStore.getStatus();
    if (isRequestedByUser || (!failure && pendingCount > rejectedCount)) {
      this.updateStatus({ isSyncing: true });
    }

    let outcome: Partial<SyncStatus>;
    let isComplete = false;
    try {
      if (isRequestedByUser) {
        await clearRejections(services.database);
      }
      isComplete = await this.recordSync.syncRecords();
      const lastSyncedAt = services.adapters.clock.now();
      await setSyncValue(services.database, 'lastSyncedAt', lastSyncedAt);
      outcome = { failure: null, lastSyncedAt };
      this.uploadTask.run();
      // Photos that the server lacks are not requested again on every sync.
      if (isRequestedByUser || failure || this.photoDownloader.hasNewPhotos) {
        this.downloadTask.run();
      }
    } catch (error) {
      if (isApiFailure(error, 'unauthorized')) {
        this.environment.onUnauthorized();
      }
      outcome = { failure: getSyncFailure(error, this.environment.isOnline()) };
    }
    await statusCounter.recount({ hasPushed: true }).catch(() => undefined);
    this.updateStatus({
      ...outcome,
      isSyncing: this.isRequestedByUser,
      progress: null,
    });
    return isComplete;
  }

  private showProgress(progress: SyncProgress): void {
    // A link that makes progress between timeouts is slow, not down.
    this.recordTask.resetBackoff();
    if (progress.completedCount !== progress.totalCount) {
      this.updateStatus({ isSyncing: true, failure: null, progress });
    }
    this.environment.statusCounter.scheduleRecount();
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    if (!this.abortController.signal.aborted) {
      this.environment.statusStore.updateStatus(changes);
    }
  }
}
