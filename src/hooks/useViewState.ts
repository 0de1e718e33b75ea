import { useCallback } from 'react';
import { DEFAULT_VIEW_STATE, ViewState } from '../domain/view';
import { updateView } from '../store/viewSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns the list's filters and sort, and a function that changes some of them. */
export function useViewState(
  listId: string,
): [ViewState, (changes: Partial<ViewState>) => void] {
  const dispatch = useAppDispatch();
  const view = useAppSelector(
    state => state.views[listId] ?? DEFAULT_VIEW_STATE,
  );
  const changeView = useCallback(
    (changes: Partial<ViewState>) => {
      dispatch(updateView({ listId, changes }));
    },
    [dispatch, listId],
  );
  return [view, changeView];
}
