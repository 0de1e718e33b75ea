import type { SqlExecutor } from '../../database/Database';

/** Only `deletedCount` counts deleted contacts. */
export interface ListCounts {
  contactCount: number;
  markedCount: number;
  deletedCount: number;
  /** Has an entry for every group of the list. */
  memberCountsByGroupId: Record<string, number>;
}

const ACTIVE_CONTACT_JOIN =
  'CROSS JOIN contact_keys k ON k.contact_id = r.contact_id AND k.list_id = ?1 AND k.deleted_at IS NULL';

export type ContactCounts = Omit<ListCounts, 'markedCount'>;

export async function getContactCounts(
  sql: SqlExecutor,
  listId: string,
): Promise<ContactCounts> {
  const [{ contactCount, deletedCount, memberCounts }] = await sql.query<{
    contactCount: number;
    deletedCount: number;
    memberCounts: string;
  }>(
    `SELECT
       (SELECT count(*) FROM contact_keys WHERE list_id = ?1 AND deleted_at IS NULL) AS contactCount,
       (SELECT count(*) FROM contact_keys WHERE list_id = ?1 AND deleted_at IS NOT NULL) AS deletedCount,
       (SELECT json_group_object(g.id, (
          SELECT count(*) FROM records r INDEXED BY records_by_group ${ACTIVE_CONTACT_JOIN} WHERE r.group_id = g.id))
        FROM records g INDEXED BY records_by_list WHERE g.list_id = ?1 AND g.type = 'group') AS memberCounts`,
    [listId],
  );
  return {
    contactCount,
    deletedCount,
    memberCountsByGroupId: JSON.parse(memberCounts),
  };
}

export async function countMarkedContacts(
  sql: SqlExecutor,
  listId: string,
): Promise<number> {
  const [{ markedCount }] = await sql.query<{ markedCount: number }>(
    `SELECT count(*) AS markedCount FROM records r INDEXED BY records_by_list
     CROSS JOIN contact_keys k ON k.contact_id = r.id AND k.deleted_at IS NULL
     WHERE r.list_id = ? AND r.type = 'contact_mark'`,
    [listId],
  );
  return markedCount;
}
