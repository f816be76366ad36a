import {
  buildDefaultValues,
  bulkSlotSchema,
  type BulkSlotValues,
} from './bulkSlotForm';

function parseValues(overrides: Partial<BulkSlotValues>) {
  return bulkSlotSchema.safeParse({
    ...buildDefaultValues('publish', ['doctor-rao'], '2027-04-01'),
    ...overrides,
  });
}

it.each<[Partial<BulkSlotValues>, string[]]>([
  [{ endDate: '2027-06-29' }, []],
  [{ endDate: '2027-06-30' }, ['endDate']],
  [{ endDate: '2027-03-31' }, ['endDate']],
  [{ endDate: '2027-04-01', weekdays: [4] }, []],
  [{ endDate: '2027-04-01', weekdays: [5] }, ['weekdays']],
  [{ weekdays: [] }, ['weekdays']],
  [{ doctorIds: [] }, ['doctorIds']],
  [{ startTime: '18:00', endTime: '09:00' }, ['endTime']],
  [{ slotDurationMinutes: ' 25 ' }, []],
  [{ slotDurationMinutes: '4' }, ['slotDurationMinutes']],
  [{ slotDurationMinutes: '61' }, ['slotDurationMinutes']],
  [{ slotDurationMinutes: '7.5' }, ['slotDurationMinutes']],
  [{ endTime: '09:10' }, ['slotDurationMinutes']],
  [{ action: 'block', slotDurationMinutes: '4', endTime: '08:00' }, []],
])('given %j, reports the fields %j', (overrides, expectedFields) => {
  const issues = parseValues(overrides).error?.issues ?? [];

  expect(issues.map(issue => issue.path[0])).toEqual(expectedFields);
});

it('blocks the whole day by default', () => {
  expect(parseValues({ action: 'block' }).data).toMatchObject({
    startTime: '00:00',
    endTime: '23:59',
  });
});
