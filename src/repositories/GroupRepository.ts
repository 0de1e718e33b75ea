import { queryJsonElements, SqlExecutor } from '../database/Database';

/** Returns the ids of the group's members, deleted contacts included. */
export function getMemberIds(
  sql: SqlExecutor,
  groupId: string,
): Promise<string[]> {
  return queryJsonElements(
    sql,
    'json_quote(contact_id)',
    'records WHERE group_id = ?',
    [groupId],
  );
}
