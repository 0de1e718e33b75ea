/** File content crosses the native boundary as base64, so callers transfer it in chunks of this size. */
export const FILE_CHUNK_BYTES = 255 * 1024;

export interface FileEntry {
  name: string;
  path: string;
  modifiedAt: number;
}

/** Paths are plain absolute paths, never `file://` URLs. */
export interface FileSystem {
  /** Private to the app and part of the device backup. */
  documentDirectory: string;
  /** Private to the app; the system can clear it. Shared files are written here. */
  cacheDirectory: string;
  /** Returns at most `byteCount` bytes from `offset`, as base64. */
  readChunk(path: string, offset: number, byteCount: number): Promise<string>;
  /** Creates or replaces the file. Its directory must exist. */
  writeFile(path: string, base64: string): Promise<void>;
  appendFile(path: string, base64: string): Promise<void>;
  getSize(path: string): Promise<number>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the SHA-256 of the file in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** Rejects when `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Creates the directory and its parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Returns a URI that `Image` can load. */
  getImageUri(path: string): Promise<string>;
}
