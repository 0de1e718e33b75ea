import type { SqlExecutor } from '../../database/Database';
import type { RecordTransaction } from '../../database/RecordTransaction';
import type { ContactContent } from '../../domain/contact';
import { UserError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { createContactWrites } from '../../domain/recordWrites';
import { countContacts } from '../../repositories/ContactRepository';
import type { Services } from '../../services/Services';

/** Throws a `UserError` when the list has no room for `addedCount` more contacts. */
export async function requireListCapacity(
  sql: SqlExecutor,
  listId: string,
  addedCount: number,
): Promise<void> {
  if (
    (await countContacts(sql, listId)) + addedCount >
    LIMITS.contactsPerList
  ) {
    throw new UserError(
      `A list holds up to ${LIMITS.contactsPerList.toLocaleString(
        'en-US',
      )} contacts. Use another list for the rest.`,
    );
  }
}

/** Writes `contents`, which the caller has validated, as new contacts and returns their ids in order. */
export async function writeNewContacts(
  services: Services,
  transaction: RecordTransaction,
  listId: string,
  contents: ContactContent[],
): Promise<string[]> {
  const createdAt = services.adapters.clock.now();
  const contacts = contents.map(content => ({
    id: services.createId(),
    listId,
    createdAt,
    content,
  }));
  await transaction.insert(
    contacts.flatMap(contact =>
      createContactWrites(contact, services.createId),
    ),
  );
  return contacts.map(contact => contact.id);
}

/** Adds `contents`, which the caller has validated, in one transaction and returns their ids in order. */
export async function addContacts(
  services: Services,
  listId: string,
  contents: ContactContent[],
): Promise<string[]> {
  let contactIds: string[] = [];
  await services.records.runTransaction(async transaction => {
    contactIds = await writeNewContacts(
      services,
      transaction,
      listId,
      contents,
    );
  });
  return contactIds;
}
