import * as keychain from 'react-native-keychain';
import { keychainSecrets } from './keychainSecrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('returns null for a missing secret', async () => {
  jest.mocked(keychain.getGenericPassword).mockResolvedValue(false);

  expect(await keychainSecrets.getSecret('session')).toBeNull();
});

test('rejects when the keychain refuses a secret', async () => {
  jest.mocked(keychain.setGenericPassword).mockResolvedValue(false);

  await expect(keychainSecrets.setSecret('session', 'token')).rejects.toThrow(
    'refused',
  );
});

test('binds a secret to this device', async () => {
  jest
    .mocked(keychain.setGenericPassword)
    .mockResolvedValue({ service: '' } as keychain.Result);

  await keychainSecrets.setSecret('session', 'token');

  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'token',
    expect.objectContaining({ accessible: 'ThisDeviceOnly' }),
  );
});
