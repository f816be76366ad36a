/** Accounting periods. Weeks run from Monday to Sunday, as on the server. */
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { PeriodSelection } from '../../shared/navigation/billing';
import { formatDate, shiftDate, toIsoDate } from '../../shared/utils/dates';

/** The first and the last date of the period. */
export function getPeriodDates({
  period,
  date,
}: PeriodSelection): [string, string] {
  const day = new UTCDateMini(date);
  switch (period) {
    case 'day':
      return [date, date];
    case 'week':
      return [toIsoDate(startOfISOWeek(day)), toIsoDate(endOfISOWeek(day))];
    case 'month':
      return [toIsoDate(startOfMonth(day)), toIsoDate(endOfMonth(day))];
  }
}

/** A date in the previous period, and a date in the next one. */
export function getAdjacentDates(selection: PeriodSelection): [string, string] {
  const [firstDate, lastDate] = getPeriodDates(selection);
  return [shiftDate(firstDate, -1), shiftDate(lastDate, 1)];
}

/** "Mon, 11 Jan", "4 – 10 Jan" or "January 2027". A year other than `today`'s is shown. */
export function formatPeriod(
  selection: PeriodSelection,
  today: string,
): string {
  const [firstDate, lastDate] = getPeriodDates(selection);
  const yearPattern = lastDate.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';
  switch (selection.period) {
    case 'day':
      return formatDate(firstDate, `EEE, d MMM${yearPattern}`);
    case 'week': {
      const isOneMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
      const start = formatDate(firstDate, isOneMonth ? 'd' : 'd MMM');
      return `${start} – ${formatDate(lastDate, `d MMM${yearPattern}`)}`;
    }
    case 'month':
      return formatDate(firstDate, 'MMMM yyyy');
  }
}
