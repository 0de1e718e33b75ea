import { useCallback } from 'react';
import type { ListSchema } from '../domain/list';
import { getListSchema } from '../repositories/ListRepository';
import { QueryResult, useDatabaseQuery } from './useDatabaseQuery';

export const SCHEMA_RECORD_TYPES = [
  'contact_list',
  'custom_field',
  'group',
  'saved_search',
] as const;

/** The list with its fields, groups and saved searches. `data` is null when the list is deleted. */
export function useListSchema(listId: string): QueryResult<ListSchema | null> {
  return useDatabaseQuery(
    useCallback(sql => getListSchema(sql, listId), [listId]),
    SCHEMA_RECORD_TYPES,
  );
}
