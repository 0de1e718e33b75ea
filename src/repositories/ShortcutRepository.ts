import chunk from 'lodash/chunk';
import { queryJsonElements, type SqlExecutor } from '../database/Database';
import { flattenRecord, getAllRecords } from '../database/recordQueries';
import { formatDisplayName } from '../domain/contact';
import type { ShortcutContact } from '../platform/SystemShortcuts';

const PAGE_SIZE = 1000;

/** The index in the requested ids, then the given name, middle name, family name and company. */
type NameRow = [number, string, string, string, string];

async function getNamePage(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<ShortcutContact[]> {
  const rows = await queryJsonElements<NameRow>(
    sql,
    `json_array(ids.key, r.payload ->> 'givenName', r.payload ->> 'middleName',
       r.payload ->> 'familyName', r.payload ->> 'company')`,
    "json_each(?) ids CROSS JOIN records r ON r.type = 'contact' AND r.id = ids.value AND r.live = 1",
    [JSON.stringify(contactIds)],
  );
  return rows
    .sort((first, second) => first[0] - second[0])
    .map(([index, givenName, middleName, familyName, company]) => {
      const nameParts = { givenName, middleName, familyName, company };
      const name = formatDisplayName(nameParts);
      return {
        id: contactIds[index],
        name,
        subtitle: company === name ? '' : company,
      };
    });
}

/**
 * Returns the `maxCount` most recently edited contacts of all lists, newest first. It reads in pages,
 * so that with a `Database` as `sql` other queries run in between.
 */
export async function getShortcutContacts(
  sql: SqlExecutor,
  maxCount: number,
): Promise<ShortcutContact[]> {
  const listIds = (await getAllRecords(sql, 'contact_list'))
    .map(flattenRecord)
    .filter(list => list.deletedAt === null)
    .map(list => list.id);
  const [{ idsJson }] = await sql.query<{ idsJson: string }>(
    `SELECT json_group_array(contact_id) AS idsJson FROM (
       SELECT contact_id FROM contact_keys
       WHERE deleted_at IS NULL AND list_id IN (SELECT value FROM json_each(?))
       ORDER BY updated_at DESC LIMIT ?)`,
    [JSON.stringify(listIds), maxCount],
  );
  const contacts: ShortcutContact[] = [];
  for (const contactIds of chunk<string>(JSON.parse(idsJson), PAGE_SIZE)) {
    contacts.push(...(await getNamePage(sql, contactIds)));
  }
  return contacts;
}
