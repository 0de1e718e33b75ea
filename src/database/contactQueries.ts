import type { ContactPayload } from '../domain/contact';
import { ContactMethod, resolvePreferredMethods } from '../domain/method';
import type { SqlExecutor } from './Database';
import { getContactRecords, getRecords } from './recordQueries';

export interface ContactWithMethods extends ContactPayload {
  id: string;
  updatedAt: number;
  methods: ContactMethod[];
}

/** Returns the contacts that exist among `contactIds`, deleted ones included, by id. */
export async function getContactsWithMethods(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<Map<string, ContactWithMethods>> {
  // The payloads were parsed for this call, so they are extended in place.
  const contacts = new Map<string, ContactWithMethods>();
  for (const { id, updatedAt, payload } of await getRecords(
    sql,
    'contact',
    contactIds,
  )) {
    contacts.set(id, Object.assign(payload, { id, updatedAt, methods: [] }));
  }
  for (const { id, updatedAt, payload } of await getContactRecords(
    sql,
    'contact_method',
    contactIds,
  )) {
    const contact = contacts.get(payload.contactId);
    if (contact) {
      contact.methods.push(Object.assign(payload, { id, updatedAt }));
      contact.updatedAt = Math.max(contact.updatedAt, updatedAt);
    }
  }
  for (const contact of contacts.values()) {
    contact.methods = resolvePreferredMethods(contact.methods);
  }
  return contacts;
}
