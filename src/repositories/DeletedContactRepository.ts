import type { SqlExecutor } from '../database/Database';

/** Returns the ids of the list's deleted contacts, last deleted first. */
export async function getDeletedContactIds(
  sql: SqlExecutor,
  listId: string,
): Promise<string[]> {
  const [{ contactIds }] = await sql.query<{ contactIds: string }>(
    `SELECT json_group_array(contact_id ORDER BY deleted_at DESC, sort_name, contact_id) AS contactIds
     FROM contact_keys WHERE list_id = ? AND deleted_at IS NOT NULL`,
    [listId],
  );
  return JSON.parse(contactIds);
}
