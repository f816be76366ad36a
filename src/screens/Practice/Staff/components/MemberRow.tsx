import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/common/Avatar';
import { Chip } from '../../../../components/common/Chip';
import { ListRow } from '../../../../components/common/ListRow';
import { useCurrentMember } from '../../../../contexts/CurrentMemberContext';
import type { StaffMemberView } from '../../../../services/api';
import { joinDetails } from '../../../../shared/utils/text';
import { getDisplayName } from '../staffList';

interface MemberRowProps {
  member: StaffMemberView;
  onPress(): void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  const isSelf = useCurrentMember().id === member.id;
  const needsEnrolment = member.active && !member.hasAuthenticator;
  return (
    <ListRow
      title={getDisplayName(member)}
      subtitle={joinDetails(
        t(`common.roles.${member.role}`),
        isSelf && t('account.staff.you'),
      )}
      leading={
        <Avatar
          name={member.name}
          tone={member.active ? 'primary' : 'neutral'}
        />
      }
      trailing={
        needsEnrolment ? (
          <Chip tone="warning" label={t('account.staff.noAuthenticator')} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
