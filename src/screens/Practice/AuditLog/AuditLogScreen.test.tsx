import { screen, waitFor } from '@testing-library/react-native';

import { sendError } from '../../../../dev/fake-server/errors';
import {
  asha,
  buildAuditEntry,
} from '../../../../dev/fake-server/recordFixtures';
import {
  fillField,
  findUser,
  pressControl,
  renderSignedIn,
  server,
} from '../../../../dev/testing/renderApp';

const LOG_ROUTE = 'GET /audit-entries';

async function openAuditLog() {
  await renderSignedIn('admin');
  await pressControl('Practice', 'tab');
  await pressControl(/^Audit log/);
}

async function expectLastQuery(expectedQuery: object) {
  await waitFor(() =>
    expect(server.getRequests(LOG_ROUTE).at(-1)?.query).toEqual(expectedQuery),
  );
}

async function pickDate(date: string) {
  await screen.findByText('Pooja Nair');
  await pressControl('Filter by Date');
  await fillField('Picker date', date);
  await pressControl('OK');
}

it('shows the member, action, time and device', async () => {
  await openAuditLog();

  expect(
    await screen.findByText('Opened the record of Asha Kulkarni'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Pooja Nair')).toBeOnTheScreen();
  expect(screen.getByText('10:42 am')).toBeOnTheScreen();
  expect(
    screen.getByText('Front desk · Google Pixel 8, Android 15'),
  ).toBeOnTheScreen();
});

it('explains an empty log', async () => {
  server.stubRoute(LOG_ROUTE, { items: [], nextCursor: null });

  await openAuditLog();

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

it('filters by member', async () => {
  const { id, name } = findUser('frontdesk').member;
  await openAuditLog();

  await pressControl('Filter by Member');
  await pressControl(new RegExp(`^${name}`));

  await expectLastQuery({ staffId: id });
});

it('filters by a patient found by phone', async () => {
  server.state.patientsByPhone['+919822054321'] = [asha];
  await openAuditLog();

  await pressControl('Filter by Patient');
  await fillField("Patient's mobile number", '98220 54321');
  await pressControl(/Asha Kulkarni/);

  await expectLastQuery({ patientId: 'patient-asha' });
});

it('filters by date', async () => {
  await openAuditLog();

  await pickDate('2027-01-08');

  await expectLastQuery({ date: '2027-01-08' });
});

it('offers to clear filters that match nothing', async () => {
  server.overrideRoute(LOG_ROUTE, ({ query }, response, next) =>
    query.date ? response.json({ items: [], nextCursor: null }) : next(),
  );
  await openAuditLog();
  await pickDate('2027-01-08');

  await pressControl('Clear filters');

  expect(await screen.findByText('Pooja Nair')).toBeOnTheScreen();
});

it('keeps the first page when the second fails, and loads it on request', async () => {
  const firstPage = {
    items: [buildAuditEntry({ staffName: 'Raju' })],
    nextCursor: 'earlier',
  };
  server.overrideRoute(LOG_ROUTE, ({ query }, response) =>
    query.cursor
      ? sendError(response, 500, { code: 'internal_error' })
      : response.json(firstPage),
  );
  await openAuditLog();
  await pressControl('Show earlier entries');
  await screen.findByText(/Something went wrong/);

  server.restoreRoutes();
  await pressControl('Show earlier entries');

  expect(await screen.findByText('Pooja Nair')).toBeOnTheScreen();
  expect(screen.getByText('Raju')).toBeOnTheScreen();
});
