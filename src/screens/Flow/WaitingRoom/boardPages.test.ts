import type { WaitingRoomDoctor } from '../../../services/api';
import { findPageIndex, isJustCalled, splitIntoPages } from './boardPages';

// A multiple of the rotation period of two pages.
const START_MS = Date.parse('2027-01-11T11:00:00+05:30');

function buildDoctor(calledAtMs?: number): WaitingRoomDoctor {
  return {
    id: 'doctor',
    name: 'Dr Anjali Rao',
    specialty: 'General Medicine',
    currentPatient: calledAtMs
      ? {
          token: 1,
          initials: 'A. K.',
          startedAt: new Date(calledAtMs).toISOString(),
        }
      : null,
    waitingPatients: [],
  };
}

it.each([
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [5, [3, 2]],
  [7, [3, 2, 2]],
])('splits %i doctors into pages of %j', (doctorCount, expectedSizes) => {
  const doctors = Array.from({ length: doctorCount }, () => buildDoctor());

  expect(splitIntoPages(doctors, 3).map(page => page.length)).toEqual(
    expectedSizes,
  );
});

it.each([
  [9_999, 0],
  [10_000, 1],
  [20_000, 0],
])('after %i ms shows page index %i', (elapsedMs, expectedIndex) => {
  const pages = [[buildDoctor()], [buildDoctor()]];

  expect(findPageIndex(pages, START_MS + elapsedMs)).toBe(expectedIndex);
});

it('shows the page of the token that was called last', () => {
  const pages = [[buildDoctor(START_MS - 5000)], [buildDoctor(START_MS)]];

  expect(findPageIndex(pages, START_MS)).toBe(1);
});

it.each([
  [14_999, true],
  [15_000, false],
])('%i ms after a call, the highlight is %s', (elapsedMs, expected) => {
  expect(isJustCalled(buildDoctor(START_MS), START_MS + elapsedMs)).toBe(
    expected,
  );
});
