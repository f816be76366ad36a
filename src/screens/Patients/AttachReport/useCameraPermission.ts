import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import type { PermissionStatus } from '../../../services/device/DeviceServices';

/** Asks once, and checks again on each return from the system settings. Null until answered. */
export function useCameraPermission(): PermissionStatus | null {
  const { permissions } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions.requestPermission('camera').then(setStatus);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        permissions.checkPermission('camera').then(setStatus);
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  return status;
}
