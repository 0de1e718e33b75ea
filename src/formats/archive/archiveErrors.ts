import { UserError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';

export const ARCHIVE_SIZE_LIMIT_TEXT = `${
  LIMITS.unpackedArchiveBytes / 1024 ** 3
} GB`;

const MESSAGES = {
  damaged:
    'This archive is damaged or incomplete, so nothing was imported. Copy it to this device again, or export a new one.',
  newerVersion:
    'This archive was made by a newer version of Kithbook. Update the app, then import it again.',
  unsafePath:
    'This archive holds a file that points outside the archive, so nothing was imported. Export a new one from Kithbook.',
  oversized: `This archive is too large: the limit is ${ARCHIVE_SIZE_LIMIT_TEXT} unpacked. Nothing was imported.`,
  oversizedEntry:
    'This archive holds a file or a contact that is larger than Kithbook allows, so nothing was imported. Export a new one from Kithbook.',
  tooManyContacts: `This archive has too many contacts: a list holds up to ${LIMITS.contactsPerList.toLocaleString(
    'en-US',
  )}. Nothing was imported.`,
  tooManyFields: `This archive has too many custom fields: a list holds up to ${LIMITS.fieldsPerList}. Nothing was imported.`,
  encrypted:
    'This zip file is protected by a password. Choose the archive that Kithbook made, or zip it again without a password.',
  unknownCompression:
    'This zip file is compressed in a way that Kithbook can’t read. Choose the archive that Kithbook made, or zip it again with standard settings.',
  noManifest:
    'This zip file isn’t a Kithbook archive. If it holds vCard or CSV files, unzip it and import those.',
  nestedZip:
    'This zip file holds another zip file. Unzip it, then choose the archive inside.',
  severalManifests:
    'This zip file holds several Kithbook archives. Zip each one on its own, then import them one at a time.',
};

export type ArchiveProblem = keyof typeof MESSAGES;

/** The refusal of an archive. `detail` names the entry or value at fault, for diagnosis. */
export class ArchiveError extends UserError {
  override name = 'ArchiveError';

  constructor(readonly problem: ArchiveProblem, readonly detail: string) {
    super(MESSAGES[problem]);
  }
}
