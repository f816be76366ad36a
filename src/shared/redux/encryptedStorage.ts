import { gcm } from '@noble/ciphers/aes.js';
import {
  bytesToHex,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Keychain } from '../../services/device/DeviceServices';

export const STORAGE_NAME = 'cache';
const KEY_SIZE_BYTES = 32;

/** Hermes has no TextDecoder. */
function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(bytesToHex(bytes).replace(/../g, '%$&'));
}

async function loadOrCreateKey(keychain: Keychain): Promise<Uint8Array> {
  const storedKey = await keychain.getSecret('cacheKey');
  if (storedKey !== null) {
    return hexToBytes(storedKey);
  }
  const key = randomBytes(KEY_SIZE_BYTES);
  await keychain.setSecret('cacheKey', bytesToHex(key));
  return key;
}

/** A redux-persist storage that encrypts with AES-GCM, under a key in the keychain. */
export function createEncryptedStorage(keychain: Keychain) {
  const storage = createAsyncStorage(STORAGE_NAME);
  const keyPromise = loadOrCreateKey(keychain);
  const getCipher = async () => managedNonce(gcm)(await keyPromise);

  return {
    /** Rejects if the value does not decrypt; redux-persist then starts empty. */
    async getItem(name: string): Promise<string | null> {
      const [cipher, hex] = await Promise.all([
        getCipher(),
        storage.getItem(name),
      ]);
      return hex === null ? null : decodeUtf8(cipher.decrypt(hexToBytes(hex)));
    },
    async setItem(name: string, value: string): Promise<void> {
      const cipher = await getCipher();
      await storage.setItem(
        name,
        bytesToHex(cipher.encrypt(utf8ToBytes(value))),
      );
    },
    removeItem: (name: string) => storage.removeItem(name),
  };
}
