import { useCallback } from 'react';
import type { ListSchema } from '../../domain/list';
import type { ConditionSet, ViewState } from '../../domain/view';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listViewRecordTypes } from '../../repositories/view/ViewCache';
import { countViewContacts } from '../../repositories/view/ViewRepository';

/** Returns how many contacts `view` would show with the memoized `advancedSearch`, or undefined while that is unknown. */
export function useMatchCount(
  schema: ListSchema,
  view: ViewState,
  advancedSearch: ConditionSet,
): number | undefined {
  const { data, error } = useDatabaseQuery(
    useCallback(
      sql => countViewContacts(sql, schema, { ...view, advancedSearch }),
      [schema, view, advancedSearch],
    ),
    listViewRecordTypes(view),
  );
  return error ? undefined : data;
}
