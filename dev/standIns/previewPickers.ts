import type { DocumentPicker } from '../../src/platform/DocumentPicker';
import type { PhotoPicker } from '../../src/platform/PhotoPicker';
import type { FileStore } from './FileStore';
import type { StandInSwitches } from './StandInState';

/** Shows the browser's file chooser. Returns null when the user cancels. */
function chooseFile(acceptedTypes: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export function createPreviewDocumentPicker(store: FileStore): DocumentPicker {
  return {
    async pickFile() {
      const file = await chooseFile('');
      return (
        file && {
          path: await store.addCacheFile(file, ''),
          name: file.name,
          size: file.size,
        }
      );
    },
  };
}

export function createPreviewPhotoPicker(
  store: FileStore,
  switches: StandInSwitches,
): PhotoPicker {
  return {
    async pickPhoto(origin) {
      if (origin === 'camera' && switches.cameraAccess !== 'granted') {
        return { status: switches.cameraAccess };
      }
      const file = await chooseFile('image/*');
      return file
        ? { status: 'picked', source: await store.addCacheFile(file, '') }
        : { status: 'cancelled' };
    },
  };
}
