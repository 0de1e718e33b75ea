import { useCallback } from 'react';
import { getListSchema } from '../repositories/ListRepository';
import { getViewContactIds } from '../repositories/view/ViewRepository';
import { QueryResult, useDatabaseQuery } from './useDatabaseQuery';
import { SCHEMA_RECORD_TYPES } from './useListSchema';
import { useViewState } from './useViewState';

export interface CurrentView {
  /** The contacts showing, in their order. */
  contactIds: string[];
}

/** The list's current view, which the table, card paging, export, labels and bulk actions share. */
export function useCurrentView(listId: string): QueryResult<CurrentView> {
  const [view] = useViewState(listId);
  return useDatabaseQuery(
    useCallback(
      async sql => {
        const schema = await getListSchema(sql, listId);
        return {
          contactIds: schema ? await getViewContactIds(sql, schema, view) : [],
        };
      },
      [listId, view],
    ),
    [
      ...SCHEMA_RECORD_TYPES,
      'contact',
      'contact_method',
      'contact_mark',
      'group_membership',
    ],
  );
}
