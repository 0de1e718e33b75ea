import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import * as keychain from 'react-native-keychain';
import { nativeDeviceIdStore } from './nativeDeviceIdStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/data/app.kithbook/files',
  LibraryDirectoryPath: '/Library',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('has no id after an installation or a restore', async () => {
  jest.mocked(fs.exists).mockResolvedValue(false);

  expect(await nativeDeviceIdStore.getDeviceId()).toBeNull();
});

test('has no id after an interrupted write', async () => {
  jest.mocked(fs.exists).mockResolvedValue(true);
  jest.mocked(fs.readFile).mockResolvedValue('');

  expect(await nativeDeviceIdStore.getDeviceId()).toBeNull();
});

test('excludes its directory from the iOS backup', async () => {
  await nativeDeviceIdStore.setDeviceId('d1');

  expect(fs.mkdir).toHaveBeenCalledWith('/Library/NoBackup', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('writes to the no_backup directory on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeDeviceIdStore.setDeviceId('d1');

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/data/app.kithbook/no_backup/device-id',
    'd1',
    'utf8',
  );
});

test('ends the session of a previous installation', async () => {
  await nativeDeviceIdStore.setDeviceId('d1');

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'app.kithbook.session',
  });
});
