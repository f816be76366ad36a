import type { IntervalTotals, Period } from '../../services/api';
import { formatInstant } from '../../shared/utils/dates';

export interface ChartBar extends IntervalTotals {
  /** The full name of the bar's hour or day. */
  name: string;
  /** Empty between the labelled bars. */
  axisLabel: string;
}

// A day's chart always shows these hours, and widens to any other with money in it.
const FIRST_HOUR = 9;
const LAST_HOUR = 20;

const AXES = {
  day: { namePattern: 'h aaa', labelPattern: 'h aaa', labelStep: 3 },
  week: { namePattern: 'EEEE', labelPattern: 'EEE', labelStep: 1 },
  month: { namePattern: 'd MMMM', labelPattern: 'd', labelStep: 7 },
};

export function getGrossPaise(totals: IntervalTotals): number {
  return totals.counterPaise + totals.onlinePaise;
}

export function buildChartBars(
  period: Period,
  intervals: IntervalTotals[],
): ChartBar[] {
  const { namePattern, labelPattern, labelStep } = AXES[period];
  const bars = intervals.map((interval, index) => ({
    ...interval,
    name: formatInstant(interval.startsAt, namePattern),
    axisLabel:
      index % labelStep === 0
        ? formatInstant(interval.startsAt, labelPattern)
        : '',
  }));
  if (period !== 'day') {
    return bars;
  }
  const activeHours = bars.flatMap((bar, hour) =>
    getGrossPaise(bar) > 0 ? hour : [],
  );
  return bars.slice(
    Math.min(FIRST_HOUR, ...activeHours),
    Math.max(LAST_HOUR, ...activeHours) + 1,
  );
}
