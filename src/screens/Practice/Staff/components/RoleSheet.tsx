import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Sheet } from '../../../../components/common/Sheet';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { useRequestAction } from '../../../../hooks/useRequestAction';
import {
  type StaffMemberView,
  useChangeStaffRoleMutation,
} from '../../../../services/api';
import { getDisplayName } from '../staffList';
import { RolePicker } from './RolePicker';

interface RoleSheetProps {
  member: StaffMemberView;
  onClose(): void;
}

export function RoleSheet({ member, onClose }: RoleSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useRequestAction();
  const [changeRole, { isLoading }] = useChangeStaffRoleMutation();
  const [role, setRole] = useState(member.role);

  function saveRole() {
    runAction({
      sendRequest: () =>
        changeRole({ staffId: member.id, roleChangeRequest: { role } })
          .unwrap()
          .then(onClose),
      successMessage: t('account.staff.changeRole.done', {
        role: t(`common.roles.${role}`),
      }),
    });
  }

  return (
    <Sheet title={t('account.staff.changeRole.action')} onClose={onClose}>
      <RolePicker value={role} onChange={setRole} />
      <AppText variant="secondary" color="textSecondary">
        {t('account.staff.changeRole.message', {
          name: getDisplayName(member),
        })}
      </AppText>
      <Button
        label={t('common.save')}
        isDisabled={isOffline || role === member.role}
        isBusy={isLoading}
        onPress={saveRole}
      />
    </Sheet>
  );
}
