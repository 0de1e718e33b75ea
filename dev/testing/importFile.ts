import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { UserError } from '../../src/domain/errors';
import { suggestDateOrder } from '../../src/formats/csv/suggestDateOrder';
import { suggestMappings } from '../../src/formats/csv/suggestMappings';
import type { PickedFile } from '../../src/platform/DocumentPicker';
import { getCustomFields } from '../../src/repositories/ListRepository';
import type { Services } from '../../src/services/Services';
import {
  importCsv,
  importVcard,
} from '../../src/usecases/import/ImportFileUseCase';
import {
  ImportSummary,
  UNDECODABLE_MESSAGE,
} from '../../src/usecases/import/ImportSummary';
import { previewFile } from '../../src/usecases/import/PreviewFileUseCase';
import type { ImportOptions } from '../../src/usecases/import/runImport';
import type { TestServices } from './createTestServices';

export interface FileImportOptions extends ImportOptions {
  encoding?: string;
}

/** Imports a vCard or CSV `file` as a user does who accepts every suggestion. */
export async function importPickedFile(
  services: Services,
  file: PickedFile,
  options: FileImportOptions = {},
): Promise<ImportSummary> {
  const preview = await previewFile(
    services.adapters.files,
    file,
    options.encoding,
  );
  switch (preview.format) {
    case 'vcard':
      return importVcard(services, preview, options);
    case 'csv': {
      const fields = options.listId
        ? await getCustomFields(services.database, options.listId)
        : [];
      return importCsv(
        services,
        preview,
        suggestMappings(preview.columns, fields),
        {
          dateOrder: suggestDateOrder(
            preview.columns,
            services.adapters.locale.languageTag,
          ),
          ...options,
        },
      );
    }
    case 'undecodable':
      throw new UserError(UNDECODABLE_MESSAGE);
    case 'archive':
      throw new UserError('This is a zip archive, not a vCard or CSV file.');
  }
}

/** Puts `content` in the cache directory, as the document picker does. */
export function createPickedFile(
  services: TestServices,
  name: string,
  content: Uint8Array | string,
): PickedFile {
  const { files } = services.adapters;
  const path = `${files.cacheDirectory}/${services.createId()}`;
  files.setBytes(path, content);
  return { path, name, size: files.getBytes(path).length };
}

/** Imports the vCard or CSV file at `diskPath`. Without `options.listId` it creates a list. */
export async function importDiskFile(
  services: TestServices,
  diskPath: string,
  options: FileImportOptions = {},
): Promise<ImportSummary> {
  const file = createPickedFile(
    services,
    basename(diskPath),
    await readFile(diskPath),
  );
  return importPickedFile(services, file, options);
}
