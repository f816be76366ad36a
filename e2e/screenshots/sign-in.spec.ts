import { generateEmail, PASSWORD } from '../support/clinic';
import { expect, findButton, findField, test } from '../support/fixtures';
import { captureLargeText, captureScreen, WITH_TABLET } from './capture';

test('sign-in and code', async ({ page, clinic }) => {
  await page.goto('/');
  await findField(page, 'Email').fill(clinic.admin.email);
  await captureScreen(page, 'sign-in', WITH_TABLET);
  await findField(page, 'Password').fill('wrong password');
  await findButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
  await findField(page, 'Password').fill(PASSWORD);
  await findButton(page, 'Sign in').click();
  for (const tries of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await findField(page, '6-digit code').fill('000000');
    await expect(page.getByText(tries)).toBeVisible();
  }
  await findField(page, '6-digit code').fill('482');
  await captureScreen(page, 'code-refused');
  await findField(page, '6-digit code').fill('000000');
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await captureScreen(page, 'code-locked');
});

test('sign-up and enrolment', async ({ page }) => {
  await page.goto('/');
  await findButton(page, 'Register your clinic').click();
  await findButton(page, 'Create account').click();
  await captureScreen(page, 'sign-up-field-errors');
  await findField(page, 'Clinic name').fill('Lotus Clinic');
  await findField(page, 'Email').fill(generateEmail());
  await findField(page, 'Password').fill(PASSWORD);
  await findButton(page, 'Create account').click();
  await expect(findButton(page, 'Copy key')).toBeVisible();
  await captureScreen(page, 'enrolment');
  await captureLargeText(page, 'enrolment');
});
