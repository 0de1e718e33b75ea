// The elements of an archive's pages. See docs/formats.md.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import uniq from 'lodash/uniq';
import { z } from 'zod';
import {
  Contact,
  ContactPayload,
  contactPayloadSchema,
} from '../../domain/contact';
import { LIMITS } from '../../domain/limits';
import {
  ContactMethod,
  createMethodContent,
  methodContentSchema,
} from '../../domain/method';
import { PAYLOAD_SCHEMAS } from '../../domain/record';
import type { ListChildRecord } from '../../domain/RecordRemapper';
import { ArchiveError } from './archiveErrors';
import { parseArchiveValue } from './manifest';

/** The range of `Date`. */
const timeSchema = z.number().min(0).max(8.64e15);

// An absent key of a method is empty or false, which makes an archive a quarter smaller.
const archivedMethodSchema = methodContentSchema
  .partial()
  .required({ kind: true });
type ArchivedMethod = z.infer<typeof archivedMethodSchema>;

// Compiled, because it checks every contact of an archive.
const archivedContactSchema = z.compile(
  contactPayloadSchema.omit({ listId: true }).extend({
    id: z.string(),
    createdAt: timeSchema,
    deletedAt: timeSchema.nullable(),
    marked: z.boolean(),
    groupIds: z.array(z.string()),
    methods: z.array(archivedMethodSchema),
  }),
);
export type ArchivedContact = z.infer<typeof archivedContactSchema>;

type SharedValues = Omit<ContactPayload, 'listId'>;

const definitionSchemas = {
  custom_field: PAYLOAD_SCHEMAS.custom_field.refine(
    field => field.choices.length <= LIMITS.choicesPerField,
  ),
  group: PAYLOAD_SCHEMAS.group,
  saved_search: PAYLOAD_SCHEMAS.saved_search.refine(
    search => search.conditions.length <= LIMITS.conditionsPerSearch,
  ),
  list_layout: PAYLOAD_SCHEMAS.list_layout,
  dismissed_duplicate: PAYLOAD_SCHEMAS.dismissed_duplicate,
};
type DefinitionType = keyof typeof definitionSchemas;

const definitionSchema = z.object({
  type: z.enum(Object.keys(definitionSchemas) as DefinitionType[]),
  id: z.string(),
  payload: z.unknown(),
});

function createArchivedMethod(method: ContactMethod): ArchivedMethod {
  return {
    kind: method.kind,
    label: method.label || undefined,
    value: method.value || undefined,
    street: method.street || undefined,
    city: method.city || undefined,
    region: method.region || undefined,
    postcode: method.postcode || undefined,
    country: method.country || undefined,
    preferred: method.preferred || undefined,
  };
}

/** Returns the keys that a contact's record and its archived form share, and no others. */
function pickSharedValues(contact: SharedValues): SharedValues {
  return {
    givenName: contact.givenName,
    middleName: contact.middleName,
    familyName: contact.familyName,
    company: contact.company,
    title: contact.title,
    photoRef: contact.photoRef,
    notesRich: contact.notesRich,
    custom: contact.custom,
    createdAt: contact.createdAt,
    deletedAt: contact.deletedAt,
    systemContactId: contact.systemContactId,
  };
}

export function createArchivedContact(contact: Contact): ArchivedContact {
  return {
    id: contact.id,
    ...pickSharedValues(contact),
    marked: contact.marked,
    groupIds: contact.groupIds,
    methods: contact.methods.map(createArchivedMethod),
  };
}

/** Returns the records of `contact`, for a `RecordRemapper`, which supplies the ids that are empty here. */
export function createContactRecords(
  contact: ArchivedContact,
): ListChildRecord[] {
  const contactId = contact.id;
  const records: ListChildRecord[] = [
    {
      type: 'contact',
      id: contactId,
      payload: { listId: '', ...pickSharedValues(contact) },
    },
  ];
  contact.methods.forEach((method, order) => {
    const content = createMethodContent(method.kind, method);
    const payload = Object.assign(content, { contactId, order });
    records.push({ type: 'contact_method', id: '', payload });
  });
  for (const groupId of uniq(contact.groupIds)) {
    const payload = { groupId, contactId };
    records.push({ type: 'group_membership', id: '', payload });
  }
  if (contact.marked) {
    const payload = { listId: '', contactId };
    records.push({ type: 'contact_mark', id: '', payload });
  }
  return records;
}

/** Throws an `ArchiveError` when the payload of `record` exceeds `LIMITS.recordBytes`. */
export function checkRecordSize({ type, id, payload }: ListChildRecord): void {
  const { length } = utf8fromStringLoose(JSON.stringify(payload));
  if (length > LIMITS.recordBytes) {
    throw new ArchiveError('oversizedEntry', `${type} ${id}: ${length} bytes`);
  }
}

export function parseArchivedContact(value: unknown): ArchivedContact {
  return parseArchiveValue(archivedContactSchema, value);
}

export function parseDefinition(value: unknown): ListChildRecord {
  const { type, id, payload } = parseArchiveValue(definitionSchema, value);
  const schema: z.ZodType = definitionSchemas[type];
  return {
    type,
    id,
    payload: parseArchiveValue(schema, payload),
  } as ListChildRecord;
}
