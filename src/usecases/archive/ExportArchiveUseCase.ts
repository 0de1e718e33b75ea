import { fromBase64 } from '@exodus/bytes/base64.js';
import { getPayload } from '../../database/recordQueries';
import { UserError } from '../../domain/errors';
import type { TaskControl } from '../../domain/progress';
import { createArchivedContact } from '../../formats/archive/archivedRecords';
import { ArchiveWriter } from '../../formats/archive/ArchiveWriter';
import { getAllContactIds } from '../../repositories/ContactRepository';
import { getDefinitionRecords } from '../../repositories/ListContentRepository';
import type { Services } from '../../services/Services';
import {
  createDatedName,
  createExportFile,
  ExportCounts,
  ExportResult,
} from '../export/exportFiles';
import { readContactPages } from '../export/readContactPages';

/** Returns false, and adds nothing, for a photo that is absent or corrupt: import would refuse a corrupt one. */
async function addPhoto(
  { adapters, photos }: Services,
  archive: ArchiveWriter,
  photoRef: string,
): Promise<boolean> {
  const isIntact =
    (await photos.hasPhoto(photoRef)) &&
    (await adapters.files.hashFile(photos.getPath(photoRef))) === photoRef;
  if (isIntact) {
    const jpeg = fromBase64(await photos.readPhoto(photoRef));
    await archive.addPhoto(photoRef, jpeg);
  }
  return isIntact;
}

async function addContacts(
  services: Services,
  archive: ArchiveWriter,
  listId: string,
  control: TaskControl,
): Promise<ExportCounts> {
  const counts = { contactCount: 0, missingPhotoCount: 0 };
  const seenPhotoRefs = new Set<string>();
  const contactIds = await getAllContactIds(services.database, listId);
  await readContactPages(services, contactIds, control, async contacts => {
    await archive.addElements('contacts', contacts.map(createArchivedContact));
    for (const { photoRef, deletedAt } of contacts) {
      counts.contactCount += Number(deletedAt === null);
      if (photoRef !== null && !seenPhotoRefs.has(photoRef)) {
        seenPhotoRefs.add(photoRef);
        if (!(await addPhoto(services, archive, photoRef))) {
          counts.missingPhotoCount += 1;
        }
      }
    }
  });
  return counts;
}

/** Writes the whole list, whatever the current view, as an archive. */
export async function exportArchive(
  services: Services,
  listId: string,
  control: TaskControl = {},
): Promise<ExportResult> {
  const { adapters, database } = services;
  const list = await getPayload(database, 'contact_list', listId);
  if (list === null) {
    throw new UserError('This list no longer exists.');
  }
  const baseName = createDatedName(services, list.name);
  return createExportFile(services, 'archive', baseName, async writer => {
    const archive = new ArchiveWriter(bytes => writer.writeBytes(bytes), {
      appVersion: adapters.configuration.appVersion,
      exportedAt: adapters.clock.now(),
      list: { name: list.name, sortLevels: list.sortLevels },
    });
    const counts = await addContacts(services, archive, listId, control);
    // Read last, so that a field or group that a sync adds meanwhile is there for the contacts that use it.
    await archive.addElements(
      'definitions',
      await database.read(sql => getDefinitionRecords(sql, listId)),
    );
    await archive.finish();
    return counts;
  });
}
