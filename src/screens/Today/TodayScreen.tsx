import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppointmentSheet } from '../../components/appointments/AppointmentSheet';
import { DoctorFilter } from '../../components/appointments/DoctorFilter';
import {
  isUnlinkedDoctor,
  UnlinkedDoctorState,
} from '../../components/appointments/UnlinkedDoctorState';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { BandOverlap } from '../../components/common/HeaderBand';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToday } from '../../hooks/useServerClock';
import {
  type AppointmentStatus,
  type AppointmentView,
  useListAppointmentsQuery,
} from '../../services/api';
import { spacing } from '../../styles/theme';
import { AppointmentList } from './components/AppointmentList';
import { StatusCounts } from './components/StatusCounts';
import { TodayHeader } from './components/TodayHeader';
import { filterAppointments } from './dayList';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const isOffline = useIsOffline();
  const today = useToday();
  // Null follows the current day, so that the list rolls over at midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [doctorId, setDoctorId] = useState<string | null>(null);
  const [status, setStatus] = useState<AppointmentStatus | null>(null);
  const [searchText, setSearchText] = useState<string | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);

  const date = pickedDate ?? today;
  const dayQuery = useListAppointmentsQuery({ date });
  const day = dayQuery.currentData?.items;
  const openedAppointment = day?.find(({ id }) => id === openedId);
  const canBook =
    member.permissions.includes('book_appointments') && date >= today;

  function clearFilters() {
    setDoctorId(null);
    setStatus(null);
    setSearchText(null);
  }

  function renderDay(appointments: AppointmentView[]) {
    if (isUnlinkedDoctor(member)) {
      return <UnlinkedDoctorState />;
    }
    if (appointments.length === 0) {
      return (
        <EmptyState
          illustration="calendar"
          title={t('today.empty.title')}
          message={t(
            date < today ? 'today.empty.past' : 'today.empty.upcoming',
          )}
        />
      );
    }
    const filter = { doctorId, status, searchText };
    const matches = filterAppointments(appointments, filter);
    if (matches.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title={t('today.noMatch.title')}
          message={t('today.noMatch.message')}
          action={{ label: t('today.noMatch.action'), onPress: clearFilters }}
        />
      );
    }
    return (
      <AppointmentList
        // A new day or filter starts at its own scroll position.
        key={JSON.stringify([date, filter])}
        appointments={matches}
        opensAtCurrentHour={date === today && !status && !searchText}
        onOpen={setOpenedId}
        onShowWaiting={() => setStatus('checked_in')}
        onRefresh={dayQuery.refetch}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <TodayHeader
            date={date}
            onDateChange={value =>
              setPickedDate(value === today ? null : value)
            }
            searchText={searchText}
            onSearchTextChange={setSearchText}
          />
          {searchText === null && (
            <BandOverlap>
              <StatusCounts
                appointments={day && filterAppointments(day, { doctorId })}
                selectedStatus={status}
                onSelect={setStatus}
              />
            </BandOverlap>
          )}
        </>
      }
    >
      <View style={styles.filters}>
        <DoctorFilter doctorId={doctorId} onChange={setDoctorId} />
      </View>
      <QueryView query={dayQuery}>{({ items }) => renderDay(items)}</QueryView>
      {canBook && (
        <FloatingButton
          label={t(date === today ? 'today.walkIn' : 'today.book')}
          isDisabled={isOffline}
          onPress={() =>
            navigation.navigate('Booking', {
              date,
              doctorId: doctorId ?? undefined,
            })
          }
        />
      )}
      {openedAppointment && (
        <AppointmentSheet
          appointment={openedAppointment}
          onClose={() => setOpenedId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.xs } });
