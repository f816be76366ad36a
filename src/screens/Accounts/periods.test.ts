import { formatPeriod, getAdjacentDates } from './periods';

it.each([
  ['day', '2027-01-11', 'Mon, 11 Jan'],
  ['day', '2026-12-31', 'Thu, 31 Dec 2026'],
  ['week', '2027-01-10', '4 – 10 Jan'],
  ['week', '2027-01-01', '28 Dec – 3 Jan'],
  ['week', '2026-03-30', '30 Mar – 5 Apr 2026'],
  ['month', '2027-01-31', 'January 2027'],
] as const)('names the %s of %s "%s"', (period, date, expected) => {
  expect(formatPeriod({ period, date }, '2027-01-11')).toBe(expected);
});

it.each([
  ['day', '2027-01-01', ['2026-12-31', '2027-01-02']],
  ['week', '2027-01-10', ['2027-01-03', '2027-01-11']],
  ['month', '2028-03-31', ['2028-02-29', '2028-04-01']],
] as const)('finds the dates beside the %s of %s', (period, date, expected) => {
  expect(getAdjacentDates({ period, date })).toEqual(expected);
});
