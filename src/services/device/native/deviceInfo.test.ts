import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getBrand: () => 'Apple',
  getModel: () => 'iPhone 15',
  getSystemName: () => 'iOS',
  getSystemVersion: () => '18.1',
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
}));

it('names the device by brand, model and OS version', () => {
  expect(deviceInfo.getDeviceName()).toBe('Apple iPhone 15, iOS 18.1');
});

it('includes the build number in the app version', () => {
  expect(deviceInfo.getAppVersion()).toBe('1.2.0 (34)');
});
