import { useMemo, type ReactNode } from 'react';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { useOverlayStore, type OverlayStore } from './overlayStore';
import { PromptDialog, type PromptOptions } from './PromptDialog';

export interface Dialogs {
  /** Resolves to true when the user confirms. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to the text as typed, or null when the user cancels. */
  promptText: (options: PromptOptions) => Promise<string | null>;
}

function openDialog<Result>(
  store: OverlayStore,
  renderDialog: (onResult: (result: Result) => void) => ReactNode,
): Promise<Result> {
  return new Promise(resolve => {
    const removeDialog = store.addDialog(
      renderDialog(result => {
        removeDialog();
        resolve(result);
      }),
    );
  });
}

/** Returns stable functions that open a dialog and resolve once it has left the screen. */
export function useDialogs(): Dialogs {
  const store = useOverlayStore();
  return useMemo(
    () => ({
      confirm: options =>
        openDialog(store, onResult => (
          <ConfirmDialog {...options} onResult={onResult} />
        )),
      promptText: options =>
        openDialog(store, onResult => (
          <PromptDialog {...options} onResult={onResult} />
        )),
    }),
    [store],
  );
}
