import { screen } from '@testing-library/react-native';

import { openAshaRecord } from '../../../dev/testing/records';
import {
  fillField,
  pressControl,
  server,
} from '../../../dev/testing/renderApp';

beforeEach(async () => {
  await openAshaRecord('doctor');
  await pressControl('Add a recall');
});

async function pickDate(date: string) {
  await pressControl(/^Due date/);
  await fillField('Picker date', date);
  await pressControl('OK');
}

it('says that the note is not for clinical notes', async () => {
  expect(
    await screen.findByText(/For scheduling.*Not for clinical notes/),
  ).toBeOnTheScreen();
});

it('saves the chosen period and note', async () => {
  await pressControl('3 months', 'radio');
  await fillField('Note (optional)', ' After 5 pm ');

  await pressControl('Save recall');

  await screen.findByText('Asha Kulkarni is due back on Sun, 11 Apr');
  expect(server.getRequests('POST /recalls')[0]?.body).toMatchObject({
    patientId: 'patient-asha',
    doctorId: 'doctor-rao',
    dueOn: '2027-04-11',
    note: 'After 5 pm',
  });
});

it('saves a picked date', async () => {
  await pickDate('2027-01-25');

  await pressControl('Save recall');

  expect(
    await screen.findByText('Asha Kulkarni is due back on Mon, 25 Jan'),
  ).toBeOnTheScreen();
});

it('refuses a past date', async () => {
  await pickDate('2027-01-10');

  await pressControl('Save recall');

  expect(
    await screen.findByText('Choose today or a later date'),
  ).toBeOnTheScreen();
});

it('repeats the same request after a failure', async () => {
  server.failRoute('POST /recalls', 500, { code: 'internal_error' });
  await fillField('Note (optional)', 'After 5 pm');
  await pressControl('Save recall');
  await screen.findByText(/Something went wrong/);

  server.restoreRoutes();
  await pressControl('Save recall');

  await screen.findByText(/is due back on/);
  const [first, second] = server.getRequests('POST /recalls');
  expect(second).toEqual(first);
});
