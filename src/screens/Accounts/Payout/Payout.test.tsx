import { screen } from '@testing-library/react-native';

import { PAYOUT_SETTINGS } from '../../../../dev/fake-server/billingFixtures';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../../dev/testing/renderApp';
import type { Role } from '../../../services/api';

const ACCOUNT_ROUTE = 'PUT /payout-settings/account';
const CODE_LABEL = '6-digit code';

async function openPayoutSettings(role: Role) {
  await renderSignedIn(role);
  if (role === 'admin') {
    await pressControl('Accounts', 'tab');
  }
  await pressControl('Payout account');
}

async function submitAccount(overrides: Record<string, string> = {}) {
  await openPayoutSettings('admin');
  await pressControl('Change bank account');
  const textByLabel = {
    'Account number': '5010 0123 4567 89',
    'Account number again': '50100123456789',
    IFSC: 'hdfc0001234',
    [CODE_LABEL]: '123 456',
    ...overrides,
  };
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
  await pressControl('Save');
}

async function submitUpiId(upiId: string) {
  await openPayoutSettings('admin');
  await pressControl('Change UPI ID');
  await fillField('UPI ID', upiId);
  await fillField(CODE_LABEL, '123456');
  await pressControl('Save');
}

it.each([
  ['pending', 'Pending verification'],
  ['verified', 'Verified'],
  ['rejected', 'Rejected'],
])('shows the %s state', async (state, expectedText) => {
  server.stubRoute('GET /payout-settings', {
    ...PAYOUT_SETTINGS,
    account: { ...PAYOUT_SETTINGS.account, state },
  });

  await openPayoutSettings('accounts');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('is read-only for the accounts role', async () => {
  await openPayoutSettings('accounts');

  await screen.findByText('Only an admin can change these.');
  expect(screen.queryByRole('button', { name: /^Change/ })).toBeNull();
});

it('invites the admin to add a first account', async () => {
  server.stubRoute('GET /payout-settings', { account: null, upiId: null });

  await openPayoutSettings('admin');

  expect(
    await screen.findByRole('button', { name: 'Add bank account' }),
  ).toBeOnTheScreen();
});

it('sends normalized account details with the code', async () => {
  await submitAccount();

  await screen.findByText('Bank account saved');
  expect(server.getRequests(ACCOUNT_ROUTE)[0]?.body).toEqual({
    holder: 'Sahyadri Family Clinic',
    accountNumber: '50100123456789',
    accountNumberConfirmation: '50100123456789',
    ifsc: 'HDFC0001234',
    code: '123456',
  });
});

it.each([
  ['IFSC', 'HDFC1001234', /An IFSC is 4 letters, a zero/],
  ['Account number', '12345', /9 to 18 digits/],
  ['Account number again', '50100123456788', /don't match/],
  [CODE_LABEL, '123', /all 6 digits/],
])('refuses %s "%s"', async (label, text, expectedMessage) => {
  await submitAccount({ [label]: text });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.getRequests(ACCOUNT_ROUTE)).toEqual([]);
});

it('keeps the details after a wrong code', async () => {
  server.failRoute(ACCOUNT_ROUTE, 422, {
    code: 'invalid_code',
    remainingAttemptCount: 4,
  });

  await submitAccount();

  await screen.findByText(/4 tries left/);
  expect(screen.getByLabelText('Account number again')).toHaveDisplayValue(
    '50100123456789',
  );
});

it('refuses a malformed UPI ID', async () => {
  await submitUpiId('clinic');

  expect(await screen.findByText(/Enter a UPI ID like/)).toBeOnTheScreen();
});

it('removes the UPI ID when the field is emptied', async () => {
  await submitUpiId('');

  await screen.findByText('UPI ID removed');
  expect(server.getRequests('PUT /payout-settings/upi-id')[0]?.body).toEqual({
    value: null,
    code: '123456',
  });
});
