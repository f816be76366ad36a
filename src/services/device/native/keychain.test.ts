import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const result = {
  service: 'com.baari.console.session',
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

it('returns the stored secret', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...result, username: 'session', password: 'token' });

  await expect(keychain.getSecret('session')).resolves.toBe('token');
});

it('returns null for a missing secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  await expect(keychain.getSecret('session')).resolves.toBeNull();
});

it('stores a secret for this device only', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(result);

  await keychain.setSecret('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'com.baari.console.session',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the write fails', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.setSecret('session', 'token')).rejects.toThrow(
    'setGenericPassword failed',
  );
});

it('deletes only the named secret', async () => {
  await keychain.deleteSecret('cacheKey');

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'com.baari.console.cacheKey',
  });
});
