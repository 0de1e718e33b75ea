import * as fs from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../FileSystem';
import { convertPathToUri } from './fileUri';

async function getSize(path: string): Promise<number> {
  return Number((await fs.stat(path)).size);
}

export const nativeFileSystem: FileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  async readChunk(path, offset, byteCount) {
    // Android rejects a read at the end of the file, and iOS reads everything for a length of 0.
    const length = Math.min(byteCount, (await getSize(path)) - offset);
    return length > 0 ? fs.read(path, length, offset, 'base64') : '';
  },
  writeFile: (path, base64) => fs.writeFile(path, base64, 'base64'),
  appendFile: (path, base64) => fs.appendFile(path, base64, 'base64'),
  getSize,
  hasFile: path => fs.exists(path),
  hashFile: path => fs.hash(path, 'sha256'),
  async moveFile(sourcePath, targetPath) {
    // Android would replace the target, where iOS rejects.
    if (await fs.exists(targetPath)) {
      throw new Error(`EEXIST: targetPath '${targetPath}' already exists`);
    }
    await fs.moveFile(sourcePath, targetPath);
  },
  async removePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      if (await fs.exists(path)) {
        throw error;
      }
    }
  },
  createDirectory: path => fs.mkdir(path),
  async listFiles(directory) {
    const entries = await fs.readDir(directory);
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, mtime }) => ({
        name,
        path: `${directory}/${name}`,
        modifiedAt: mtime?.getTime() ?? 0,
      }));
  },
  getImageUri: async path => convertPathToUri(path),
};
