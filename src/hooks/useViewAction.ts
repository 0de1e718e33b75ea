import type { RecordChange } from '../domain/record';
import type { ViewState } from '../domain/view';
import { revertView } from '../store/viewSlice';
import { useAction } from './useAction';
import { useAppDispatch } from './useAppStore';
import { useViewState } from './useViewState';

/** Like `useAction`, for a write that the list's view must follow. Undo reverts the records and the view. */
export function useViewAction(listId: string) {
  const runAction = useAction();
  const dispatch = useAppDispatch();
  const [view, changeView] = useViewState(listId);
  return async (
    write: () => Promise<RecordChange[] | null>,
    message: string,
    createViewChanges: (view: ViewState) => Partial<ViewState>,
  ): Promise<boolean> => {
    const changes = createViewChanges(view);
    const isWritten = await runAction(write, message, {
      onUndone: () =>
        dispatch(revertView({ listId, previousView: view, changes })),
    });
    if (isWritten) {
      changeView(changes);
    }
    return isWritten;
  };
}
