import {
  buildAppointment,
  buildInstant,
  drMenon,
} from '../../../dev/fake-server/fixtures';
import type { AppointmentView } from '../../services/api';
import { buildColumns, buildRows, calculateAverageWait } from './flowColumns';

function buildWaiting(
  token: number,
  queuePosition: number,
  waitedMinutes: number,
) {
  return buildAppointment({
    token,
    queuePosition,
    status: 'checked_in',
    checkedInAt: buildInstant(-waitedMinutes),
  });
}

function listTokens(appointments: (AppointmentView | undefined)[]) {
  return appointments.map(appointment => appointment?.token);
}

it('orders Waiting by queue position, then by longest wait', () => {
  const day = [
    buildWaiting(1, 2, 40),
    buildWaiting(2, 1, 5),
    buildWaiting(3, 1, 10),
  ];

  expect(listTokens(buildColumns(day, null).checked_in)).toEqual([3, 2, 1]);
});

it('orders Done with the latest first', () => {
  const day = [
    buildAppointment({ token: 1, status: 'done', endedAt: buildInstant(-20) }),
    buildAppointment({ token: 2, status: 'done', endedAt: buildInstant(-5) }),
  ];

  expect(listTokens(buildColumns(day, null).done)).toEqual([2, 1]);
});

it.each(['booked', 'no_show', 'cancelled'] as const)(
  'omits a %s appointment',
  status => {
    expect(
      buildRows(buildColumns([buildAppointment({ status })], null)),
    ).toEqual([]);
  },
);

it("omits other doctors' appointments", () => {
  expect(buildColumns([buildWaiting(1, 1, 5)], drMenon.id).checked_in).toEqual(
    [],
  );
});

it('leaves gaps below the shorter columns', () => {
  const day = [
    buildWaiting(1, 1, 5),
    buildWaiting(2, 2, 5),
    buildAppointment({ token: 3, status: 'done' }),
  ];

  expect(buildRows(buildColumns(day, null)).map(listTokens)).toEqual([
    [1, undefined, 3],
    [2, undefined, undefined],
  ]);
});

it('averages the minutes since check-in', () => {
  const waiting = [buildWaiting(1, 1, 20), buildWaiting(2, 2, 4)];

  expect(calculateAverageWait(waiting, Date.now())).toBe(12);
});

it('has no average when nobody waits', () => {
  expect(calculateAverageWait([], Date.now())).toBeNull();
});
