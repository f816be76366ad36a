import { screen } from '@testing-library/react-native';

import {
  pressControl,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';
import type { Role } from '../../services/api';

async function openPracticeTab(role: Role = 'admin') {
  await renderSignedIn(role);
  await pressControl('Practice', 'tab');
}

it.each([
  'Doctors, 2 active',
  'Slots, Published to 31 Jan',
  'Staff, 4 members, 1 invited',
  'Departments, 2 departments',
  'Profile & photos, 0 of 10 photos',
])('shows the tile "%s"', async name => {
  await openPracticeTab();

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('warns when less than a week of slots is left', async () => {
  server.stubRoute('GET /slots/summary', { lastSlotDate: '2027-01-17' });
  await openPracticeTab();

  expect(await screen.findByText('Running out')).toBeOnTheScreen();
});

it('leads a hidden clinic to the form of its next step', async () => {
  server.stubRoute('GET /clinic/setup', {
    status: 'draft',
    missingItems: ['registrationNo'],
  });
  await openPracticeTab();
  await screen.findByText('Hidden from patients');

  await pressControl('Add registration number');

  expect(await screen.findByLabelText('Registration number')).toHaveProp(
    'autoFocus',
    true,
  );
});

it('tells a suspended clinic what to do', async () => {
  server.stubRoute('GET /clinic/setup', {
    status: 'suspended',
    missingItems: [],
  });
  await openPracticeTab();

  expect(
    await screen.findByText(/Ask the team behind the patient app/),
  ).toBeOnTheScreen();
});

it('retries a checklist that failed to load', async () => {
  server.failRoute('GET /clinic/setup', 500, { code: 'internal_error' });
  await openPracticeTab();
  await screen.findByText("Couldn't load this");

  server.restoreRoutes();
  await pressControl('Retry');

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

it('shows the front desk only QR codes', async () => {
  await openPracticeTab('frontdesk');

  await screen.findByRole('button', { name: 'Print or share poster' });
  expect(screen.queryByText('Departments')).toBeNull();
});
