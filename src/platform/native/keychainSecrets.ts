import * as keychain from 'react-native-keychain';
import type { SecretName, Secrets } from '../Secrets';

function getService(name: SecretName): string {
  return `app.kithbook.${name}`;
}

export const keychainSecrets: Secrets = {
  async getSecret(name) {
    const credentials = await keychain.getGenericPassword({
      service: getService(name),
    });
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    const result = await keychain.setGenericPassword(name, value, {
      service: getService(name),
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused the secret '${name}'`);
    }
  },
  async removeSecret(name) {
    await keychain.resetGenericPassword({ service: getService(name) });
  },
};
