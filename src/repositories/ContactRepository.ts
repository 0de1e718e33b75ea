import { getContactsWithMethods } from '../database/contactQueries';
import { queryJsonElements, SqlExecutor } from '../database/Database';
import type { Contact } from '../domain/contact';

/** Returns the contacts that exist among `contactIds`, deleted ones included, in that order. */
export async function getContacts(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<Contact[]> {
  // The contacts were parsed for this call, so they are extended in place.
  const contacts = (await getContactsWithMethods(sql, contactIds)) as Map<
    string,
    Contact
  >;
  contacts.forEach(contact => {
    contact.marked = false;
    contact.groupIds = [];
  });
  // A mark has no group id. A membership of a deleted group is hidden.
  const links = await queryJsonElements<[string, string | null]>(
    sql,
    'json_array(r.contact_id, r.group_id)',
    `json_each(?) ids CROSS JOIN records r INDEXED BY records_by_contact
       ON r.contact_id = ids.value AND r.type IN ('contact_mark', 'group_membership')
     WHERE r.group_id IS NULL
       OR EXISTS (SELECT 1 FROM records g WHERE g.type = 'group' AND g.id = r.group_id AND g.live = 1)`,
    [JSON.stringify(contactIds)],
  );
  for (const [contactId, groupId] of links) {
    const contact = contacts.get(contactId);
    if (contact && groupId === null) {
      contact.marked = true;
    } else if (contact && groupId !== null) {
      contact.groupIds.push(groupId);
    }
  }
  return contactIds.flatMap(id => contacts.get(id) ?? []);
}

export async function getContact(
  sql: SqlExecutor,
  contactId: string,
): Promise<Contact | null> {
  const [contact] = await getContacts(sql, [contactId]);
  return contact ?? null;
}

/** Returns the ids of all contacts of the list, deleted ones included, in ascending order. */
export async function getAllContactIds(
  sql: SqlExecutor,
  listId: string,
): Promise<string[]> {
  const ids = await queryJsonElements<string>(
    sql,
    'json_quote(contact_id)',
    'contact_keys WHERE list_id = ?',
    [listId],
  );
  return ids.sort();
}

/** Returns the number of contacts of the list that are not deleted. */
export async function countContacts(
  sql: SqlExecutor,
  listId: string,
): Promise<number> {
  const [{ contactCount }] = await sql.query<{ contactCount: number }>(
    'SELECT count(*) AS contactCount FROM contact_keys WHERE list_id = ? AND deleted_at IS NULL',
    [listId],
  );
  return contactCount;
}
