import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type { Permissions, PermissionStatus } from '../DeviceServices';

const cameraPermission =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const statuses: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: Permissions = {
  // Android reports `blocked` only from a request, never from a check.
  async checkPermission(name) {
    const status =
      name === 'camera'
        ? await check(cameraPermission)
        : (await checkNotifications()).status;
    return statuses[status];
  },

  async requestPermission(name) {
    const status =
      name === 'camera'
        ? await request(cameraPermission)
        : (await requestNotifications(['alert', 'sound'])).status;
    return statuses[status];
  },

  openSettings: () => openSettings('application'),
};
