import {
  createMergeWrites,
  DEFAULT_MERGE_CHOICES,
  joinNotes,
} from '../../domain/duplicates/mergeWrites';
import { UserError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { RecordChange } from '../../domain/record';
import { getContacts } from '../../repositories/ContactRepository';
import { getCustomFields } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';

/** Merges two contacts into the one with the smaller id, and moves the other to Recently deleted. */
export function mergeContacts(
  services: Services,
  contactIds: [string, string],
  choices = DEFAULT_MERGE_CHOICES,
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    const contacts = await getContacts(
      transaction,
      [...new Set(contactIds)].sort(),
    );
    const [first, second] = contacts.filter(
      contact => contact.deletedAt === null,
    );
    if (!second) {
      throw new UserError('One of these contacts has been deleted.');
    }
    if (
      joinNotes(first.notesRich, second.notesRich).length > LIMITS.notesLength
    ) {
      throw new UserError(
        `Together the notes are over the limit of ${LIMITS.notesLength.toLocaleString(
          'en-US',
        )} characters. Shorten one first.`,
      );
    }
    await transaction.write(
      createMergeWrites({
        contacts: [first, second],
        customFields: await getCustomFields(transaction, first.listId),
        choices,
        mergedAt: services.adapters.clock.now(),
      }),
    );
  });
}
