import type { AppointmentView } from '../../services/api';
import { countElapsedMinutes, toEpochMs } from '../../shared/utils/dates';

export const FLOW_STATUSES = ['checked_in', 'in_consultation', 'done'] as const;

type FlowStatus = (typeof FLOW_STATUSES)[number];
type Comparator = (left: AppointmentView, right: AppointmentView) => number;

export type FlowColumns = Record<FlowStatus, AppointmentView[]>;

/** The cards at one index of each column, in the order of `FLOW_STATUSES`. */
export type FlowRow = (AppointmentView | undefined)[];

function compareInstants(left: string | null, right: string | null): number {
  return toEpochMs(left ?? 0) - toEpochMs(right ?? 0);
}

/** Waiting starts with each doctor's next patient, and Done with the latest. */
const COMPARATORS: Record<FlowStatus, Comparator> = {
  checked_in: (left, right) =>
    (left.queuePosition ?? Infinity) - (right.queuePosition ?? Infinity) ||
    compareInstants(left.checkedInAt, right.checkedInAt),
  in_consultation: (left, right) =>
    compareInstants(left.startedAt, right.startedAt),
  done: (left, right) => compareInstants(right.endedAt, left.endedAt),
};

export function buildColumns(
  appointments: AppointmentView[],
  doctorId: string | null,
): FlowColumns {
  const buildColumn = (status: FlowStatus) =>
    appointments
      .filter(item => item.status === status)
      .filter(item => doctorId === null || item.doctorId === doctorId)
      .sort(COMPARATORS[status]);
  return {
    checked_in: buildColumn('checked_in'),
    in_consultation: buildColumn('in_consultation'),
    done: buildColumn('done'),
  };
}

export function buildRows(columns: FlowColumns): FlowRow[] {
  const lists = FLOW_STATUSES.map(status => columns[status]);
  const rowCount = Math.max(...lists.map(list => list.length));
  return Array.from({ length: rowCount }, (_, index) =>
    lists.map(list => list[index]),
  );
}

/** The mean minutes since check-in; null if nobody is waiting. */
export function calculateAverageWait(
  waiting: AppointmentView[],
  nowMs: number,
): number | null {
  if (waiting.length === 0) {
    return null;
  }
  const totalMinutes = waiting.reduce(
    (sum, { checkedInAt }) =>
      sum + countElapsedMinutes(checkedInAt ?? nowMs, nowMs),
    0,
  );
  return Math.round(totalMinutes / waiting.length);
}
