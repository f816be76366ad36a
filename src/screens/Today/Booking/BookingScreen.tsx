import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { RowCard } from '../../../components/common/Card';
import { DateSwitcher } from '../../../components/common/DateSwitcher';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { Section } from '../../../components/common/Section';
import { useCurrentMember } from '../../../contexts/CurrentMemberContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useToday } from '../../../hooks/useServerClock';
import {
  type BookingRequest,
  useCreateAppointmentMutation,
  useListDoctorsQuery,
} from '../../../services/api';
import { getErrorMessage } from '../../../shared/i18n/errorMessages';
import type { ScreenProps } from '../../../shared/navigation';
import { formatTime } from '../../../shared/utils/dates';
import { calculateGstPaise, formatPaise } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';
import { layout } from '../../../styles/layout';
import { DoctorPicker } from './components/DoctorPicker';
import { PatientPicker } from './components/PatientPicker';
import { SlotPicker } from './components/SlotPicker';
import { usePatientSelection } from './usePatientSelection';
import { useSlotSelection } from './useSlotSelection';

export function BookingScreen({ navigation, route }: ScreenProps<'Booking'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { clinic } = useCurrentMember();
  const doctorsQuery = useListDoctorsQuery();
  const slotSelection = useSlotSelection(route.params);
  const patientSelection = usePatientSelection();
  const [createAppointment, { isLoading }] = useCreateAppointmentMutation();
  // One id for every attempt, so that a retry after a lost response books once.
  const [appointmentId] = useState(() => generateUuid());

  const { doctor, slot, isToday } = slotSelection;
  const { form, isNewPatient, hasValidPhone } = patientSelection;
  const patient = route.params.patient ?? patientSelection.patient;
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function bookSlot(
    patientFields: Pick<BookingRequest, 'patientId' | 'newPatient'>,
  ) {
    if (slot === undefined) {
      return;
    }
    const appointment = await createAppointment({
      bookingRequest: {
        id: appointmentId,
        slotId: slot.id,
        shouldCheckIn: isToday,
        ...patientFields,
      },
    }).unwrap();
    markSaved();
    navigation.replace('BookingConfirmation', { appointment });
  }

  const { submitForm, errorMessage } = useFormSubmit(form, newPatient =>
    bookSlot({ newPatient }),
  );

  function submitBooking() {
    form.clearErrors('root');
    if (patient) {
      bookSlot({ patientId: patient.id }).catch(error =>
        form.setError('root', { message: getErrorMessage(error) }),
      );
    } else if (isNewPatient || !hasValidPhone) {
      submitForm();
    } else {
      form.setError('root', { message: t('booking.choosePatient') });
    }
  }

  const header = (
    <ScreenHeader
      exit="close"
      title={t(isToday ? 'booking.walkInTitle' : 'booking.bookAheadTitle')}
    >
      <DateSwitcher
        date={slotSelection.date}
        minimumDate={today}
        onChange={slotSelection.pickDate}
      />
    </ScreenHeader>
  );

  if (doctor === undefined) {
    return (
      <Screen header={header}>
        <QueryView query={doctorsQuery}>
          {() => (
            <EmptyState
              illustration="people"
              title={t('booking.noDoctors.title')}
              message={t('booking.noDoctors.message')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const totalPaise =
    doctor.feePaise +
    calculateGstPaise(doctor.feePaise, clinic.gstRateBasisPoints);

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <Notice message={errorMessage} />
          <View style={layout.row}>
            <AppText
              variant="secondary"
              color="textSecondary"
              style={layout.fill}
            >
              {joinDetails(
                patient?.name,
                doctor.shortName,
                slot && formatTime(slot.startsAt),
              )}
            </AppText>
            <AppText variant="title">{formatPaise(totalPaise)}</AppText>
          </View>
          <Button
            label={t(isToday ? 'booking.bookAndCheckIn' : 'booking.book')}
            isBusy={isLoading}
            isDisabled={slot === undefined}
            onPress={submitBooking}
          />
        </>
      }
    >
      <DoctorPicker selection={slotSelection} />
      <SlotPicker selection={slotSelection} />
      {route.params.patient ? (
        <Section title={t('booking.patient')}>
          <RowCard>
            <ListRow
              title={route.params.patient.name}
              leading={<Avatar name={route.params.patient.name} />}
            />
          </RowCard>
        </Section>
      ) : (
        <PatientPicker selection={patientSelection} />
      )}
    </ScrollScreen>
  );
}
