import type { Page } from '@playwright/test';

import type { TestClinic } from '../support/clinic';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  openTab,
  test,
} from '../support/fixtures';
import {
  chooseImages,
  generateJpeg,
  MEGABYTE,
  throttleUploads,
} from '../support/images';
import { openAuditLog, openRecord } from '../support/records';
import {
  captureLargeText,
  captureScreen,
  failRequests,
  LONG_NAME,
  openSeededClinic,
  stallRequests,
  WITH_TABLET,
} from './capture';

async function captureWhenShown(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}

async function openLongNamedRecord(page: Page, clinic: TestClinic) {
  const doctorId = await clinic.addDoctor(
    'Dr Thiruvananthapuram Krishnamoorthy',
  );
  await clinic.addDoctor();
  await clinic.addAppointment(doctorId, {
    name: LONG_NAME,
    shouldCheckIn: true,
  });
  await openSignedIn(page, clinic.admin);
  await openRecord(page, LONG_NAME);
}

/** Dr Rao's current patient, who has reports. */
async function openSeededRecord(page: Page) {
  await page.getByRole('radio', { name: 'Dr Rao' }).click();
  await findButton(page, /Dr Rao.*In consultation/).click();
  await findButton(page, 'Open record').click();
}

test('patients', async ({ page }) => {
  await openSeededClinic(page, 'frontdesk');
  await openTab(page, 'Patients');
  await expect(findButton(page, /years.*Today/).first()).toBeVisible();
  await captureScreen(page, 'patients', WITH_TABLET);
  await findField(page, 'Search by mobile number').fill('98220');
  await captureScreen(page, 'patients-search-incomplete');
  await findField(page, 'Search by mobile number').fill('98220 12345');
  await captureWhenShown(page, 'Aarav Joshi', 'patients-search');
  await findField(page, 'Search by mobile number').fill('98220 99999');
  await captureWhenShown(
    page,
    'No patient with this number',
    'patients-no-match',
  );
  await findButton(page, 'Clear').click();
  await page.getByRole('radio', { name: /^Recalls/ }).click();
  await captureScreen(page, 'recalls', WITH_TABLET);
  await findButton(page, /Due today|In \d days/)
    .first()
    .click();
  await captureWhenShown(page, 'No visit is needed', 'recalls-sheet');
  await findButton(page, 'Close').click();
  await page.context().setOffline(true);
  await captureWhenShown(page, /Last updated/, 'recalls-offline');
});

test('patients, loading and error', async ({ page, clinic }) => {
  await stallRequests(page, '**/patients/recent');
  await failRequests(page, '**/api/recalls');
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Patients');
  await captureScreen(page, 'patients-loading');
  await page.getByRole('radio', { name: 'Recalls' }).click();
  await captureWhenShown(page, 'Retry', 'recalls-error');
});

test('patients, empty', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Patients');
  await captureWhenShown(page, 'No recent patients', 'patients-empty');
  await page.getByRole('radio', { name: 'Recalls' }).click();
  await captureWhenShown(page, 'No patients due back', 'recalls-empty');
});

test('record', async ({ page }) => {
  await openSeededClinic(page, 'admin');
  await openSeededRecord(page);
  const thumbnail = findButton(page, /, (Shared|Private)$/).first();
  await expect(thumbnail.locator('img')).toBeAttached();
  await captureScreen(page, 'record', WITH_TABLET);
  await thumbnail.click();
  await expect(findButton(page, 'Zoom in')).toBeVisible();
  await captureScreen(page, 'report-viewer', WITH_TABLET);
  await findButton(page, 'Remove').click();
  await captureWhenShown(page, 'Remove report', 'report-remove');
});

test('record, loading and failure', async ({ page, clinic }) => {
  await failRequests(page, '**/open');
  await openLongNamedRecord(page, clinic);
  await captureWhenShown(page, 'Cannot open record, try again', 'record-error');
  await stallRequests(page, '**/open');
  await findButton(page, 'Retry').click();
  await captureScreen(page, 'record-loading');
});

