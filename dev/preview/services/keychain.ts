import type { Keychain } from '../../../src/services/device/DeviceServices';

/** Stores each secret in localStorage under `keychain.<name>`. */
export const keychain: Keychain = {
  getSecret: async name => localStorage.getItem(`keychain.${name}`),
  setSecret: async (name, value) =>
    localStorage.setItem(`keychain.${name}`, value),
  deleteSecret: async name => localStorage.removeItem(`keychain.${name}`),
};
