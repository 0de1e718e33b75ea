// Before Android 17 the picker returns a name and one phone number. A later import completes such a contact.
import type { Contact, ContactContent } from '../../domain/contact';
import { isSameMethod } from '../../domain/duplicates/mergeMethods';
import { joinNotes } from '../../domain/duplicates/mergeWrites';
import type { RecordWrite } from '../../domain/record';
import { createMethodWrite } from '../../domain/recordWrites';
import { joinParts } from '../../domain/text';

/** Ends the `systemContactId` of a contact that the restricted picker returned. */
export const PARTIAL_SUFFIX = ':partial';

/** Returns `systemContactId` without `PARTIAL_SUFFIX`. */
export function getFullSystemId(systemContactId: string): string {
  return systemContactId.endsWith(PARTIAL_SUFFIX)
    ? systemContactId.slice(0, -PARTIAL_SUFFIX.length)
    : systemContactId;
}

function joinNameParts(content: ContactContent): string {
  const { givenName, middleName, familyName } = content;
  return joinParts([givenName, middleName, familyName], ' ');
}

/** Returns the writes that add to `contact` what only `content` has. A value that the user entered stays. */
export function createCompletionWrites(
  contact: Contact,
  content: ContactContent,
  createId: () => string,
): RecordWrite[] {
  // The picker's name was split at its last word, and `content` has the real parts.
  const isSameName =
    joinNameParts(contact) === (joinNameParts(content) || content.company);
  const { givenName, middleName, familyName } = isSameName ? content : contact;
  const patch = {
    givenName,
    middleName,
    familyName,
    company: contact.company || content.company,
    title: contact.title || content.title,
    photoRef: contact.photoRef ?? content.photoRef,
    notesRich: joinNotes(contact.notesRich, content.notesRich),
    custom: { ...content.custom, ...contact.custom },
    systemContactId: content.systemContactId,
  };
  const { id, methods } = contact;
  const firstOrder = Math.max(-1, ...methods.map(({ order }) => order)) + 1;
  const methodWrites = content.methods
    .filter(method => !methods.some(other => isSameMethod(other, method)))
    .map((method, index) => {
      const hasKind = methods.some(({ kind }) => kind === method.kind);
      const preferred = method.preferred && !hasKind;
      return createMethodWrite(
        createId(),
        id,
        { ...method, preferred },
        firstOrder + index,
      );
    });
  return [{ type: 'contact', id, patch }, ...methodWrites];
}
