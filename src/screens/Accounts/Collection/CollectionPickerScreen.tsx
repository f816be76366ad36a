import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { matchesSearch } from '../../../components/appointments/appointmentSearch';
import { CardList } from '../../../components/common/CardList';
import { DateSwitcher } from '../../../components/common/DateSwitcher';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { TextField } from '../../../components/common/TextField';
import { useToday } from '../../../hooks/useServerClock';
import {
  type AppointmentView,
  useListCollectableAppointmentsQuery,
} from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../styles/theme';
import { BillingAppointmentRow } from '../components/BillingAppointmentRow';

export function CollectionPickerScreen({
  navigation,
}: ScreenProps<'CollectionPicker'>) {
  const { t } = useTranslation();
  const [date, setDate] = useState(useToday());
  const [searchText, setSearchText] = useState('');
  const query = useListCollectableAppointmentsQuery({ date });

  function renderAppointments(appointments: AppointmentView[]) {
    const matches = appointments.filter(appointment =>
      matchesSearch(appointment, searchText),
    );
    if (matches.length === 0) {
      const state = appointments.length === 0 ? 'empty' : 'noMatch';
      return (
        <EmptyState
          illustration={state === 'empty' ? 'receipt' : 'search'}
          title={t(`billing.picker.${state}Title`)}
          message={t(`billing.picker.${state}Message`)}
        />
      );
    }
    return (
      <CardList
        key={`${date}:${searchText}`}
        items={matches}
        renderRow={appointment => (
          <BillingAppointmentRow
            appointment={appointment}
            isInDayList
            onPress={() =>
              navigation.replace('CollectPayment', {
                appointmentId: appointment.id,
              })
            }
          />
        )}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('billing.picker.title')}>
          <DateSwitcher date={date} onChange={setDate} />
        </ScreenHeader>
      }
    >
      <View style={styles.search}>
        <TextField
          label={t('billing.picker.search')}
          isLabelHidden
          placeholder={t('billing.picker.search')}
          icon="magnify"
          returnKeyType="search"
          isClearable
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryView query={query}>
        {({ items }) => renderAppointments(items)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
