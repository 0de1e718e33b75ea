/** Lets the caller of a long task follow and cancel it. */
export interface TaskControl {
  signal?: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress?(fraction: number): void;
}

export class CancelledError extends Error {
  override name = 'CancelledError';
}

/** Reports progress, and throws a `CancelledError` when the task was cancelled. */
export function reportProgress(
  control: TaskControl,
  completedCount: number,
  totalCount: number,
): void {
  if (control.signal?.aborted) {
    throw new CancelledError('the task was cancelled through its signal');
  }
  control.onProgress?.(totalCount === 0 ? 1 : completedCount / totalCount);
}

/** Returns the control of a phase that covers the fractions `start` to `end` of the task of `control`. */
export function createPhaseControl(
  control: TaskControl,
  start: number,
  end: number,
): TaskControl {
  return {
    signal: control.signal,
    onProgress: fraction =>
      control.onProgress?.(start + fraction * (end - start)),
  };
}
