import { UserError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import { FILE_CHUNK_BYTES, FileSystem } from '../platform/FileSystem';
import type { ImageResizer } from '../platform/ImageResizer';

/** Tried in order until the JPEG fits `LIMITS.photoBytes`. */
const JPEG_QUALITIES = [0.8, 0.5, 0.2];
const FILE_EXTENSION = '.jpg';

export interface StoredPhoto {
  photoRef: string;
  storedAt: number;
}

/** Contact photos: downscaled JPEG files in app storage, named by their SHA-256, which is their `photoRef`. */
export class PhotoStore {
  private readonly directory: string;
  /** The photos that were added or claimed since the start, which the cleanup must not remove. */
  private readonly claimedRefs = new Set<string>();
  private readonly listeners = new Set<(photoRef: string) => void>();

  constructor(
    private readonly files: FileSystem,
    private readonly imageResizer: ImageResizer,
    private readonly createId: () => string,
  ) {
    this.directory = `${files.documentDirectory}/photos`;
  }

  createDirectory(): Promise<void> {
    return this.files.createDirectory(this.directory);
  }

  getPath(photoRef: string): string {
    return `${this.directory}/${photoRef}${FILE_EXTENSION}`;
  }

  /** Returns false for a photo that has not been downloaded. */
  hasPhoto(photoRef: string): Promise<boolean> {
    return this.files.hasFile(this.getPath(photoRef));
  }

  /** Returns the JPEG as base64. A stored photo fits in one chunk. */
  readPhoto(photoRef: string): Promise<string> {
    return this.files.readChunk(this.getPath(photoRef), 0, FILE_CHUNK_BYTES);
  }

  async listPhotos(): Promise<StoredPhoto[]> {
    return (await this.files.listFiles(this.directory)).map(file => ({
      photoRef: file.name.slice(0, -FILE_EXTENSION.length),
      storedAt: file.modifiedAt,
    }));
  }

  /** Like `hasPhoto`, and keeps the file until the next start. Use it before referencing a stored photo. */
  claimPhoto(photoRef: string): Promise<boolean> {
    this.claimedRefs.add(photoRef);
    return this.hasPhoto(photoRef);
  }

  removePhoto(photoRef: string): Promise<void> {
    return this.files.removePath(this.getPath(photoRef));
  }

  async removeUnclaimedPhoto(photoRef: string): Promise<void> {
    if (!this.claimedRefs.has(photoRef)) {
      await this.removePhoto(photoRef);
    }
  }

  /** Downscales the image at the path or URI `source`, stores it and returns its `photoRef`. */
  async addImage(source: string): Promise<string> {
    for (const quality of JPEG_QUALITIES) {
      const path = await this.imageResizer.resizeToJpeg(
        source,
        LIMITS.photoPixels,
        quality,
      );
      if ((await this.files.getSize(path)) <= LIMITS.photoBytes) {
        return this.moveIntoStore(path, await this.files.hashFile(path));
      }
      await this.files.removePath(path);
    }
    throw new UserError('This photo is too detailed to store. Choose another.');
  }

  /** Like `addImage`, for the bytes of an image in any format. */
  addImageBytes(base64: string): Promise<string> {
    return this.withTemporaryFile(base64, path => this.addImage(path));
  }

  /** Stores a JPEG that another device stored. Returns false, and stores nothing, when its hash is not `photoRef`. */
  addVerifiedPhoto(photoRef: string, base64: string): Promise<boolean> {
    return this.withTemporaryFile(base64, async path => {
      if ((await this.files.hashFile(path)) !== photoRef) {
        return false;
      }
      await this.moveIntoStore(path, photoRef);
      return true;
    });
  }

  /** Calls `listener` with the `photoRef` of each photo that is stored. */
  subscribe(listener: (photoRef: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async withTemporaryFile<Result>(
    base64: string,
    callback: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const path = `${
      this.files.cacheDirectory
    }/${this.createId()}${FILE_EXTENSION}`;
    try {
      await this.files.writeFile(path, base64);
      return await callback(path);
    } finally {
      await this.files.removePath(path);
    }
  }

  private async moveIntoStore(path: string, photoRef: string): Promise<string> {
    if (await this.claimPhoto(photoRef)) {
      await this.files.removePath(path);
    } else {
      await this.files.moveFile(path, this.getPath(photoRef));
      this.listeners.forEach(listener => listener(photoRef));
    }
    return photoRef;
  }
}
