/** One patient's visit, handled by each of the four roles on their own phone. */
import type { Browser, Page } from '@playwright/test';

import type { Role } from '../src/services/api';
import { getSeededLogin } from './screenshots/capture';
import type { Login } from './support/backend';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  test,
} from './support/fixtures';
import { openAuditLog, openRecord } from './support/records';

const NAME = 'Raghunath Wagle';
const PHONE = '9876501234';

async function registerAndCollect(page: Page) {
  await findButton(page, 'Walk-in').click();
  await page.getByRole('radio', { name: /^Dr Rao/ }).click();
  await findField(page, "Patient's mobile number").fill(PHONE);
  await findField(page, 'Full name').fill(NAME);
  await findField(page, 'Year of birth').fill('1980');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await findButton(page, 'Book and check in').click();
  await findButton(page, 'Collect fee').click();
  await findButton(page, 'Collect ₹590.00').click();
  await findButton(page, 'Done').click();
  await expect(findButton(page, 'Walk-in')).toBeVisible();
}

async function consultAndAttachReport(page: Page) {
  await openRecord(page, NAME, PHONE);
  await findButton(page, 'Start consultation').click();
  await findButton(page, 'End and start').click();
  await expect(findButton(page, 'End consultation')).toBeVisible();
  await findButton(page, 'Attach report').click();
  await findButton(page, 'Camera').click();
  await findButton(page, 'Take photo').click();
  await findButton(page, 'Done (1)').click();
  await findButton(page, 'Upload 1 image').click();
  await expect(findButton(page, /Shared/)).toBeVisible();
  await findButton(page, 'End consultation').click();
  await expect(page.getByText(`Consultation with ${NAME} ended`)).toBeVisible();
}

async function checkLedger(page: Page) {
  await expect(findButton(page, new RegExp(`${NAME}.*590`))).toBeVisible();
}

async function checkAuditLog(page: Page) {
  await openAuditLog(page);
  await expect(page.getByText(`Attached a report for ${NAME}`)).toBeVisible();
}

async function runVisit(browser: Browser, getLogin: (role: Role) => Login) {
  const steps = [
    ['frontdesk', registerAndCollect],
    ['doctor', consultAndAttachReport],
    ['accounts', checkLedger],
    ['admin', checkAuditLog],
  ] as const;
  for (const [role, runStep] of steps) {
    const page = await browser.newPage();
    await openSignedIn(page, getLogin(role));
    await test.step(role, () => runStep(page));
    await page.close();
  }
}

test('a visit passes through every role of a new clinic', async ({
  browser,
  clinic,
}) => {
  const logins = {
    admin: clinic.admin,
    frontdesk: await clinic.addMember('frontdesk'),
    doctor: await clinic.addMember('doctor', 'Anjali Rao'),
    accounts: await clinic.addMember('accounts', 'Vivek Kamath'),
  };
  const doctorId = await clinic.addDoctor(
    'Dr Anjali Rao',
    logins.doctor.staffId,
  );
  const { id } = await clinic.addAppointment(doctorId, { shouldCheckIn: true });
  await clinic.callAsAdmin(`POST /appointments/${id}/start`, {});
  await clinic.addSlot(doctorId, '14:15');

  await runVisit(browser, role => logins[role]);
});

test('a visit passes through every role of the seeded clinic', async ({
  browser,
}) => {
  await runVisit(browser, getSeededLogin);
});
