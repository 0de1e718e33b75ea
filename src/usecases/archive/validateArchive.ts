import { LIMITS } from '../../domain/limits';
import { reportProgress, TaskControl } from '../../domain/progress';
import {
  ArchivedContact,
  checkRecordSize,
  createContactRecords,
  parseArchivedContact,
  parseDefinition,
} from '../../formats/archive/archivedRecords';
import { ArchiveError } from '../../formats/archive/archiveErrors';
import type { Manifest } from '../../formats/archive/manifest';
import { extractPlainText } from '../../formats/notes/plainText';
import type { ArchiveFile } from './ArchiveFile';

export interface ArchiveCounts {
  /** Without the contacts in Recently deleted. */
  contactCount: number;
  deletedContactCount: number;
  fieldCount: number;
  groupCount: number;
  savedSearchCount: number;
  photoCount: number;
  /** Photos that a contact names but that had not been downloaded when the archive was exported. */
  missingPhotoCount: number;
}

export interface ArchiveContents {
  counts: ArchiveCounts;
  /** The photos that are in the archive. */
  photoRefs: string[];
}

function addUniqueId(ids: Set<string>, id: string): void {
  if (ids.has(id)) {
    throw new ArchiveError('damaged', `id ${id} occurs twice`);
  }
  ids.add(id);
}

function checkContactSize(contact: ArchivedContact): void {
  if (extractPlainText(contact.notesRich).length > LIMITS.notesLength) {
    throw new ArchiveError('oversizedEntry', `notes of ${contact.id}`);
  }
  createContactRecords(contact).forEach(checkRecordSize);
}

async function validateDefinitions(
  archive: ArchiveFile,
  pageCount: number,
  control: TaskControl,
) {
  const ids = new Set<string>();
  const counts = { fieldCount: 0, groupCount: 0, savedSearchCount: 0 };
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    reportProgress(control, 0, 1);
    const { elements } = await archive.readPage('definitions', pageNumber);
    for (const record of elements.map(parseDefinition)) {
      addUniqueId(ids, record.id);
      checkRecordSize(record);
      counts.fieldCount += Number(record.type === 'custom_field');
      counts.groupCount += Number(record.type === 'group');
      counts.savedSearchCount += Number(record.type === 'saved_search');
    }
    if (counts.fieldCount > LIMITS.fieldsPerList) {
      throw new ArchiveError('tooManyFields', `${counts.fieldCount} fields`);
    }
  }
  return counts;
}

async function validateContacts(
  archive: ArchiveFile,
  pageCount: number,
  control: TaskControl,
) {
  const ids = new Set<string>();
  const photoRefs = { included: new Set<string>(), missing: new Set<string>() };
  let contactCount = 0;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    reportProgress(control, pageNumber - 1, pageCount);
    const { elements, size } = await archive.readPage('contacts', pageNumber);
    for (const contact of elements.map(parseArchivedContact)) {
      const { id, photoRef, deletedAt, notesRich } = contact;
      addUniqueId(ids, id);
      // The cheap bounds spare an ordinary contact the exact measurements.
      if (
        size * 2 > LIMITS.recordBytes ||
        notesRich.length > LIMITS.notesLength
      ) {
        checkContactSize(contact);
      }
      contactCount += Number(deletedAt === null);
      if (photoRef !== null) {
        const state = archive.hasPhoto(photoRef) ? 'included' : 'missing';
        photoRefs[state].add(photoRef);
      }
    }
    if (contactCount > LIMITS.contactsPerList) {
      throw new ArchiveError('tooManyContacts', `${contactCount} contacts`);
    }
  }
  return { contactCount, totalCount: ids.size, photoRefs };
}

/** Checks every page against its CRC, its schema and the limits, and writes nothing. */
export async function validateArchive(
  archive: ArchiveFile,
  manifest: Manifest,
  control: TaskControl,
): Promise<ArchiveContents> {
  const definitionCounts = await validateDefinitions(
    archive,
    manifest.definitionPageCount,
    control,
  );
  const { contactCount, totalCount, photoRefs } = await validateContacts(
    archive,
    manifest.contactPageCount,
    control,
  );
  const photoCount = photoRefs.included.size;
  if (photoCount < manifest.photoCount) {
    throw new ArchiveError(
      'damaged',
      `${photoCount} of ${manifest.photoCount} photos are present`,
    );
  }
  return {
    counts: {
      ...definitionCounts,
      contactCount,
      deletedContactCount: totalCount - contactCount,
      photoCount,
      missingPhotoCount: photoRefs.missing.size,
    },
    photoRefs: [...photoRefs.included],
  };
}
