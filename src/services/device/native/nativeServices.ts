import type { DeviceServices } from '../DeviceServices';
import { CameraView } from './CameraView';
import { clipboard } from './clipboard';
import { readAppConfig } from './config';
import { crashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { deviceInfo } from './deviceInfo';
import { display } from './display';
import { documents } from './documents';
import { images } from './images';
import { keychain } from './keychain';
import { notifications } from './notifications';
import { permissions } from './permissions';

export const nativeServices: DeviceServices = {
  config: readAppConfig(),
  keychain,
  deviceInfo,
  images,
  documents,
  notifications,
  permissions,
  display,
  clipboard,
  crashReporter,
  CameraView,
  DateTimePicker,
};
