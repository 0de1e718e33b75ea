// Reads a zip's central directory (PKWARE APPNOTE 4.3.12 to 4.3.16). fflate's readers do not fit: `unzipSync`
// needs the whole file in memory, and `Unzip` searches stored data for its end and checks no CRC.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { ArchiveError } from './archiveErrors';

export interface ByteSource {
  size: number;
  /** Returns `byteCount` bytes from `offset`, or fewer at the end of the source. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** With `/` as the separator. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const HEADER_SIGNATURE = 0x02014b50;
const HEADER_BYTES = 46;
/** Holds the largest possible header, whose three variable fields have 65,535 bytes each. */
const PAGE_BYTES = 200 * 1024;
/** A photo for each of 250,000 contacts, and the macOS metadata entry of each. */
const MAX_ENTRY_COUNT = 600_000;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

/** Returns exactly `byteCount` bytes from `offset`. */
export async function readView(
  source: ByteSource,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  if (offset + byteCount > source.size) {
    throw new ArchiveError('damaged', `offset ${offset} is out of range`);
  }
  return createView(await source.readBytes(offset, byteCount));
}

async function locateDirectory(source: ByteSource) {
  const tailBytes = Math.min(
    source.size,
    ZIP64_LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = await readView(source, source.size - tailBytes, tailBytes);
  let index = tailBytes - END_BYTES;
  while (index >= 0 && tail.getUint32(index, true) !== END_SIGNATURE) {
    index -= 1;
  }
  if (index < 0) {
    throw new ArchiveError('damaged', 'no end of central directory record');
  }
  const locatorIndex = index - ZIP64_LOCATOR_BYTES;
  if (
    locatorIndex >= 0 &&
    tail.getUint32(locatorIndex, true) === ZIP64_LOCATOR_SIGNATURE
  ) {
    const endOffset = getUint64(tail, locatorIndex + 8);
    const end = await readView(source, endOffset, ZIP64_END_BYTES);
    return { entryCount: getUint64(end, 32), offset: getUint64(end, 48) };
  }
  return {
    entryCount: tail.getUint16(index + 10, true),
    offset: tail.getUint32(index + 16, true),
  };
}

/** Replaces each value of `entry` that is `ZIP64_MARKER` with its 64-bit value from the extra field. */
function applyZip64Values(entry: ZipEntry, extraField: Uint8Array): void {
  const view = createView(extraField);
  let index = 0;
  while (
    index + 4 <= view.byteLength &&
    view.getUint16(index, true) !== ZIP64_EXTRA_ID
  ) {
    index += 4 + view.getUint16(index + 2, true);
  }
  index += 4;
  for (const key of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (entry[key] === ZIP64_MARKER && index + 8 <= view.byteLength) {
      entry[key] = getUint64(view, index);
      index += 8;
    }
  }
}

/** Appends the complete headers of `page` to `entries`, up to `entryCount`, and returns their byte count. */
function parsePage(
  page: Uint8Array,
  entries: ZipEntry[],
  entryCount: number,
): number {
  const view = createView(page);
  let index = 0;
  while (entries.length < entryCount && index + HEADER_BYTES <= page.length) {
    if (view.getUint32(index, true) !== HEADER_SIGNATURE) {
      throw new ArchiveError(
        'damaged',
        `no header for entry ${entries.length}`,
      );
    }
    const nameEnd = index + HEADER_BYTES + view.getUint16(index + 28, true);
    const extraEnd = nameEnd + view.getUint16(index + 30, true);
    const headerEnd = extraEnd + view.getUint16(index + 32, true);
    if (headerEnd > page.length) {
      break;
    }
    const name = page.subarray(index + HEADER_BYTES, nameEnd);
    const entry = {
      // Windows PowerShell separates directories with a backslash.
      name: utf8toStringLoose(name).replaceAll('\\', '/'),
      isEncrypted: view.getUint16(index + 8, true) % 2 === 1,
      compressionMethod: view.getUint16(index + 10, true),
      crc: view.getUint32(index + 16, true),
      compressedSize: view.getUint32(index + 20, true),
      size: view.getUint32(index + 24, true),
      headerOffset: view.getUint32(index + 42, true),
    };
    if (extraEnd > nameEnd) {
      applyZip64Values(entry, page.subarray(nameEnd, extraEnd));
    }
    entries.push(entry);
    index = headerEnd;
  }
  return index;
}

/** Returns the entries of the zip in `source`. Throws an `ArchiveError` when its directory is unreadable. */
export async function readZipDirectory(
  source: ByteSource,
): Promise<ZipEntry[]> {
  const { entryCount, offset: startOffset } = await locateDirectory(source);
  if (startOffset + entryCount * HEADER_BYTES > source.size) {
    throw new ArchiveError('damaged', `entryCount ${entryCount} does not fit`);
  }
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ArchiveError('oversized', `entryCount is ${entryCount}`);
  }
  const entries: ZipEntry[] = [];
  let offset = startOffset;
  while (entries.length < entryCount) {
    const page = await source.readBytes(offset, PAGE_BYTES);
    const byteCount = parsePage(page, entries, entryCount);
    if (byteCount === 0) {
      throw new ArchiveError('damaged', `directory ends at offset ${offset}`);
    }
    offset += byteCount;
  }
  return entries;
}
