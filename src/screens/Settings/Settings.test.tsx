import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../../dev/testing/createFakeDeviceServices';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';
import type { Role } from '../../services/api';
import { buildRecoveryCodesHtml } from './recoveryCodesDocument';

async function openSettings(role: Role = 'frontdesk') {
  const services = await renderSignedIn(role);
  await pressControl('Settings');
  await screen.findByText('Two-factor sign-in');
  return services;
}

describe('booking alerts', () => {
  async function openWithAlertsOff() {
    const { permissions } = createFakeDeviceServices();
    jest.mocked(permissions.checkPermission).mockResolvedValue('denied');
    await renderSignedIn('frontdesk', { services: { permissions } });
    await pressControl('Settings');
    await screen.findByText('Off');
    return jest.mocked(permissions);
  }

  it('shows On after the permission is granted', async () => {
    const permissions = await openWithAlertsOff();
    permissions.requestPermission.mockImplementation(async () => {
      permissions.checkPermission.mockResolvedValue('granted');
      return 'granted';
    });

    await pressControl(/Booking alerts/);

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is blocked', async () => {
    const permissions = await openWithAlertsOff();
    permissions.requestPermission.mockResolvedValue('blocked');

    await pressControl(/Booking alerts/);
    await pressControl('Open settings');

    await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
  });

  it('is not offered to accounts', async () => {
    await openSettings('accounts');
    await screen.findByText(/codes? left|You have no codes/);

    expect(screen.queryByText('Booking alerts')).toBeNull();
  });
});

describe('overview', () => {
  it('shows the version', async () => {
    await openSettings();

    expect(screen.getByText('Baari 1.0.0 (1)')).toBeOnTheScreen();
  });

  it.each([
    ['admin', 1],
    ['accounts', 0],
  ] as const)('gives %s %i GST rate link', async (role, expectedCount) => {
    await openSettings(role);

    expect(screen.queryAllByRole('button', { name: /GST rate/ })).toHaveLength(
      expectedCount,
    );
  });

  it('signs out after a confirmation', async () => {
    await openSettings();
    await pressControl('Sign out');
    const sheet = await screen.findByLabelText('Sign out of this phone?');
    fireEvent.press(within(sheet).getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText('Welcome to Baari')).toBeOnTheScreen();
  });

  it('shows a saved name', async () => {
    await openSettings();
    await pressControl('Edit your name');
    await fillField('Your name', 'प्रिया');
    await pressControl('Save');

    expect(await screen.findByText('प्रिया')).toBeOnTheScreen();
  });
});

describe('password', () => {
  async function changePassword() {
    await openSettings();
    await pressControl('Change password');
    await fillField('Current password', 'the old password');
    await fillField('New password', 'a brand new password');
    await pressControl('Save new password');
  }

  it('confirms the change', async () => {
    await changePassword();

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('shows an incorrect current password', async () => {
    server.failRoute('POST /auth/password/change', 422, {
      code: 'incorrect_password',
    });
    await changePassword();

    expect(
      await screen.findByText("That isn't your password."),
    ).toBeOnTheScreen();
  });
});

describe('recovery codes', () => {
  async function createCodes() {
    const services = await openSettings();
    await pressControl(/^Recovery codes/);
    await fillField('Password', 'the password');
    await pressControl('Create new codes');
    return services;
  }

  it('marks the avatar of a member who has none', async () => {
    server.stubRoute('GET /auth/recovery-codes', { remainingCount: 0 });
    await renderSignedIn('frontdesk');

    expect(
      await screen.findByHintText('You have no recovery codes'),
    ).toBeOnTheScreen();
  });

  it('prompts a member who has none', async () => {
    server.stubRoute('GET /auth/recovery-codes', { remainingCount: 0 });
    await openSettings();

    expect(await screen.findByText("Don't get locked out")).toBeOnTheScreen();
  });

  it('does not prompt a member who has some', async () => {
    await openSettings();
    await screen.findByText('10 codes left');

    expect(screen.queryByText("Don't get locked out")).toBeNull();
  });

  it('copies one code a line', async () => {
    server.stubRoute('POST /auth/recovery-codes', { codes: ['AAAA', 'BBBB'] });
    const { clipboard } = await createCodes();
    await pressControl('Copy');

    expect(clipboard.copyText).toHaveBeenCalledWith('AAAA\nBBBB');
  });

  it('says when the PDF fails', async () => {
    const { documents } = await createCodes();
    jest
      .mocked(documents.sharePdf)
      .mockRejectedValue(new Error('disk is full'));
    await pressControl('Print or save');

    expect(await screen.findByText(/Couldn't make the PDF/)).toBeOnTheScreen();
  });

  it('escapes the email in the PDF', () => {
    expect(buildRecoveryCodesHtml('r&d@clinic.in', [])).toContain(
      'r&amp;d@clinic.in',
    );
  });
});

describe('devices', () => {
  it('signs out another device after a confirmation', async () => {
    await openSettings();
    await pressControl('Signed-in devices');
    await pressControl('Sign out Apple iPad');
    const sheet = await screen.findByLabelText('Sign out Apple iPad?');
    fireEvent.press(within(sheet).getByRole('button', { name: 'Sign out' }));
    await screen.findByText('Apple iPad signed out');

    expect(
      server.getRequests('DELETE /auth/sessions/session-ipad'),
    ).toHaveLength(1);
  });

  it('can be retried after a failure', async () => {
    server.failRoute('GET /auth/sessions', 500, { code: 'internal_error' });
    await openSettings();
    await pressControl('Signed-in devices');
    await screen.findByText("Couldn't load this");

    server.restoreRoutes();
    await pressControl('Retry');

    expect(await screen.findByText('This phone')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function submitCredentials() {
    await openSettings('admin');
    await pressControl('Delete my account');
    await fillField('Password', 'the password');
    await fillField('6-digit code', '123456');
    await pressControl('Delete my account');
  }

  it('returns to sign-in with a confirmation', async () => {
    await submitCredentials();
    await pressControl('Delete for good');

    expect(
      await screen.findByText('Your account has been deleted.'),
    ).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    await submitCredentials();
    await pressControl('Cancel');
    await screen.findByRole('button', {
      name: 'Delete my account',
      disabled: false,
    });

    expect(server.getRequests('POST /me/deletion')).toEqual([]);
  });

  it.each([true, false])(
    'consents to closing the clinic only if warned: %s',
    async isLastAdmin => {
      server.stubRoute('GET /me/deletion', { isLastAdmin });
      await submitCredentials();
      await pressControl('Delete for good');

      await waitFor(() =>
        expect(server.getRequests('POST /me/deletion')[0]?.body).toMatchObject({
          shouldCloseClinic: isLastAdmin,
        }),
      );
    },
  );

  it('warns a member who became the last admin meanwhile', async () => {
    await submitCredentials();
    server.stubRoute('GET /me/deletion', { isLastAdmin: true });
    server.failRoute('POST /me/deletion', 409, { code: 'last_admin' });
    await pressControl('Delete for good');

    expect(await screen.findByText(/You are the only admin/)).toBeOnTheScreen();
  });
});
