import { generateCode } from './support/backend';
import { addVisit, callPlatform, openCollectionForm } from './support/billing';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  openTab,
  test,
} from './support/fixtures';

test('a payout account is pending until the platform verifies it', async ({
  page,
  clinic,
}) => {
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Accounts');
  await findButton(page, 'Payout account').click();

  await findButton(page, 'Add bank account').click();
  await findField(page, 'Account holder').fill('Lotus Clinic');
  await findField(page, 'Account number').fill('5010 0123 4567 89');
  await findField(page, 'Account number again').fill('50100123456789');
  await findField(page, 'IFSC').fill('hdfc0001234');
  await findField(page, '6-digit code').fill(await generateCode(clinic.admin));
  await findButton(page, 'Save').click();

  await expect(page.getByText('•••• 6789Pending verification')).toBeVisible();
  await callPlatform(
    `PUT /platform/clinics/${clinic.id}/payout-account/state`,
    {
      revision: 1,
      state: 'verified',
      providerAccountId: 'acc_1',
    },
  );
  await findButton(page, 'Back').click();
  await findButton(page, 'Payout account').click();
  await expect(page.getByText('•••• 6789Verified')).toBeVisible();
});

test('saving a bank account without a code focuses the code field', async ({
  page,
  clinic,
}) => {
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Accounts');
  await findButton(page, 'Payout account').click();
  await findButton(page, 'Add bank account').click();
  await findField(page, 'Account holder').fill('Lotus Clinic');
  await findField(page, 'Account number').fill('50100123456789');
  await findField(page, 'Account number again').fill('50100123456789');
  await findField(page, 'IFSC').fill('HDFC0001234');

  await findButton(page, 'Save').click();

  await expect(findField(page, '6-digit code')).toBeFocused();
});

test('a saved UPI ID gives the desk a QR code for the total', async ({
  page,
  clinic,
}) => {
  await addVisit(clinic);
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Accounts');
  await findButton(page, 'Payout account').click();
  await findButton(page, 'Add UPI ID').click();
  await findField(page, 'UPI ID').fill(' Lotus@OkHDFCBank ');
  await findField(page, '6-digit code').fill(await generateCode(clinic.admin));
  await findButton(page, 'Save').click();
  await expect(findButton(page, 'Change UPI ID')).toBeVisible();

  await openSignedIn(page, await clinic.addMember('frontdesk'));
  await openCollectionForm(page);
  await page.getByRole('radio', { name: 'UPI' }).click();

  await expect(
    page.getByRole('img', { name: 'UPI QR code for ₹590.00' }),
  ).toBeVisible();
  await expect(page.getByText('lotus@okhdfcbank')).toBeVisible();
});
