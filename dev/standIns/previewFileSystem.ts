import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import type { FileSystem } from '../../src/platform/FileSystem';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, FileStore } from './FileStore';
import type { StandInSwitches } from './StandInState';

export async function encodeBlob(blob: Blob): Promise<string> {
  return toBase64(new Uint8Array(await blob.arrayBuffer()));
}

export function createPreviewFileSystem(
  store: FileStore,
  switches: StandInSwitches,
): FileSystem {
  const imageUris = new WeakMap<Blob, string>();

  async function writeParts(path: string, parts: Blob[], base64: string) {
    if (switches.isDiskFull) {
      throw new Error(`ENOSPC: no space left on device, write '${path}'`);
    }
    const bytes = new Uint8Array(fromBase64(base64));
    await store.putEntry(path, new Blob([...parts, bytes]));
  }

  async function createDirectory(path: string) {
    if (path !== '' && !store.hasEntry(path)) {
      await createDirectory(path.slice(0, path.lastIndexOf('/')));
      await store.putEntry(path, null);
    }
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    readChunk: async (path, offset, byteCount) =>
      encodeBlob(store.getContent(path).slice(offset, offset + byteCount)),
    writeFile: (path, base64) => writeParts(path, [], base64),
    appendFile: (path, base64) =>
      writeParts(
        path,
        store.hasEntry(path) ? [store.getContent(path)] : [],
        base64,
      ),
    getSize: async path => store.getContent(path).size,
    hasFile: async path => store.hasEntry(path),
    async hashFile(path) {
      const bytes = await store.getContent(path).arrayBuffer();
      return toHex(
        new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
      );
    },
    async moveFile(sourcePath, targetPath) {
      if (store.hasEntry(targetPath)) {
        throw new Error(`EEXIST: file already exists, rename '${targetPath}'`);
      }
      await store.putEntry(targetPath, store.getContent(sourcePath));
      await store.removeEntry(sourcePath);
    },
    async removePath(path) {
      const entries = [...store.listDescendants(path), { path }];
      await Promise.all(entries.map(entry => store.removeEntry(entry.path)));
    },
    createDirectory,
    async listFiles(directory) {
      if (!store.hasEntry(directory)) {
        throw new Error(`ENOENT: no such directory, scandir '${directory}'`);
      }
      return store
        .listDescendants(directory)
        .filter(({ content }) => content !== null)
        .map(({ path, modifiedAt }) => ({
          name: path.slice(directory.length + 1),
          path,
          modifiedAt,
        }))
        .filter(({ name }) => !name.includes('/'));
    },
    async getImageUri(path) {
      // As on a device, a missing file gives a URI that fails to load.
      const content = store.hasEntry(path)
        ? store.getContent(path)
        : new Blob();
      const uri = imageUris.get(content) ?? URL.createObjectURL(content);
      imageUris.set(content, uri);
      return uri;
    },
  };
}
