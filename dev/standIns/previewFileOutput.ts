import type { FileSharer, Printer } from '../../src/platform/FileOutput';
import { CACHE_DIRECTORY, type FileStore } from './FileStore';
import type { StandInSwitches } from './StandInState';

/** Returns a share sheet and a print sheet that both download the file. */
export function createPreviewFileOutput(
  store: FileStore,
  switches: StandInSwitches,
): FileSharer & Printer {
  function downloadFile(path: string, mimeType: string): boolean {
    const content = new Blob([store.getContent(path)], { type: mimeType });
    if (switches.cancelsOutput) {
      return false;
    }
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(content);
    anchor.download = path.slice(path.lastIndexOf('/') + 1);
    anchor.click();
    return true;
  }

  return {
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${CACHE_DIRECTORY}/`)) {
        throw new Error(`path '${path}' is outside the cache directory`);
      }
      return downloadFile(path, mimeType);
    },
    printPdf: async path => downloadFile(path, 'application/pdf'),
  };
}
