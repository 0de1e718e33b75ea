import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../PhotoPicker';

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(origin) {
    const launchPicker =
      origin === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker({
      mediaType: 'photo',
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (errorCode === 'camera_unavailable') {
      return { status: 'unavailable' };
    }
    const source = assets?.[0]?.uri;
    if (!source) {
      throw new Error(`The photo picker returned no image: ${errorMessage}`);
    }
    return { status: 'picked', source };
  },
};
