import { queryJsonElements, SqlExecutor } from '../database/Database';

/** Returns the ids of the list's marked contacts, deleted ones included. */
export function getMarkedContactIds(
  sql: SqlExecutor,
  listId: string,
): Promise<string[]> {
  return queryJsonElements(
    sql,
    'json_quote(id)',
    "records INDEXED BY records_by_list WHERE list_id = ? AND type = 'contact_mark'",
    [listId],
  );
}
