import type { WaitingRoomDoctor } from '../../../services/api';
import { toEpochMs } from '../../../shared/utils/dates';

const PAGE_DURATION_MS = 10_000;
const HIGHLIGHT_DURATION_MS = 15_000;

/** Spreads the doctors evenly: at 3 a page, four doctors make two pages of two. */
export function splitIntoPages(
  doctors: WaitingRoomDoctor[],
  maxPageSize: number,
): WaitingRoomDoctor[][] {
  const pageCount = Math.ceil(doctors.length / maxPageSize);
  const getStartIndex = (pageIndex: number) =>
    Math.ceil((pageIndex * doctors.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    doctors.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
  );
}

function getCallTimeMs({ currentPatient }: WaitingRoomDoctor): number {
  return toEpochMs(currentPatient?.startedAt ?? 0);
}

export function isJustCalled(
  doctor: WaitingRoomDoctor,
  nowMs: number,
): boolean {
  return nowMs - getCallTimeMs(doctor) < HIGHLIGHT_DURATION_MS;
}

/** The page of the token that was just called; otherwise each page in turn. */
export function findPageIndex(
  pages: WaitingRoomDoctor[][],
  nowMs: number,
): number {
  const [lastCaller] = pages
    .flat()
    .filter(doctor => isJustCalled(doctor, nowMs))
    .sort((left, right) => getCallTimeMs(right) - getCallTimeMs(left));
  return lastCaller
    ? pages.findIndex(page => page.includes(lastCaller))
    : Math.floor(nowMs / PAGE_DURATION_MS) % pages.length;
}
