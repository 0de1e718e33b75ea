import { useCallback } from 'react';
import type { SavedSearch } from '../../domain/view';
import { useAppDispatch } from '../../hooks/useAppStore';
import { updateView } from '../../store/viewSlice';

/** Returns a stable function that makes a saved search the view's advanced search. Null turns it off. */
export function useApplySavedSearch(
  listId: string,
): (search: SavedSearch | null) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    search => {
      const changes = {
        advancedSearch: search && {
          match: search.match,
          conditions: search.conditions,
        },
        savedSearchId: search?.id ?? null,
      };
      dispatch(updateView({ listId, changes }));
    },
    [dispatch, listId],
  );
}
