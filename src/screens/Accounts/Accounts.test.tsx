import { screen, waitFor } from '@testing-library/react-native';

import { buildCollectionSummary } from '../../../dev/fake-server/billingFixtures';
import { buildAppointment } from '../../../dev/fake-server/fixtures';
import {
  pressControl,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';

it("shows the day's totals", async () => {
  server.stubRoute(
    'GET /collections/summary',
    buildCollectionSummary({
      onlinePaise: 6785000,
      refundPaise: 118000,
      netPaise: 6726000,
    }),
  );

  await renderSignedIn('accounts');

  expect(await screen.findByTestId('headline-amount')).toHaveTextContent(
    '₹67,260.00',
  );
  expect(screen.getByLabelText('Online, ₹67,850.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Refunds, −₹1,180.00')).toBeOnTheScreen();
});

it('describes the chart for screen readers', async () => {
  await renderSignedIn('accounts');

  expect(
    await screen.findByRole('img', { name: /Highest: 10 am, ₹590.00/ }),
  ).toBeOnTheScreen();
});

it('asks the server for the previous week', async () => {
  await renderSignedIn('accounts');

  await pressControl('Week', 'radio');
  await pressControl('Previous week');

  await waitFor(() =>
    expect(
      server.getRequests('GET /collections/summary').at(-1)?.query,
    ).toEqual({
      period: 'week',
      date: '2027-01-10',
    }),
  );
});

it('disables Next in the current period', async () => {
  await renderSignedIn('accounts');

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

it('shows a skeleton while the totals load', async () => {
  server.overrideRoute('GET /collections/summary', () => undefined);

  await renderSignedIn('accounts');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('explains an empty ledger', async () => {
  await renderSignedIn('accounts');

  expect(await screen.findByText('No transactions')).toBeOnTheScreen();
});

it('loads the totals on Retry', async () => {
  server.failRoute('GET /collections/summary', 500, { code: 'internal_error' });
  await renderSignedIn('accounts');
  await screen.findByText("Couldn't load this");
  server.restoreRoutes();

  await pressControl('Retry');

  expect(await screen.findByTestId('headline-amount')).toHaveTextContent(
    '₹590.00',
  );
});

it('opens the collection form from "Done, unpaid"', async () => {
  const appointment = buildAppointment({ status: 'done' });
  server.state.appointments.push(appointment);
  server.stubRoute('GET /collections/outstanding', {
    items: [appointment],
    nextCursor: null,
  });
  await renderSignedIn('accounts');

  await pressControl(/^Done, unpaid/);
  await pressControl(/Asha Kulkarni/);

  expect(
    await screen.findByRole('button', { name: 'Collect ₹590.00' }),
  ).toBeOnTheScreen();
});

it('says when no refund is due', async () => {
  await renderSignedIn('accounts');

  await pressControl(/^Refund due/);

  expect(await screen.findByText('No refunds are due')).toBeOnTheScreen();
});

it("shows front desk today's counter total by method", async () => {
  await renderSignedIn('frontdesk');

  await pressControl("Today's counter total");

  expect(await screen.findByTestId('headline-amount')).toHaveTextContent(
    '₹590.00',
  );
  expect(screen.getByText('Cash')).toBeOnTheScreen();
});
