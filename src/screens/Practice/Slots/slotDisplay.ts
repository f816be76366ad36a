import type { SlotState, SlotView } from '../../../services/api';
import { formatInstant } from '../../../shared/utils/dates';
import { groupDigits } from '../../../shared/utils/money';
import type { Tone } from '../../../styles/theme';

export const SLOT_TONES: Record<SlotState, Tone> = {
  open: 'primary',
  booked: 'info',
  blocked: 'error',
};

const DAY_PERIODS = [
  { name: 'morning', startHour: 0, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 17 },
  { name: 'evening', startHour: 17, endHour: 24 },
] as const;

/** Omits the periods that have no slot. */
export function groupByDayPeriod(slots: SlotView[]) {
  return DAY_PERIODS.map(({ name, startHour, endHour }) => ({
    name,
    slots: slots.filter(slot => {
      const hour = Number(formatInstant(slot.startsAt, 'H'));
      return hour >= startHour && hour < endHour;
    }),
  })).filter(period => period.slots.length > 0);
}

/** The interpolation values of a pluralised text: 100000 is shown as "1,00,000". */
export function buildCountValues(count: number) {
  return { count, number: groupDigits(String(count)) };
}
