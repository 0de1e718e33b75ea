import countBy from 'lodash/countBy';
import { queryJsonElements, SqlExecutor } from '../database/Database';
import { METHOD_KINDS, MethodKind } from '../domain/method';

/** Bounds the size of the id list that one statement binds. */
const BATCH_SIZE = 10_000;

/** Returns the greatest number of methods of each kind that one of `contactIds` has. */
export async function getMaxMethodCounts(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<Record<MethodKind, number>> {
  const maxCounts = { phone: 0, email: 0, url: 0, address: 0 };
  for (let index = 0; index < contactIds.length; index += BATCH_SIZE) {
    // Each row lists the kinds of one contact's methods. Grouping by contact and kind would sort every method.
    const rows = await sql.query<{ kinds: string | null }>(
      `SELECT DISTINCT (
         SELECT group_concat(r.payload ->> 'kind') FROM records r INDEXED BY records_by_contact
         WHERE r.contact_id = ids.value AND r.type = 'contact_method') AS kinds
       FROM json_each(?) ids`,
      [JSON.stringify(contactIds.slice(index, index + BATCH_SIZE).sort())],
    );
    for (const { kinds } of rows) {
      const counts = countBy(kinds?.split(','));
      for (const kind of METHOD_KINDS) {
        maxCounts[kind] = Math.max(maxCounts[kind], counts[kind] ?? 0);
      }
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
