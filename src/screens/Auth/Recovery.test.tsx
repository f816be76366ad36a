import { screen } from '@testing-library/react-native';

import { SAMPLE_CODE } from '../../../dev/fake-server/routes/account';
import {
  fillField,
  findUser,
  pressControl,
  renderApp,
  server,
} from '../../../dev/testing/renderApp';

const NEW_PASSWORD = 'a brand new password';
const ENROLMENT_TITLE = 'Set up two-factor sign-in';

describe('forgot password', () => {
  async function requestCode() {
    renderApp();
    await fillField('Email', 'desk@clinic.in');
    await pressControl('Forgot password?');
    await pressControl('Email me a code');
  }

  async function submitNewPassword(code = SAMPLE_CODE) {
    await fillField('Code from the email', code);
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Save new password');
  }

  it('carries over the email from sign-in', async () => {
    await requestCode();

    expect(
      await screen.findByText(/If desk@clinic.in has an account/),
    ).toBeOnTheScreen();
  });

  it('says when email cannot be sent', async () => {
    server.failRoute('POST /auth/forgot', 503, {
      code: 'task_queue_unavailable',
    });
    await requestCode();

    expect(
      await screen.findByText(/We can't send email right now/),
    ).toBeOnTheScreen();
  });

  it('sends another code on request', async () => {
    await requestCode();
    await pressControl('Send another code');
    await screen.findByText('Another code is on its way');

    expect(server.getRequests('POST /auth/forgot')).toHaveLength(2);
  });

  it('accepts a code that was pasted with spaces, and returns to sign-in', async () => {
    await requestCode();
    await submitNewPassword(' 7K2M 9QXD 4TRB 8WNF\n');
    await screen.findByRole('button', { name: 'Sign in' });

    expect(server.getRequests('POST /auth/password/reset')[0]?.body).toEqual({
      code: '7K2M9QXD4TRB8WNF',
      password: NEW_PASSWORD,
    });
  });

  it('names the length of an incomplete code', async () => {
    await requestCode();
    await submitNewPassword('7K2M-9QXD');

    expect(
      await screen.findByText("Enter the code's 16 letters and digits"),
    ).toBeOnTheScreen();
  });

  it('keeps the new password when the code is refused', async () => {
    server.failRoute('POST /auth/password/reset', 422, {
      code: 'invalid_email_code',
    });
    await requestCode();
    await submitNewPassword();
    await screen.findByText(/mistyped, used or expired/);

    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      NEW_PASSWORD,
    );
  });
});

describe('recovery code', () => {
  async function submitRecoveryCode() {
    renderApp();
    await fillField('Email', findUser('frontdesk').member.email);
    await fillField('Password', findUser('frontdesk').password);
    await pressControl('Sign in');
    await pressControl('Lost your phone? Use a recovery code');
    await fillField('Recovery code', SAMPLE_CODE);
    await pressControl('Continue');
  }

  it('leads to enrolment', async () => {
    await submitRecoveryCode();

    expect(await screen.findByText(ENROLMENT_TITLE)).toBeOnTheScreen();
  });

  it('shows how long the account is locked', async () => {
    server.failRoute('POST /auth/recover', 423, {
      code: 'account_locked',
      retryAfterSeconds: 900,
    });
    await submitRecoveryCode();

    expect(
      await screen.findByText('Too many wrong codes. Try again in 15 minutes.'),
    ).toBeOnTheScreen();
  });
});

describe('invitation', () => {
  async function submitInvitationCode() {
    renderApp();
    await pressControl('Join with an invite');
    await fillField('Invite code', SAMPLE_CODE);
    await pressControl('Continue');
  }

  it('asks for a name', async () => {
    await submitInvitationCode();
    await pressControl('Create account');

    expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  });

  it('leads to enrolment', async () => {
    await submitInvitationCode();
    await fillField('Your name', 'Imran Qureshi');
    await fillField('Password', NEW_PASSWORD);
    await pressControl('Create account');

    expect(await screen.findByText(ENROLMENT_TITLE)).toBeOnTheScreen();
  });

  it('says that an account at another clinic must be deleted first', async () => {
    server.failRoute('POST /auth/invitation/preview', 409, {
      code: 'email_taken',
    });
    await submitInvitationCode();

    expect(await screen.findByText(/delete it in Settings/)).toBeOnTheScreen();
  });
});
