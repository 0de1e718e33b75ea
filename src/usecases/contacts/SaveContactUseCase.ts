import type { SqlExecutor } from '../../database/Database';
import type { RecordTransaction } from '../../database/RecordTransaction';
import { getPayload } from '../../database/recordQueries';
import {
  ContactEdit,
  hasChanges,
  normalizeDraft,
} from '../../domain/contactEdit';
import {
  createEditWrites,
  findOverwrittenRecords,
} from '../../domain/contactEditWrites';
import {
  ContactErrors,
  validateContactEdit,
} from '../../domain/contactValidation';
import type { CustomField } from '../../domain/customField';
import { UserError } from '../../domain/errors';
import type { Locale } from '../../domain/locale';
import type { RecordKey, RecordWrite } from '../../domain/record';
import {
  createContactWrites,
  createMethodWrite,
} from '../../domain/recordWrites';
import { extractPlainText } from '../../formats/notes/plainText';
import { getContact } from '../../repositories/ContactRepository';
import { removeStoredEdit } from '../../repositories/DraftRepository';
import { getCustomFields } from '../../repositories/ListRepository';
import { getLiveEnvelopes } from '../../repositories/sync/EnvelopeRepository';
import type { Services } from '../../services/Services';
import { requireListCapacity } from './AddContactsUseCase';

/** Returns the errors that keep `edit` from being saved. */
export function getContactErrors(
  edit: ContactEdit,
  customFields: CustomField[],
  locale: Locale,
): ContactErrors {
  const notesText = extractPlainText(edit.draft.notesRich);
  return validateContactEdit(edit, notesText, customFields, locale);
}

async function requireValidEdit(
  sql: SqlExecutor,
  edit: ContactEdit,
  locale: Locale,
): Promise<void> {
  const list = await getPayload(sql, 'contact_list', edit.listId);
  if (list?.deletedAt !== null) {
    throw new UserError(
      'This list was deleted on another device. Restore the list, then save again.',
    );
  }
  const customFields = await getCustomFields(sql, edit.listId);
  const [message] = Object.values(getContactErrors(edit, customFields, locale));
  if (message !== undefined) {
    throw new UserError(message);
  }
}

/** Returns all records of a contact that is new, or that was purged while the editor was open. */
function createFullWrites(
  services: Services,
  { listId, original, draft }: ContactEdit,
  id: string,
): RecordWrite[] {
  const { methods, ...content } = normalizeDraft(draft);
  const createdAt = original?.createdAt ?? services.adapters.clock.now();
  return [
    ...createContactWrites(
      { id, listId, createdAt, content: { ...content, methods: [] } },
      services.createId,
    ),
    // Methods keep their ids, so those that a purge has not reached yet are not doubled.
    ...methods.map((method, order) =>
      createMethodWrite(method.id, id, method, order),
    ),
  ];
}

/** Keeps the stored versions of `keys` as conflicts. The server sees no conflict, because the save descends from them. */
async function keepAsConflicts(
  services: Services,
  transaction: RecordTransaction,
  keys: RecordKey[],
): Promise<void> {
  const envelopes = await getLiveEnvelopes(transaction, keys);
  await transaction.write(
    envelopes.map(({ type, id, ...version }) => ({
      type: 'conflict',
      id: services.createId(),
      payload: { recordType: type, recordId: id, ...version },
    })),
  );
}

/**
 * Validates `edit`, applies it to the stored contact, removes its stored draft and returns the contact's id.
 * An edit brings back a contact that was deleted or purged meanwhile. Build one with `createContactEdit`.
 */
export async function saveContact(
  services: Services,
  edit: ContactEdit,
): Promise<string> {
  const { listId, original, draft } = edit;
  const contactId = original?.id ?? services.createId();
  await services.records.runTransaction(async transaction => {
    await requireValidEdit(transaction, edit, services.adapters.locale);
    await removeStoredEdit(transaction, edit);
    if (original && !hasChanges(edit)) {
      return;
    }
    const current = original && (await getContact(transaction, contactId));
    if (current?.deletedAt !== null) {
      await requireListCapacity(transaction, listId, 1);
    }
    if (!current) {
      await transaction.write(createFullWrites(services, edit, contactId));
    }
    if (original) {
      const stored = current ?? original;
      const keys = findOverwrittenRecords(original, draft, stored);
      if (keys.length > 0) {
        await keepAsConflicts(services, transaction, keys);
      }
      await transaction.write(createEditWrites(original, draft, stored));
    }
  });
  return contactId;
}
