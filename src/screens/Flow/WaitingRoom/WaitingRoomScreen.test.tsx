import { act, screen, waitFor } from '@testing-library/react-native';

import { buildInstant } from '../../../../dev/fake-server/fixtures';
import {
  addAppointment,
  changeAppointment,
  waitForFeed,
} from '../../../../dev/testing/appointments';
import {
  pressAndroidBack,
  readDecryptedCache,
  relaunchApp,
  setNetwork,
} from '../../../../dev/testing/device';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../../dev/testing/renderApp';
import { colors } from '../../../styles/theme';

async function openCodeSheet() {
  const services = await renderSignedIn('frontdesk');
  await pressControl('Flow', 'tab');
  await pressControl('Waiting room');
  return services;
}

async function submitNewCode(exitPin = '4821') {
  await fillField('Choose a 4-digit staff code', exitPin);
  await pressControl('Show board');
}

function findBoard() {
  return screen.findByRole('button', { name: 'Leave the board' });
}

async function openBoard() {
  const services = await openCodeSheet();
  await submitNewCode();
  await findBoard();
  return services;
}

async function enterExitPin() {
  await pressControl('Leave the board');
  for (const digit of '4821') {
    await pressControl(digit);
  }
}

describe('opening', () => {
  it('needs all four digits', async () => {
    await openCodeSheet();

    await submitNewCode('48');

    expect(await screen.findByText('Enter all 4 digits')).toBeOnTheScreen();
  });

  it('keeps the display awake', async () => {
    const { display } = await openBoard();

    await waitFor(() =>
      expect(display.setKeepAwake).toHaveBeenLastCalledWith(true),
    );
  });

  it('drops the cached names', async () => {
    addAppointment();
    const services = await openCodeSheet();
    await waitFor(async () =>
      expect(await readDecryptedCache(services)).toContain('Asha'),
    );

    await submitNewCode();

    await waitFor(async () =>
      expect(await readDecryptedCache(services)).not.toContain('Asha'),
    );
  });

  it('follows the server when an earlier response was lost', async () => {
    server.failRoute('POST /waiting-room/open', 403, {
      code: 'wrong_scope',
      sessionScope: 'waiting_room',
    });
    await openCodeSheet();

    await submitNewCode();

    expect(await findBoard()).toBeOnTheScreen();
  });
});

describe('board', () => {
  it('lists the next token with initials', async () => {
    addAppointment({ status: 'checked_in', token: 13 });

    await openBoard();

    expect(
      await screen.findByLabelText('Next, token 13, A. K.'),
    ).toBeOnTheScreen();
  });

  it('highlights the token that was just called', async () => {
    const appointment = addAppointment({ status: 'checked_in', token: 13 });
    await openBoard();
    await screen.findByText('Calling shortly');
    await waitForFeed();

    changeAppointment(appointment, {
      status: 'in_consultation',
      startedAt: buildInstant(1),
    });

    expect(
      await screen.findByLabelText('Now seeing, Token 13, A. K.'),
    ).toHaveStyle({
      backgroundColor: colors.surface,
    });
  });

  it('says so when no doctor has slots today', async () => {
    server.state.doctors = [];

    await openBoard();

    expect(await screen.findByText('No consultations today')).toBeOnTheScreen();
  });

  it('shows a lost connection', async () => {
    await openBoard();
    await screen.findByText('Dr Suresh Menon');

    setNetwork(false);

    expect(
      await screen.findByText(/^Reconnecting, last updated 11:0\d am$/),
    ).toBeOnTheScreen();
  });

  it('returns after a relaunch, also without a connection', async () => {
    const services = await openBoard();
    server.dropRoute('*');

    relaunchApp(services);

    expect(await screen.findByText('Reconnecting')).toBeOnTheScreen();
  });

  it("consumes Android's Back", async () => {
    await openBoard();
    await screen.findByText('Dr Suresh Menon');

    expect(pressAndroidBack()).toBe(true);
  });
});

describe('exit', () => {
  it('sends the code and returns to the console', async () => {
    await openBoard();

    await enterExitPin();

    await screen.findByRole('button', { name: 'Settings' });
    expect(server.getRequests('POST /waiting-room/exit')).toMatchObject([
      { body: { exitPin: '4821' } },
    ]);
  });

  it('lets the display sleep again', async () => {
    const { display } = await openBoard();

    await enterExitPin();

    await waitFor(() =>
      expect(display.setKeepAwake).toHaveBeenLastCalledWith(false),
    );
  });

  it('counts down the tries after a wrong code', async () => {
    server.failRoute('POST /waiting-room/exit', 422, {
      code: 'invalid_exit_pin',
      remainingAttemptCount: 4,
    });
    await openBoard();

    await enterExitPin();

    expect(
      await screen.findByText('That staff code is wrong. 4 tries left.'),
    ).toBeOnTheScreen();
  });

  it('signs out after the last wrong code', async () => {
    server.failRoute('POST /waiting-room/exit', 401, {
      code: 'unauthenticated',
    });
    await openBoard();

    await enterExitPin();

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });

  it('signs out on Forgot code', async () => {
    await openBoard();
    await pressControl('Leave the board');

    await pressControl('Forgot code');
    await pressControl('Sign out');

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });

  it('uncovers the board after 30 s without input', async () => {
    await openBoard();
    await pressControl('Leave the board');
    await screen.findByText('Enter the staff code');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await findBoard()).toBeOnTheScreen();
  });
});
