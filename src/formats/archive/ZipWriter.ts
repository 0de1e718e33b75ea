import { crc32 } from '@exodus/bytes/crc.js';
import { Zip, ZipInputFile } from 'fflate';

/** Writes a zip of uncompressed entries: on Hermes, DEFLATE takes seven times as long. */
export class ZipWriter {
  private readonly zip: Zip;
  private pendingChunks: Uint8Array[] = [];

  constructor(
    private readonly writeBytes: (bytes: Uint8Array) => Promise<void>,
    private readonly modifiedAt: number,
  ) {
    this.zip = new Zip((error, chunk) => {
      if (error) {
        throw error;
      }
      this.pendingChunks.push(chunk);
    });
  }

  addEntry(name: string, content: Uint8Array): Promise<void> {
    // `ZipPassThrough` would compute the CRC one byte at a time, which is slower.
    const entry: ZipInputFile = {
      filename: name,
      mtime: this.modifiedAt,
      compression: 0,
      size: content.length,
      crc: crc32(content),
    };
    this.zip.add(entry);
    entry.ondata?.(null, content as Uint8Array<ArrayBuffer>, true);
    return this.flushChunks();
  }

  /** Writes the central directory. */
  finish(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      await this.writeBytes(chunk);
    }
  }
}
