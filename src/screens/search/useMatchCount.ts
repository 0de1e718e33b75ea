import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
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
  const { adapters } = useServices();
  const { data, error } = useDatabaseQuery(
    useCallback(
      sql =>
        countViewContacts(sql, schema, { ...view, advancedSearch }, adapters),
      [schema, view, advancedSearch, adapters],
    ),
    listViewRecordTypes(view),
  );
  return error ? undefined : data;
}
