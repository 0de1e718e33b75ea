import { queryJsonElements, SqlExecutor } from '../database/Database';
import type { MethodKind } from '../domain/method';

/** Bounds the size of the id list that one statement binds. */
const BATCH_SIZE = 10_000;

/** Returns the greatest number of methods of each kind that one of `contactIds` has. */
export async function getMaxMethodCounts(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<Record<MethodKind, number>> {
  const maxCounts = { phone: 0, email: 0, url: 0, address: 0 };
  for (let index = 0; index < contactIds.length; index += BATCH_SIZE) {
    const rows = await sql.query<{ kind: MethodKind; maxCount: number }>(
      `SELECT kind, max(method_count) AS maxCount FROM (
         SELECT r.payload ->> 'kind' AS kind, count(*) AS method_count
         FROM json_each(?) ids CROSS JOIN records r INDEXED BY records_by_contact
           ON r.contact_id = ids.value AND r.type = 'contact_method'
         GROUP BY ids.key, kind)
       GROUP BY kind`,
      [JSON.stringify(contactIds.slice(index, index + BATCH_SIZE))],
    );
    for (const { kind, maxCount } of rows) {
      maxCounts[kind] = Math.max(maxCounts[kind], maxCount);
    }
  }
  return maxCounts;
}

export interface ContactPhoto {
  contactId: string;
  photoRef: string;
}

/** Returns the contacts of the list that have a photo, deleted ones included. */
export function getContactPhotos(
  sql: SqlExecutor,
  listId: string,
): Promise<ContactPhoto[]> {
  return queryJsonElements(
    sql,
    "json_object('contactId', contact_id, 'photoRef', photo_ref)",
    'contact_keys WHERE list_id = ? AND photo_ref IS NOT NULL',
    [listId],
  );
}
