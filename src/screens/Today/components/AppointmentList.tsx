import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import { CardSegment } from '../../../components/common/Card';
import { useDoctors } from '../../../hooks/useDoctors';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useServerClock } from '../../../hooks/useServerClock';
import type { AppointmentView } from '../../../services/api';
import { getHourStartMs } from '../../../shared/utils/dates';
import { layout } from '../../../styles/layout';
import {
  countWaitingPatients,
  type DayListItem,
  findCurrentHourIndex,
  groupByHour,
} from '../dayList';
import { AppointmentRow } from './AppointmentRow';
import { HourHeading } from './HourHeading';

interface AppointmentListProps {
  appointments: AppointmentView[];
  opensAtCurrentHour: boolean;
  onOpen(appointmentId: string): void;
  onShowWaiting(): void;
  onRefresh(): Promise<unknown>;
}

export function AppointmentList({
  appointments,
  opensAtCurrentHour,
  onOpen,
  onShowWaiting,
  onRefresh,
}: AppointmentListProps) {
  const doctors = useDoctors();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const hourStartMs = useServerClock(getHourStartMs);
  const items = useMemo(() => groupByHour(appointments), [appointments]);
  const currentHourIndex = opensAtCurrentHour
    ? findCurrentHourIndex(items, hourStartMs)
    : 0;
  const [initialIndex] = useState(currentHourIndex);

  function renderItem({ item, index }: ListRenderItemInfo<DayListItem>) {
    if (item.kind === 'hour') {
      return (
        <HourHeading
          label={item.label}
          earlierWaitingCount={
            index === currentHourIndex
              ? countWaitingPatients(items.slice(0, index))
              : 0
          }
          onShowWaiting={onShowWaiting}
        />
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
