import { createAccessToken, executeSql } from '../support/backend';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  openTab,
  openWithToken,
  test,
} from '../support/fixtures';
import {
  addPhotos,
  CLINIC_PROFILE,
  openPoster,
  openPracticeTile,
  pickValue,
} from '../support/practice';
import {
  captureLargeText,
  captureScreen,
  failRequests,
  getSeededLogin,
  openSeededClinic,
  stallRequests,
  WITH_TABLET,
} from './capture';

const LONG_DOCTOR_NAME = 'Dr Thiruvananthapuram Krishnamoorthy Iyer';
const seededAdmin = getSeededLogin('admin');

test('practice tab', async ({ page }) => {
  await openSeededClinic(page, 'admin');
  await openTab(page, 'Practice');
  await expect(page.getByText(/^Published to/)).toBeVisible();
  await captureScreen(page, 'practice', WITH_TABLET);
  await findButton(page, /^Doctors/).click();
  await captureScreen(page, 'doctors');
  await findButton(page, /Dr Anjali Rao/).click();
  await expect(findButton(page, 'Deactivate doctor')).toBeVisible();
  await captureScreen(page, 'doctor-edit');
  await findButton(page, 'Deactivate doctor').click();
  await expect(findButton(page, 'Deactivate')).toBeVisible();
  await captureScreen(page, 'doctor-deactivation');
});

test('practice tab of a new clinic', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Practice');
  await expect(page.getByText('None published')).toBeVisible();
  await captureScreen(page, 'practice-draft');
  await findButton(page, /^QR codes/).click();
  await findButton(page, 'Print or share poster').click();
  await captureScreen(page, 'qr-codes-not-live');
  await findButton(page, 'Cancel').click();
  await findButton(page, 'Back').click();
  await findButton(page, /^Doctors/).click();
  await captureScreen(page, 'doctors-empty');
  await findButton(page, 'Back').click();
  await findButton(page, /^Slots/).click();
  await captureScreen(page, 'slots-no-doctors');
  await findButton(page, 'Add doctor').click();
  await findButton(page, 'Save').click();
  await captureScreen(page, 'doctor-field-errors');
});

test('practice tab, loading', async ({ page, clinic }) => {
  await stallRequests(page, '**/api/{clinic,slots}/*');
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Practice');
  await captureScreen(page, 'practice-loading');
});

test('practice tab, error and offline', async ({ page, clinic }) => {
  await failRequests(page, '**/api/{clinic/setup,departments}');
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Practice');
  await expect(findButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'practice-error');
  await findButton(page, /^Departments/).click();
  await page.context().setOffline(true);
  await expect(findButton(page, 'Add department')).toBeDisabled();
  await captureScreen(page, 'departments-offline');
});

test('clinic setup', async ({ page, clinic }) => {
  await executeSql("UPDATE staff_member SET name = '' WHERE clinic_id = $1", [
    clinic.id,
  ]);
  await openWithToken(page, await createAccessToken(clinic.admin));
  await expect(findField(page, 'Your name')).toBeVisible();
  await captureScreen(page, 'clinic-setup', WITH_TABLET);
  await findField(page, 'Your name').fill('Neha Patil');
  await findButton(page, 'Save your name').click();
  await clinic.addDoctor();
  await findButton(page, /^Address/).click();
  await findField(page, 'Address').fill(CLINIC_PROFILE.address);
  await findField(page, 'Registration number').fill(
    CLINIC_PROFILE.registrationNo,
  );
  await findField(page, 'PIN code').fill('4110');
  await findField(page, 'Clinic phone').fill('25531234');
  await findButton(page, 'Save').click();
  await captureScreen(page, 'profile-field-errors');
  await findField(page, 'PIN code').clear();
  await findField(page, 'Clinic phone').clear();
  await findButton(page, 'Save').click();
  await expect(findButton(page, 'Go to Today')).toBeVisible();
  await captureScreen(page, 'clinic-setup-live');
  await findButton(page, /^Confirm the GST rate/).click();
  await captureScreen(page, 'gst-rate');
  await findField(page, 'GSTIN').fill('27AAPFU0939F1ZW');
  await findButton(page, 'Confirm rate').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'GSTIN' }),
  ).toBeVisible();
  await captureScreen(page, 'gst-rate-field-error');
});

