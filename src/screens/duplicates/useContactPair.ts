import { useCallback } from 'react';
import type { Contact } from '../../domain/contact';
import { QueryResult, useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getContacts } from '../../repositories/ContactRepository';

/** `data` has fewer than two contacts when one no longer exists. */
export function useContactPair([firstId, secondId]: [
  string,
  string,
]): QueryResult<Contact[]> {
  return useDatabaseQuery(
    useCallback(
      sql => getContacts(sql, [firstId, secondId]),
      [firstId, secondId],
    ),
    ['contact', 'contact_method', 'group', 'group_membership'],
  );
}
