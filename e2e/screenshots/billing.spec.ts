import type { Page } from '@playwright/test';

import { generateCode } from '../support/backend';
import {
  callPlatform,
  collectCash,
  findHeadlineAmount,
  payOnline,
  readDownload,
} from '../support/billing';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  openTab,
  test,
} from '../support/fixtures';
import {
  captureLargeText,
  captureScreen,
  failRequests,
  LONG_NAME,
  openSeededClinic,
  stallRequests,
  WITH_TABLET,
} from './capture';

async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

async function captureLoaded(
  page: Page,
  name: string,
  viewports?: typeof WITH_TABLET,
) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, name, viewports);
}

test('accounts and ledger', async ({ page }) => {
  await openSeededClinic(page, 'admin');
  await openTab(page, 'Accounts');
  await expect(findHeadlineAmount(page)).toBeVisible();
  await captureLoaded(page, 'accounts-day');
  await chooseOption(page, 'Week');
  await findButton(page, 'Previous week').click();
  await captureLoaded(page, 'accounts-week', WITH_TABLET);
  await chooseOption(page, 'Month');
  await findButton(page, 'Previous month').click();
  await captureLoaded(page, 'accounts-month');
  await page.getByText('By collector').scrollIntoViewIfNeeded();
  await captureScreen(page, 'accounts-breakdowns');
  await findButton(page, /^Done, unpaid/).click();
  await captureLoaded(page, 'outstanding');
  await findButton(page, 'Back').click();
  await findButton(page, 'See all').click();
  await captureLoaded(page, 'ledger', WITH_TABLET);
  await findButton(page, /· Cash/)
    .first()
    .click();
  await captureScreen(page, 'ledger-expanded');
  await chooseOption(page, 'Refunds');
  await captureLoaded(page, 'ledger-refunds');
  await chooseOption(page, 'Payouts');
  await captureLoaded(page, 'ledger-payouts');
  await chooseOption(page, 'Dr Rao');
  await captureLoaded(page, 'ledger-no-match');
});

