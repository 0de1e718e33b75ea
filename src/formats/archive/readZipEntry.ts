import { crc32 } from '@exodus/bytes/crc.js';
import { Inflate } from 'fflate';
import { ArchiveError } from './archiveErrors';
import { ByteSource, readView, ZipEntry } from './zipDirectory';

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

const LOCAL_HEADER_BYTES = 30;
const STORED_CHUNK_BYTES = 255 * 1024;
/** DEFLATE expands at most 1,032 times, so one chunk of a zip bomb yields at most 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

/** Returns the offset of the data of `entry`, all of which lies inside `source`. */
export async function findDataOffset(
  source: ByteSource,
  entry: ZipEntry,
): Promise<number> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER_BYTES);
  const offset =
    entry.headerOffset +
    LOCAL_HEADER_BYTES +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  if (offset + entry.compressedSize > source.size) {
    throw new ArchiveError('damaged', `${entry.name} is truncated`);
  }
  return offset;
}

/** Returns the CRC-checked content of `entry`. The caller bounds `entry.size`; no more than that is kept. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const { name, size, compressedSize } = entry;
  const dataOffset = await findDataOffset(source, entry);
  const content = new Uint8Array(size);
  let byteCount = 0;
  const appendBytes = (bytes: Uint8Array) => {
    // Throws a RangeError when the content is longer than the declared size.
    content.set(bytes, byteCount);
    byteCount += bytes.length;
  };
  const isStored = entry.compressionMethod === STORED_METHOD;
  const decoder = isStored ? { push: appendBytes } : new Inflate(appendBytes);
  const chunkBytes = isStored ? STORED_CHUNK_BYTES : DEFLATED_CHUNK_BYTES;
  for (let index = 0; index < compressedSize; index += chunkBytes) {
    const length = Math.min(chunkBytes, compressedSize - index);
    const chunk = await source.readBytes(dataOffset + index, length);
    try {
      decoder.push(chunk, index + length === compressedSize);
    } catch (error) {
      throw new ArchiveError('damaged', `${name}: ${error}`);
    }
  }
  if (byteCount !== size || crc32(content) !== entry.crc) {
    throw new ArchiveError('damaged', `${name} fails its CRC`);
  }
  return content;
}
