import type { SqlExecutor } from '../../database/Database';
import type { ListSchema } from '../../domain/list';
import { getEffectiveSortLevels } from '../../domain/sortLevels';
import type { ViewState } from '../../domain/view';
import { countContacts } from '../ContactRepository';
import { getSortedRows, selectRows } from './sortedRows';
import { applyFilters, listViewFilters } from './viewFilters';

/** Returns the ids of the contacts in the current view, in its order. */
export async function getViewContactIds(
  sql: SqlExecutor,
  schema: ListSchema,
  view: ViewState,
): Promise<string[]> {
  return selectRows(
    await getSortedRows(sql, schema, getEffectiveSortLevels(schema, view)),
    await applyFilters(sql, schema.list.id, listViewFilters(schema, view)),
  ).contactIds;
}

export async function countViewContacts(
  sql: SqlExecutor,
  schema: ListSchema,
  view: ViewState,
): Promise<number> {
  const listId = schema.list.id;
  const rowIds = await applyFilters(sql, listId, listViewFilters(schema, view));
  return rowIds?.length ?? countContacts(sql, listId);
}
