import sortBy from 'lodash/sortBy';
import type { Contact } from '../../src/domain/contact';
import type { ListSchema } from '../../src/domain/list';
import {
  getAllContactIds,
  getContacts,
} from '../../src/repositories/ContactRepository';
import { getDefinitionRecords } from '../../src/repositories/ListContentRepository';
import { describeContact } from './describeImport';
import type { TestList } from './TestList';

/** Returns what vCard and CSV keep of `contact`, without ids. Methods are ordered by kind, as on the card. */
export function describeContent(contact: Contact, schema: ListSchema) {
  const description = describeContact(contact, schema);
  return {
    ...description,
    methods: sortBy(description.methods, 'kind'),
    notesRich: contact.notesRich,
  };
}

/** Returns all that an archive keeps of `list`, with each id replaced by a name, so that two lists compare. */
export async function describeList(list: TestList) {
  const { database, photos } = list.services;
  const schema = await list.getSchema();
  const contactIds = await getAllContactIds(database, list.listId);
  const contacts = await getContacts(database, contactIds);
  const namesById = new Map([
    [list.listId, 'list'],
    ...schema.customFields.map(({ id, name }) => [id, `field ${name}`]),
    ...schema.groups.map(({ id, name }) => [id, `group ${name}`]),
    ...contacts.map(({ id, givenName }) => [id, `contact ${givenName}`]),
  ] as [string, string][]);
  const formatWithNames = (value: unknown) =>
    JSON.stringify(value).replace(
      /[0-9a-f]{8}-[0-9a-f-]{27}/g,
      id => namesById.get(id) ?? id,
    );
  const definitions = await getDefinitionRecords(database, list.listId);
  return {
    sortLevels: formatWithNames(schema.list.sortLevels),
    definitions: definitions
      .map(({ type, payload }) =>
        formatWithNames([type, Object.entries(payload).sort()]),
      )
      .sort(),
    contacts: await Promise.all(
      contacts.map(async contact => ({
        ...describeContent(contact, schema),
        createdAt: contact.createdAt,
        deletedAt: contact.deletedAt,
        marked: contact.marked,
        systemContactId: contact.systemContactId,
        photo: contact.photoRef && (await photos.readPhoto(contact.photoRef)),
      })),
    ),
  };
}
