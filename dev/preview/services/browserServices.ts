import { version } from '../../../package.json';
import type { DeviceServices } from '../../../src/services/device/DeviceServices';
import { CameraView } from './CameraView';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { images } from './images';
import { keychain } from './keychain';
import { notifications } from './notifications';
import { permissions } from './permissions';

export const browserServices: DeviceServices = {
  config: {
    apiUrl: `${window.location.origin}/api`,
    feedUrl: window.location.origin,
  },
  keychain,
  deviceInfo: {
    getDeviceName: () => 'Browser preview',
    getAppVersion: () => version,
  },
  images,
  documents,
  notifications,
  permissions,
  display: {
    setKeepAwake(isEnabled) {
      document.body.dataset.keepAwake = String(isEnabled);
    },
    async hideSplashScreen() {
      document.body.dataset.splashHidden = 'true';
    },
  },
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  crashReporter: { captureError: error => console.error(error) },
  CameraView,
  DateTimePicker,
};
