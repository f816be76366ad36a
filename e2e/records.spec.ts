import type { Page } from '@playwright/test';

import type { AuditEntryPage } from '../src/services/api';
import { formatTime } from '../src/shared/utils/dates';
import { executeSql } from './support/backend';
import type { TestClinic } from './support/clinic';
import { getServerTimeMs } from './support/environment';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  openTab,
  test,
} from './support/fixtures';
import {
  chooseImages,
  generateJpeg,
  generatePng,
  MEGABYTE,
  throttleUploads,
} from './support/images';
import { openAuditLog, openRecord } from './support/records';

/** Opens, as her doctor, the record of a patient who is checked in. */
async function openRecordAsDoctor(page: Page, clinic: TestClinic) {
  const login = await clinic.addMember('doctor', 'Anjali Rao');
  const doctorId = await clinic.addDoctor('Dr Anjali Rao', login.staffId);
  const appointment = await clinic.addAppointment(doctorId, {
    shouldCheckIn: true,
  });
  await openSignedIn(page, login);
  await openRecord(page);
  return appointment;
}

function listSharingFlags(appointmentId: string) {
  return executeSql<{ shared: boolean }>(
    'SELECT shared_with_patient AS shared FROM report WHERE appointment_id = $1',
    [appointmentId],
  );
}

async function photographReport(page: Page) {
  await findButton(page, 'Attach report').click();
  await findButton(page, 'Camera').click();
  await findButton(page, 'Take photo').click();
  await findButton(page, 'Done (1)').click();
  await findButton(page, 'Upload 1 image').click();
}

test(
  'the audit log shows who opened a record, and when',
  { tag: '@acceptance' },
  async ({ page, secondPage, clinic }) => {
    await clinic.addAppointment(await clinic.addDoctor());
    await openSignedIn(page, await clinic.addMember('frontdesk', 'Pooja Nair'));
    const earliestTime = formatTime(getServerTimeMs() - 1000);

    await openRecord(page);
    await expect(page.getByText('+91 98220 12345')).toBeVisible();
    const latestTime = formatTime(getServerTimeMs() + 1000);

    await openSignedIn(secondPage, clinic.admin);
    await openAuditLog(secondPage);
    await expect(
      secondPage.getByText('Opened the record of Asha Kulkarni'),
    ).toHaveCount(1);
    await expect(
      secondPage.getByText(
        new RegExp(`^Pooja Nair(${earliestTime}|${latestTime})$`),
      ),
    ).toBeVisible();
  },
);

test(
  'a 20 MB image is rejected, and a 2 MB image is uploaded and shared',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    const appointment = await openRecordAsDoctor(page, clinic);
    const largeImage = await generateJpeg(page, 5760, 4320);
    const smallImage = await generateJpeg(page, 1730, 1300);
    expect(Math.round(largeImage.length / MEGABYTE)).toBe(20);
    expect(Math.round(smallImage.length / MEGABYTE)).toBe(2);
    await findButton(page, 'Attach report').click();

    await chooseImages(page, 'Gallery', largeImage);
    await expect(
      page.getByText(/wasn't added. The limit is 15 MB/),
    ).toBeVisible();
    await expect(findButton(page, 'Upload')).toBeDisabled();

    await chooseImages(page, 'Gallery', smallImage);
    await findField(page, 'Caption (optional)').fill('Chest X-ray');
    await findButton(page, 'Upload 1 image').click();

    const thumbnail = findButton(page, 'Chest X-ray, Shared').locator('img');
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 480);
    expect(await listSharingFlags(appointment.id)).toEqual([{ shared: true }]);
  },
);

