import type { SqlExecutor } from '../../database/Database';
import { UserError } from '../../domain/errors';
import { getContact } from '../../repositories/ContactRepository';
import { getListSummaries } from '../../repositories/ListRepository';
import type { Shortcut } from './parseShortcutLink';

/**
 * Returns the id of the list in which `shortcut` acts: the contact's own list, else `preferredListId`,
 * else the oldest list. Throws a `UserError` when there is none.
 */
export async function findShortcutListId(
  sql: SqlExecutor,
  shortcut: Shortcut,
  preferredListId: string | null,
): Promise<string> {
  const listIds = (await getListSummaries(sql))
    .filter(list => list.deletedAt === null)
    .map(list => list.id);

  if (shortcut.action === 'openContact') {
    const contact = await getContact(sql, shortcut.contactId);
    if (contact?.deletedAt !== null || !listIds.includes(contact.listId)) {
      throw new UserError('That contact was deleted or isn’t on this device.');
    }
    return contact.listId;
  }
  if (listIds.length === 0) {
    throw new UserError('Create a list first. Your contacts live in lists.');
  }
  return listIds.find(id => id === preferredListId) ?? listIds[0];
}
