import type { RecordTransaction } from '../../database/RecordTransaction';
import { countDaysLeft } from '../../domain/limits';
import {
  createPhaseControl,
  reportProgress,
  TaskControl,
} from '../../domain/progress';
import { ListChildRecord, RecordRemapper } from '../../domain/RecordRemapper';
import {
  ArchivedContact,
  createContactRecords,
  parseDefinition,
} from '../../formats/archive/archivedRecords';
import { ArchiveError } from '../../formats/archive/archiveErrors';
import type { Manifest } from '../../formats/archive/manifest';
import type { Services } from '../../services/Services';
import { buildStagedList } from '../lists/buildStagedList';
import { createUniqueListName } from '../lists/createUniqueListName';
import { ArchiveFile, openArchiveFile } from './ArchiveFile';
import { ArchiveCounts, validateArchive } from './validateArchive';

export interface ArchiveImportResult extends ArchiveCounts {
  listId: string;
  listName: string;
}

/** A deleted contact with fewer days left than this starts its retention period again. */
const MIN_DAYS_LEFT = 7;
/** The share of the progress that validation takes. */
const VALIDATION_SHARE = 0.15;
/** About 1,500 contacts. Each commit rewrites most of the name index and waits for the disk. */
const TRANSACTION_BYTES = 2_400_000;

/** Stores the photos, and appends each that the device did not have to `addedRefs`. */
async function storePhotos(
  { photos }: Services,
  archive: ArchiveFile,
  photoRefs: string[],
  addedRefs: string[],
  control: TaskControl,
): Promise<void> {
  for (const [index, photoRef] of photoRefs.entries()) {
    reportProgress(control, index, photoRefs.length);
    const base64 = await archive.readPhoto(photoRef);
    if (!(await photos.hasPhoto(photoRef))) {
      addedRefs.push(photoRef);
    }
    if (!(await photos.addVerifiedPhoto(photoRef, base64))) {
      throw new ArchiveError('damaged', `photo ${photoRef} fails its SHA-256`);
    }
  }
}

function renewRetention(
  contact: ArchivedContact,
  now: number,
): ArchivedContact {
  return contact.deletedAt !== null &&
    countDaysLeft(contact.deletedAt, now) < MIN_DAYS_LEFT
    ? { ...contact, deletedAt: now }
    : contact;
}

async function writePages(
  { adapters, records }: Services,
  archive: ArchiveFile,
  { definitionPageCount, contactPageCount }: Manifest,
  remapper: RecordRemapper,
  control: TaskControl,
): Promise<void> {
  const now = adapters.clock.now();
  const remapRecord = (record: ListChildRecord) => remapper.remapRecord(record);

  for (let number = 1; number <= definitionPageCount; number += 1) {
    const { elements } = await archive.readPage('definitions', number);
    await records.write(elements.map(parseDefinition).map(remapRecord));
  }
  let readPageCount = 0;
  const insertPages = async (transaction: RecordTransaction) => {
    let byteCount = 0;
    while (readPageCount < contactPageCount && byteCount < TRANSACTION_BYTES) {
      reportProgress(control, readPageCount, contactPageCount);
      readPageCount += 1;
      const page = await archive.readPage('contacts', readPageCount);
      byteCount += page.size;
      // `validateArchive` has checked this page and that no id occurs twice. Its CRC shows that it is unchanged.
      const writes = (page.elements as ArchivedContact[])
        .flatMap(contact => createContactRecords(renewRetention(contact, now)))
        .map(remapRecord);
      await transaction.insert(writes);
    }
  };
  while (readPageCount < contactPageCount) {
    await records.runTransaction(insertPages);
  }
}

/**
 * Makes a new list of the archive at `path`, with new ids. The whole archive is checked before the first
 * record is written. After a refusal, a failure or a cancellation there is no new list and no new photo.
 */
export async function importArchive(
  services: Services,
  path: string,
  control: TaskControl = {},
): Promise<ArchiveImportResult> {
  const { adapters, createId, photos } = services;
  const archive = await openArchiveFile(adapters.files, path);
  const manifest = await archive.readManifest();
  const { counts, photoRefs } = await validateArchive(
    archive,
    manifest,
    createPhaseControl(control, 0, VALIDATION_SHARE),
  );
  const remapper = new RecordRemapper(createId(), createId);
  const list = remapper.remapList({
    name: await createUniqueListName(services.database, manifest.list.name),
    sortLevels: manifest.list.sortLevels,
    createdAt: adapters.clock.now(),
    deletedAt: null,
  });

  const photoShare =
    photoRefs.length / (photoRefs.length + counts.contactCount + 1);
  const photosEnd = VALIDATION_SHARE + (1 - VALIDATION_SHARE) * photoShare;
  const photosControl = createPhaseControl(
    control,
    VALIDATION_SHARE,
    photosEnd,
  );
  const pagesControl = createPhaseControl(control, photosEnd, 1);
  const addedRefs: string[] = [];
  try {
    await storePhotos(services, archive, photoRefs, addedRefs, photosControl);
    await buildStagedList(services, remapper.listId, list, () =>
      writePages(services, archive, manifest, remapper, pagesControl),
    );
  } catch (error) {
    for (const photoRef of addedRefs) {
      await photos.removePhoto(photoRef);
    }
    throw error;
  }
  return { ...counts, listId: remapper.listId, listName: list.name };
}
