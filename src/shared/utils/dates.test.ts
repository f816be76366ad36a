import {
  countDaysBetween,
  formatDate,
  formatDateTime,
  formatTimeOfDay,
  shiftDate,
  toIstDate,
} from './dates';

it.each([
  ['2027-01-10T18:29:59Z', '2027-01-10'],
  ['2027-01-10T18:30:00Z', '2027-01-11'],
])('puts %s on the IST date %s', (instant, expected) => {
  expect(toIstDate(instant)).toBe(expected);
});

it('formats an instant in IST', () => {
  expect(formatDateTime('2027-01-10T18:45:00Z')).toBe('11 Jan, 12:15 am');
});

it('formats a date without shifting it', () => {
  expect(formatDate('2027-01-11')).toBe('Mon, 11 Jan');
});

it('formats a time of day', () => {
  expect(formatTimeOfDay('17:05')).toBe('5:05 pm');
});

it('shifts a date across a month end', () => {
  expect(shiftDate('2027-02-28', 1)).toBe('2027-03-01');
});

it('counts days across a daylight saving change of the device', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
