import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';

import type { Display } from '../DeviceServices';

export const display: Display = {
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
