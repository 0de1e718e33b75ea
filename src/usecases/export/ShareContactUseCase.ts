import { formatDisplayName } from '../../domain/contact';
import { UserError } from '../../domain/errors';
import { createSafeFileName } from '../../domain/fileName';
import { getContact } from '../../repositories/ContactRepository';
import { getListSchema } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';
import { createExportFile, shareExportFile } from './exportFiles';
import { writeVcards } from './ExportVcardUseCase';

/** Hands the contact's vCard to the share sheet. Returns false when the user closes it without sharing. */
export async function shareContactAsVcard(
  services: Services,
  contactId: string,
): Promise<boolean> {
  const { database } = services;
  const contact = await getContact(database, contactId);
  const schema = contact && (await getListSchema(database, contact.listId));
  if (!contact || !schema) {
    throw new UserError('This contact no longer exists.');
  }
  const source = { schema, contactIds: [contactId] };
  const baseName = createSafeFileName(formatDisplayName(contact));
  // The field definitions stay out: the recipient of one card should not see the list's other choices.
  const { file } = await createExportFile(services, 'vcard', baseName, writer =>
    writeVcards(services, writer, source, false, {}),
  );
  return shareExportFile(services, file);
}
