import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { DateSwitcher } from '../../../components/common/DateSwitcher';
import { EmptyState } from '../../../components/common/EmptyState';
import { FilterChips } from '../../../components/common/FilterChips';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { type Doctor, useDoctors } from '../../../hooks/useDoctors';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useToday } from '../../../hooks/useServerClock';
import { type BulkAction, useListSlotsQuery } from '../../../services/api';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';
import { ListFooter } from '../components/ListFooter';
import { NoDoctorsState } from '../../../components/doctors/NoDoctorsState';
import { SlotGrid } from './components/SlotGrid';

function DoctorDay({ doctor, date }: { doctor: Doctor; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isPast = date < useToday();
  const slotsQuery = useListSlotsQuery({ doctorId: doctor.id, date });

  function buildBulkButtonProps(action: BulkAction) {
    return {
      isCompact: true,
      isDisabled: isOffline,
      style: layout.fill,
      onPress: () =>
        navigation.navigate('BulkSlots', {
          action,
          doctorId: doctor.id,
          date: isPast ? undefined : date,
        }),
    };
  }

  return (
    <>
      <QueryView query={slotsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="calendar"
              title={t('practice.slots.empty.title')}
              message={t(
                isPast
                  ? 'practice.slots.empty.past'
                  : 'practice.slots.empty.upcoming',
                { name: doctor.name },
              )}
            />
          ) : (
            <SlotGrid
              date={date}
              slots={items}
              onRefresh={slotsQuery.refetch}
            />
          )
        }
      </QueryView>
      <ListFooter>
        <View style={styles.buttons}>
          <Button
            {...buildBulkButtonProps('block')}
            variant="secondary"
            label={t('practice.slots.block')}
          />
          <Button
            {...buildBulkButtonProps('publish')}
            label={t('practice.slots.publish')}
          />
        </View>
      </ListFooter>
    </>
  );
}

export function SlotsScreen() {
  const { t } = useTranslation();
  const [date, setDate] = useState(useToday());
  const [pickedDoctorId, setPickedDoctorId] = useState<string | null>(null);
  const doctors = useDoctors().filter(({ active }) => active);
  const doctor = doctors.find(({ id }) => id === pickedDoctorId) ?? doctors[0];

  return (
    <Screen
      header={
        <ScreenHeader title={t('practice.slots.title')}>
          <DateSwitcher date={date} onChange={setDate} />
        </ScreenHeader>
      }
    >
      {doctor ? (
        <>
          <View style={styles.doctors}>
            <FilterChips
              options={doctors.map(({ id, shortName }) => ({
                value: id,
                label: shortName,
              }))}
              value={doctor.id}
              onChange={setPickedDoctorId}
            />
          </View>
          <DoctorDay doctor={doctor} date={date} />
        </>
      ) : (
        <NoDoctorsState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  doctors: { paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
