import { useCallback, useMemo } from 'react';
import {
  countMarkedContacts,
  getContactCounts,
  ListCounts,
} from '../repositories/view/ListCountsRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

export type { ListCounts };

/** The numbers beside the list's groups, "Marked only" and "Recently deleted". `data` is undefined until they are known. */
export function useListCounts(listId: string): {
  data: ListCounts | undefined;
} {
  // Two queries, so that a mark does not count the groups again.
  const { data: counts } = useDatabaseQuery(
    useCallback(sql => getContactCounts(sql, listId), [listId]),
    ['contact', 'group', 'group_membership'],
  );
  const { data: markedCount } = useDatabaseQuery(
    useCallback(sql => countMarkedContacts(sql, listId), [listId]),
    ['contact', 'contact_mark'],
  );
  return useMemo(
    () => ({
      data:
        counts && markedCount !== undefined
          ? { ...counts, markedCount }
          : undefined,
    }),
    [counts, markedCount],
  );
}
