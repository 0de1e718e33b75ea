import { formatLocalIsoDate } from '../../domain/dates';
import { isDiskFullError, UserError } from '../../domain/errors';
import { createSafeFileName } from '../../domain/fileName';
import type { FileSystem } from '../../platform/FileSystem';
import { FileWriter } from '../../services/FileWriter';
import type { Services } from '../../services/Services';

export type ExportFormat = 'vcard' | 'csv' | 'archive';

export interface OutputFile {
  path: string;
  name: string;
  /** In bytes. */
  size: number;
}

export interface ExportFile extends OutputFile {
  format: ExportFormat;
}

export interface ExportCounts {
  /** Without the contacts in Recently deleted. */
  contactCount: number;
  /** The photos that were left out because this device does not have them. */
  missingPhotoCount: number;
}

export interface ExportResult extends ExportCounts {
  file: ExportFile;
}

const FILE_TYPES = {
  vcard: { extension: 'vcf', mimeType: 'text/x-vcard' },
  csv: { extension: 'csv', mimeType: 'text/csv' },
  archive: { extension: 'kithbook.zip', mimeType: 'application/zip' },
};

function getExportDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}/exports`;
}

/**
 * Removes the files of earlier exports. It runs at start and before an export, and not when the share
 * sheet closes, because on Android the receiving app reads the file after that.
 */
export function removeExportFiles(files: FileSystem): Promise<void> {
  return files.removePath(getExportDirectory(files));
}

/** Returns "Work 2027-01-11". */
export function createDatedName({ adapters }: Services, title: string): string {
  const date = formatLocalIsoDate(adapters.clock.now());
  return `${createSafeFileName(title)} ${date}`;
}

/** Creates the file that `writeContent` fills, or none when it rejects. `name` must be a safe file name. */
export async function createOutputFile(
  { adapters: { files }, createId }: Services,
  name: string,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<OutputFile> {
  await removeExportFiles(files);
  const directory = `${getExportDirectory(files)}/${createId()}`;
  const path = `${directory}/${name}`;
  try {
    await files.createDirectory(directory);
    await files.writeFile(path, '');
    const writer = new FileWriter(files, path);
    await writeContent(writer);
    await writer.flush();
    return { path, name, size: await files.getSize(path) };
  } catch (error) {
    await files.removePath(directory);
    throw isDiskFullError(error)
      ? new UserError(
          'This device doesn’t have enough storage for the file. Free up some space and try again.',
        )
      : error;
  }
}

/** Like `createOutputFile`, with the extension of `format`, for content that reports its counts. */
export async function createExportFile(
  services: Services,
  format: ExportFormat,
  baseName: string,
  writeContent: (writer: FileWriter) => Promise<ExportCounts>,
): Promise<ExportResult> {
  const name = `${baseName}.${FILE_TYPES[format].extension}`;
  let counts: ExportCounts = { contactCount: 0, missingPhotoCount: 0 };
  const file = await createOutputFile(services, name, async writer => {
    counts = await writeContent(writer);
  });
  return { ...counts, file: { ...file, format } };
}

/** Opens the share sheet. Returns false when the user closes it without sharing. */
export function shareExportFile(
  { adapters }: Services,
  file: ExportFile,
): Promise<boolean> {
  return adapters.sharer.shareFile(file.path, FILE_TYPES[file.format].mimeType);
}
