import { createLocale } from '../../src/domain/locale';
import { createTestServices } from './createTestServices';
import { describeImport, ImportDescription } from './describeImport';
import { createPickedFile, importPickedFile } from './importFile';

export interface InspectOptions {
  encoding?: string;
  /** A BCP 47 tag. */
  locale?: string;
}

/** Imports `content`, as a file named `fileName`, into an empty database and describes the result. */
export async function inspectFile(
  fileName: string,
  content: Uint8Array | string,
  { encoding, locale = 'en-US' }: InspectOptions = {},
): Promise<ImportDescription> {
  const services = await createTestServices({ locale: createLocale(locale) });
  const file = createPickedFile(services, fileName, content);
  return describeImport(
    services,
    await importPickedFile(services, file, { encoding }),
  );
}
