/**
 * Dates and times in Indian Standard Time, whatever the device's time zone.
 * A `date` is `YYYY-MM-DD`; an `Instant` is an ISO 8601 string or epoch milliseconds.
 */
// Unlike the package's root, this entry creates no `Intl` formatters at start-up.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export type Instant = string | number;

export const MINUTE_MS = 60_000;
const IST_OFFSET_MS = 330 * MINUTE_MS;
const ISO_DATE_PATTERN = 'yyyy-MM-dd';

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** IST has a fixed offset, which avoids `Intl` time zones; Hermes supports them unevenly. */
export function formatInstant(instant: Instant, pattern: string): string {
  return format(new UTCDateMini(toEpochMs(instant) + IST_OFFSET_MS), pattern);
}

export function toIstDate(instant: Instant): string {
  return formatInstant(instant, ISO_DATE_PATTERN);
}

/** "11:30 am" */
export function formatTime(instant: Instant): string {
  return formatInstant(instant, 'h:mm aaa');
}

/** "11 Jan, 11:30 am" */
export function formatDateTime(instant: Instant): string {
  return formatInstant(instant, 'd MMM, h:mm aaa');
}

/** "Mon, 11 Jan" by default. */
export function formatDate(date: string, pattern = 'EEE, d MMM'): string {
  return format(new UTCDateMini(date), pattern);
}

/** Formats `HH:MM` as "11:30 am". */
export function formatTimeOfDay(time: string): string {
  return formatTime(`2000-01-01T${time}+05:30`);
}

/** The start of the IST hour that contains `nowMs`. */
export function getHourStartMs(nowMs: number): number {
  return nowMs - ((nowMs + IST_OFFSET_MS) % (60 * MINUTE_MS));
}

/** Formats `day`, a UTCDateMini, as `YYYY-MM-DD`. */
export function toIsoDate(day: Date): string {
  return format(day, ISO_DATE_PATTERN);
}

export function shiftDate(date: string, dayCount: number): string {
  return toIsoDate(addDays(new UTCDateMini(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(
    new UTCDateMini(endDate),
    new UTCDateMini(startDate),
  );
}

export function countElapsedMinutes(start: Instant, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - toEpochMs(start)) / MINUTE_MS));
}

/** Each date from `startDate` to `endDate`, both included. */
export function listDates(startDate: string, endDate: string): string[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => shiftDate(startDate, index));
}
