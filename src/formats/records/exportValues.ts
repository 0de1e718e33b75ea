// Values that the vCard and CSV writers derive from a contact in the same way.
import type { Contact } from '../../domain/contact';
import type { Group } from '../../domain/list';
import { escapePlainText } from '../notes/plainText';

/** Returns the names of the contact's groups, in the order of `groups`. */
export function getGroupNames(contact: Contact, groups: Group[]): string[] {
  return contact.groupIds.length === 0
    ? []
    : groups
        .filter(group => contact.groupIds.includes(group.id))
        .map(group => group.name);
}

/** Returns whether import needs `notesRich` beside `plainNotes`, its plain text, to restore it. */
export function hasFormatting(notesRich: string, plainNotes: string): boolean {
  // Without a backslash, each asterisk is emphasis. The native `includes` spares two regular expression scans.
  const hasEmphasis = notesRich.includes('*') && !notesRich.includes('\\');
  return hasEmphasis || escapePlainText(plainNotes) !== notesRich;
}
