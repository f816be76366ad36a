import { UTCDateMini } from '@date-fns/utc/date/mini';
import { add } from 'date-fns/add';

import { toIsoDate } from '../../shared/utils/dates';

const DURATIONS = {
  week: { weeks: 1 },
  month: { months: 1 },
  quarter: { months: 3 },
};

type RecallPeriod = keyof typeof DURATIONS;

export const RECALL_PERIODS = Object.keys(DURATIONS) as RecallPeriod[];

/** A month after 31 January is the last day of February. */
export function calculateDueDate(today: string, period: RecallPeriod): string {
  return toIsoDate(add(new UTCDateMini(today), DURATIONS[period]));
}
