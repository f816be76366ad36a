import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../contexts/ConfirmationContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Returns a function that asks for notifications, or leads to Settings if they are blocked. */
export function useAlertPermissionRequest() {
  const { t } = useTranslation();
  const { permissions } = useDeviceServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function offerSettings() {
    const isConfirmed = await requestConfirmation({
      title: t('queue.alerts.blocked.title'),
      message: t('queue.alerts.blocked.message'),
      confirmLabel: t('queue.alerts.blocked.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  }

  return async function requestAlertPermission(): Promise<void> {
    const status = await permissions.requestPermission('notifications');
    if (status === 'granted') {
      showToast({ message: t('queue.alerts.turnedOn') });
    } else if (status === 'blocked') {
      await offerSettings();
    }
  };
}