test('accounts, ledger and collection at large text', async ({ page }) => {
  await openSeededClinic(page, 'accounts');
  await chooseOption(page, 'Month');
  await expect(findButton(page, 'See all')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureLargeText(page, 'accounts');
  await page.reload();
  await chooseOption(page, 'Month');
  await findButton(page, 'See all').click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureLargeText(page, 'ledger');
  await page.reload();
  await findButton(page, 'Collect').click();
  await findButton(page, /Dr Anjali Rao/)
    .first()
    .click();
  await chooseOption(page, 'UPI');
  await captureLargeText(page, 'collect-upi');
});

test('accounts, loading', async ({ page }) => {
  await stallRequests(page, '**/collections/summary?*');
  await openSeededClinic(page, 'accounts');
  await expect(findButton(page, 'Settings')).toBeVisible();
  await captureScreen(page, 'accounts-loading');
});

test('accounts, error', async ({ page }) => {
  await failRequests(page, '**/collections/summary?*');
  await openSeededClinic(page, 'accounts');
  await expect(findButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'accounts-error');
});

test('accounts, empty and offline', async ({ page, clinic }) => {
  await openSignedIn(page, await clinic.addMember('accounts'));
  await captureLoaded(page, 'accounts-empty');
  await findButton(page, 'Collect').click();
  await captureLoaded(page, 'picker-empty');
  await findButton(page, 'Back').click();
  await findButton(page, /^Refund due/).click();
  await captureLoaded(page, 'outstanding-empty');
  await findButton(page, 'Back').click();
  await page.context().setOffline(true);
  await chooseOption(page, 'Week');
  await chooseOption(page, 'Day');
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await captureScreen(page, 'accounts-offline');
});

test('accounts, long names and large amounts', async ({ page, clinic }) => {
  const doctorId = await clinic.addDoctor(
    'Dr Thiruvananthapuram Krishnamoorthy',
  );
  for (let hour = 12; hour < 21; hour++) {
    const { id } = await clinic.addAppointment(doctorId, {
      name: LONG_NAME,
      time: `${hour}:00`,
    });
    await collectCash(clinic, id, 10_000_000);
  }
  await openSignedIn(page, await clinic.addMember('accounts'));
  await captureLoaded(page, 'accounts-large');
  await findButton(page, 'See all').click();
  await findButton(page, /· Cash/)
    .first()
    .click();
  await captureLoaded(page, 'ledger-large');
});

test('collection form', async ({ page }) => {
  await openSeededClinic(page, 'accounts');
  await findButton(page, 'Collect').click();
  await captureLoaded(page, 'picker');
  await findButton(page, /Dr Anjali Rao/)
    .first()
    .click();
  await captureLoaded(page, 'collect', WITH_TABLET);
  await chooseOption(page, 'UPI');
  await captureScreen(page, 'collect-upi');
  await findField(page, 'Amount before GST').fill('1.234');
  await findButton(page, 'Collect').click();
  await captureScreen(page, 'collect-invalid');
});

test('receipt and refund', async ({ page, secondPage, clinic }) => {
  await clinic.callAsAdmin('PATCH /clinic', {
    address: '14 Mayur Colony, Kothrud',
    city: 'Pune',
    pincode: '411038',
    phone: '020-25431200',
    registrationNo: 'PMC/NH/2016/0412',
    gstin: '27AAPFU0939F1ZV',
  });
  const { id } = await clinic.addAppointment(await clinic.addDoctor(), {
    name: 'प्रिया Kulkarni',
  });
  await openSignedIn(page, clinic.admin);
  await page.getByText('प्रिया Kulkarni').click();
  await findButton(page, /Collect fee/).click();
  await expect(findButton(page, 'Collect ₹590.00')).toBeVisible();
  await collectCash(clinic, id);
  await expect(findButton(page, 'View receipt')).toBeVisible();
  await captureScreen(page, 'collect-already-paid');
  await findButton(page, 'View receipt').click();
  await captureLoaded(page, 'receipt');

  await secondPage.setContent(await readDownload(page, 'Print or share'));
  await secondPage.pdf({
    path: 'screenshots/receipt.pdf',
    preferCSSPageSize: true,
  });

  await payOnline(id);
  await expect(page.getByText(/paid more than once/)).toBeVisible();
  await captureScreen(page, 'receipt-refund-due');
  await page.getByRole('radio', { name: /Cash/ }).click();
  await findButton(page, 'Refund').click();
  await findButton(page, 'Refund ₹590.00').click();
  await captureScreen(page, 'refund');
  await findField(page, 'Reason for the refund').fill('Paid twice');
  await findButton(page, 'Refund ₹590.00').click();
  await expect(page.getByText(/Refunded in full/)).toBeVisible();
  await captureScreen(page, 'receipt-refunded');
});

test('counter total', async ({ page }) => {
  await openSeededClinic(page, 'frontdesk');
  await findButton(page, /counter total/i).click();
  await captureLoaded(page, 'counter-summary');
});

test('payout account, read-only', async ({ page }) => {
  await openSeededClinic(page, 'accounts');
  await findButton(page, 'Payout account').click();
  await captureLoaded(page, 'payout-verified');
});

test('payout account forms', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Accounts');
  await findButton(page, 'Payout account').click();
  await captureLoaded(page, 'payout-empty');
  await findButton(page, 'Add UPI ID').click();
  await captureScreen(page, 'upi-form');
  await findButton(page, 'Close').click();
  await findButton(page, 'Add bank account').click();
  await findField(page, 'Account holder').fill('Lotus Clinic');
  await findField(page, 'Account number').fill('50100123456789');
  await findField(page, 'IFSC').fill('HDFC1001234');
  await findButton(page, 'Save').click();
  await captureScreen(page, 'payout-form-invalid');
  await findField(page, 'Account number again').fill('50100123456789');
  await findField(page, 'IFSC').fill('HDFC0001234');
  await findField(page, '6-digit code').fill(await generateCode(clinic.admin));
  await findButton(page, 'Save').click();
  await expect(page.getByText('Pending verification')).toBeVisible();
  await captureScreen(page, 'payout-pending');
  await callPlatform(
    `PUT /platform/clinics/${clinic.id}/payout-account/state`,
    {
      revision: 1,
      state: 'rejected',
    },
  );
  await findButton(page, 'Back').click();
  await findButton(page, 'Payout account').click();
  await expect(page.getByText('Rejected')).toBeVisible();
  await captureScreen(page, 'payout-rejected');
});
