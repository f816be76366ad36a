import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { ListRow } from '../../../components/common/ListRow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRequestAction } from '../../../hooks/useRequestAction';
import {
  type SignedInDevice,
  useSignOutDeviceMutation,
} from '../../../services/api';
import { formatDateTime } from '../../../shared/utils/dates';

interface DeviceRowProps {
  session: SignedInDevice;
}

export function DeviceRow({ session }: DeviceRowProps) {
  const { device, isCurrent } = session;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useRequestAction();
  const [signOutDevice, { isLoading }] = useSignOutDeviceMutation();

  function confirmSignOut() {
    runAction({
      confirmation: {
        title: t('account.devices.signOutTitle', { device }),
        message: t('account.devices.signOutMessage'),
        confirmLabel: t('common.signOut'),
        isDestructive: true,
      },
      sendRequest: () => signOutDevice({ sessionId: session.id }).unwrap(),
      successMessage: t('account.devices.signedOut', { device }),
    });
  }

  return (
    <ListRow
      title={device}
      subtitle={
        isCurrent
          ? t('account.devices.signedIn', {
              time: formatDateTime(session.createdAt),
            })
          : t('account.devices.lastUsed', {
              time: formatDateTime(session.lastUsedAt),
            })
      }
      leading={
        <Avatar icon="cellphone" tone={isCurrent ? 'primary' : 'neutral'} />
      }
      trailing={
        isCurrent ? (
          <Chip tone="success" label={t('account.devices.current')} />
        ) : (
          <Button
            label={t('common.signOut')}
            accessibilityLabel={t('account.devices.signOutLabel', { device })}
            variant="secondary"
            isCompact
            isBusy={isLoading}
            isDisabled={isOffline}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}
