import { readFileSync } from 'node:fs';

const ANDROID_SOURCE_PATH =
  'node_modules/@react-native-community/image-editor/android/src/main/java/com/reactnativecommunity/imageeditor/ImageEditorModuleImpl.kt';

test('the patched Android image editor copies no Exif tag but the orientation', () => {
  const tags = readFileSync(ANDROID_SOURCE_PATH, 'utf8').match(
    /ExifInterface\.TAG_\w+/g,
  );
  expect(new Set(tags)).toEqual(new Set(['ExifInterface.TAG_ORIENTATION']));
});
