import chunk from 'lodash/chunk';
import type { ApiClient } from '../api/ApiClient';
import { isApiFailure } from '../api/ApiError';
import type { Commit } from '../database/RecordWriter';
import { getPhotoRef } from '../domain/recordOwners';
import { getReferencedPhotoRefs } from '../repositories/sync/PhotoRepository';
import type { Services } from '../services/Services';

/** Below the connection limit per host of both platforms, so that a sync of records never queues. */
const CONCURRENT_DOWNLOADS = 3;

/** Downloads the photos that records reference and this device lacks. It searches for them once, then follows commits. */
export class PhotoDownloader {
  /** Whether a photo was queued since the last attempt began. */
  hasNewPhotos = false;
  private readonly queuedRefs = new Set<string>();
  private hasSearched = false;

  constructor(
    private readonly services: Services,
    private readonly api: Pick<ApiClient, 'downloadPhoto'>,
  ) {}

  trackCommit({ changes }: Commit): void {
    for (const { type, payload, previousPayload } of changes) {
      const photoRef = getPhotoRef(type, payload);
      if (photoRef && photoRef !== getPhotoRef(type, previousPayload)) {
        this.queuedRefs.add(photoRef);
        this.hasNewPhotos = true;
      }
    }
  }

  /** Returns false when some photos are left for a later attempt. */
  async downloadMissingPhotos(): Promise<boolean> {
    this.hasNewPhotos = false;
    if (!this.hasSearched) {
      await this.queueMissingPhotos();
      this.hasSearched = true;
    }
    for (const photoRefs of chunk([...this.queuedRefs], CONCURRENT_DOWNLOADS)) {
      await Promise.all(photoRefs.map(ref => this.downloadPhoto(ref)));
    }
    return this.queuedRefs.size === 0;
  }

  private async queueMissingPhotos(): Promise<void> {
    const { database, photos } = this.services;
    const photoRefs = await getReferencedPhotoRefs(database);
    if (photoRefs.size > 0) {
      for (const { photoRef } of await photos.listPhotos()) {
        photoRefs.delete(photoRef);
      }
      photoRefs.forEach(photoRef => this.queuedRefs.add(photoRef));
    }
  }

  private async downloadPhoto(photoRef: string): Promise<void> {
    const { photos } = this.services;
    // A photo that fails returns to the end of the queue, so it cannot block the others.
    this.queuedRefs.delete(photoRef);
    try {
      const isStored =
        (await photos.claimPhoto(photoRef)) ||
        (await photos.addVerifiedPhoto(
          photoRef,
          await this.api.downloadPhoto(photoRef),
        ));
      if (!isStored) {
        this.queuedRefs.add(photoRef);
      }
    } catch (error) {
      this.queuedRefs.add(photoRef);
      if (!isApiFailure(error, 'not_found')) {
        throw error;
      }
    }
  }
}
