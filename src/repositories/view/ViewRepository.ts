import type { SqlExecutor } from '../../database/Database';
import type { ListSchema } from '../../domain/list';
import type { ViewState } from '../../domain/view';
import { countContacts } from '../ContactRepository';
import { getKeyedSchema } from './fieldKeys';
import type { SearchAdapters } from './quickSearchFilters';
import { applyFilters, listViewFilters } from './viewFilters';

export async function countViewContacts(
  sql: SqlExecutor,
  schema: ListSchema,
  view: ViewState,
  adapters: SearchAdapters,
): Promise<number> {
  const listId = schema.list.id;
  const filters = listViewFilters(
    await getKeyedSchema(sql, schema),
    view,
    adapters,
  );
  const rowIds = await applyFilters(sql, listId, filters);
  return rowIds?.length ?? countContacts(sql, listId);
}

/**
 * Reads the search text of up to `rowCount` contacts after `afterRowId`, which brings it into the
 * operating system's cache. Returns the last row id read, or null when there was none.
 */
export async function preloadSearchText(
  sql: SqlExecutor,
  listId: string,
  afterRowId: number,
  rowCount: number,
): Promise<number | null> {
  const [{ lastRowId }] = await sql.query<{ lastRowId: number | null }>(
    `SELECT max(row_id) AS lastRowId, sum(length(notes)) FROM (
       SELECT k.row_id, t.notes FROM contact_keys k INDEXED BY contact_keys_by_list
       CROSS JOIN contact_text t ON t.row_id = k.row_id
       WHERE k.list_id = ? AND k.deleted_at IS NULL AND k.row_id > ? ORDER BY k.row_id LIMIT ?)`,
    [listId, afterRowId, rowCount],
  );
  return lastRowId;
}
