import type { AppointmentView } from '../../src/services/api';
import { TODAY } from '../support/environment';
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

test('today', async ({ page }) => {
  await openSeededClinic(page, 'frontdesk');
  await expect(findButton(page, /^Start, /).first()).toBeVisible();
  await captureScreen(page, 'today', WITH_TABLET);
  await findButton(page, /Booked/)
    .last()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'today-sheet');
  await findButton(page, 'Close').click();
  await findButton(page, 'Search this day').click();
  await findField(page, 'Name or token').fill('zzz');
  await captureScreen(page, 'today-no-match');
  await findButton(page, 'Show all').click();
  await page.context().setOffline(true);
  await findButton(page, 'Next day').click();
  await findButton(page, 'Go to today').click();
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await captureScreen(page, 'today-offline');
});

test('today, patients waiting from an earlier hour', async ({ page }) => {
  await page.route(`**/appointments?date=${TODAY}`, async route => {
    const day: { items: AppointmentView[] } = await (
      await route.fetch()
    ).json();
    day.items[0]!.status = 'checked_in';
    await route.fulfill({ json: day });
  });
  await openSeededClinic(page, 'frontdesk');
  await expect(findButton(page, /still waiting from earlier/)).toBeVisible();
  await captureScreen(page, 'today-earlier-waiting');
});

test('today, large text', async ({ page }) => {
  await openSeededClinic(page, 'frontdesk');
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(findButton(page, /^Start, /).first()).toBeVisible();
  await captureLargeText(page, 'today');
});

test('flow, large text', async ({ page }) => {
  await openSeededClinic(page, 'frontdesk');
  await openTab(page, 'Flow');
  await expect(page.getByText(/Average wait/)).toBeVisible();
  await captureLargeText(page, 'flow');
});

test('today, loading', async ({ page }) => {
  await stallRequests(page, '**/appointments?*');
  await openSeededClinic(page, 'admin');
  await expect(findButton(page, 'Settings')).toBeVisible();
  await captureScreen(page, 'today-loading');
});

test('today, error', async ({ page, clinic }) => {
  await failRequests(page, '**/appointments?*');
  await openSignedIn(page, clinic.admin);
  await expect(findButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'today-error');
});

test('today, empty', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await expect(page.getByText('No appointments for this day')).toBeVisible();
  await captureScreen(page, 'today-empty');
});

test('today, long names and the end-first prompt', async ({ page, clinic }) => {
  const doctorId = await clinic.addDoctor(
    'Dr Thiruvananthapuram Krishnamoorthy',
  );
  await clinic.addAppointment(doctorId, {
    name: LONG_NAME,
    shouldCheckIn: true,
  });
  await clinic.addAppointment(doctorId, { time: '14:15', shouldCheckIn: true });
  await openSignedIn(page, clinic.admin);
  await findButton(page, `Start, ${LONG_NAME}`).click();
  await expect(findButton(page, `End, ${LONG_NAME}`)).toBeVisible();
  await captureScreen(page, 'today-long-names');
  await findButton(page, 'Start, Asha Kulkarni').click();
  await expect(findButton(page, 'End and start')).toBeVisible();
  await captureScreen(page, 'today-end-first');
});

test('walk-in, returning patient', async ({ page }) => {
  await openSeededClinic(page, 'frontdesk');
  await findButton(page, 'Walk-in').click();
  await findField(page, "Patient's mobile number").fill('98220 12345');
  await page.getByRole('radio', { name: /Meera Joshi/ }).click();
  await captureScreen(page, 'walk-in', WITH_TABLET);
  await captureLargeText(page, 'walk-in');
});

test('walk-in, new patient', async ({ page, clinic }) => {
  await clinic.addSlot(await clinic.addDoctor(), '14:00');
  await openSignedIn(page, clinic.admin);
  await findButton(page, 'Walk-in').click();
  await findField(page, "Patient's mobile number").fill('9822054321');
  await findField(page, 'Full name').fill('Raju');
  await findButton(page, 'Book and check in').click();
  await expect(page.getByText('Choose one')).toBeVisible();
  await captureScreen(page, 'walk-in-field-errors');
  await findField(page, 'Year of birth').fill('1980');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await findButton(page, 'Book and check in').click();
  await expect(findButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'walk-in-token');
});
