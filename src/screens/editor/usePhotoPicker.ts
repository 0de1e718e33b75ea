import { useRef, useState } from 'react';
import { useDialogs, useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { isDiskFullError, UserError } from '../../domain/errors';
import type { PhotoOrigin } from '../../platform/PhotoPicker';

const ORIGIN_TEXTS = {
  camera: {
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'To take a photo of a contact, allow Kithbook to use the camera in Settings.',
    unavailableMessage: 'No camera is available. Choose a photo instead.',
  },
  library: {
    deniedTitle: 'Photo access is off',
    deniedMessage:
      'To choose a photo of a contact, allow Kithbook to use your photos in Settings.',
    unavailableMessage: 'Couldn’t open your photos. Please try again.',
  },
};

const UNREADABLE_PHOTO_MESSAGE = 'Couldn’t read this photo. Choose another.';

export interface PhotoPickerController {
  /** True while a picked photo is downscaled and stored. */
  isStoring: boolean;
  pickPhoto(origin: PhotoOrigin): void;
  /** Resolves once a picked photo has been passed to `onPicked`, or has failed. */
  waitForPhoto(): Promise<void>;
}

export function usePhotoPicker(
  onPicked: (photoRef: string) => void,
): PhotoPickerController {
  const { photos, adapters } = useServices();
  const { confirm } = useDialogs();
  const { showError } = useToast();
  const [isStoring, setIsStoring] = useState(false);
  const storingRef = useRef(Promise.resolve());

  async function storePhoto(source: string): Promise<void> {
    setIsStoring(true);
    await photos.addImage(source).then(onPicked, error => {
      const isExplained = error instanceof UserError || isDiskFullError(error);
      showError(isExplained ? error : UNREADABLE_PHOTO_MESSAGE);
    });
    setIsStoring(false);
  }

  async function explainDenial(origin: PhotoOrigin): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: ORIGIN_TEXTS[origin].deniedTitle,
      message: ORIGIN_TEXTS[origin].deniedMessage,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) {
      await adapters.links.openSettings();
    }
  }

  async function pickPhoto(origin: PhotoOrigin): Promise<void> {
    const result = await adapters.photoPicker.pickPhoto(origin);
    if (result.status === 'picked') {
      storingRef.current = storePhoto(result.source);
    } else if (result.status === 'denied') {
      await explainDenial(origin);
    } else if (result.status === 'unavailable') {
      showError(ORIGIN_TEXTS[origin].unavailableMessage);
    }
  }

  return {
    isStoring,
    pickPhoto: origin => pickPhoto(origin).catch(error => showError(error)),
    waitForPhoto: () => storingRef.current,
  };
}
