import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/common/Avatar';
import { RowCard } from '../../../../components/common/Card';
import { Sheet } from '../../../../components/common/Sheet';
import { useCurrentMember } from '../../../../contexts/CurrentMemberContext';
import { useRequestAction } from '../../../../hooks/useRequestAction';
import {
  type StaffMemberView,
  useDeactivateStaffMemberMutation,
  useReactivateStaffMemberMutation,
  useResetStaffAuthenticatorMutation,
} from '../../../../services/api';
import { getDisplayName } from '../staffList';
import { ActionRow } from './ActionRow';
import type { ResetCode } from './ResetCodeSheet';
import { RoleSheet } from './RoleSheet';

interface MemberSheetProps {
  member: StaffMemberView;
  onReset(resetCode: ResetCode): void;
  onClose(): void;
}

export function MemberSheet({ member, onReset, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const runAction = useRequestAction();
  const [isChangingRole, setIsChangingRole] = useState(false);
  const [deactivateMember] = useDeactivateStaffMemberMutation();
  const [reactivateMember, reactivation] = useReactivateStaffMemberMutation();
  const [resetAuthenticator] = useResetStaffAuthenticatorMutation();
  const staffId = member.id;
  const name = getDisplayName(member);
  const isSelf = useCurrentMember().id === staffId;
  const lastAdminReason = member.isLastAdmin
    ? t('account.staff.lastAdmin')
    : undefined;

  function buildConfirmation(action: 'deactivate' | 'reset') {
    return {
      title: t(`account.staff.${action}.title`, { name }),
      message: t(`account.staff.${action}.message`, { name }),
      confirmLabel: t(`account.staff.${action}.action`),
      isDestructive: true,
    };
  }

  function confirmReset() {
    onClose();
    runAction({
      confirmation: buildConfirmation('reset'),
      async sendRequest() {
        const { code } = await resetAuthenticator({ staffId }).unwrap();
        onReset({ name, code });
      },
    });
  }

  function confirmDeactivation() {
    onClose();
    runAction({
      confirmation: buildConfirmation('deactivate'),
      sendRequest: () => deactivateMember({ staffId }).unwrap(),
      successMessage: t('account.staff.deactivate.done', { name }),
    });
  }

  function submitReactivation() {
    runAction({
      sendRequest: () => reactivateMember({ staffId }).unwrap().then(onClose),
      successMessage: t('account.staff.reactivate.done', { name }),
    });
  }

  if (isChangingRole) {
    return <RoleSheet member={member} onClose={onClose} />;
  }
  return (
    <Sheet
      title={name}
      subtitle={member.email}
      leading={<Avatar name={member.name} size={48} />}
      onClose={onClose}
    >
      <RowCard>
        <ActionRow
          title={t('account.staff.changeRole.action')}
          detail={t(`common.roles.${member.role}`)}
          icon="badge-account-outline"
          unavailableReason={lastAdminReason}
          onPress={() => setIsChangingRole(true)}
        />
        {member.active && !isSelf && (
          <ActionRow
            title={t('account.staff.reset.action')}
            detail={t('account.staff.reset.detail')}
            icon="cellphone-key"
            onPress={confirmReset}
          />
        )}
        {member.active ? (
          <ActionRow
            title={t('account.staff.deactivate.action')}
            detail={t('account.staff.deactivate.detail')}
            icon="account-off-outline"
            tone="error"
            unavailableReason={lastAdminReason}
            onPress={confirmDeactivation}
          />
        ) : (
          <ActionRow
            title={t('account.staff.reactivate.action')}
            detail={t('account.staff.reactivate.detail')}
            icon="account-check-outline"
            tone="success"
            isBusy={reactivation.isLoading}
            onPress={submitReactivation}
          />
        )}
      </RowCard>
    </Sheet>
  );
}
