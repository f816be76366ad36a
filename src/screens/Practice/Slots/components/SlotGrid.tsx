import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { AppointmentSheet } from '../../../../components/appointments/AppointmentSheet';
import { AppText } from '../../../../components/common/AppText';
import { Chip } from '../../../../components/common/Chip';
import { Section } from '../../../../components/common/Section';
import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';
import { useServerClock } from '../../../../hooks/useServerClock';
import {
  type SlotView,
  useListAppointmentsQuery,
} from '../../../../services/api';
import { toEpochMs } from '../../../../shared/utils/dates';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/theme';
import { groupByDayPeriod, SLOT_TONES } from '../slotDisplay';
import { useSlotToggle } from '../useSlotToggle';
import { SlotCell } from './SlotCell';

interface SlotGridProps {
  date: string;
  /** One doctor's slots on `date`, in time order. */
  slots: SlotView[];
  onRefresh(): Promise<unknown>;
}

export function SlotGrid({ date, slots, onRefresh }: SlotGridProps) {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const { toggleSlot, savingSlotIds } = useSlotToggle();
  const appointments = useListAppointmentsQuery({ date }).currentData?.items;
  const [openedSlotId, setOpenedSlotId] = useState<string | null>(null);
  const overCount = useServerClock(
    nowMs => slots.filter(slot => toEpochMs(slot.endsAt) <= nowMs).length,
  );
  const overSlots = slots.slice(0, overCount);
  const openedAppointment = findAppointment(openedSlotId);

  function findAppointment(slotId: string | null) {
    return appointments?.find(
      item => item.slotId === slotId && item.status !== 'cancelled',
    );
  }

  return (
    <ScrollView
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={styles.content}
    >
      <View style={styles.legend}>
        <View style={layout.row}>
          {(['open', 'booked', 'blocked'] as const).map(state => (
            <Chip
              key={state}
              tone={SLOT_TONES[state]}
              label={t(`practice.slots.counts.${state}`, {
                count: slots
                  .slice(state === 'booked' ? 0 : overCount)
                  .filter(slot => slot.state === state).length,
              })}
            />
          ))}
        </View>
        <AppText variant="secondary" color="textSecondary">
          {t('practice.slots.hint')}
        </AppText>
      </View>
      {groupByDayPeriod(slots).map(period => (
        <Section
          key={period.name}
          title={t(`practice.slots.periods.${period.name}`)}
        >
          <View style={styles.grid}>
            {period.slots.map(slot => (
              <SlotCell
                key={slot.id}
                slot={slot}
                patientName={findAppointment(slot.id)?.patientName}
                isOver={overSlots.includes(slot)}
                isSaving={savingSlotIds.includes(slot.id)}
                onPress={() =>
                  slot.state === 'booked'
                    ? setOpenedSlotId(slot.id)
                    : toggleSlot(slot)
                }
              />
            ))}
          </View>
        </Section>
      ))}
      {openedAppointment && (
        <AppointmentSheet
          appointment={openedAppointment}
          onClose={() => setOpenedSlotId(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
  legend: { gap: spacing.sm },
  grid: { margin: -spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
