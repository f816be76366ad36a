import { useServerClock } from '../../hooks/useServerClock';
import type { AppointmentView } from '../../services/api';
import { countElapsedMinutes } from '../../shared/utils/dates';
import { getStatusStart } from './appointmentDisplay';

/** The minutes of the current wait or consultation; null in any other status. */
export function useElapsedMinutes(appointment: AppointmentView): number | null {
  const statusStart = getStatusStart(appointment);
  return useServerClock(nowMs =>
    statusStart === null ? null : countElapsedMinutes(statusStart, nowMs),
  );
}
