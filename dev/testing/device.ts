import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { DeviceServices } from '../../src/services/device/DeviceServices';
import {
  createEncryptedStorage,
  STORAGE_NAME,
} from '../../src/shared/redux/encryptedStorage';
import { renderApp, server } from './renderApp';

const CACHE_ITEM_NAME = 'persist:root';

const backHandlers = new Set<
  Parameters<typeof BackHandler.addEventListener>[1]
>();

// Jest runs as iOS, whose BackHandler discards its listeners.
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });

/** Also cuts the fake server's routes while `isConnected` is false. */
export function setNetwork(isConnected: boolean) {
  if (isConnected) {
    server.restoreRoutes();
  } else {
    server.dropRoute('*');
  }
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  act(() => listener({ isConnected } as NetInfoState));
}

/** Presses Android's Back, and returns whether a handler consumed it. */
export function pressAndroidBack(): boolean {
  let isConsumed = false;
  act(() => {
    isConsumed = [...backHandlers]
      .reverse()
      .some(handleBackPress =>
        handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }),
      );
  });
  return isConsumed;
}

/** A cold start: only the keychain and the storage remain. */
export function relaunchApp({ keychain }: DeviceServices) {
  screen.unmount();
  return renderApp({ keychain });
}

/** Every stored value, as someone with the phone's files would read it. */
export async function readRawStorage(): Promise<string> {
  const storage = createAsyncStorage(STORAGE_NAME);
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}

export async function readDecryptedCache({ keychain }: DeviceServices) {
  return (
    (await createEncryptedStorage(keychain).getItem(CACHE_ITEM_NAME)) ?? ''
  );
}
