import * as fs from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import uniqueId from 'lodash/uniqueId';
import { Image } from 'react-native';
import type { ImageResizer } from '../ImageResizer';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { nativeFileSystem } from './nativeFileSystem';

async function resizeFile(path: string, maxPixels: number, quality: number) {
  const uri = convertPathToUri(path);
  const { width, height } = await Image.getSize(uri);
  const scale = Math.min(1, maxPixels / Math.max(width, height));
  const result = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size: { width, height },
    displaySize: {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    },
    format: 'jpeg',
    quality,
  });
  return result.path;
}

export const nativeImageResizer: ImageResizer = {
  async resizeToJpeg(source, maxPixels, quality) {
    // The image loaders cache by URI, download remote URIs and fail on a contact's content:// photo.
    // A local copy under a new name avoids all three.
    const copyName = uniqueId(`resize-${Date.now()}-`);
    const copyPath = `${nativeFileSystem.cacheDirectory}/${copyName}.jpg`;
    try {
      await fs.copyFile(convertUriToPath(source), copyPath);
      return await resizeFile(copyPath, maxPixels, quality);
    } finally {
      await nativeFileSystem.removePath(copyPath);
    }
  },
};
