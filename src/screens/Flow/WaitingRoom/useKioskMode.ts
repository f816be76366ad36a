import { useEffect } from 'react';

import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { useBackHandler } from '../../../hooks/useBackHandler';

/** Keeps the display awake, and stops Android's Back from leaving the app. */
export function useKioskMode(onBackPress: () => void): void {
  const { display } = useDeviceServices();
  useBackHandler(onBackPress);

  useEffect(() => {
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display]);
}
