import { act, screen, waitFor } from '@testing-library/react-native';
import { TOTP } from 'otpauth';

import { mockBackButton } from '../../../dev/testing/backButton';
import {
  fillField,
  findUser,
  pressControl,
  renderApp,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';

async function submitPassword(password = findUser('frontdesk').password) {
  await fillField('Email', ` ${findUser('frontdesk').member.email} `);
  await fillField('Password', password);
  await pressControl('Sign in');
}

function generateCode() {
  return new TOTP({ secret: findUser('frontdesk').totpSecret }).generate();
}

describe('password', () => {
  it('shows an error beside an invalid email', async () => {
    renderApp();
    await fillField('Email', 'clinic.in');
    await pressControl('Sign in');

    expect(
      await screen.findByText('Enter an email like name@clinic.in'),
    ).toBeOnTheScreen();
  });

  it('shows a refusal inline', async () => {
    renderApp();
    await submitPassword('wrong password');

    expect(
      await screen.findByText("That email and password don't match."),
    ).toBeOnTheScreen();
  });

  it('can be retried after the server was unreachable', async () => {
    renderApp();
    server.dropRoute('*');
    await submitPassword();
    await screen.findByText(/Check your connection and try again/);

    server.restoreRoutes();
    await pressControl('Sign in');

    expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  });
});

describe('code', () => {
  it('opens Today after a pasted code with a space', async () => {
    renderApp();
    await submitPassword();
    await fillField('6-digit code', generateCode().replace(/^.../, '$& '));

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('counts the tries that are left', async () => {
    renderApp();
    await submitPassword();
    await fillField('6-digit code', '000000');

    expect(
      await screen.findByText("That code didn't match. 4 tries left."),
    ).toBeOnTheScreen();
  });

  it('counts down the lock after the fifth wrong code', async () => {
    findUser('frontdesk').failedAttemptCount = 4;
    renderApp();
    await submitPassword();
    await fillField('6-digit code', '000000');

    expect(
      await screen.findByText(/Too many wrong codes. Try again in 1[45]:\d\d/),
    ).toBeOnTheScreen();
  });

  it('enables Verify when the lock ends', async () => {
    findUser('frontdesk').failedAttemptCount = 4;
    renderApp();
    await submitPassword();
    await fillField('6-digit code', '000000');
    await screen.findByRole('button', { name: 'Verify', disabled: true });
    await screen.findByText(/Too many wrong codes/);

    jest.setSystemTime(Date.now() + 900_000);
    await act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByRole('button', { name: 'Verify' })).toBeEnabled();
  });
});

describe("Android's Back", () => {
  it.each([
    ['code', true, 'Enter your code'],
    ['enrolment', false, 'Set up two-factor sign-in'],
  ])(
    'returns to sign-in from the %s screen',
    async (_name, isEnrolled, title) => {
      const pressBack = mockBackButton();
      findUser('frontdesk').isEnrolled = isEnrolled;
      renderApp();
      await submitPassword();
      await screen.findByText(title);

      pressBack();

      expect(await screen.findByText('Welcome to Baari')).toBeOnTheScreen();
    },
  );
});

describe('session', () => {
  it.each([
    ['admin', ['Today', 'Flow', 'Patients', 'Practice', 'Accounts']],
    ['frontdesk', ['Today', 'Flow', 'Patients', 'Practice']],
    ['doctor', ['Today', 'Flow', 'Patients']],
    ['accounts', []],
  ] as const)('gives %s the tabs %j', async (role, expectedTabs) => {
    await renderSignedIn(role);

    expect(screen.queryAllByRole('tab')).toEqual(
      expectedTabs.map(name => screen.getByRole('tab', { name })),
    );
  });

  it('returns to sign-in when the server revokes it', async () => {
    await renderSignedIn('frontdesk');
    await waitFor(() => expect(server.countSockets()).toBe(1));

    server.state.sessions.clear();
    server.dropSockets();

    expect(
      await screen.findByText("You've been signed out. Sign in again."),
    ).toBeOnTheScreen();
  });
});
