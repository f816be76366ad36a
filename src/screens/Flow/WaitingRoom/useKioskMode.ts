import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useDeviceServices } from '../../../contexts/DeviceServicesContext';

/** Keeps the display awake, and stops Android's Back from leaving the app. */
export function useKioskMode(onBackPress: () => void): void {
  const { display } = useDeviceServices();
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });

  useEffect(() => {
    display.setKeepAwake(true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => {
      subscription.remove();
      display.setKeepAwake(false);
    };
  }, [display]);
}