test('profile and photos', async ({ page, clinic }) => {
  await clinic.callAsAdmin('PATCH /clinic', CLINIC_PROFILE);
  await openPracticeTile(page, clinic.admin, 'Profile & photos');
  await expect(findField(page, 'City')).toBeVisible();
  await captureScreen(page, 'profile');
  await findButton(page, /^Photos/).click();
  await captureScreen(page, 'photos-empty');
  await addPhotos(page, 4);
  await expect(findButton(page, 'Photo 4').locator('img')).toBeAttached();
  await captureScreen(page, 'photos', WITH_TABLET);
  await findButton(page, 'Photo 2').click();
  await captureScreen(page, 'photo-sheet');
  await findButton(page, 'Close').click();
  await failRequests(page, '**/clinic/photos');
  await addPhotos(page, 1);
  await expect(findButton(page, 'Retry Image 1')).toBeVisible();
  await stallRequests(page, '**/clinic/photos');
  await addPhotos(page, 1);
  await captureScreen(page, 'photos-uploading');
});

test('departments', async ({ page, clinic }) => {
  await clinic.addDoctor();
  await clinic.callAsAdmin('POST /departments', { name: 'Orthopaedics' });
  await openPracticeTile(page, clinic.admin, 'Departments');
  await captureScreen(page, 'departments');
  await findButton(page, /^Orthopaedics/).click();
  await findField(page, 'Department name').fill('general');
  await findButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'department-duplicate');
});

test('slots', async ({ page }) => {
  await openPracticeTile(page, seededAdmin, 'Slots');
  await expect(page.getByText('Morning')).toBeVisible();
  await captureScreen(page, 'slots', WITH_TABLET);
  await findButton(page, 'Block or unblock').click();
  await captureScreen(page, 'bulk-block');
  await findButton(page, 'Preview').click();
  await expect(page.getByText(/conflicts$/)).toBeVisible();
  await captureScreen(page, 'bulk-block-preview', WITH_TABLET);
});

test('bulk actions, long names', async ({ page, clinic }) => {
  const doctorId = await clinic.addDoctor(LONG_DOCTOR_NAME);
  await clinic.addAppointment(doctorId, {
    time: '12:05',
    name: 'Venkatanarasimha Rajuvaripeta Subramanya',
  });
  await openPracticeTile(page, clinic.admin, 'Slots');
  await findButton(page, 'Previous day').click();
  await expect(page.getByText('No slots on this day')).toBeVisible();
  await captureScreen(page, 'slots-empty');
  await findButton(page, 'Next day').click();
  await findButton(page, 'Publish slots').click();
  await captureScreen(page, 'bulk-publish');
  await pickValue(page, 'Last day', '2027-04-11');
  await findField(page, 'Slot length in minutes').fill('4');
  await findButton(page, 'Preview').click();
  await captureScreen(page, 'bulk-field-errors');
  await pickValue(page, 'Last day', '2027-04-10');
  await findField(page, 'Slot length in minutes').fill('15');
  await findButton(page, 'Preview').click();
  await expect(page.getByText('2 slots rejected')).toBeVisible();
  await captureScreen(page, 'bulk-publish-preview');
  await findButton(page, /^Publish [\d,]+ slots/).click();
  await findButton(page, '12:45 pm, Open').click();
  await expect(findButton(page, '12:45 pm, Blocked')).toBeVisible();
  await captureScreen(page, 'slots-blocked');
  await findButton(page, 'Block or unblock').click();
  await findButton(page, 'Preview').click();
  await findButton(page, /^Block \d+ slots/).click();
  await expect(findButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'bulk-block-applied');
});

test('QR codes', async ({ page }) => {
  await openSeededClinic(page, 'frontdesk');
  await openTab(page, 'Practice');
  await page.getByRole('radio', { name: 'Dr Rao' }).click();
  await captureScreen(page, 'qr-codes', WITH_TABLET);
  const poster = await openPoster(page);
  await poster.pdf({
    path: 'screenshots/qr-poster.pdf',
    preferCSSPageSize: true,
  });
});

test('practice, large text', async ({ page }) => {
  await openSignedIn(page, seededAdmin);
  await openTab(page, 'Practice');
  await expect(findButton(page, /^Slots, Published/)).toBeVisible();
  await captureLargeText(page, 'practice');
  await findButton(page, /^Slots/).click();
  await expect(page.getByText('Morning')).toBeVisible();
  await captureLargeText(page, 'slots');
  await findButton(page, 'Block or unblock').click();
  await captureLargeText(page, 'bulk-block');
  await findButton(page, 'Preview').click();
  await expect(page.getByText(/conflicts$/)).toBeVisible();
  await captureLargeText(page, 'bulk-block-preview');
});
