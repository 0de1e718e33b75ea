import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { DeviceIdStore } from '../Secrets';
import { keychainSecrets } from './keychainSecrets';

/** Android never backs up `no_backup`, a sibling of its files directory. iOS needs a flag on the directory. */
function getDirectory(): string {
  return Platform.OS === 'ios'
    ? `${fs.LibraryDirectoryPath}/NoBackup`
    : fs.DocumentDirectoryPath.replace(/[^/]+$/, 'no_backup');
}

function getPath(): string {
  return `${getDirectory()}/device-id`;
}

export const nativeDeviceIdStore: DeviceIdStore = {
  async getDeviceId() {
    const hasFile = await fs.exists(getPath());
    // An interrupted first write leaves an empty file.
    return (hasFile && (await fs.readFile(getPath(), 'utf8'))) || null;
  },
  async setDeviceId(deviceId) {
    // The iOS keychain outlives the app, so a new installation would inherit the previous session.
    await keychainSecrets.removeSecret('session');
    await fs.mkdir(getDirectory(), { NSURLIsExcludedFromBackupKey: true });
    await fs.writeFile(getPath(), deviceId, 'utf8');
  },
};
