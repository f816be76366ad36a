import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain, SecretName } from '../DeviceServices';

function getService(name: SecretName): string {
  return `com.baari.console.${name}`;
}

export const keychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: getService(name) });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for secret ${name}`);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: getService(name) });
  },
};
