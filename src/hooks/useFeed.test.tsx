import { screen, waitFor } from '@testing-library/react-native';

import { buildInstant } from '../../dev/fake-server/fixtures';
import {
  addAppointment,
  changeAppointment,
  countDayRequests,
  waitForFeed,
} from '../../dev/testing/appointments';
import { renderSignedIn, server, TODAY } from '../../dev/testing/renderApp';
import * as tokenBadge from '../components/appointments/TokenBadge';

/** Waits until the first fetch and the refetch that follows the feed's connect have arrived. */
async function renderConnected() {
  await renderSignedIn('frontdesk');
  await waitForFeed();
  await waitFor(() => expect(countDayRequests()).toBe(2));
}

/** Holds the next request for today, and returns a function that answers it with old data. */
async function holdRefetch(triggerRefetch: () => void) {
  const staleDay = JSON.stringify({ items: server.state.appointments });
  const heldAnswers: (() => void)[] = [];
  server.overrideRoute('GET /appointments', ({ query }, response, next) => {
    if (query.date === TODAY && heldAnswers.length === 0) {
      heldAnswers.push(() => response.type('json').send(staleDay));
    } else {
      next();
    }
  });
  triggerRefetch();
  await waitFor(() => expect(heldAnswers).toHaveLength(1));
  return heldAnswers[0]!;
}

it('shows a change from another device', async () => {
  const appointment = addAppointment();
  await renderConnected();

  changeAppointment(appointment, { status: 'no_show' });

  expect(await screen.findByText('No-show')).toBeOnTheScreen();
});

it('shows a booking made while disconnected once, after reconnecting', async () => {
  await renderConnected();

  server.dropSockets();
  addAppointment();

  expect(await screen.findAllByText('Asha Kulkarni')).toHaveLength(1);
});

it('keeps an event that arrives during a slow refetch', async () => {
  const appointment = addAppointment();
  await renderConnected();
  const answerRefetch = await holdRefetch(() =>
    changeAppointment(appointment, {}),
  );
  const tomorrow = addAppointment({ startsAt: buildInstant(24 * 60) });
  const requestCount = countDayRequests(tomorrow.serviceDate);

  changeAppointment(appointment, { status: 'no_show' });
  // The refetch for a later event shows that the app has handled the earlier one.
  changeAppointment(tomorrow, {});
  await waitFor(() =>
    expect(countDayRequests(tomorrow.serviceDate)).toBeGreaterThan(
      requestCount,
    ),
  );
  answerRefetch();

  expect(await screen.findByText('No-show')).toBeOnTheScreen();
});

it('keeps the rows visible during a refetch', async () => {
  const appointment = addAppointment();
  await renderConnected();
  await screen.findByText('Asha Kulkarni');

  await holdRefetch(() => changeAppointment(appointment, {}));

  expect(screen.getByText('Asha Kulkarni')).toBeOnTheScreen();
});

it('keeps the rows while the database is down and the feed is refused', async () => {
  addAppointment();
  await renderConnected();
  await screen.findByText('Asha Kulkarni');
  const requestCount = server.getRequests('GET /me').length;

  server.failRoute('*', 503, { code: 'database_unavailable' });
  server.state.sessions.clear();
  server.dropSockets();
  // One request follows the disconnect, and one the refused reconnect.
  await waitFor(() =>
    expect(server.getRequests('GET /me').length).toBeGreaterThan(
      requestCount + 1,
    ),
  );

  expect(screen.getByText('Asha Kulkarni')).toBeOnTheScreen();
});

it('re-renders one row of 500 when a consultation starts', async () => {
  const [first, ...others] = Array.from({ length: 500 }, (_, index) =>
    addAppointment({
      token: index + 1,
      status: 'checked_in',
      queuePosition: index + 1,
    }),
  );
  const renderBadge = jest.spyOn(tokenBadge, 'TokenBadge');
  await renderConnected();
  await screen.findByLabelText('Token 5');
  const mountedTokens = new Set(
    renderBadge.mock.calls.map(([{ token }]) => token),
  );
  renderBadge.mockClear();

  others.forEach((other, index) =>
    Object.assign(other, { queuePosition: index + 1 }),
  );
  changeAppointment(first!, { status: 'in_consultation', queuePosition: null });
  await screen.findByText('In consultation');

  const renderedTokens = renderBadge.mock.calls.map(([{ token }]) => token);
  expect(renderedTokens.filter(token => mountedTokens.has(token))).toEqual([1]);
});

it('signs out when the socket of a revoked session closes', async () => {
  await renderConnected();

  server.state.sessions.clear();
  server.dropSockets();

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
