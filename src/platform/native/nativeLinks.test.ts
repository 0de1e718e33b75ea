import { Linking, Platform } from 'react-native';
import { nativeLinks } from './nativeLinks';

// A native promise that resolves with nil arrives as undefined.
jest.mock('./specs/NativeSystemShortcuts', () => ({
  takeInitialLink: async () => undefined,
}));

afterEach(() => jest.restoreAllMocks());

test('returns false when no app handles a link', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity'));

  expect(await nativeLinks.openUrl('tel:5550100')).toBe(false);
});

test.each([
  ['ios', 'maps://?q=1%20Elm%20%26%20Oak%20%235'],
  ['android', 'geo:0,0?q=1%20Elm%20%26%20Oak%20%235'],
] as const)('opens an encoded map link on %s', async (platform, url) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await nativeLinks.openMap('1 Elm & Oak #5')).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('returns null for a start without a link', async () => {
  expect(await nativeLinks.getInitialUrl()).toBeNull();
});
