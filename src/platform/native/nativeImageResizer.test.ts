import * as fs from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { nativeImageResizer } from './nativeImageResizer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async () => ({ path: '/cache/result.jpg' })),
}));

const getSize = jest.spyOn(Image, 'getSize') as jest.Mock;

beforeEach(() => {
  jest.clearAllMocks();
  getSize.mockResolvedValue({ width: 100, height: 100 });
});

test.each([
  [3024, 4032, { width: 384, height: 512 }],
  [96, 64, { width: 96, height: 64 }],
  [5000, 2, { width: 512, height: 1 }],
])('scales %d by %d pixels to %j', async (width, height, displaySize) => {
  getSize.mockResolvedValue({ width, height });

  await nativeImageResizer.resizeToJpeg('/a.png', 512, 0.8);

  expect(ImageEditor.cropImage).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/\/cache\//),
    expect.objectContaining({
      size: { width, height },
      displaySize,
      format: 'jpeg',
    }),
  );
});

test.each([
  ['file:///tmp/My%20Photo.jpg', '/tmp/My Photo.jpg'],
  ['content://contacts/1/photo', 'content://contacts/1/photo'],
])('reads the source %s from %s', async (source, expectedPath) => {
  await nativeImageResizer.resizeToJpeg(source, 512, 0.8);

  expect(fs.copyFile).toHaveBeenCalledWith(expectedPath, expect.any(String));
});

test('removes its copy of a file that is no image', async () => {
  getSize.mockRejectedValue(new Error('Failed to get the size'));

  await expect(
    nativeImageResizer.resizeToJpeg('/a.txt', 512, 0.8),
  ).rejects.toThrow('size');
  const [[, copyPath]] = jest.mocked(fs.copyFile).mock.calls;
  expect(fs.unlink).toHaveBeenCalledWith(copyPath);
});
