import type { SqlExecutor } from '../database/Database';
import type { Contact } from '../domain/contact';
import { getConflictIds } from './ConflictRepository';
import { getContact } from './ContactRepository';

export interface CardData {
  /** Null when the contact does not exist. */
  contact: Contact | null;
  /** The number of overwritten edits of the contact and its methods. */
  conflictCount: number;
}

export async function getCardData(
  sql: SqlExecutor,
  contactId: string,
): Promise<CardData> {
  const contact = await getContact(sql, contactId);
  const conflictIds = await getConflictIds(sql, contactId);
  return { contact, conflictCount: conflictIds.length };
}
