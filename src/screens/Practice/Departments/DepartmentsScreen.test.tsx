import { screen } from '@testing-library/react-native';

import { openPracticeTile } from '../../../../dev/testing/practice';
import {
  fillField,
  pressControl,
  server,
} from '../../../../dev/testing/renderApp';

beforeEach(() => openPracticeTile('Departments'));

it('lists a renamed department', async () => {
  await pressControl(/Dental/);
  await fillField('Department name', 'Dentistry');
  await pressControl('Save');

  expect(await screen.findByText('Dentistry')).toBeOnTheScreen();
});

it('shows a duplicate name beside its field', async () => {
  server.failRoute('POST /departments', 409, { code: 'department_name_taken' });
  await pressControl('Add department');
  await fillField('Department name', 'general');
  await pressControl('Save');

  expect(
    await screen.findByText('You already have a department with this name.'),
  ).toBeOnTheScreen();
});

it('deletes an empty department after asking', async () => {
  await pressControl(/Dental/);
  await pressControl('Delete department');
  await pressControl('Delete');

  expect(await screen.findByText('Dental deleted')).toBeOnTheScreen();
});

it('says why a department with doctors cannot be deleted', async () => {
  await pressControl('2 doctors');

  await screen.findByText(/move its doctors/);
  expect(
    screen.queryByRole('button', { name: 'Delete department' }),
  ).toBeNull();
});
