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
  disconnectServer,
  dragCard,
  enterExitPin,
  openWaitingRoom,
} from '../support/queue';
import {
  captureScreen,
  failRequests,
  LONG_NAME,
  openSeededClinic,
  stallRequests,
  WITH_TABLET,
} from './capture';

const LANDSCAPE_PHONES = [
  { width: 640, height: 360 },
  { width: 844, height: 390 },
];
const TELEVISION = { width: 1920, height: 1080 };
const PORTRAIT_TABLET = { width: 820, height: 1180 };

async function addQueue(
  clinic: TestClinic,
  doctorName: string,
  patientNames: string[],
) {
  const doctorId = await clinic.addDoctor(doctorName);
  const appointments = [];
  for (const [index, name] of patientNames.entries()) {
    appointments.push(
      await clinic.addAppointment(doctorId, {
        name,
        time: `${14 + index}:00`,
        shouldCheckIn: true,
      }),
    );
  }
  return { doctorId, appointments };
}

test('flow', async ({ page }) => {
  await openSeededClinic(page, 'frontdesk');
  await openTab(page, 'Flow');
  const waitingCard = findButton(page, /, Waiting, /).first();
  await expect(waitingCard).toBeVisible();
  await captureScreen(page, 'flow', WITH_TABLET);
  await waitingCard.click();
  await expect(page.getByText(/ahead, about|Next to be seen/)).toBeVisible();
  await captureScreen(page, 'flow-sheet');
  await page.context().setOffline(true);
  await expect(page.getByText(/back online/).first()).toBeVisible();
  await captureScreen(page, 'flow-sheet-offline');
  await findButton(page, 'Close').click();
  await captureScreen(page, 'flow-offline');
});

test('flow, loading', async ({ page, clinic }) => {
  await stallRequests(page, '**/appointments?*');
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Flow');
  await captureScreen(page, 'flow-loading');
});

test('flow, error', async ({ page, clinic }) => {
  await failRequests(page, '**/appointments?*');
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Flow');
  await expect(findButton(page, 'Retry').last()).toBeVisible();
  await captureScreen(page, 'flow-error');
});

test('flow and board, empty', async ({ page, clinic }) => {
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Flow');
  await expect(page.getByText('Nobody has checked in yet')).toBeVisible();
  await captureScreen(page, 'flow-empty');
  await findButton(page, 'Waiting room').click();
  await findButton(page, 'Show board').click();
  await expect(page.getByText('Enter all 4 digits')).toBeVisible();
  await captureScreen(page, 'waiting-room-open');
  await findButton(page, 'Close').click();
  await openWaitingRoom(page);
  await expect(page.getByText('No consultations today')).toBeVisible();
  await captureScreen(page, 'waiting-room-empty', LANDSCAPE_PHONES);
  await disconnectServer(page);
  await page.reload();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await captureScreen(page, 'waiting-room-unreachable', LANDSCAPE_PHONES);
});

test('flow, long names and a swipe', async ({ page, clinic }) => {
  await addQueue(clinic, 'Dr Thiruvananthapuram Krishnamoorthy', [
    LONG_NAME,
    'Raju',
  ]);
  await openSignedIn(page, clinic.admin);
  await openTab(page, 'Flow');
  await dragCard(page, /^Raju, Waiting/, 90);
  await captureScreen(page, 'flow-swipe');
});

