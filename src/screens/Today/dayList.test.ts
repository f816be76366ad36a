import { buildAppointment } from '../../../dev/fake-server/fixtures';
import { getHourStartMs } from '../../shared/utils/dates';
import {
  filterAppointments,
  findCurrentHourIndex,
  groupByHour,
} from './dayList';

function toInstant(time: string) {
  return `2027-01-11T${time}:00+05:30`;
}

const day = ['09:45', '11:00', '11:59', '17:30'].map(time =>
  buildAppointment({ startsAt: toInstant(time) }),
);

it('puts a heading before each IST hour', () => {
  const labels = groupByHour(day).map(item =>
    item.kind === 'hour' ? item.label : 'row',
  );

  expect(labels).toEqual(['9 am', 'row', '11 am', 'row', 'row', '5 pm', 'row']);
});

it.each([
  ['07:00', 0],
  ['11:50', 2],
  ['14:00', 5],
  ['22:00', 5],
])('at %s opens at index %i', (time, expectedIndex) => {
  const hourStartMs = getHourStartMs(Date.parse(toInstant(time)));

  expect(findCurrentHourIndex(groupByHour(day), hourStartMs)).toBe(
    expectedIndex,
  );
});

it.each([
  ['KULK', [12]],
  [' kulkarni  asha ', [12]],
  ['1', [1]],
  ['12', [12]],
  ['प्रिया', [1]],
  ['(', []],
])('search "%s" finds the tokens %j', (searchText, expectedTokens) => {
  const appointments = [
    buildAppointment({ token: 1, patientName: 'प्रिया' }),
    buildAppointment({ token: 12, patientName: 'Asha Kulkarni' }),
  ];

  const matches = filterAppointments(appointments, { searchText });

  expect(matches.map(({ token }) => token)).toEqual(expectedTokens);
});
