import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useGetAppointmentQuery } from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { RescheduleForm } from './components/RescheduleForm';

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>) {
  const { t } = useTranslation();
  const { appointmentId, shouldBlockSlot = false } = route.params;
  const appointmentQuery = useGetAppointmentQuery({ appointmentId });

  if (appointmentQuery.currentData) {
    return (
      <RescheduleForm
        appointment={appointmentQuery.currentData}
        shouldBlockSlot={shouldBlockSlot}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader exit="close" title={t('booking.reschedule.title')} />
      }
    >
      <QueryView query={appointmentQuery}>{() => null}</QueryView>
    </Screen>
  );
}
