import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { UserError } from '../../domain/errors';
import type { DocumentPicker, PickedFile } from '../DocumentPicker';
import { convertUriToPath } from './fileUri';
import { nativeFileSystem } from './nativeFileSystem';

/** The provider's display name can be missing or contain separators, so the copy has a fixed name. */
const COPY_FILE_NAME = 'import';

async function pickAndCopyFile(): Promise<PickedFile> {
  // No type filter: providers report vCard and CSV files under many MIME types.
  const [{ uri, name }] = await pick();
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new UserError(
      'Couldn’t read that file. Check that it has finished downloading and that this device has free space.',
    );
  }
  const path = convertUriToPath(copy.localUri);
  return {
    path,
    name: name ?? COPY_FILE_NAME,
    size: await nativeFileSystem.getSize(path),
  };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile() {
    try {
      return await pickAndCopyFile();
    } catch (error) {
      // A double tap makes a second call while the picker of the first is open.
      const isCancelled =
        isErrorWithCode(error) &&
        (error.code === errorCodes.OPERATION_CANCELED ||
          error.code === errorCodes.IN_PROGRESS);
      if (isCancelled) {
        return null;
      }
      throw error;
    }
  },
};
