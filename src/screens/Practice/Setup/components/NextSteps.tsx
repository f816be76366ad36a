import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../../components/common/Card';
import { Section } from '../../../../components/common/Section';
import { useCurrentMember } from '../../../../contexts/CurrentMemberContext';
import {
  useGetClinicQuery,
  useGetSlotSummaryQuery,
  useListStaffQuery,
} from '../../../../services/api';
import { formatRate } from '../../Profile/gstRate';
import { StepRow } from './StepRow';

export function NextSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gstRateBasisPoints } = useCurrentMember().clinic;
  const clinic = useGetClinicQuery().data;
  const slotSummary = useGetSlotSummaryQuery().data;
  const staff = useListStaffQuery().data;
  return (
    <Section title={t('practice.setup.next')}>
      <RowCard>
        <StepRow
          icon="percent-outline"
          title={t('practice.setup.gstRate.title')}
          hint={t('practice.setup.gstRate.hint', {
            rate: formatRate(gstRateBasisPoints),
          })}
          isDone={clinic?.isGstRateConfirmed}
          onPress={() => navigation.navigate('GstRate')}
        />
        <StepRow
          icon="calendar-clock-outline"
          title={t('practice.setup.slots.title')}
          hint={t('practice.setup.slots.hint')}
          isDone={Boolean(slotSummary?.lastSlotDate)}
          onPress={() =>
            navigation.navigate('BulkSlots', { action: 'publish' })
          }
        />
        <StepRow
          icon="badge-account-outline"
          title={t('practice.setup.staff.title')}
          hint={t('practice.setup.staff.hint')}
          isDone={staff && staff.items.length + staff.invitations.length > 1}
          onPress={() => navigation.navigate('Staff')}
        />
        <StepRow
          icon="qrcode"
          title={t('practice.setup.qrCode.title')}
          hint={t('practice.setup.qrCode.hint')}
          onPress={() => navigation.navigate('QrCodes')}
        />
      </RowCard>
    </Section>
  );
}
