import { useCallback } from 'react';
import type { Contact } from '../domain/contact';
import { getContact } from '../repositories/ContactRepository';
import { QueryResult, useDatabaseQuery } from './useDatabaseQuery';

/** `data` is null when the contact does not exist. */
export function useContact(contactId: string): QueryResult<Contact | null> {
  return useDatabaseQuery(
    useCallback(sql => getContact(sql, contactId), [contactId]),
    ['contact', 'contact_method', 'contact_mark', 'group', 'group_membership'],
  );
}
