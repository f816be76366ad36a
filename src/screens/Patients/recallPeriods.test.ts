import { calculateDueDate } from './recallPeriods';

it.each([
  ['2026-12-28', 'week', '2027-01-04'],
  ['2027-01-31', 'month', '2027-02-28'],
  ['2027-11-30', 'quarter', '2028-02-29'],
] as const)('%s plus a %s is %s', (today, period, expectedDate) => {
  expect(calculateDueDate(today, period)).toBe(expectedDate);
});
