import { DAY_MS } from '../../domain/limits';
import {
  getMentionedPhotoRefs,
  getReferencedPhotoRefs,
} from '../../repositories/sync/PhotoRepository';
import {
  getSyncValue,
  setSyncValue,
} from '../../repositories/sync/SyncStateRepository';
import type { Services } from '../../services/Services';

/**
 * Removes the photo files that nothing uses, at most once a day. A file of the last day stays, because an
 * import or an editor may not have saved it yet. Call it at start, when no Undo can bring a photo back.
 */
export async function removeUnusedPhotos(services: Services): Promise<void> {
  const { adapters, database, photos } = services;
  const now = adapters.clock.now();
  const lastCleanupAt = await getSyncValue(database, 'lastPhotoCleanupAt');
  if (lastCleanupAt !== null && Math.abs(now - lastCleanupAt) < DAY_MS) {
    return;
  }
  const oldPhotos = (await photos.listPhotos()).filter(
    photo => now - photo.storedAt >= DAY_MS,
  );
  if (oldPhotos.length > 0) {
    const [referencedRefs, mentionedRefs] = await database.read(async sql => [
      await getReferencedPhotoRefs(sql),
      await getMentionedPhotoRefs(sql),
    ]);
    for (const { photoRef } of oldPhotos) {
      if (!referencedRefs.has(photoRef) && !mentionedRefs.has(photoRef)) {
        await photos.removeUnclaimedPhoto(photoRef);
      }
    }
  }
  await setSyncValue(database, 'lastPhotoCleanupAt', now);
}
