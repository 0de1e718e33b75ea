import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { UserError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { ARCHIVE_SIZE_LIMIT_TEXT } from './archiveErrors';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  getPageName,
  getPhotoName,
  Manifest,
  MANIFEST_NAME,
  MAX_JSON_ENTRY_BYTES,
  PageDirectory,
} from './manifest';
import { ZipWriter } from './ZipWriter';

/** A page ends after this many characters. Import reads, checks and commits one page at a time. */
const PAGE_LENGTH = 160 * 1024;
/** An upper bound of the zip headers of one entry. */
const ENTRY_OVERHEAD_BYTES = 256;

type ArchiveInfo = Pick<Manifest, 'appVersion' | 'exportedAt' | 'list'>;

/** Writes the entries of an archive. It refuses to write one that import would refuse for its size. */
export class ArchiveWriter {
  private readonly zip: ZipWriter;
  private readonly pages = {
    definitions: { count: 0, lines: [] as string[], length: 0 },
    contacts: { count: 0, lines: [] as string[], length: 0 },
  };
  private photoCount = 0;
  private byteCount = 0;

  constructor(
    writeBytes: (bytes: Uint8Array) => Promise<void>,
    private readonly info: ArchiveInfo,
  ) {
    this.zip = new ZipWriter(writeBytes, info.exportedAt);
  }

  async addElements(
    directory: PageDirectory,
    elements: unknown[],
  ): Promise<void> {
    const page = this.pages[directory];
    for (const element of elements) {
      const line = JSON.stringify(element);
      page.lines.push(line);
      page.length += line.length;
      if (page.length >= PAGE_LENGTH) {
        await this.writePage(directory);
      }
    }
  }

  addPhoto(photoRef: string, jpeg: Uint8Array): Promise<void> {
    this.photoCount += 1;
    return this.addEntry(getPhotoName(photoRef), jpeg);
  }

  async finish(): Promise<void> {
    await this.writePage('contacts');
    await this.writePage('definitions');
    const manifest: Manifest = {
      format: ARCHIVE_FORMAT,
      version: ARCHIVE_VERSION,
      ...this.info,
      definitionPageCount: this.pages.definitions.count,
      contactPageCount: this.pages.contacts.count,
      photoCount: this.photoCount,
    };
    const json = JSON.stringify(manifest, null, 2);
    await this.addEntry(MANIFEST_NAME, utf8fromStringLoose(`${json}\n`));
    await this.zip.finish();
  }

  private async writePage(directory: PageDirectory): Promise<void> {
    const page = this.pages[directory];
    if (page.lines.length > 0) {
      const json = `[\n${page.lines.splice(0).join(',\n')}\n]\n`;
      page.length = 0;
      page.count += 1;
      await this.addEntry(
        getPageName(directory, page.count),
        utf8fromStringLoose(json),
      );
    }
  }

  private addEntry(name: string, content: Uint8Array): Promise<void> {
    this.byteCount += content.length + ENTRY_OVERHEAD_BYTES;
    if (this.byteCount > LIMITS.unpackedArchiveBytes) {
      throw new UserError(
        `This list is too large for one archive: the limit is ${ARCHIVE_SIZE_LIMIT_TEXT}. Export its groups as vCard files instead.`,
      );
    }
    if (content.length > MAX_JSON_ENTRY_BYTES) {
      throw new UserError(
        `A contact in this list is too large for an archive: the limit is ${
          MAX_JSON_ENTRY_BYTES / 1024 ** 2
        } MB of text. Shorten it and try again.`,
      );
    }
    return this.zip.addEntry(name, content);
  }
}
