import type { ImageResizer } from '../../src/platform/ImageResizer';
import type { FileStore } from './FileStore';

export function createPreviewImageResizer(store: FileStore): ImageResizer {
  return {
    async resizeToJpeg(source, maxPixels, quality) {
      const image = await createImageBitmap(store.getContent(source));
      const scale = Math.min(
        1,
        maxPixels / Math.max(image.width, image.height),
      );
      const canvas = new OffscreenCanvas(
        Math.max(1, Math.round(image.width * scale)),
        Math.max(1, Math.round(image.height * scale)),
      );
      canvas
        .getContext('2d')
        ?.drawImage(image, 0, 0, canvas.width, canvas.height);
      image.close();
      return store.addCacheFile(
        await canvas.convertToBlob({ type: 'image/jpeg', quality }),
        '.jpg',
      );
    },
  };
}
