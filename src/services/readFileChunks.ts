import { fromBase64 } from '@exodus/bytes/base64.js';
import { reportProgress, TaskControl } from '../domain/progress';
import { FILE_CHUNK_BYTES, FileSystem } from '../platform/FileSystem';

/** Returns at most `byteCount` bytes from `offset`. */
export async function readFileBytes(
  files: FileSystem,
  path: string,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  return fromBase64(await files.readChunk(path, offset, byteCount));
}

/** Calls `onChunk` with each part of the file in order, and waits for it, so one chunk is in memory at a time. */
export async function readFileChunks(
  files: FileSystem,
  path: string,
  onChunk: (bytes: Uint8Array) => void | Promise<void>,
  control: TaskControl = {},
  chunkBytes = FILE_CHUNK_BYTES,
): Promise<void> {
  const size = await files.getSize(path);
  for (let offset = 0; offset < size; offset += chunkBytes) {
    reportProgress(control, offset, size);
    const byteCount = Math.min(chunkBytes, size - offset);
    await onChunk(await readFileBytes(files, path, offset, byteCount));
  }
}
