import { useHasPermission } from '../contexts/CurrentMemberContext';
import { useListAppointmentsQuery } from '../services/api';
import { shiftDate } from '../shared/utils/dates';
import { useToday } from './useServerClock';

/** Keeps today and tomorrow current in the offline cache, whichever screen is open. */
export function useDayPrefetch(): void {
  const today = useToday();
  const options = { skip: !useHasPermission('run_consultations') };
  useListAppointmentsQuery({ date: today }, options);
  useListAppointmentsQuery({ date: shiftDate(today, 1) }, options);
}
