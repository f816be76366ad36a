import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { BulkAction, BulkSlotRequest } from '../../../services/api';
import { t } from '../../../shared/i18n';
import {
  countDaysBetween,
  formatDate,
  listDates,
  shiftDate,
} from '../../../shared/utils/dates';

export const BULK_ACTIONS = ['publish', 'block', 'unblock'] as const;
export const WHOLE_DAY = { startTime: '00:00', endTime: '23:59' };
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const MAX_DAY_COUNT = 90;
const DEFAULT_PUBLISHED_DAY_COUNT = 30;
const MIN_DURATION_MINUTES = 5;
const MAX_DURATION_MINUTES = 60;
const DATE_BEFORE_A_MONDAY = '2023-12-31';

const valuesSchema = z.object({
  action: z.enum(BULK_ACTIONS),
  doctorIds: z.array(z.string()),
  startDate: z.string(),
  endDate: z.string(),
  weekdays: z.array(z.number()),
  hours: z.enum(['wholeDay', 'someHours']),
  startTime: z.string(),
  endTime: z.string(),
  slotDurationMinutes: z.string(),
});

export type BulkSlotValues = z.infer<typeof valuesSchema>;
export type BulkSlotControl = Control<BulkSlotValues, unknown, BulkSlotRequest>;

export function formatWeekday(isoWeekday: number): string {
  return formatDate(shiftDate(DATE_BEFORE_A_MONDAY, isoWeekday), 'EEE');
}

/** Publish starts from a month of mornings; the other actions from one whole day. */
export function buildDefaultValues(
  action: BulkAction,
  doctorIds: string[],
  startDate: string,
): BulkSlotValues {
  const isPublishing = action === 'publish';
  return {
    action,
    doctorIds,
    startDate,
    endDate: isPublishing
      ? shiftDate(startDate, DEFAULT_PUBLISHED_DAY_COUNT - 1)
      : startDate,
    weekdays: isPublishing ? ISO_WEEKDAYS.slice(0, 6) : ISO_WEEKDAYS,
    hours: 'wholeDay',
    startTime: '09:00',
    endTime: '13:00',
    slotDurationMinutes: '15',
  };
}

/** Publish always names its hours. */
export function hasTimeRange({
  action,
  hours,
}: Pick<BulkSlotValues, 'action' | 'hours'>): boolean {
  return action === 'publish' || hours === 'someHours';
}

function buildRequest(values: BulkSlotValues): BulkSlotRequest {
  const { action, doctorIds, startDate, endDate, weekdays } = values;
  const { startTime, endTime } = hasTimeRange(values) ? values : WHOLE_DAY;
  const slotDurationMinutes =
    action === 'publish' ? Number(values.slotDurationMinutes) : undefined;
  return {
    action,
    doctorIds,
    startDate,
    endDate,
    weekdays,
    startTime,
    endTime,
    slotDurationMinutes,
  };
}

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function checkRequest(request: BulkSlotRequest, context: z.RefinementCtx) {
  const {
    startDate,
    endDate,
    weekdays,
    slotDurationMinutes: duration,
  } = request;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const windowMinutes =
    toMinuteOfDay(request.endTime) - toMinuteOfDay(request.startTime);

  function addError(field: keyof BulkSlotRequest, message: string) {
    context.addIssue({ code: 'custom', path: [field], message });
  }

  if (request.doctorIds.length === 0) {
    addError('doctorIds', t('practice.bulk.doctorsRequired'));
  }
  if (dayCount < 1) {
    addError('endDate', t('practice.bulk.datesReversed'));
  } else if (dayCount > MAX_DAY_COUNT) {
    addError(
      'endDate',
      t('practice.bulk.datesTooLong', { max: MAX_DAY_COUNT, count: dayCount }),
    );
  } else if (
    !listDates(startDate, endDate).some(date =>
      weekdays.includes(Number(formatDate(date, 'i'))),
    )
  ) {
    addError('weekdays', t('practice.bulk.weekdaysRequired'));
  }
  if (windowMinutes <= 0) {
    addError('endTime', t('practice.bulk.timesReversed'));
  }
  if (duration === undefined) {
    return;
  }
  if (
    !Number.isInteger(duration) ||
    duration < MIN_DURATION_MINUTES ||
    duration > MAX_DURATION_MINUTES
  ) {
    addError('slotDurationMinutes', t('practice.bulk.durationInvalid'));
  } else if (windowMinutes > 0 && duration > windowMinutes) {
    addError('slotDurationMinutes', t('practice.bulk.durationTooLong'));
  }
}

export const bulkSlotSchema = valuesSchema
  .transform(buildRequest)
  .superRefine(checkRequest);
