import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../../components/common/FloatingButton';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useListStaffQuery } from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { InvitationSheet } from './components/InvitationSheet';
import { MemberSheet } from './components/MemberSheet';
import { type ResetCode, ResetCodeSheet } from './components/ResetCodeSheet';
import { StaffRoster } from './components/StaffRoster';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const staffQuery = useListStaffQuery();
  const [openId, setOpenId] = useState<string>();
  const [resetCode, setResetCode] = useState<ResetCode>();
  const openMember = staffQuery.data?.items.find(({ id }) => id === openId);
  const openInvitation = staffQuery.data?.invitations.find(
    ({ id }) => id === openId,
  );
  const closeSheet = () => setOpenId(undefined);

  return (
    <Screen header={<ScreenHeader title={t('account.staff.title')} />}>
      <QueryView query={staffQuery}>
        {staff => (
          <>
            <StaffRoster
              staff={staff}
              onOpen={setOpenId}
              onRefresh={staffQuery.refetch}
            />
            <FloatingButton
              label={t('account.staff.invite')}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('InviteStaff')}
            />
          </>
        )}
      </QueryView>
      {openMember && (
        <MemberSheet
          member={openMember}
          onReset={setResetCode}
          onClose={closeSheet}
        />
      )}
      {openInvitation && (
        <InvitationSheet invitation={openInvitation} onClose={closeSheet} />
      )}
      {resetCode && (
        <ResetCodeSheet
          {...resetCode}
          onClose={() => setResetCode(undefined)}
        />
      )}
    </Screen>
  );
}
