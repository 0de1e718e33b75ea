import { getListSummaries, ListSummary } from '../repositories/ListRepository';
import { QueryResult, useDatabaseQuery } from './useDatabaseQuery';

/** All lists with their contact counts, deleted ones included. */
export function useLists(): QueryResult<ListSummary[]> {
  return useDatabaseQuery(getListSummaries, ['contact_list', 'contact']);
}
