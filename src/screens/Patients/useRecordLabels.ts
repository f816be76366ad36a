import { useDoctors } from '../../hooks/useDoctors';
import { useToday } from '../../hooks/useServerClock';
import type { RecallView } from '../../services/api';
import { formatDate } from '../../shared/utils/dates';
import { joinDetails } from '../../shared/utils/text';

/** Returns a function that gives "Dr Rao" for a visit or a recall. */
export function useShortDoctorName() {
  const doctors = useDoctors();
  return (row: { doctorId: string; doctorName: string }) =>
    doctors.find(({ id }) => id === row.doctorId)?.shortName ?? row.doctorName;
}

/** Returns a function that gives "15 Jan · Dr Rao", with the year if it is another. */
export function useDescribeRecall() {
  const getShortDoctorName = useShortDoctorName();
  const year = useToday().slice(0, 4);
  return (recall: RecallView) =>
    joinDetails(
      formatDate(
        recall.dueOn,
        recall.dueOn.startsWith(year) ? 'd MMM' : 'd MMM yyyy',
      ),
      getShortDoctorName(recall),
    );
}
