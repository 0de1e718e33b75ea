import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { LabelFont } from '../LabelFont';

/** The Xcode target and app/build.gradle both copy this file from @expo-google-fonts/inter. */
const FONT_FILE_NAME = 'Inter_400Regular.ttf';

export const nativeLabelFont: LabelFont = {
  readFont: () =>
    Platform.OS === 'ios'
      ? fs.readFile(`${fs.MainBundlePath}/${FONT_FILE_NAME}`, 'base64')
      : fs.readFileAssets(FONT_FILE_NAME, 'base64'),
};
