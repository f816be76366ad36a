import { generateCode } from './support/backend';
import { generateEmail, PASSWORD } from './support/clinic';
import { expect, findButton, findField, test } from './support/fixtures';
import { completeEnrolment, submitPassword } from './support/signIn';

test(
  'a new account reaches the app only with a valid authenticator code',
  { tag: '@acceptance' },
  async ({ page }) => {
    const email = generateEmail();
    await page.goto('/');
    await findButton(page, 'Register your clinic').click();
    await findField(page, 'Clinic name').fill('Lotus Clinic');
    await findField(page, 'Email').fill(email);
    await findField(page, 'Password').fill(PASSWORD);
    await findButton(page, 'Create account').click();

    await findField(page, '6-digit code').fill('000000');
    await expect(page.getByText("That code didn't match")).toBeVisible();
    await page.reload();
    await expect(page.getByText('Set up two-factor sign-in')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);

    await completeEnrolment(page, email);
    await expect(page.getByText('Hidden from patients').first()).toBeVisible();
  },
);

test('a session from password and code survives a restart', async ({
  page,
  clinic,
}) => {
  const desk = await clinic.addMember('frontdesk');
  await page.goto('/');
  await submitPassword(page, { ...desk, email: desk.email.toUpperCase() });
  await findField(page, '6-digit code').fill(await generateCode(desk));
  await expect(findButton(page, 'Walk-in')).toBeVisible();

  await page.reload();

  await expect(findButton(page, 'Walk-in')).toBeVisible();
});
