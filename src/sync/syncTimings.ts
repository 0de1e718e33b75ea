import { REQUEST_TIMEOUT_MS } from '../api/ApiClient';

export const SYNC_TIMINGS = {
  requestTimeoutMs: REQUEST_TIMEOUT_MS,
  /** From a local write to its push. Writes within this time share one push. */
  writeDelayMs: 300,
  minRetryDelayMs: 2000,
  maxRetryDelayMs: 5 * 60_000,
};

export type SyncTimings = typeof SYNC_TIMINGS;
