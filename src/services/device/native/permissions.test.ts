import {
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  check: jest.fn(),
  request: jest.fn(),
  checkNotifications: jest.fn(),
  requestNotifications: jest.fn(),
  openSettings: jest.fn(),
}));

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('maps camera status %s to %s', async (nativeStatus, expected) => {
  jest.mocked(check).mockResolvedValue(nativeStatus);

  await expect(permissions.checkPermission('camera')).resolves.toBe(expected);
});

it("requests the platform's camera permission", async () => {
  await permissions.requestPermission('camera');

  expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
});

it('returns the status of a notification check', async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValue({ status: 'denied', settings: {} });

  await expect(permissions.checkPermission('notifications')).resolves.toBe(
    'denied',
  );
});

it('returns the status of a notification request', async () => {
  jest
    .mocked(requestNotifications)
    .mockResolvedValue({ status: 'blocked', settings: {} });

  await expect(permissions.requestPermission('notifications')).resolves.toBe(
    'blocked',
  );
});

it("opens the app's page in system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
