import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../src/services/device/DeviceServices';

/** Reads localStorage `permission.<name>`: `denied`, `blocked` or unset. */
async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const status = localStorage.getItem(`permission.${name}`);
  return status === 'denied' || status === 'blocked' ? status : 'granted';
}

export const permissions: Permissions = {
  checkPermission: getStatus,
  requestPermission: getStatus,
  /** Simulates a user who grants every permission and returns to the app. */
  async openSettings() {
    localStorage.removeItem('permission.camera');
    localStorage.removeItem('permission.notifications');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
