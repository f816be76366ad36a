import { executeSql } from '../support/backend';
import { generateEmail, PASSWORD } from '../support/clinic';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  test,
} from '../support/fixtures';
import { receiveCode } from '../support/mail';
import {
  submitInvitationCode,
  submitPassword,
  submitRecoveryCode,
} from '../support/signIn';
import { openStaff } from '../support/staff';
import {
  captureLargeText,
  captureScreen,
  failRequests,
  stallRequests,
  WITH_TABLET,
} from './capture';

const UNKNOWN_CODE = '7K2M-9QXD-4TRB-8WNF';
const LONG_NAME = 'Dr Venkatanarasimha Rajuvaripeta Subbaiah';

test('forgot password', async ({ page }) => {
  await page.goto('/');
  await findField(page, 'Email').fill(generateEmail());
  await captureScreen(page, 'sign-in-links');
  await findButton(page, 'Forgot password?').click();
  await captureScreen(page, 'forgot-password');
  await findButton(page, 'Email me a code').click();
  await findField(page, 'Code from the email').fill(UNKNOWN_CODE);
  await findField(page, 'New password').fill(PASSWORD);
  await findButton(page, 'Save new password').click();
  await expect(page.getByText('mistyped, used or expired')).toBeVisible();
  await captureScreen(page, 'reset-password-refused');
});

test('recovery code', async ({ page, clinic }) => {
  await page.goto('/');
  await submitPassword(page, clinic.admin);
  await expect(page.getByText('Enter your code')).toBeVisible();
  await captureScreen(page, 'code');
  await submitRecoveryCode(page, UNKNOWN_CODE);
  await expect(page.getByText('4 tries left')).toBeVisible();
  await captureScreen(page, 'recovery-code-refused');
});

test('accepting an invitation', async ({ page, clinic }) => {
  const email = generateEmail();
  await clinic.callAsAdmin('POST /staff/invitations', {
    email,
    role: 'frontdesk',
  });
  await page.goto('/');
  await submitInvitationCode(page, 'ABC');
  await captureScreen(page, 'invitation-code-error');
  await findField(page, 'Invite code').fill(await receiveCode(email));
  await findButton(page, 'Continue').click();
  await findButton(page, 'Create account').click();
  await captureScreen(page, 'accept-invitation-errors');
});

test('settings and recovery codes', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await captureScreen(page, 'settings-reminder');
  await findButton(page, 'Settings').click();
  await expect(findButton(page, 'Get recovery codes')).toBeVisible();
  await captureScreen(page, 'settings-prompt', WITH_TABLET);
  await findButton(page, 'Get recovery codes').click();
  await captureScreen(page, 'recovery-codes-form');
  await findField(page, 'Password').fill(PASSWORD);
  await findButton(page, 'Create new codes').click();
  await expect(findButton(page, 'Copy')).toBeVisible();
  await captureScreen(page, 'recovery-codes');
  await findButton(page, "I've saved them").click();
  await expect(page.getByText('10 codes left')).toBeVisible();
  await captureScreen(page, 'settings');
  await captureLargeText(page, 'settings');
});

test('settings forms', async ({ page, clinic }) => {
  await openSignedIn(page, await clinic.addMember('doctor', LONG_NAME));
  await findButton(page, 'Settings').click();
  await captureScreen(page, 'settings-long-name');
  await findButton(page, 'Edit your name').click();
  await captureScreen(page, 'edit-name');
  await findButton(page, 'Back').click();
  await findButton(page, 'Change password').click();
  await findButton(page, 'Save new password').click();
  await captureScreen(page, 'change-password-errors');
});

test('settings with alerts blocked', async ({ page, clinic }) => {
  await page.addInitScript(() =>
    localStorage.setItem('permission.notifications', 'blocked'),
  );
  await openSignedIn(page, await clinic.addMember('frontdesk'));
  await findButton(page, 'Settings').click();
  await findButton(page, 'Delete my account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-alerts-off');
  await findButton(page, /^Booking alerts/).click();
  await expect(findButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'settings-alerts-blocked');
});