test('a PNG just under 15 MB is uploaded and shown at full size', async ({
  page,
  clinic,
}) => {
  await openRecordAsDoctor(page, clinic);
  await findButton(page, 'Attach report').click();
  const chooser = page.waitForEvent('filechooser');
  await findButton(page, 'Gallery').click();
  await (
    await chooser
  ).setFiles({
    name: 'scan.png',
    mimeType: 'image/png',
    buffer: generatePng(2285),
  });
  await expect(page.getByText('15 MB', { exact: true })).toBeVisible();

  await findButton(page, 'Upload 1 image').click();
  await findButton(page, 'Report, Shared').click({ timeout: 60_000 });

  const image = page.getByRole('img', { name: 'Report' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2285, {
    timeout: 60_000,
  });
});

test('a retry after a lost response attaches the report once', async ({
  page,
  clinic,
}) => {
  const appointment = await openRecordAsDoctor(page, clinic);
  await page.route(
    '**/reports',
    async route => {
      await route.fetch();
      await route.fulfill({
        status: 500,
        json: { code: 'internal_error', message: 'response lost' },
      });
    },
    { times: 1 },
  );
  await photographReport(page);

  await findButton(page, 'Retry Image 1').click();

  await expect(findButton(page, 'Report, Shared')).toHaveCount(1);
  expect(await listSharingFlags(appointment.id)).toHaveLength(1);
});

test('a slow upload shows its progress and can be cancelled', async ({
  page,
  clinic,
}) => {
  const appointment = await openRecordAsDoctor(page, clinic);
  await findButton(page, 'Attach report').click();
  await chooseImages(page, 'Gallery', await generateJpeg(page, 1730, 1300));
  await throttleUploads(page);
  await findButton(page, 'Upload 1 image').click();
  await expect(page.getByText(/^Uploading, [1-9]/)).toBeVisible();

  await findButton(page, 'Cancel Image 1').click();

  await expect(findButton(page, 'Retry Image 1')).toBeVisible();
  expect(await listSharingFlags(appointment.id)).toEqual([]);
});

test('a PDF named .jpg is refused with its cause', async ({ page, clinic }) => {
  await openRecordAsDoctor(page, clinic);
  await findButton(page, 'Attach report').click();
  await chooseImages(page, 'Gallery', Buffer.from('%PDF-1.7'));

  await findButton(page, 'Upload 1 image').click();

  await expect(page.getByText('Choose a JPEG or PNG image.')).toBeVisible();
});

test('a report is unshared, then removed', async ({ page, clinic }) => {
  const appointment = await openRecordAsDoctor(page, clinic);
  await photographReport(page);
  await findButton(page, 'Report, Shared').click();

  await page.getByRole('switch', { name: 'Share with patient' }).click();
  await expect(page.getByText('Only your clinic can see this')).toBeVisible();
  expect(await listSharingFlags(appointment.id)).toEqual([{ shared: false }]);

  await findButton(page, 'Remove').click();
  await findButton(page, 'Remove report').click();
  await expect(page.getByText('Report removed')).toBeVisible();
  expect(await listSharingFlags(appointment.id)).toEqual([]);
});

test('a pinch zooms the report', async ({ page, clinic }) => {
  await openRecordAsDoctor(page, clinic);
  await photographReport(page);
  await findButton(page, 'Report, Shared').click();
  const image = page.getByRole('img', { name: 'Report' }).first();
  await image.hover();
  const session = await page.context().newCDPSession(page);

  for (const distance of [30, 40, 60, 80, 100, 120, 140]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 1, x: 195 - distance, y: 400 },
        { id: 2, x: 195 + distance, y: 400 },
      ],
    });
  }

  await expect
    .poll(async () => (await image.boundingBox())?.width)
    .toBeGreaterThan(600);
});

test('an opened record leaves nothing in storage, and stays closed offline', async ({
  page,
  clinic,
}) => {
  await openRecordAsDoctor(page, clinic);
  await expect(page.getByText('+91 98220 12345')).toBeVisible();
  await findButton(page, 'Back').click();

  await page.context().setOffline(true);
  await openRecord(page);

  await expect(page.getByText('Cannot open record, try again')).toBeVisible();
  const storage = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(storage)).not.toMatch(/Kulkarni|9822012345/);
  const { items } =
    await clinic.callAsAdmin<AuditEntryPage>('GET /audit-entries');
  expect(items).toHaveLength(1);
});

test("a doctor's recall after End is booked by the front desk", async ({
  page,
  secondPage,
  clinic,
}) => {
  const { doctorId } = await openRecordAsDoctor(page, clinic);
  await clinic.addSlot(doctorId, '10:00', '2027-01-18');
  await findButton(page, 'Start consultation').click();
  await findButton(page, 'End consultation').click();
  await page
    .getByRole('status')
    .locator('..')
    .getByRole('button', { name: 'Add a recall' })
    .click();
  await findButton(page, 'Save recall').click();
  await expect(page.getByText('18 Jan · Dr Rao')).toBeVisible();

  await openSignedIn(secondPage, await clinic.addMember('frontdesk'));
  await openTab(secondPage, 'Patients');
  await secondPage.getByRole('radio', { name: 'Recalls (1)' }).click();
  await findButton(secondPage, /In 7 days/).click();
  await secondPage
    .getByRole('dialog')
    .getByRole('button', { name: /^Booked/ })
    .click();
  await findButton(secondPage, 'Book').click();
  await findButton(secondPage, 'Done').click();

  await expect(secondPage.getByText('No patients due back')).toBeVisible();
});

test('the front desk books a returning patient from the record', async ({
  page,
  clinic,
}) => {
  const doctorId = await clinic.addDoctor();
  await clinic.addAppointment(doctorId, { date: '2027-01-18' });
  await clinic.addSlot(doctorId, '15:00');
  await openSignedIn(page, await clinic.addMember('frontdesk'));
  await openRecord(page);

  await findButton(page, 'Book an appointment').click();
  await findButton(page, 'Book and check in').click();
  await findButton(page, 'Done').click();

  await expect(page.getByText('Today, 3:00 pm')).toBeVisible();
});
