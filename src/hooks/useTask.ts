import { useCallback, useEffect, useRef, useState } from 'react';
import { useToast } from '../components/ui';
import { CancelledError, TaskControl } from '../domain/progress';

const SLOW_TASK_MS = 400;

export interface Task {
  /** True once the task has run long enough that its progress should show. */
  isSlow: boolean;
  /** 0 to 1 while a task runs, otherwise null. */
  progress: number | null;
  /** Resolves to the result of `task`, or to null when it was cancelled or failed. A failure shows an error toast. */
  run<Result>(
    task: (control: TaskControl) => Promise<Result>,
  ): Promise<Result | null>;
  cancel(): void;
}

/** Runs long work with progress. Unmounting cancels it. */
export function useTask(): Task {
  const { showError } = useToast();
  const [progress, setProgress] = useState<number | null>(null);
  const [isSlow, setIsSlow] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback<Task['run']>(
    async task => {
      if (controllerRef.current) {
        return null;
      }
      controllerRef.current = new AbortController();
      setProgress(0);
      const timer = setTimeout(() => setIsSlow(true), SLOW_TASK_MS);
      try {
        return await task({
          signal: controllerRef.current.signal,
          onProgress: setProgress,
        });
      } catch (error) {
        if (!(error instanceof CancelledError)) {
          showError(error);
        }
        return null;
      } finally {
        controllerRef.current = null;
        clearTimeout(timer);
        setIsSlow(false);
        setProgress(null);
      }
    },
    [showError],
  );
  return { isSlow, progress, run, cancel };
}
