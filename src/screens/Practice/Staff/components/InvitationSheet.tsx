import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/common/Avatar';
import { RowCard } from '../../../../components/common/Card';
import { Sheet } from '../../../../components/common/Sheet';
import { useRequestAction } from '../../../../hooks/useRequestAction';
import {
  type InvitationView,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
} from '../../../../services/api';
import { ActionRow } from './ActionRow';

interface InvitationSheetProps {
  invitation: InvitationView;
  onClose(): void;
}

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps) {
  const { id: invitationId, email, role } = invitation;
  const { t } = useTranslation();
  const runAction = useRequestAction();
  const [resendInvitation, { isLoading: isResending }] =
    useResendInvitationMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();

  function resendEmail() {
    runAction({
      sendRequest: () =>
        resendInvitation({ invitationId }).unwrap().then(onClose),
      successMessage: t('account.invitation.sent', { email }),
    });
  }

  function confirmRevocation() {
    onClose();
    runAction({
      confirmation: {
        title: t('account.invitation.revokeTitle'),
        message: t('account.invitation.revokeMessage', { email }),
        confirmLabel: t('account.invitation.revoke'),
        isDestructive: true,
      },
      sendRequest: () => revokeInvitation({ invitationId }).unwrap(),
      successMessage: t('account.invitation.revoked'),
    });
  }

  return (
    <Sheet
      title={email}
      subtitle={t('account.invitation.invitedAs', {
        role: t(`common.roles.${role}`),
      })}
      leading={<Avatar icon="email-outline" tone="info" size={48} />}
      onClose={onClose}
    >
      <RowCard>
        <ActionRow
          title={t('account.invitation.resend')}
          detail={t('account.invitation.resendDetail')}
          icon="email-sync-outline"
          isBusy={isResending}
          onPress={resendEmail}
        />
        <ActionRow
          title={t('account.invitation.revoke')}
          detail={t('account.invitation.revokeDetail')}
          icon="email-remove-outline"
          tone="error"
          onPress={confirmRevocation}
        />
      </RowCard>
    </Sheet>
  );
}
