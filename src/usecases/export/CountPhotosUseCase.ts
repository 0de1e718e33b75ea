import type { SqlExecutor } from '../../database/Database';
import {
  ContactPhoto,
  getContactPhotos,
} from '../../repositories/ExportRepository';
import type { PhotoStore } from '../../services/PhotoStore';

export interface PhotoCounts {
  photoCount: number;
  /** The photos that have not been downloaded, which `photoCount` leaves out. */
  missingPhotoCount: number;
}

function countStoredPhotos(
  contactPhotos: ContactPhoto[],
  storedRefs: Set<string>,
): PhotoCounts {
  const photoRefs = [...new Set(contactPhotos.map(photo => photo.photoRef))];
  const photoCount = photoRefs.filter(ref => storedRefs.has(ref)).length;
  return { photoCount, missingPhotoCount: photoRefs.length - photoCount };
}

/** Counts the photos of the view's contacts, and those of the whole list with its deleted contacts. */
export async function countPhotos(
  sql: SqlExecutor,
  photos: PhotoStore,
  listId: string,
  viewContactIds: string[],
): Promise<{ viewPhotos: PhotoCounts; listPhotos: PhotoCounts }> {
  const contactPhotos = await getContactPhotos(sql, listId);
  const hasPhotos = contactPhotos.length > 0;
  const storedPhotos = hasPhotos ? await photos.listPhotos() : [];
  const storedRefs = new Set(storedPhotos.map(photo => photo.photoRef));
  const viewIds = new Set(hasPhotos ? viewContactIds : []);
  return {
    viewPhotos: countStoredPhotos(
      contactPhotos.filter(photo => viewIds.has(photo.contactId)),
      storedRefs,
    ),
    listPhotos: countStoredPhotos(contactPhotos, storedRefs),
  };
}
