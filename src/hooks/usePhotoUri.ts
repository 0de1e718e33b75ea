import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns the URI of a stored photo, or null while it is not on this device. */
export function usePhotoUri(photoRef: string | null): string | null {
  const { photos, adapters } = useServices();
  const [photo, setPhoto] = useState<{ photoRef: string; uri: string }>();

  useEffect(() => {
    if (photoRef === null) {
      return;
    }
    let isActive = true;
    const loadUri = async () => {
      if (await photos.hasPhoto(photoRef)) {
        const uri = await adapters.files.getImageUri(photos.getPath(photoRef));
        if (isActive) {
          setPhoto({ photoRef, uri });
        }
      }
    };
    loadUri();
    const unsubscribe = photos.subscribe(
      storedRef => storedRef === photoRef && loadUri(),
    );
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [photos, adapters, photoRef]);

  return photo?.photoRef === photoRef ? photo.uri : null;
}
