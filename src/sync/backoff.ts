export interface BackoffRange {
  minRetryDelayMs: number;
  maxRetryDelayMs: number;
}

/** Returns the delay after `failureCount` consecutive failures: it doubles up to the maximum, less up to half as jitter. */
export function getRetryDelayMs(
  failureCount: number,
  { minRetryDelayMs, maxRetryDelayMs }: BackoffRange,
  jitter = Math.random(),
): number {
  const delayMs = Math.min(
    minRetryDelayMs * 2 ** (failureCount - 1),
    maxRetryDelayMs,
  );
  return Math.round(delayMs * (1 - jitter / 2));
}
