import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Avatar } from '../../../components/common/Avatar';
import { RowCard } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { useAlertPermissionRequest } from '../../../hooks/useAlertPermissionRequest';

export function AlertsSection() {
  const { t } = useTranslation();
  const { permissions } = useDeviceServices();
  const requestAlertPermission = useAlertPermissionRequest();
  const [isGranted, setIsGranted] = useState<boolean>();

  const checkPermission = useCallback(async () => {
    const status = await permissions.checkPermission('notifications');
    setIsGranted(status === 'granted');
  }, [permissions]);

  // The user can change the permission in the system settings at any time.
  useEffect(() => {
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [checkPermission]);

  async function enableAlerts() {
    await requestAlertPermission();
    await checkPermission();
  }

  if (isGranted === undefined) {
    return null;
  }
  const state = isGranted ? 'on' : 'off';
  return (
    <Section title={t('account.alerts.section')}>
      <RowCard>
        <ListRow
          title={t('account.alerts.title')}
          subtitle={t(`account.alerts.${state}.detail`)}
          leading={
            <Avatar icon={isGranted ? 'bell-outline' : 'bell-off-outline'} />
          }
          trailing={
            <Chip
              tone={isGranted ? 'success' : 'warning'}
              label={t(`account.alerts.${state}.label`)}
            />
          }
          onPress={isGranted ? permissions.openSettings : enableAlerts}
        />
      </RowCard>
    </Section>
  );
}
