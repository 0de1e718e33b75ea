export type SecretName = 'session';

/** The system keychain. */
export interface Secrets {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}

/** Keeps the device id outside the device backup, so a restored phone gets a new one. */
export interface DeviceIdStore {
  getDeviceId(): Promise<string | null>;
  setDeviceId(deviceId: string): Promise<void>;
}
