import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { Section } from '../../components/common/Section';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import {
  useCurrentMember,
  useHasPermission,
} from '../../contexts/CurrentMemberContext';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useNeedsRecoveryCodes } from '../../hooks/useNeedsRecoveryCodes';
import type { ScreenProps } from '../../shared/navigation';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';
import { AlertsSection } from './components/AlertsSection';
import { ProfileCard } from './components/ProfileCard';
import { RecoveryCodesPrompt } from './components/RecoveryCodesPrompt';
import { SecuritySection } from './components/SecuritySection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { deviceInfo } = useDeviceServices();
  const { clinic } = useCurrentMember();
  const canManagePractice = useHasPermission('manage_practice');
  const receivesAlerts = useHasPermission('run_consultations');
  const needsRecoveryCodes = useNeedsRecoveryCodes();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.settings.signOutTitle'),
      message: t('account.settings.signOutMessage'),
      confirmLabel: t('common.signOut'),
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('common.settings')} subtitle={clinic.name} />
      }
      summary={<ProfileCard />}
    >
      {needsRecoveryCodes && <RecoveryCodesPrompt />}
      <SecuritySection />
      {receivesAlerts && <AlertsSection />}
      {canManagePractice && (
        <Section title={t('account.settings.clinic')}>
          <RowCard>
            <ListRow
              title={t('account.settings.gstRate')}
              subtitle={t('account.settings.gstRateDetail', {
                percent: clinic.gstRateBasisPoints / 100,
              })}
              leading={<Avatar icon="percent-outline" />}
              onPress={() => navigation.navigate('GstRate')}
            />
          </RowCard>
        </Section>
      )}
      <Button
        label={t('common.signOut')}
        icon="logout"
        variant="secondary"
        onPress={confirmSignOut}
      />
      <Button
        label={t('account.deletion.title')}
        variant="dangerText"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('account.settings.version', { version: deviceInfo.getAppVersion() })}
      </AppText>
    </ScrollScreen>
  );
}