test('waiting-room board', async ({ page, clinic }) => {
  const rao = await addQueue(clinic, 'Dr Anjali Rao', [
    'Asha Kulkarni',
    'Lakshmi Narayanan',
    'Joseph Mathew',
    'Raju',
  ]);
  await addQueue(clinic, 'Dr Suresh Menon', ['प्रिया जोशी']);
  await clinic.addSlot(
    await clinic.addDoctor('Dr Thiruvananthapuram Krishnamoorthy'),
    '14:00',
  );
  await openSignedIn(page, clinic.admin);
  await openWaitingRoom(page);
  await clinic.callAsAdmin(
    `POST /appointments/${rao.appointments[0]!.id}/start`,
    {},
  );
  await expect(page.getByLabel('Now seeing, Token 1, A. K.')).toBeVisible();
  await captureScreen(page, 'waiting-room', [
    ...LANDSCAPE_PHONES,
    TELEVISION,
    PORTRAIT_TABLET,
  ]);
  await addQueue(clinic, 'Dr Zoya Shaikh', ['Imran Qureshi']);
  await page.setViewportSize(LANDSCAPE_PHONES[0]!);
  await expect(page.getByText(/Page . of 2/)).toBeVisible();
  await expect(page.getByText('Dr Zoya Shaikh')).toBeVisible({
    timeout: 40_000,
  });
  await page.context().setOffline(true);
  await expect(page.getByText(/Reconnecting, last updated/)).toBeVisible();
  await captureScreen(page, 'waiting-room-reconnecting', LANDSCAPE_PHONES);
  await page.context().setOffline(false);
  await findButton(page, 'Leave the board').click();
  await enterExitPin(page, '000012');
  await captureScreen(page, 'waiting-room-exit', [
    { width: 360, height: 640 },
    ...LANDSCAPE_PHONES,
  ]);
  await findButton(page, 'Forgot code').click();
  await expect(findButton(page, 'Sign out')).toBeVisible();
  await captureScreen(page, 'waiting-room-forgot', LANDSCAPE_PHONES);
});

test('cancel and reschedule', async ({ page, clinic }) => {
  const { doctorId } = await addQueue(clinic, 'Dr Anjali Rao', [LONG_NAME]);
  await clinic.addDoctor('Dr Suresh Menon');
  for (const time of ['16:00', '16:15', '16:30', '16:45']) {
    await clinic.addSlot(doctorId, time);
  }
  await openSignedIn(page, clinic.admin);
  await page.getByText(LONG_NAME).click();
  await findButton(page, 'Cancel appointment').click();
  await expect(findButton(page, 'Keep appointment')).toBeVisible();
  await captureScreen(page, 'appointment-cancel');
  await findButton(page, 'Keep appointment').click();
  await page.getByText(LONG_NAME).click();
  await findButton(page, 'Reschedule').click();
  await expect(findButton(page, 'Move to this slot')).toBeEnabled();
  await captureScreen(page, 'reschedule');
});

test('walk-in, a taken slot and a full day', async ({ page, clinic }) => {
  const { doctorId } = await addQueue(clinic, 'Dr Anjali Rao', [
    'Asha Kulkarni',
  ]);
  await clinic.addDoctor('Dr Suresh Menon');
  await clinic.addSlot(doctorId, '16:00');
  await clinic.addSlot(doctorId, '16:15');
  await page.route(
    '**/api/appointments',
    route => route.fulfill({ status: 409, json: { code: 'slot_taken' } }),
    { times: 1 },
  );
  await openSignedIn(page, clinic.admin);
  await findButton(page, 'Walk-in').click();
  await findField(page, "Patient's mobile number").fill('9822012345');
  await page.getByRole('radio', { name: /Asha Kulkarni/ }).click();
  await findButton(page, 'Book and check in').click();
  await expect(page.getByText('Slot just taken')).toBeVisible();
  await captureScreen(page, 'walk-in-slot-taken');
  await page.getByRole('radio', { name: /Dr Menon/ }).click();
  await expect(findButton(page, 'Add an extra slot')).toBeVisible();
  await captureScreen(page, 'walk-in-full-day');
  await page.getByRole('radio', { name: /Dr Rao/ }).click();
  await findButton(page, 'Book and check in').click();
  await expect(page.getByText('1 ahead, about 15 min')).toBeVisible();
  await captureScreen(page, 'walk-in-wait');
});

test('booking alerts, permission blocked', async ({ page, clinic }) => {
  const doctorId = await clinic.addDoctor();
  await page.addInitScript(() =>
    localStorage.setItem('permission.notifications', 'blocked'),
  );
  await openSignedIn(page, clinic.admin);
  await expect(page.getByText('No appointments for this day')).toBeVisible();
  await clinic.addAppointment(doctorId);
  await expect(findButton(page, 'Turn on alerts')).toBeVisible();
  await expect(findButton(page, 'Check in, Asha Kulkarni')).toBeVisible();
  await page.screenshot({ path: 'screenshots/booking-alert-390.png' });
  await findButton(page, 'Turn on alerts').click();
  await expect(findButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'booking-alert-blocked');
});
