import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/common/Avatar';
import { Chip } from '../../../../components/common/Chip';
import { ListRow } from '../../../../components/common/ListRow';
import { useServerClock } from '../../../../hooks/useServerClock';
import type { InvitationView } from '../../../../services/api';
import { formatInstant, toEpochMs } from '../../../../shared/utils/dates';
import { joinDetails } from '../../../../shared/utils/text';

interface InvitationRowProps {
  invitation: InvitationView;
  onPress(): void;
}

export function InvitationRow({ invitation, onPress }: InvitationRowProps) {
  const { email, role, expiresAt } = invitation;
  const { t } = useTranslation();
  const isExpired = useServerClock(nowMs => nowMs >= toEpochMs(expiresAt));
  return (
    <ListRow
      title={email}
      subtitle={joinDetails(
        t(`common.roles.${role}`),
        !isExpired &&
          t('account.invitation.expires', {
            date: formatInstant(expiresAt, 'd MMM'),
          }),
      )}
      leading={<Avatar icon="email-outline" tone="info" />}
      trailing={
        isExpired ? (
          <Chip tone="error" label={t('account.invitation.expired')} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
