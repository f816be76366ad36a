import {
  getBrand,
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

import type { DeviceInfo } from '../DeviceServices';

export const deviceInfo: DeviceInfo = {
  getDeviceName: () =>
    `${getBrand()} ${getModel()}, ${getSystemName()} ${getSystemVersion()}`,
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
};
