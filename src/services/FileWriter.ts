import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { FILE_CHUNK_BYTES, FileSystem } from '../platform/FileSystem';

/** Appends to an existing file in chunks of `FILE_CHUNK_BYTES`. Await each call, and end with `flush`. */
export class FileWriter {
  private readonly buffer = new Uint8Array(FILE_CHUNK_BYTES);
  private byteCount = 0;

  constructor(
    private readonly files: FileSystem,
    private readonly path: string,
  ) {}

  /** Writes `text` as UTF-8. */
  writeText(text: string): Promise<void> {
    return this.writeBytes(utf8fromStringLoose(text));
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < bytes.length) {
      const freeCount = FILE_CHUNK_BYTES - this.byteCount;
      const part = bytes.subarray(offset, offset + freeCount);
      this.buffer.set(part, this.byteCount);
      this.byteCount += part.length;
      offset += part.length;
      if (this.byteCount === FILE_CHUNK_BYTES) {
        await this.flush();
      }
    }
  }

  async flush(): Promise<void> {
    const base64 = toBase64(this.buffer.subarray(0, this.byteCount));
    this.byteCount = 0;
    await this.files.appendFile(this.path, base64);
  }
}
