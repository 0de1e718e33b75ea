import { queryJsonElements, SqlExecutor } from '../database/Database';

/** Returns the ones of `groupIds` that have no member. */
export function getUnusedGroupIds(
  sql: SqlExecutor,
  groupIds: string[],
): Promise<string[]> {
  return queryJsonElements(
    sql,
    'json_quote(ids.value)',
    'json_each(?) ids WHERE NOT EXISTS (SELECT 1 FROM records r WHERE r.group_id = ids.value)',
    [JSON.stringify(groupIds)],
  );
}

/** Returns the ones of `fieldIds` in which no contact of the list, deleted ones included, has a value. */
export async function getUnusedFieldIds(
  sql: SqlExecutor,
  listId: string,
  fieldIds: string[],
): Promise<string[]> {
  if (fieldIds.length === 0) {
    return [];
  }
  const usedFields = await sql.query<{ fieldId: string }>(
    `SELECT DISTINCT custom.key AS fieldId FROM records r, json_each(r.payload, '$.custom') custom
     WHERE r.list_id = ? AND r.type = 'contact' AND custom.type <> 'null'`,
    [listId],
  );
  return fieldIds.filter(
    id => !usedFields.some(({ fieldId }) => fieldId === id),
  );
}

/** Returns whether the list has a contact, deleted ones included. */
export async function hasAnyContact(
  sql: SqlExecutor,
  listId: string,
): Promise<boolean> {
  const rows = await sql.query(
    "SELECT 1 FROM records WHERE list_id = ? AND type = 'contact' LIMIT 1",
    [listId],
  );
  return rows.length > 0;
}
