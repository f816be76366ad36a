import { matchesSearch } from '../../components/appointments/appointmentSearch';
import type { AppointmentStatus, AppointmentView } from '../../services/api';
import { formatInstant, toEpochMs } from '../../shared/utils/dates';

interface DayFilter {
  doctorId?: string | null;
  status?: AppointmentStatus | null;
  searchText?: string | null;
}

export type DayListItem =
  | { kind: 'hour'; key: string; label: string; startMs: number }
  | {
      kind: 'appointment';
      key: string;
      appointment: AppointmentView;
      isFirst: boolean;
      isLast: boolean;
    };

export function filterAppointments(
  appointments: AppointmentView[],
  { doctorId, status, searchText }: DayFilter,
): AppointmentView[] {
  return appointments.filter(
    appointment =>
      (!doctorId || appointment.doctorId === doctorId) &&
      (!status || appointment.status === status) &&
      (!searchText || matchesSearch(appointment, searchText)),
  );
}

/** Puts a heading before each hour's rows. `appointments` are in order of time. */
export function groupByHour(appointments: AppointmentView[]): DayListItem[] {
  const labels = appointments.map(({ startsAt }) =>
    formatInstant(startsAt, 'h aaa'),
  );
  return appointments.flatMap((appointment, index): DayListItem[] => {
    const label = labels[index] ?? '';
    const isFirst = label !== labels[index - 1];
    const row: DayListItem = {
      kind: 'appointment',
      key: appointment.id,
      appointment,
      isFirst,
      isLast: label !== labels[index + 1],
    };
    const startMs = toEpochMs(appointment.startsAt);
    return isFirst
      ? [{ kind: 'hour', key: label, label, startMs }, row]
      : [row];
  });
}

export function countWaitingPatients(items: DayListItem[]): number {
  return items.filter(
    item =>
      item.kind === 'appointment' && item.appointment.status === 'checked_in',
  ).length;
}

/** The heading of the current hour, else of the next one, else of the last one. */
export function findCurrentHourIndex(
  items: DayListItem[],
  hourStartMs: number,
): number {
  let lastHourIndex = 0;
  for (const [index, item] of items.entries()) {
    if (item.kind === 'hour') {
      if (item.startMs >= hourStartMs) {
        return index;
      }
      lastHourIndex = index;
    }
  }
  return lastHourIndex;
}
