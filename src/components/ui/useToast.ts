import { useMemo } from 'react';
import { describeError } from '../../domain/errors';
import type { Action } from './Button';
import { useOverlayStore } from './overlayStore';

export interface Toaster {
  /** Shows `message`, with an optional action such as Undo. */
  showToast: (message: string, action?: Action) => void;
  /** Shows `describeError(error)`, or `error` itself when it is a string. */
  showError: (error: unknown, action?: Action) => void;
}

/** Returns stable functions that show a toast; it outlives the screen or sheet that showed it. */
export function useToast(): Toaster {
  const store = useOverlayStore();
  return useMemo(
    () => ({
      showToast: (message, action) => store.showToast({ message, action }),
      showError: (error, action) =>
        store.showToast({
          message: typeof error === 'string' ? error : describeError(error),
          action,
          isError: true,
        }),
    }),
    [store],
  );
}
