import { generateCode } from './support/backend';
import { generateEmail, PASSWORD } from './support/clinic';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  openTab,
  test,
} from './support/fixtures';
import {
  addPhotos,
  CLINIC_PROFILE,
  openPracticeTile,
  submitDoctorForm,
} from './support/practice';

test(
  'a hidden clinic goes live with its first doctor',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    await clinic.callAsAdmin('PATCH /clinic', CLINIC_PROFILE);
    await openSignedIn(page, clinic.admin);
    await openTab(page, 'Practice');
    await expect(page.getByText('Hidden from patients')).toBeVisible();

    await findButton(page, 'Add a doctor').click();
    await submitDoctorForm(page);

    await expect(page.getByText('Live', { exact: true })).toBeVisible();
  },
);

test('an owner goes from sign-up to live with slots published', async ({
  page,
}) => {
  const email = generateEmail();
  await page.goto('/');
  await findButton(page, 'Register your clinic').click();
  await findField(page, 'Clinic name').fill('Lotus Clinic');
  await findField(page, 'Email').fill(email);
  await findField(page, 'Password').fill(PASSWORD);
  const enrolment = page.waitForResponse('**/auth/totp/enrol');
  await findButton(page, 'Create account').click();
  const { secret: totpSecret } = await (await enrolment).json();
  await findField(page, '6-digit code').fill(
    await generateCode({ email, totpSecret }),
  );

  await findField(page, 'Your name').fill('Neha Patil');
  await findButton(page, 'Save your name').click();
  await findButton(page, /^Address/).click();
  await findField(page, 'Address').fill(CLINIC_PROFILE.address);
  await findField(page, 'Registration number').fill(
    CLINIC_PROFILE.registrationNo,
  );
  await findButton(page, 'Save').click();
  await findButton(page, /^At least one doctor/).click();
  await submitDoctorForm(page);
  await findButton(page, /^Confirm the GST rate/).click();
  await page.getByRole('radio', { name: 'No GST (0%)' }).click();
  await findButton(page, 'Confirm rate').click();
  await findButton(page, /^Publish slots/).click();
  await findButton(page, 'Preview').click();
  // 26 mornings of 16 slots, less the 8 that are over at 11:05 today.
  await findButton(page, 'Publish 408 slots').click();
  await findButton(page, 'Go to Today').click();
  await openTab(page, 'Practice');

  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByText('Published to 9 Feb')).toBeVisible();
});

test('a chosen photo becomes the cover', async ({ page, clinic }) => {
  await openPracticeTile(page, clinic.admin, 'Profile & photos');
  await findButton(page, /^Photos/).click();
  await addPhotos(page, 2);
  await expect(findButton(page, 'Photo 2').locator('img')).toBeAttached();
  const secondImage = await findButton(page, 'Photo 2')
    .locator('img')
    .getAttribute('src');

  await findButton(page, 'Photo 2').click();
  await findButton(page, 'Make this the cover').click();

  await expect(findButton(page, 'Cover photo').locator('img')).toHaveAttribute(
    'src',
    secondImage!,
  );
});

test('deactivating the only doctor lists their bookings and hides the clinic', async ({
  page,
  clinic,
}) => {
  await clinic.addAppointment(await clinic.addDoctor());
  await clinic.callAsAdmin('PATCH /clinic', CLINIC_PROFILE);
  await openPracticeTile(page, clinic.admin, 'Doctors');
  await findButton(page, /Dr Anjali Rao/).click();
  await findButton(page, 'Deactivate doctor').click();
  await expect(findButton(page, 'Reschedule, Asha Kulkarni')).toBeVisible();

  await findButton(page, 'Deactivate').click();
  await findButton(page, 'Done').click();
  await findButton(page, 'Back').click();

  await expect(page.getByText('Hidden from patients')).toBeVisible();
});

test('an admin adds the first doctor from Walk-in', async ({
  page,
  clinic,
}) => {
  await openSignedIn(page, clinic.admin);
  await findButton(page, 'Walk-in').click();

  await findButton(page, 'Add doctor').click();
  await submitDoctorForm(page);

  await expect(findButton(page, 'Add an extra slot')).toBeVisible();
});
