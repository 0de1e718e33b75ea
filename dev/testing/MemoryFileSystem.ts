import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { FileEntry, FileSystem } from '../../src/platform/FileSystem';
import type { Clock } from '../../src/platform/PlatformAdapters';

interface MemoryFile {
  chunks: Buffer[];
  modifiedAt: number;
}

/** Files in memory, with the native adapter's base64 boundary and errors. */
export class MemoryFileSystem implements FileSystem {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/caches';
  private readonly files = new Map<string, MemoryFile>();
  private readonly directories = new Set([
    this.documentDirectory,
    this.cacheDirectory,
  ]);

  constructor(private readonly clock: Clock) {}

  getBytes(path: string): Buffer {
    const file = this.getFile(path);
    if (file.chunks.length > 1) {
      file.chunks = [Buffer.concat(file.chunks)];
    }
    return file.chunks[0];
  }

  setBytes(path: string, content: Uint8Array | string): void {
    if (!this.directories.has(posix.dirname(path))) {
      throw new Error(`ENOENT: no directory for ${path}`);
    }
    this.files.set(path, {
      chunks: [Buffer.from(content)],
      modifiedAt: this.clock.now(),
    });
  }

  async readChunk(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<string> {
    return this.getBytes(path).toString('base64', offset, offset + byteCount);
  }

  async writeFile(path: string, base64: string): Promise<void> {
    this.setBytes(path, Buffer.from(base64, 'base64'));
  }

  async appendFile(path: string, base64: string): Promise<void> {
    this.getFile(path).chunks.push(Buffer.from(base64, 'base64'));
  }

  async getSize(path: string): Promise<number> {
    return this.getBytes(path).length;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async hashFile(path: string): Promise<string> {
    return createHash('sha256').update(this.getBytes(path)).digest('hex');
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    if (this.files.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    this.setBytes(targetPath, this.getBytes(sourcePath));
    this.files.delete(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    if (this.files.delete(path)) {
      return;
    }
    for (const paths of [this.files, this.directories]) {
      for (const candidate of paths.keys()) {
        if (`${candidate}/`.startsWith(`${path}/`)) {
          paths.delete(candidate);
        }
      }
    }
  }

  async createDirectory(path: string): Promise<void> {
    for (
      let directory = path;
      directory !== '/';
      directory = posix.dirname(directory)
    ) {
      this.directories.add(directory);
    }
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    return [...this.files]
      .filter(([path]) => posix.dirname(path) === directory)
      .map(([path, { modifiedAt }]) => ({
        name: posix.basename(path),
        path,
        modifiedAt,
      }));
  }

  async getImageUri(path: string): Promise<string> {
    return `file://${path}`;
  }

  private getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`ENOENT: ${path}`);
    }
    return file;
  }
}
