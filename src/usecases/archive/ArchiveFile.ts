import { toBase64 } from '@exodus/bytes/base64.js';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { LIMITS } from '../../domain/limits';
import { ArchiveError } from '../../formats/archive/archiveErrors';
import {
  findArchiveEntries,
  isManifestEntry,
} from '../../formats/archive/findArchiveEntries';
import {
  getPageName,
  getPhotoName,
  Manifest,
  MANIFEST_NAME,
  MAX_JSON_ENTRY_BYTES,
  PageDirectory,
  parseManifest,
} from '../../formats/archive/manifest';
import {
  findDataOffset,
  readZipEntry,
  STORED_METHOD,
} from '../../formats/archive/readZipEntry';
import {
  ByteSource,
  readZipDirectory,
  ZipEntry,
} from '../../formats/archive/zipDirectory';
import type { FileSystem } from '../../platform/FileSystem';
import { readFileBytes } from '../../services/readFileChunks';

interface FileSource extends ByteSource {
  readBase64(offset: number, byteCount: number): Promise<string>;
}

interface ArchivePage {
  elements: unknown[];
  /** In bytes. */
  size: number;
}

async function openSource(
  files: FileSystem,
  path: string,
): Promise<FileSource> {
  return {
    size: await files.getSize(path),
    readBytes: (offset, count) => readFileBytes(files, path, offset, count),
    readBase64: (offset, count) => files.readChunk(path, offset, count),
  };
}

/** Reads the entries of an archive on demand. Nothing is unpacked, so no entry name becomes a path. */
export class ArchiveFile {
  constructor(
    private readonly source: FileSource,
    private readonly entries: Map<string, ZipEntry>,
  ) {}

  async readManifest(): Promise<Manifest> {
    return parseManifest(await this.readJson(MANIFEST_NAME));
  }

  async readPage(
    directory: PageDirectory,
    pageNumber: number,
  ): Promise<ArchivePage> {
    const name = getPageName(directory, pageNumber);
    const elements = await this.readJson(name);
    if (!Array.isArray(elements)) {
      throw new ArchiveError('damaged', `${name} is not an array`);
    }
    return { elements, size: this.getEntry(name, MAX_JSON_ENTRY_BYTES).size };
  }

  hasPhoto(photoRef: string): boolean {
    return this.entries.has(getPhotoName(photoRef));
  }

  /** Returns the JPEG as base64. The caller checks its SHA-256, so a stored photo is never decoded. */
  async readPhoto(photoRef: string): Promise<string> {
    const { source } = this;
    const entry = this.getEntry(getPhotoName(photoRef), LIMITS.photoBytes);
    return entry.compressionMethod === STORED_METHOD
      ? source.readBase64(await findDataOffset(source, entry), entry.size)
      : toBase64(await readZipEntry(source, entry));
  }

  private getEntry(name: string, maxSize: number): ZipEntry {
    const entry = this.entries.get(name);
    if (!entry) {
      throw new ArchiveError('damaged', `${name} is missing`);
    }
    // DEFLATE never doubles the size, so the second bound limits the data that is read.
    if (entry.size > maxSize || entry.compressedSize > 2 * maxSize) {
      throw new ArchiveError('oversizedEntry', `${name}: ${entry.size} bytes`);
    }
    return entry;
  }

  private async readJson(name: string): Promise<unknown> {
    const entry = this.getEntry(name, MAX_JSON_ENTRY_BYTES);
    const content = await readZipEntry(this.source, entry);
    try {
      return JSON.parse(legacyHookDecode(content, 'utf-8'));
    } catch (error) {
      throw new ArchiveError('damaged', `${name}: ${error}`);
    }
  }
}

export async function openArchiveFile(
  files: FileSystem,
  path: string,
): Promise<ArchiveFile> {
  const source = await openSource(files, path);
  if (source.size > LIMITS.unpackedArchiveBytes) {
    throw new ArchiveError('oversized', `the file has ${source.size} bytes`);
  }
  const entries = findArchiveEntries(await readZipDirectory(source));
  return new ArchiveFile(source, entries);
}

/** Returns whether the file is a zip that holds an archive's manifest, whatever the file's name. */
export async function isArchiveFile(
  files: FileSystem,
  path: string,
): Promise<boolean> {
  try {
    const entries = await readZipDirectory(await openSource(files, path));
    return entries.some(isManifestEntry);
  } catch (error) {
    if (error instanceof ArchiveError) {
      return false;
    }
    throw error;
  }
}
