import { screen } from '@testing-library/react-native';

import { buildRecord } from '../../../dev/fake-server/recordFixtures';
import { OPEN_ROUTE, openAshaRecord } from '../../../dev/testing/records';
import {
  fillField,
  pressControl,
  server,
} from '../../../dev/testing/renderApp';

beforeEach(async () => {
  await openAshaRecord('frontdesk');
  await pressControl('Edit details');
});

it('sends the edited name with the other details', async () => {
  await fillField('Full name', "K. D'Souza");

  await pressControl('Save');

  await screen.findByText('Details saved');
  expect(server.getRequests('PUT /patients/patient-asha')[0]?.body).toEqual({
    name: "K. D'Souza",
    phone: '98220 54321',
    birthYear: 1975,
    sex: 'f',
  });
});

it('returns to the record with the change', async () => {
  await fillField('Full name', 'प्रिया');
  server.stubRoute(OPEN_ROUTE, buildRecord({ name: 'प्रिया' }));

  await pressControl('Save');

  expect(
    await screen.findByRole('heading', { name: 'प्रिया' }),
  ).toBeOnTheScreen();
});

it('shows an error beside a short number', async () => {
  await fillField('Mobile number', '982201234');

  await pressControl('Save');

  expect(
    await screen.findByText('Enter a 10-digit mobile number'),
  ).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await fillField('Full name', 'Raju');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
