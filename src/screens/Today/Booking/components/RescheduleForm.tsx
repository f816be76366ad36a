import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../../../components/appointments/StatusChip';
import { TokenBadge } from '../../../../components/appointments/TokenBadge';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { RowCard } from '../../../../components/common/Card';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import { ScrollScreen } from '../../../../components/common/ScrollScreen';
import { Section } from '../../../../components/common/Section';
import { useToast } from '../../../../contexts/ToastContext';
import {
  isStaleAppointmentError,
  useAppointmentFailure,
} from '../../../../hooks/useAppointmentFailure';
import {
  type AppointmentView,
  type SlotView,
  useRescheduleAppointmentMutation,
} from '../../../../services/api';
import { getErrorMessage } from '../../../../shared/i18n/errorMessages';
import { formatDateTime } from '../../../../shared/utils/dates';
import { joinDetails } from '../../../../shared/utils/text';
import { useSlotSelection } from '../useSlotSelection';
import { DoctorPicker } from './DoctorPicker';
import { NoDoctorsState } from '../../../../components/doctors/NoDoctorsState';
import { SlotLossNotice } from './SlotLossNotice';
import { SlotPicker } from './SlotPicker';
import { SlotSelectionHeader } from './SlotSelectionHeader';

interface RescheduleFormProps {
  appointment: AppointmentView;
  shouldBlockSlot: boolean;
}

export function RescheduleForm({
  appointment,
  shouldBlockSlot,
}: RescheduleFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showFailure = useAppointmentFailure();
  const { serviceDate, doctorId, status } = appointment;
  const selection = useSlotSelection({ date: serviceDate, doctorId });
  const [rescheduleAppointment, { isLoading, isSuccess }] =
    useRescheduleAppointmentMutation();
  // The slot that the user set out to move. The feed keeps `appointment` itself current.
  const [expectedSlotId] = useState(appointment.slotId);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { doctor, slot } = selection;

  async function moveToSlot(newSlot: SlotView) {
    try {
      const moved = await rescheduleAppointment({
        appointmentId: appointment.id,
        rescheduleRequest: {
          slotId: newSlot.id,
          expectedSlotId,
          shouldBlockSlot,
        },
      }).unwrap();
      showToast({
        message: t('booking.reschedule.done', {
          name: moved.patientName,
          time: formatDateTime(moved.startsAt),
          token: moved.token,
        }),
      });
      navigation.goBack();
    } catch (error) {
      selection.recordRefusal(newSlot, error);
    }
  }

  function handleFailure(error: unknown) {
    if (isStaleAppointmentError(error)) {
      showFailure(error);
      navigation.goBack();
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function submitForm() {
    setErrorMessage(undefined);
    if (slot) {
      moveToSlot(slot).catch(handleFailure);
    }
  }

  const header = (
    <SlotSelectionHeader
      title={t('booking.reschedule.title')}
      selection={selection}
    />
  );

  if (doctor === undefined) {
    return (
      <Screen header={header}>
        <NoDoctorsState />
      </Screen>
    );
  }

  const isTokenKept = doctor.id === doctorId && selection.date === serviceDate;

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {!isLoading && !isSuccess && <SlotLossNotice selection={selection} />}
          <Notice message={errorMessage} />
          {slot && (
            <AppText variant="secondary" color="textSecondary">
              {joinDetails(
                doctor.shortName,
                formatDateTime(slot.startsAt),
                t(`booking.reschedule.${isTokenKept ? 'same' : 'new'}Token`),
              )}
            </AppText>
          )}
          <Button
            label={t('booking.reschedule.submit')}
            isBusy={isLoading}
            isDisabled={slot === undefined}
            onPress={submitForm}
          />
        </>
      }
    >
      <Section title={t('booking.reschedule.current')}>
        <RowCard>
          <ListRow
            title={appointment.patientName}
            subtitle={joinDetails(
              formatDateTime(appointment.startsAt),
              appointment.doctorName,
            )}
            leading={<TokenBadge token={appointment.token} status={status} />}
            trailing={<StatusChip status={status} />}
          />
        </RowCard>
        {shouldBlockSlot && (
          <Notice tone="info" message={t('booking.reschedule.slotBlocked')} />
        )}
      </Section>
      <DoctorPicker selection={selection} />
      <SlotPicker selection={selection} />
    </ScrollScreen>
  );
}
