import chunk from 'lodash/chunk';
import type { SqlExecutor } from '../../database/Database';
import type { Contact, ContactContent } from '../../domain/contact';
import { reportProgress, TaskControl } from '../../domain/progress';
import { extractPlainText } from '../../formats/notes/plainText';
import {
  getAllContactIds,
  getContacts,
} from '../../repositories/ContactRepository';
import { getFullSystemId } from './partialContacts';

const BATCH_SIZE = 250;

/** Returns a text that is equal for contacts with equal names, methods, notes and custom values. */
function createFingerprint(contact: ContactContent): string {
  return JSON.stringify([
    contact.givenName,
    contact.middleName,
    contact.familyName,
    contact.company,
    contact.title,
    extractPlainText(contact.notesRich).trim(),
    Object.entries(contact.custom)
      .filter(([, value]) => value !== null)
      .sort(),
    contact.methods
      .map(({ kind, label, value, street, city, region, postcode, country }) =>
        [kind, label, value, street, city, region, postcode, country].join(
          '\t',
        ),
      )
      .sort(),
  ]);
}

/** The contacts that a list had before an import, without the deleted ones. */
export class ExistingContacts {
  count = 0;
  private readonly systemContactIds = new Set<string>();
  /** The ids of the contacts from the restricted picker, by full system id. */
  private readonly partialContactIds = new Map<string, string>();
  private readonly byFingerprint = new Map<
    string,
    Pick<Contact, 'groupIds' | 'photoRef'>[]
  >();

  static async load(
    sql: SqlExecutor,
    listId: string,
    signal: TaskControl['signal'],
  ): Promise<ExistingContacts> {
    const existingContacts = new ExistingContacts();
    for (const ids of chunk(await getAllContactIds(sql, listId), BATCH_SIZE)) {
      reportProgress({ signal }, 0, 1);
      for (const contact of await getContacts(sql, ids)) {
        if (contact.deletedAt === null) {
          existingContacts.addContact(contact);
        }
      }
    }
    return existingContacts;
  }

  hasSystemContact(systemContactId: string | null): boolean {
    return (
      systemContactId !== null &&
      this.systemContactIds.has(getFullSystemId(systemContactId))
    );
  }

  /** Returns the id of the contact that the restricted picker added for this person, if any. */
  findPartialContactId(systemContactId: string | null): string | undefined {
    return systemContactId === null
      ? undefined
      : this.partialContactIds.get(getFullSystemId(systemContactId));
  }

  /** Returns whether skipping `content` loses nothing: an equal contact has all of its groups, and a photo if it has one. */
  hasIdenticalContact(content: ContactContent, hasPhoto: boolean): boolean {
    const matches =
      this.byFingerprint.size > 0
        ? this.byFingerprint.get(createFingerprint(content))
        : undefined;
    return (matches ?? []).some(
      ({ groupIds, photoRef }) =>
        (!hasPhoto || photoRef !== null) &&
        content.groupIds.every(id => groupIds.includes(id)),
    );
  }

  private addContact(contact: Contact): void {
    const fingerprint = createFingerprint(contact);
    const matches = this.byFingerprint.get(fingerprint) ?? [];
    matches.push({ groupIds: contact.groupIds, photoRef: contact.photoRef });
    this.byFingerprint.set(fingerprint, matches);
    this.count += 1;
    if (contact.systemContactId !== null) {
      const fullSystemId = getFullSystemId(contact.systemContactId);
      this.systemContactIds.add(fullSystemId);
      if (fullSystemId !== contact.systemContactId) {
        this.partialContactIds.set(fullSystemId, contact.id);
      }
    }
  }
}
