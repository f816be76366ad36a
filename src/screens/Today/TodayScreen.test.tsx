import { screen, waitFor } from '@testing-library/react-native';

import { buildInstant, drMenon } from '../../../dev/fake-server/fixtures';
import {
  addAppointment,
  countDayRequests,
} from '../../../dev/testing/appointments';
import { pressAndroidBack } from '../../../dev/testing/device';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';

async function openSheet() {
  await pressControl(/Token 1/);
}

describe('states', () => {
  it('shows a skeleton until the day loads', async () => {
    server.overrideRoute('GET /appointments', () => undefined);
    await renderSignedIn('frontdesk');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says so when the day is empty', async () => {
    await renderSignedIn('frontdesk');

    expect(
      await screen.findByText('No appointments for this day'),
    ).toBeOnTheScreen();
  });

  it('loads the day on Retry after an error', async () => {
    addAppointment();
    server.failRoute('GET /appointments', 500, { code: 'internal_error' });
    await renderSignedIn('frontdesk');
    await waitFor(() =>
      // The second request follows the feed's connect.
      expect(countDayRequests()).toBe(2),
    );
    await screen.findByRole('button', { name: 'Retry' });

    server.restoreRoutes();
    await pressControl('Retry');

    expect(await screen.findByText('Asha Kulkarni')).toBeOnTheScreen();
  });

  it('explains a doctor login that is not linked', async () => {
    await renderSignedIn('doctor', { member: { doctorId: null } });

    expect(
      await screen.findByText("Your login isn't linked to a doctor yet"),
    ).toBeOnTheScreen();
  });

  it("shortens a row's doctor name when the doctors load after the day", async () => {
    const heldRequests: (() => void)[] = [];
    server.overrideRoute('GET /doctors', (_request, _response, next) =>
      heldRequests.push(next),
    );
    addAppointment();
    await renderSignedIn('frontdesk');
    await screen.findByText(/· Dr Anjali Rao$/);
    await waitFor(() => expect(heldRequests).not.toHaveLength(0));

    server.restoreRoutes();
    heldRequests.forEach(answerRequest => answerRequest());

    expect(await screen.findByText(/· Dr Rao$/)).toBeOnTheScreen();
  });

  it('switches to the next day', async () => {
    addAppointment({ startsAt: buildInstant(24 * 60) });
    await renderSignedIn('frontdesk');

    await pressControl('Next day');

    expect(await screen.findByText('Asha Kulkarni')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  beforeEach(async () => {
    addAppointment();
    addAppointment({
      token: 2,
      patientName: 'Imran Qureshi',
      status: 'checked_in',
      doctorId: drMenon.id,
    });
    await renderSignedIn('frontdesk');
    await screen.findByText('Asha Kulkarni');
  });

  function expectOnlyImran() {
    expect(screen.getByText('Imran Qureshi')).toBeOnTheScreen();
    expect(screen.queryByText('Asha Kulkarni')).not.toBeOnTheScreen();
  }

  it('filters by doctor', async () => {
    await pressControl('Dr Menon', 'radio');

    await waitFor(expectOnlyImran);
  });

  it('filters by status', async () => {
    await pressControl(/Waiting/, 'checkbox');

    await waitFor(expectOnlyImran);
  });

  it('searches by token', async () => {
    await pressControl('Search this day');
    await fillField('Name or token', '2');

    await waitFor(expectOnlyImran);
  });
});

it('links to the patients still waiting from an earlier hour', async () => {
  addAppointment({ status: 'checked_in', startsAt: buildInstant(-45) });
  addAppointment({ token: 2, patientName: 'Imran Qureshi' });
  await renderSignedIn('frontdesk');

  await pressControl('1 still waiting from earlier');

  expect(
    await screen.findByRole('checkbox', { name: /Waiting/, checked: true }),
  ).toBeOnTheScreen();
});

describe("Android's Back", () => {
  beforeEach(async () => {
    addAppointment();
    await renderSignedIn('frontdesk');
    await pressControl('Search this day');
    await screen.findByLabelText('Name or token');
  });

  it('closes the search', () => {
    pressAndroidBack();

    expect(screen.queryByLabelText('Name or token')).toBeNull();
  });

  it('closes a sheet before the search', async () => {
    await openSheet();
    await screen.findByText('Open record');

    pressAndroidBack();

    expect(await screen.findByLabelText('Name or token')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('offers a doctor no Check in', async () => {
    addAppointment();
    await renderSignedIn('doctor');
    await screen.findByText('Asha Kulkarni');

    expect(screen.queryByRole('button', { name: /Check in/ })).toBeNull();
  });

  it('disables No-show before the slot start', async () => {
    addAppointment({ startsAt: buildInstant(60) });
    await renderSignedIn('frontdesk');
    await openSheet();

    expect(
      await screen.findByRole('button', { name: /Available after 12:00 pm/ }),
    ).toBeDisabled();
  });

  it('marks a no-show after a prompt that names the patient', async () => {
    const appointment = addAppointment({ startsAt: buildInstant(-10) });
    await renderSignedIn('frontdesk');
    await openSheet();
    await pressControl('No-show');
    await screen.findByText('Mark Asha Kulkarni as a no-show?');

    await pressControl('Mark as no-show');

    await waitFor(() => expect(appointment.status).toBe('no_show'));
  });

  it('disables Undo after 24 hours', async () => {
    addAppointment({ status: 'done', undoAllowedUntil: buildInstant(-1) });
    await renderSignedIn('admin');
    await openSheet();

    expect(await screen.findByRole('button', { name: /Undo/ })).toBeDisabled();
  });

  it('shows a failed action without the server message', async () => {
    const { id } = addAppointment();
    server.failRoute(`POST /appointments/${id}/check-in`, 500, {
      code: 'internal_error',
    });
    await renderSignedIn('frontdesk');

    await pressControl('Check in, Asha Kulkarni');

    expect(
      await screen.findByText('Something went wrong on our side. Try again.'),
    ).toBeOnTheScreen();
  });
});
