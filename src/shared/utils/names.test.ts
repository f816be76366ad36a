import { getInitials, shortenDoctorName } from './names';

it.each([
  ['Asha Kulkarni', 'AK'],
  ['Raju', 'R'],
  ['Dr. Anjali S Rao', 'AR'],
  ['Drishti Shah', 'DS'],
  ['', ''],
])('gives "%s" the initials "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  ['Dr Anjali Rao', ['Dr Suresh Menon'], 'Dr Rao'],
  ['Dr Anjali Rao', ['Dr Vikram Rao'], 'Dr Anjali Rao'],
  ['Dr Lakshmi K.', [], 'Dr Lakshmi K.'],
  ['Anjali Rao', [], 'Anjali Rao'],
])('shortens "%s" among %j to "%s"', (name, otherNames, expected) => {
  expect(shortenDoctorName(name, [name, ...otherNames])).toBe(expected);
});
