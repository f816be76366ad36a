import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Avatar } from '../../../../components/common/Avatar';
import type { IconName } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { colors, type Tone } from '../../../../styles/theme';

interface ActionRowProps {
  title: string;
  detail: string;
  icon: IconName;
  tone?: Tone;
  /** Disables the row, and replaces `detail`. */
  unavailableReason?: string;
  isBusy?: boolean;
  onPress(): void;
}

export function ActionRow({
  title,
  detail,
  icon,
  tone,
  unavailableReason,
  isBusy,
  onPress,
}: ActionRowProps) {
  const { t } = useTranslation();
  const reason = useIsOffline()
    ? t('common.offline.actionUnavailable')
    : unavailableReason;
  return (
    <ListRow
      title={title}
      subtitle={reason ?? detail}
      leading={<Avatar icon={icon} tone={reason ? 'neutral' : tone} />}
      trailing={isBusy ? <ActivityIndicator color={colors.primary} /> : null}
      isDisabled={reason !== undefined || isBusy}
      onPress={onPress}
    />
  );
}
