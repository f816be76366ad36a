import { screen } from '@testing-library/react-native';

import { buildInstant } from '../../../../dev/fake-server/fixtures';
import {
  buildInvitation,
  buildStaffList,
  SAMPLE_CODE,
} from '../../../../dev/fake-server/routes/account';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../../dev/testing/renderApp';
import type { StaffList, StaffMemberView } from '../../../services/api';

async function openStaff() {
  await renderSignedIn('admin');
  await pressControl('Practice', 'tab');
  await pressControl(/^Staff/);
}

function stubStaff(overrides: Partial<StaffList>) {
  server.stubRoute('GET /staff', {
    ...buildStaffList(server.state),
    ...overrides,
  });
}

function stubDeskMember(overrides: Partial<StaffMemberView>) {
  stubStaff({
    items: buildStaffList(server.state).items.map(member =>
      member.role === 'frontdesk' ? { ...member, ...overrides } : member,
    ),
  });
}

describe('list', () => {
  it('suggests an invitation to an admin without colleagues', async () => {
    stubStaff({
      items: buildStaffList(server.state).items.slice(0, 1),
      invitations: [],
    });
    await openStaff();

    expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
  });

  it('marks an expired invitation', async () => {
    stubStaff({
      invitations: [buildInvitation({ expiresAt: buildInstant(-1) })],
    });
    await openStaff();

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  it('marks a member without an authenticator', async () => {
    stubDeskMember({ hasAuthenticator: false });
    await openStaff();

    expect(await screen.findByText('Setup pending')).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    server.failRoute('GET /staff', 500, { code: 'internal_error' });
    await openStaff();
    await screen.findByText("Couldn't load this");

    server.restoreRoutes();
    await pressControl('Retry');

    expect(await screen.findByText('Pooja Nair')).toBeOnTheScreen();
  });
});

describe('invitation', () => {
  async function fillInvitation() {
    await openStaff();
    await pressControl('Invite');
    await fillField('Email', ' vivek@clinic.in ');
    await pressControl(/^Accounts/, 'radio');
  }

  it('is sent with the chosen role', async () => {
    await fillInvitation();
    await pressControl('Send invite');
    await screen.findByText(/^Invite sent to/);

    expect(server.getRequests('POST /staff/invitations')[0]?.body).toEqual({
      email: 'vivek@clinic.in',
      role: 'accounts',
    });
  });

  it('shows in the list once sent', async () => {
    await fillInvitation();
    stubStaff({ invitations: [buildInvitation({ email: 'vivek@clinic.in' })] });
    await pressControl('Send invite');

    expect(
      await screen.findByRole('button', { name: /^vivek@clinic.in/ }),
    ).toBeOnTheScreen();
  });

  it('can be repeated when email could not be sent', async () => {
    server.failRoute('POST /staff/invitations', 503, {
      code: 'task_queue_unavailable',
    });
    await fillInvitation();
    await pressControl('Send invite');
    await screen.findByText(/We can't send email right now/);

    server.restoreRoutes();
    await pressControl('Send invite');

    expect(await screen.findByText(/^Invite sent to/)).toBeOnTheScreen();
  });

  it('can be resent', async () => {
    await openStaff();
    await pressControl(/^imran@example.com/);
    await pressControl(/^Resend invite/);

    expect(
      await screen.findByText('Invite sent to imran@example.com'),
    ).toBeOnTheScreen();
  });

  it('is revoked after a confirmation', async () => {
    await openStaff();
    await pressControl(/^imran@example.com/);
    await pressControl(/^Revoke invite/);
    await pressControl('Revoke invite');

    expect(await screen.findByText('Invite revoked')).toBeOnTheScreen();
  });
});

describe('member', () => {
  async function openMember(name = /^Pooja Nair/) {
    await openStaff();
    await pressControl(name);
  }

  it('gets a new role', async () => {
    await openMember();
    await pressControl(/^Change role/);
    await pressControl(/^Accounts/, 'radio');
    await pressControl('Save');
    await screen.findByText('Role changed to Accounts');

    expect(
      server.getRequests('PUT /staff/member-frontdesk/role')[0]?.body,
    ).toEqual({ role: 'accounts' });
  });

  it('moves to its own section once deactivated', async () => {
    await openMember();
    await pressControl(/^Deactivate/);
    stubDeskMember({ active: false });
    await pressControl('Deactivate');

    expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
  });

  it('can be reactivated', async () => {
    stubDeskMember({ active: false });
    await openMember();
    await pressControl(/^Reactivate/);

    expect(
      await screen.findByText('Pooja Nair can sign in again'),
    ).toBeOnTheScreen();
  });

  it('gets a code from an authenticator reset', async () => {
    await openMember();
    await pressControl(/^Reset authenticator/);
    await pressControl('Reset authenticator');

    expect(await screen.findByText(SAMPLE_CODE)).toBeOnTheScreen();
  });

  it.each([/^Change role/, /^Deactivate/])(
    'disables %s for the last admin',
    async name => {
      await openMember(/^Neha Patil/);

      expect(await screen.findByRole('button', { name })).toBeDisabled();
    },
  );

  it("shows the server's refusal", async () => {
    server.failRoute('POST /staff/member-frontdesk/deactivate', 409, {
      code: 'last_admin',
    });
    await openMember();
    await pressControl(/^Deactivate/);
    await pressControl('Deactivate');

    expect(
      await screen.findByText(/The clinic needs an admin/),
    ).toBeOnTheScreen();
  });
});
