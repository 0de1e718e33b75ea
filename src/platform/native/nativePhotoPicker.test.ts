import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('returns the photo from the library', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.jpg' }] });

  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    source: 'file:///tmp/a.jpg',
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('reads the camera response %j as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status });
});

test('rejects with any other error', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

  await expect(nativePhotoPicker.pickPhoto('camera')).rejects.toThrow(
    'No activity',
  );
});
