import difference from 'lodash/difference';
import shuffle from 'lodash/shuffle';
import union from 'lodash/union';
import type { ApiSchemas } from '../api/responseSchemas';
import type { Commit } from '../database/RecordWriter';
import type { Envelope } from '../domain/record';
import { getPhotoRef } from '../domain/recordOwners';
import type { PhotoStore } from '../services/PhotoStore';
import { BatchSizer } from './BatchSizer';
import type { SyncApi } from './RecordSync';

const MAX_PHOTOS_PER_PUSH = 200;

type PhotoUpload = ApiSchemas['PhotoUpload'];

/**
 * Sends a new photo in the push of its record when that has room, and any other photo that the server
 * lacks in a push without records. The server tracks what it lacks, so no state here needs to be durable.
 */
export class PhotoUploader {
  private readonly newRefs = new Set<string>();
  private readonly rejectedRefs = new Set<string>();
  private missingRefs: string[] = [];
  private readonly sizer: BatchSizer;

  constructor(
    private readonly photos: PhotoStore,
    private readonly api: SyncApi,
    timeoutMs: number,
  ) {
    this.sizer = new BatchSizer(timeoutMs);
  }

  trackCommit({ changes, hasLocalWrites }: Commit): void {
    for (const { type, payload, previousPayload } of changes) {
      const photoRef = hasLocalWrites && getPhotoRef(type, payload);
      if (photoRef && photoRef !== getPhotoRef(type, previousPayload)) {
        this.newRefs.add(photoRef);
      }
    }
  }

  /** Returns the new photos of `records` that fit in `maxBytes`. */
  async readNewPhotos(
    records: Envelope[],
    maxBytes: number,
  ): Promise<PhotoUpload[]> {
    const photoRefs = records.flatMap(({ type, payload }) => {
      const photoRef = getPhotoRef(type, payload);
      return photoRef && this.newRefs.delete(photoRef) ? [photoRef] : [];
    });
    const uploads = await this.readPhotos(photoRefs, maxBytes);
    return uploads[0]?.data.length > maxBytes ? [] : uploads;
  }

  setMissingPhotos(photoRefs: string[]): void {
    this.missingRefs = photoRefs;
  }

  acknowledgePhotos(results: ApiSchemas['PhotoResult'][]): void {
    for (const { hash, error } of results) {
      if (error && error.code !== 'unavailable') {
        this.rejectedRefs.add(hash);
      }
    }
  }

  /**
   * Uploads the missing photos that this device holds, and reports their number before each push.
   * Returns false when some are left for a later attempt.
   */
  async uploadMissingPhotos(
    onCountChange: (photoCount: number) => void,
  ): Promise<boolean> {
    const attemptedRefs = new Set<string>();
    const absentRefs = new Set<string>();
    const heldRefs = new Set<string>();
    for (;;) {
      const missingRefs = this.missingRefs.filter(
        photoRef => !this.rejectedRefs.has(photoRef),
      );
      for (const photoRef of missingRefs) {
        if (!heldRefs.has(photoRef) && !absentRefs.has(photoRef)) {
          const isHeld = await this.photos.hasPhoto(photoRef);
          (isHeld ? heldRefs : absentRefs).add(photoRef);
        }
      }
      const pendingRefs = missingRefs.filter(ref => heldRefs.has(ref));
      onCountChange(pendingRefs.length);
      // The random order keeps a photo that always times out from blocking the others.
      const photos = await this.readPhotos(
        shuffle(pendingRefs.filter(photoRef => !attemptedRefs.has(photoRef))),
        this.sizer.getLimits().maxBytes,
      );
      if (photos.length === 0) {
        return pendingRefs.length === 0;
      }
      photos.forEach(photo => attemptedRefs.add(photo.hash));
      // Without a tag, this push can run beside a sync of records.
      const response = await this.sizer.measureRequest(() =>
        this.api.pushChanges({ records: [], photos }),
      );
      this.acknowledgePhotos(response.photoResults);
      // A pull during this push can report photos that the response predates.
      this.missingRefs = union(
        response.missingPhotos,
        difference(this.missingRefs, missingRefs),
      );
    }
  }

  /** Reads the first of `photoRefs` that fit in `maxBytes`, and at least one. An unreadable file is skipped. */
  private async readPhotos(
    photoRefs: string[],
    maxBytes: number,
  ): Promise<PhotoUpload[]> {
    const uploads: PhotoUpload[] = [];
    let byteCount = 0;
    for (const hash of photoRefs) {
      const data = await this.photos.readPhoto(hash).catch(() => null);
      if (data === null) {
        continue;
      }
      byteCount += data.length;
      if (
        (byteCount > maxBytes && uploads.length > 0) ||
        uploads.length === MAX_PHOTOS_PER_PUSH
      ) {
        break;
      }
      uploads.push({ hash, data });
    }
    return uploads;
  }
}
