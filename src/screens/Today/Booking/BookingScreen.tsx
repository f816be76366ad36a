import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { RowCard } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { Section } from '../../../components/common/Section';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useCurrentMember } from '../../../contexts/CurrentMemberContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import type { AppointmentView, BookingRequest } from '../../../services/api';
import { getErrorMessage } from '../../../shared/i18n/errorMessages';
import type { ScreenProps } from '../../../shared/navigation';
import { formatTime } from '../../../shared/utils/dates';
import { calculateGstPaise, formatPaise } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';
import { layout } from '../../../styles/layout';
import { DoctorPicker } from './components/DoctorPicker';
import { NoDoctorsState } from '../../../components/doctors/NoDoctorsState';
import { PatientPicker } from './components/PatientPicker';
import { SlotLossNotice } from './components/SlotLossNotice';
import { SlotPicker } from './components/SlotPicker';
import { SlotSelectionHeader } from './components/SlotSelectionHeader';
import { useBookingRequest } from './useBookingRequest';
import { usePatientScroll } from './usePatientScroll';
import { usePatientSelection } from './usePatientSelection';
import { useSlotSelection } from './useSlotSelection';

type Arrival = 'now' | 'later';

export function BookingScreen({ navigation, route }: ScreenProps<'Booking'>) {
  const { t } = useTranslation();
  const { clinic } = useCurrentMember();
  const slotSelection = useSlotSelection(route.params);
  const patientSelection = usePatientSelection();
  const { sendBooking, appointment, isSending, mayHoldSlot } =
    useBookingRequest();
  const { scrollRef, onPickerLayout } = usePatientScroll(
    patientSelection.hasSearchResults,
  );
  const [arrival, setArrival] = useState<Arrival>('now');

  const { doctor, slot, isToday } = slotSelection;
  const { form, isNewPatient, hasValidPhone } = patientSelection;
  const patient = route.params.patient ?? patientSelection.patient;
  const shouldCheckIn = isToday && arrival === 'now';
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const showToken = useEffectEvent((booked: AppointmentView) => {
    markSaved();
    navigation.replace('BookingConfirmation', { appointment: booked });
  });

  useEffect(() => {
    if (appointment) {
      showToken(appointment);
    }
  }, [appointment]);

  async function bookSlot(
    patientFields: Pick<BookingRequest, 'patientId' | 'newPatient'>,
  ) {
    if (slot === undefined) {
      return;
    }
    try {
      await sendBooking({ slotId: slot.id, shouldCheckIn, ...patientFields });
    } catch (error) {
      slotSelection.recordRefusal(slot, error);
    }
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
    <SlotSelectionHeader
      title={t(
        shouldCheckIn ? 'booking.walkInTitle' : 'booking.bookAheadTitle',
      )}
      selection={slotSelection}
    />
  );

  if (doctor === undefined) {
    return (
      <Screen header={header}>
        <NoDoctorsState />
      </Screen>
    );
  }

  const totalPaise =
    doctor.feePaise +
    calculateGstPaise(doctor.feePaise, clinic.gstRateBasisPoints);

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={header}
      footer={
        <>
          {!mayHoldSlot && <SlotLossNotice selection={slotSelection} />}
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
                slot ? formatTime(slot.startsAt) : t('booking.noSlotChosen'),
              )}
            </AppText>
            <AppText variant="title">{formatPaise(totalPaise)}</AppText>
          </View>
          <Button
            label={t(shouldCheckIn ? 'booking.bookAndCheckIn' : 'booking.book')}
            isBusy={isSending}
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
        <PatientPicker selection={patientSelection} onLayout={onPickerLayout} />
      )}
      {isToday && (
        <Section title={t('booking.arrival.title')}>
          <SegmentedControl<Arrival>
            label={t('booking.arrival.title')}
            value={arrival}
            onChange={setArrival}
            options={[
              { value: 'now', label: t('booking.arrival.now') },
              { value: 'later', label: t('booking.arrival.later') },
            ]}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}
