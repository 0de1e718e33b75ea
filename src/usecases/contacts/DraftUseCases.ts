import { ContactEdit, createContactEdit } from '../../domain/contactEdit';
import { getContact } from '../../repositories/ContactRepository';
import {
  getStoredEdit,
  removeStoredEdit,
  storeEdit,
} from '../../repositories/DraftRepository';
import { getGroups } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';

export interface EditTarget {
  listId: string;
  /** Undefined for a new contact. */
  contactId?: string;
  /** The group that is showing, which a new contact joins. */
  groupId: string | null;
}

export interface OpenedEdit {
  edit: ContactEdit;
  /** True when `edit` is a stored draft from an earlier session. */
  isRestored: boolean;
}

/** Returns the stored draft of `target`, else a fresh edit. Returns null when the contact is gone. */
export function openEdit(
  { database }: Services,
  { listId, contactId, groupId }: EditTarget,
): Promise<OpenedEdit | null> {
  return database.read(async sql => {
    const storedEdit = await getStoredEdit(sql, listId, contactId);
    if (storedEdit) {
      return { edit: storedEdit, isRestored: true };
    }
    if (contactId === undefined) {
      const groupIds = (await getGroups(sql, listId))
        .map(group => group.id)
        .filter(id => id === groupId);
      const edit = createContactEdit(listId, null, { groupIds });
      return { edit, isRestored: false };
    }
    const contact = await getContact(sql, contactId);
    return (
      contact && { edit: createContactEdit(listId, contact), isRestored: false }
    );
  });
}

/** Stores `edit` as the draft of its contact, or removes that draft unless `isKept`. */
export function storeDraft(
  { database }: Services,
  edit: ContactEdit,
  isKept: boolean,
): Promise<void> {
  return isKept ? storeEdit(database, edit) : removeStoredEdit(database, edit);
}
