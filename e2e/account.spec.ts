import { generateCode } from './support/backend';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  test,
} from './support/fixtures';
import { receiveCode, SINGLE_USE_CODE_PATTERN } from './support/mail';
import {
  completeEnrolment,
  submitPassword,
  submitRecoveryCode,
} from './support/signIn';

const NEW_PASSWORD = 'a brand new password';

test(
  'settings offer no way to disable two-factor',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    await openSignedIn(page, clinic.admin);

    await findButton(page, 'Settings').click();

    await expect(page.getByText('Two-factor sign-in')).toBeVisible();
    await expect(page.getByText('Always on')).toBeVisible();
    await expect(findButton(page, /two-factor|disable|turn off/i)).toHaveCount(
      0,
    );
    await expect(page.getByRole('switch')).toHaveCount(0);
    await expect(page.getByRole('checkbox')).toHaveCount(0);
  },
);

test('a reset password still needs the authenticator code', async ({
  page,
  clinic,
}) => {
  const desk = await clinic.addMember('frontdesk');
  await page.goto('/');
  await findButton(page, 'Forgot password?').click();
  await findField(page, 'Email').fill(desk.email);
  await findButton(page, 'Email me a code').click();
  await findField(page, 'Code from the email').fill(
    await receiveCode(desk.email),
  );
  await findField(page, 'New password').fill(NEW_PASSWORD);
  await findButton(page, 'Save new password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await submitPassword(page, { ...desk, password: NEW_PASSWORD });
  await findField(page, '6-digit code').fill(await generateCode(desk));

  await expect(findButton(page, 'Walk-in')).toBeVisible();
});

test('a recovery code moves the account to a new phone', async ({
  page,
  secondPage,
  clinic,
}) => {
  const desk = await clinic.addMember('frontdesk');
  await openSignedIn(page, desk);
  await findButton(page, 'Settings').click();
  await findButton(page, 'Get recovery codes').click();
  await findField(page, 'Password').fill(desk.password);
  await findButton(page, 'Create new codes').click();
  const code = await page
    .getByText(SINGLE_USE_CODE_PATTERN)
    .first()
    .innerText();

  await secondPage.goto('/');
  await submitPassword(secondPage, desk);
  await submitRecoveryCode(secondPage, code.toLowerCase());
  await completeEnrolment(secondPage, desk.email);

  await expect(findButton(secondPage, 'Walk-in')).toBeVisible();
  await expect(page.getByText("You've been signed out")).toBeVisible();
});

test('a remote sign-out reaches the other phone', async ({
  page,
  secondPage,
  clinic,
}) => {
  const desk = await clinic.addMember('frontdesk');
  await openSignedIn(secondPage, desk);
  await openSignedIn(page, desk);
  await findButton(page, 'Settings').click();
  await findButton(page, 'Signed-in devices').click();

  await findButton(page, 'Sign out Google Pixel 8').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(secondPage.getByText("You've been signed out")).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await findButton(page, 'Settings').click();
  await findButton(page, 'Delete my account').click();
  await expect(page.getByText('You are the only admin')).toBeVisible();
  await findField(page, 'Password').fill(clinic.admin.password);
  await findField(page, '6-digit code').fill(await generateCode(clinic.admin));
  await findButton(page, 'Delete my account').click();
  await findButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();

  await submitPassword(page, clinic.admin);

  await expect(
    page.getByText("That email and password don't match"),
  ).toBeVisible();
});
