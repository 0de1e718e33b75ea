import type { SqlExecutor } from '../../database/Database';
import type { ListSchema } from '../../domain/list';
import { getEffectiveSortLevels } from '../../domain/sortLevels';
import type { ViewState } from '../../domain/view';
import { countContacts } from '../ContactRepository';
import { getKeyedSchema } from './fieldKeys';
import { getSortedRows, selectRows } from './sortedRows';
import { applyFilters, listViewFilters } from './viewFilters';

/** Returns the ids of the contacts in the current view, in its order. */
export async function getViewContactIds(
  sql: SqlExecutor,
  schema: ListSchema,
  view: ViewState,
): Promise<string[]> {
  const keyedSchema = await getKeyedSchema(sql, schema);
  return selectRows(
    await getSortedRows(sql, keyedSchema, getEffectiveSortLevels(schema, view)),
    await applyFilters(sql, schema.list.id, listViewFilters(keyedSchema, view)),
  ).contactIds;
}

export async function countViewContacts(
  sql: SqlExecutor,
  schema: ListSchema,
  view: ViewState,
): Promise<number> {
  const listId = schema.list.id;
  const filters = listViewFilters(await getKeyedSchema(sql, schema), view);
  const rowIds = await applyFilters(sql, listId, filters);
  return rowIds?.length ?? countContacts(sql, listId);
}
