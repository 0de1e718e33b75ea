// Unsaved edits, kept on this device so that they survive the end of the process.
// The purge of unused photos finds a draft's `photoRef` in `key_values`.
import type { SqlExecutor } from '../database/Database';
import {
  getStoredValue,
  getStoredValues,
  removeStoredValue,
  setStoredValue,
} from '../database/keyValues';
import type { ContactEdit } from '../domain/contactEdit';

const DRAFT_KEY_PREFIX = 'draft:';

/** There is one draft per contact, and one per list for a new contact. */
function getDraftKey(listId: string, contactId: string | undefined): string {
  return `${DRAFT_KEY_PREFIX}${listId}:${contactId ?? 'new'}`;
}

export function getStoredEdit(
  sql: SqlExecutor,
  listId: string,
  contactId: string | undefined,
): Promise<ContactEdit | null> {
  return getStoredValue(sql, getDraftKey(listId, contactId));
}

export async function getStoredEdits(sql: SqlExecutor): Promise<ContactEdit[]> {
  return Object.values(
    await getStoredValues<ContactEdit>(sql, DRAFT_KEY_PREFIX),
  );
}

export function storeEdit(sql: SqlExecutor, edit: ContactEdit): Promise<void> {
  return setStoredValue(sql, getDraftKey(edit.listId, edit.original?.id), edit);
}

export function removeStoredEdit(
  sql: SqlExecutor,
  edit: ContactEdit,
): Promise<void> {
  return removeStoredValue(sql, getDraftKey(edit.listId, edit.original?.id));
}