test('devices', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await findButton(page, 'Settings').click();
  await failRequests(page, '**/auth/sessions');
  await findButton(page, 'Signed-in devices').click();
  await expect(findButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'devices-error');
  await page.unrouteAll();
  await findButton(page, 'Retry').click();
  await expect(page.getByText('This phone')).toBeVisible();
  await captureScreen(page, 'devices');
});

test('account deletion', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await findButton(page, 'Settings').click();
  await findButton(page, 'Delete my account').click();
  await findField(page, 'Password').fill(PASSWORD);
  await findField(page, '6-digit code').fill('482913');
  await captureScreen(page, 'delete-account');
  await findButton(page, 'Delete my account').click();
  await expect(findButton(page, 'Delete for good')).toBeVisible();
  await captureScreen(page, 'delete-account-confirmation');
});

test('staff, empty, and the invitation form', async ({ page, clinic }) => {
  await openStaff(page, clinic.admin);
  await expect(page.getByText("It's just you so far")).toBeVisible();
  await captureScreen(page, 'staff-empty');
  await findButton(page, /^Neha Patil/).click();
  await captureScreen(page, 'staff-last-admin');
  await findButton(page, 'Close').click();
  await findButton(page, 'Invite').click();
  await findField(page, 'Email').fill(clinic.admin.email);
  await page.getByRole('radio', { name: /^Doctor/ }).click();
  await findButton(page, 'Send invite').click();
  await expect(page.getByText('already on your staff list')).toBeVisible();
  await captureScreen(page, 'invite-staff-refused');
});

test('staff and its sheets', async ({ page, clinic }) => {
  await clinic.addMember('frontdesk');
  await clinic.addMember('doctor', LONG_NAME);
  const { staffId } = await clinic.addMember('accounts', 'Vivek Kamath');
  await clinic.callAsAdmin(`POST /staff/${staffId}/deactivate`);
  for (const email of [
    'imran@example.com',
    'lakshmi.narayanan.frontdesk@example.com',
  ]) {
    await clinic.callAsAdmin('POST /staff/invitations', {
      email,
      role: 'frontdesk',
    });
  }
  await executeSql(
    `UPDATE invitation SET expires_at = expires_at - interval '8 days'
     WHERE clinic_id = $1 AND email LIKE 'lakshmi%'`,
    [clinic.id],
  );
  await openStaff(page, clinic.admin);
  await findButton(page, /^imran@/).click();
  await captureScreen(page, 'staff-invitation');
  await findButton(page, 'Close').click();
  await findButton(page, /^Pooja Nair/).click();
  await captureScreen(page, 'staff-member');
  await findButton(page, /^Change role/).click();
  await page.getByRole('radio', { name: /^Accounts/ }).click();
  await captureScreen(page, 'staff-role');
  await findButton(page, 'Close').click();
  await findButton(page, /^Pooja Nair/).click();
  await findButton(page, /^Reset authenticator/).click();
  await captureScreen(page, 'staff-reset-confirmation');
  await findButton(page, 'Reset authenticator').click();
  await expect(findButton(page, 'Copy code')).toBeVisible();
  await captureScreen(page, 'staff-reset-code');
  await findButton(page, 'Done').click();
  await captureScreen(page, 'staff', WITH_TABLET);
  await page.context().setOffline(true);
  await findButton(page, /^Pooja Nair/).click();
  await captureScreen(page, 'staff-offline');
});

test('staff, loading', async ({ page, clinic }) => {
  await stallRequests(page, '**/api/staff');
  await openStaff(page, clinic.admin);
  await captureScreen(page, 'staff-loading');
});

test('staff, error', async ({ page, clinic }) => {
  await failRequests(page, '**/api/staff');
  await openStaff(page, clinic.admin);
  await expect(findButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'staff-error');
});