test('record, long names and forms', async ({ page, clinic }) => {
  await openLongNamedRecord(page, clinic);
  await findButton(page, 'Add a recall').click();
  await captureWhenShown(page, 'Save recall', 'add-recall');
  await findButton(page, 'Save recall').click();
  await expect(
    page.getByText('In 7 days').filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'record-long-names');
  await findButton(page, 'Edit details').click();
  await findField(page, 'Year of birth').fill('75');
  await findButton(page, 'Save').click();
  await captureWhenShown(page, /Enter a year/, 'edit-patient-field-error');
});

test('attach report', async ({ page, clinic }) => {
  await openLongNamedRecord(page, clinic);
  await findButton(page, 'Attach report').click();
  await captureWhenShown(page, 'Gallery', 'attach-empty');
  await findButton(page, 'Camera').click();
  await findButton(page, 'Take photo').click();
  await captureWhenShown(page, 'Done (1)', 'camera');
  await findButton(page, 'Done (1)').click();
  const image = await generateJpeg(page, 1730, 1300);
  await chooseImages(
    page,
    'Gallery',
    image,
    image,
    Buffer.alloc(20 * MEGABYTE),
  );
  await findField(page, 'Caption (optional)').fill('Chest X-ray, PA view');
  await captureWhenShown(page, /The limit is 15 MB/, 'attach-rejected');
  await throttleUploads(page);
  await findButton(page, 'Upload 3 images').click();
  await expect(page.getByText('Uploaded')).toBeVisible();
  await captureWhenShown(page, /^Uploading, [1-9]/, 'attach-uploading');
  await failRequests(page, '**/reports');
  await findButton(page, 'Cancel Image 2').click();
  await captureWhenShown(page, /Something went wrong/, 'attach-failed');
});

test('attach report, camera denied', async ({ page, clinic }) => {
  await openLongNamedRecord(page, clinic);
  await page.evaluate(() =>
    localStorage.setItem('permission.camera', 'blocked'),
  );
  await findButton(page, 'Attach report').click();
  await findButton(page, 'Camera').click();
  await captureWhenShown(page, 'Allow the camera', 'camera-denied');
  await findButton(page, 'Open settings').click();
  await expect(findButton(page, 'Take photo')).toBeEnabled();
});

test('report viewer, failure', async ({ page }) => {
  await failRequests(page, '**/reports/*/image');
  await openSeededClinic(page, 'frontdesk');
  await openSeededRecord(page);
  await findButton(page, /, (Shared|Private)$/)
    .first()
    .click();
  await captureWhenShown(
    page,
    "Couldn't load this image",
    'report-viewer-error',
  );
});

test('audit log', async ({ page }) => {
  await openSeededClinic(page, 'admin');
  await openAuditLog(page);
  await expect(page.getByText(/^Opened the record/).first()).toBeVisible();
  await captureScreen(page, 'audit-log', WITH_TABLET);
  await findButton(page, 'Filter by Member').click();
  const member = page
    .getByRole('dialog')
    .getByRole('button', { name: /Accounts$/ });
  await expect(member).toBeVisible();
  await captureScreen(page, 'audit-log-members');
  await member.click();
  await findButton(page, 'Filter by Patient').click();
  await findField(page, "Patient's mobile number").fill('9822012345');
  await captureWhenShown(
    page,
    '2 patients use this number',
    'audit-log-patients',
  );
  await page.getByRole('dialog').getByText('Meera Joshi').click();
  await captureWhenShown(page, 'No matching entries', 'audit-log-no-match');
});

test('audit log, empty', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await openAuditLog(page);
  await captureWhenShown(page, 'No entries yet', 'audit-log-empty');
});

test('records, large text', async ({ page }) => {
  await openSeededClinic(page, 'admin');
  await openTab(page, 'Patients');
  await page.getByRole('radio', { name: /^Recalls \(/ }).click();
  await captureLargeText(page, 'recalls');
  await openTab(page, 'Today');
  await openSeededRecord(page);
  const thumbnail = findButton(page, /, (Shared|Private)$/).first();
  await expect(thumbnail.locator('img')).toBeAttached();
  await captureLargeText(page, 'record');
  await findButton(page, /^Attach report/)
    .first()
    .click();
  await expect(findButton(page, 'Gallery')).toBeVisible();
  await captureLargeText(page, 'attach');
});
