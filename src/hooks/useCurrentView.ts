import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import {
  CurrentView,
  listViewRecordTypes,
} from '../repositories/view/ViewCache';
import { QueryResult, useDatabaseQuery } from './useDatabaseQuery';
import { useViewState } from './useViewState';

export type { CurrentView };

/** The list's current view, which the table, card paging, export, labels and bulk actions share. */
export function useCurrentView(listId: string): QueryResult<CurrentView> {
  const { views } = useServices();
  const [view] = useViewState(listId);
  return useDatabaseQuery(
    useCallback(
      sql => views.getCurrentView(sql, listId, view),
      [views, listId, view],
    ),
    listViewRecordTypes(view),
  );
}
