import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { CardSegment } from '../../../components/common/Card';
import { useDoctors } from '../../../hooks/useDoctors';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useServerClock } from '../../../hooks/useServerClock';
import type { AppointmentView } from '../../../services/api';
import { getHourStartMs } from '../../../shared/utils/dates';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';
import {
  type DayListItem,
  findCurrentHourIndex,
  groupByHour,
} from '../dayList';
import { AppointmentRow } from './AppointmentRow';

interface AppointmentListProps {
  appointments: AppointmentView[];
  opensAtCurrentHour: boolean;
  onOpen(appointmentId: string): void;
  onRefresh(): Promise<unknown>;
}

export function AppointmentList({
  appointments,
  opensAtCurrentHour,
  onOpen,
  onRefresh,
}: AppointmentListProps) {
  const doctors = useDoctors();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const hourStartMs = useServerClock(getHourStartMs);
  const items = useMemo(() => groupByHour(appointments), [appointments]);
  const [initialIndex] = useState(() =>
    opensAtCurrentHour ? findCurrentHourIndex(items, hourStartMs) : 0,
  );

  function renderItem({ item }: ListRenderItemInfo<DayListItem>) {
    if (item.kind === 'hour') {
      return (
        <AppText
          role="heading"
          variant="secondary"
          weight="semiBold"
          color="textSecondary"
          style={styles.hour}
        >
          {item.label}
        </AppText>
      );
    }
    const { appointment, isFirst, isLast } = item;
    const doctor = doctors.find(({ id }) => id === appointment.doctorId);
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <AppointmentRow
          appointment={appointment}
          doctorName={doctor?.shortName ?? appointment.doctorName}
          onOpen={onOpen}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      initialScrollIndex={initialIndex}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.list}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  hour: { paddingTop: spacing.sm, paddingBottom: 6 },
});
