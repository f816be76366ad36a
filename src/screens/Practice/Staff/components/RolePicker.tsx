import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/common/Avatar';
import { RowCard } from '../../../../components/common/Card';
import type { IconName } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import type { Role } from '../../../../services/api';

const ROLE_OPTIONS: { role: Role; icon: IconName }[] = [
  { role: 'frontdesk', icon: 'desk' },
  { role: 'doctor', icon: 'stethoscope' },
  { role: 'accounts', icon: 'currency-inr' },
  { role: 'admin', icon: 'shield-account-outline' },
];

interface RolePickerProps {
  value: Role;
  onChange(role: Role): void;
}

export function RolePicker({ value, onChange }: RolePickerProps) {
  const { t } = useTranslation();
  return (
    <RowCard role="radiogroup" aria-label={t('account.staff.role')}>
      {ROLE_OPTIONS.map(({ role, icon }) => (
        <ListRow
          key={role}
          title={t(`common.roles.${role}`)}
          subtitle={t(`account.staff.roleDescriptions.${role}`)}
          leading={
            <Avatar icon={icon} tone={role === value ? 'primary' : 'neutral'} />
          }
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </RowCard>
  );
}
