import throttle from 'lodash/throttle';
import {
  countPendingRecords,
  countRejectedRecords,
} from '../repositories/sync/PendingRepository';
import { countConflicts } from '../repositories/sync/SyncStateRepository';
import type { Database } from '../database/Database';
import type { StatusStore } from './syncStatus';

const RECOUNT_INTERVAL_MS = 500;

/** Keeps the counts of the status current. */
export class StatusCounter {
  /** Recounts at once, and then at intervals during a burst of commits. */
  readonly scheduleRecount = throttle(
    // A failed read leaves the previous counts until the next commit.
    () => this.recount().catch(() => undefined),
    RECOUNT_INTERVAL_MS,
  );

  constructor(
    private readonly database: Database,
    private readonly statusStore: StatusStore,
  ) {}

  /** Counting rejected records reads every pending row, so `hasPushed` says whether there can be new ones. */
  recount({ hasPushed = false } = {}): Promise<void> {
    const { statusStore } = this;
    return this.database.read(async sql => {
      const { email, rejectedCount } = statusStore.getStatus();
      const conflictCount = await countConflicts(sql);
      // On a device that never signed in, every record is pending.
      const counts = email !== null && {
        pendingCount: await countPendingRecords(sql),
        rejectedCount:
          hasPushed || rejectedCount > 0 ? await countRejectedRecords(sql) : 0,
      };
      statusStore.updateStatus({
        conflictCount,
        ...(statusStore.getStatus().email !== null && counts),
      });
    });
  }
}
