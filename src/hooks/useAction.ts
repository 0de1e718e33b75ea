import { useCallback } from 'react';
import { useToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import type { UndoOptions } from '../database/undoChanges';
import type { RecordChange } from '../domain/record';

/** From this many changes, Undo takes long enough to need its own messages. */
const MIN_SLOW_UNDO_CHANGE_COUNT = 1000;

interface ActionUndoOptions extends UndoOptions {
  /** Reverts the state outside the records, after Undo has reverted them. */
  onUndone?(): void;
}

export type RunAction = (
  write: () => Promise<RecordChange[] | null>,
  message?: string | ((changes: RecordChange[]) => string),
  undoOptions?: ActionUndoOptions,
) => Promise<boolean>;

/**
 * Returns a stable function that runs `write` and resolves to whether it succeeded.
 * A failure shows an error toast. With `message`, a success shows it in a toast with Undo.
 * `write` returns null when the user cancelled it.
 */
export function useAction(): RunAction {
  const { records } = useServices();
  const { showToast, showError } = useToast();
  const undo = useCallback(
    async (changes: RecordChange[], options?: ActionUndoOptions) => {
      const isSlow = changes.length >= MIN_SLOW_UNDO_CHANGE_COUNT;
      if (isSlow) {
        showToast('Undoing…');
      }
      try {
        await records.undo(changes, options);
        options?.onUndone?.();
        if (isSlow) {
          showToast('Undone');
        }
      } catch (error) {
        showError(error);
      }
    },
    [records, showToast, showError],
  );
  return useCallback(
    async (write, message, undoOptions) => {
      try {
        const changes = await write();
        if (changes === null) {
          return false;
        }
        if (message !== undefined) {
          const undoAction = {
            label: 'Undo',
            onPress: () => undo(changes, undoOptions),
          };
          showToast(
            typeof message === 'string' ? message : message(changes),
            changes.length > 0 ? undoAction : undefined,
          );
        }
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [undo, showToast, showError],
  );
}
