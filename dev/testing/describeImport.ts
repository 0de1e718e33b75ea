import type { Contact } from '../../src/domain/contact';
import { readCustomValue } from '../../src/domain/customField';
import type { ListSchema } from '../../src/domain/list';
import { extractPlainText } from '../../src/formats/notes/plainText';
import { getContacts } from '../../src/repositories/ContactRepository';
import { getListSchema } from '../../src/repositories/ListRepository';
import type { Services } from '../../src/services/Services';
import {
  ImportSummary,
  PROBLEM_MESSAGES,
  SKIP_MESSAGES,
  UNDECODABLE_MESSAGE,
} from '../../src/usecases/import/ImportSummary';

/** Returns what the user sees of `contact`, without ids and timestamps. */
export function describeContact(contact: Contact, schema: ListSchema) {
  const { givenName, middleName, familyName, company, title, methods } =
    contact;
  const getValues = (kind: string) =>
    methods.filter(method => method.kind === kind).map(method => method.value);
  return {
    givenName,
    middleName,
    familyName,
    company,
    title,
    phones: getValues('phone'),
    emails: getValues('email'),
    urls: getValues('url'),
    hasPhoto: contact.photoRef !== null,
    methods: methods
      .filter(method => method.kind !== 'address')
      .map(({ kind, label, value, preferred }) => ({
        kind,
        label,
        value,
        preferred,
      })),
    addresses: methods
      .filter(method => method.kind === 'address')
      .map(({ label, street, city, region, postcode, country, preferred }) => ({
        label,
        street,
        city,
        region,
        postcode,
        country,
        preferred,
      })),
    groups: schema.groups
      .filter(group => contact.groupIds.includes(group.id))
      .map(group => group.name),
    custom: Object.fromEntries(
      schema.customFields
        .map(
          field =>
            [field.name, readCustomValue(field, contact.custom)] as const,
        )
        .filter(([, value]) => value !== null),
    ),
    notes: extractPlainText(contact.notesRich),
  };
}

export type ImportDescription = Awaited<ReturnType<typeof describeImport>>;

/** Reads the result of an import back from the database. Contacts are in file order, and `index` starts at 0. */
export async function describeImport(
  { database }: Services,
  summary: ImportSummary,
) {
  if (summary.stopError) {
    throw summary.stopError;
  }
  const schema =
    summary.listId === null
      ? null
      : await getListSchema(database, summary.listId);
  const contacts = await getContacts(database, summary.receipt.contactIds);
  return {
    contacts: schema
      ? contacts.map(contact => describeContact(contact, schema))
      : [],
    skipped: summary.skippedRecords.map(({ index, reason }) => ({
      index,
      reason: SKIP_MESSAGES[reason],
    })),
    warnings: [
      ...(summary.hasUndecodableText ? [UNDECODABLE_MESSAGE] : []),
      ...summary.reportedValues.map(
        ({ name, label, text, problem }) =>
          `${name}, ${label}: ${PROBLEM_MESSAGES[problem]}.${
            text && ` Kept in the notes: ${text}`
          }`,
      ),
    ],
    fields: (schema?.customFields ?? []).map(({ name, type, choices }) => ({
      name,
      type,
      choices,
    })),
  };
}
