import { isApiFailure } from '../api/ApiError';
import type { BatchLimits } from '../repositories/sync/PendingRepository';

/** The maximum also bounds how long one batch or page occupies the JavaScript thread. */
const MAX_RECORDS = 1000;
const BYTES_PER_RECORD = 1024;
const SHRINK_FACTOR = 4;
const GROWTH_FACTOR = 2;
/** The size grows after a request that took less than this share of the timeout. */
const FAST_REQUEST_SHARE = 0.2;

/** Adapts the size of requests to the link: it shrinks after a timeout or a 413, and grows after a fast request. */
export class BatchSizer {
  private maxRecords = MAX_RECORDS;
  /** Lowered by a 413, because a proxy's size limit does not pass as a slow link does. */
  private ceiling = MAX_RECORDS;

  constructor(private readonly timeoutMs: number) {}

  getLimits(): BatchLimits {
    return {
      maxRecords: this.maxRecords,
      maxBytes: this.maxRecords * BYTES_PER_RECORD,
    };
  }

  /** Runs `sendRequest`, which keeps to `getLimits`, and adapts the limits to its outcome. */
  async measureRequest<Response>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const startedAt = Date.now();
    try {
      const response = await sendRequest();
      if (Date.now() - startedAt < this.timeoutMs * FAST_REQUEST_SHARE) {
        this.maxRecords = Math.min(
          this.maxRecords * GROWTH_FACTOR,
          this.ceiling,
        );
      }
      return response;
    } catch (error) {
      if (isApiFailure(error, 'timeout', 'request_too_large')) {
        this.maxRecords = Math.ceil(this.maxRecords / SHRINK_FACTOR);
      }
      if (isApiFailure(error, 'request_too_large')) {
        this.ceiling = this.maxRecords;
      }
      throw error;
    }
  }
}
