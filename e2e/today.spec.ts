import { executeSql } from './support/backend';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  test,
} from './support/fixtures';

test(
  'a booking inserted by the patient app appears within 5 s with a toast',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    const doctorId = await clinic.addDoctor();
    const { patientId } = await clinic.addAppointment(doctorId, {
      date: '2027-01-20',
    });
    const slotId = await clinic.addSlot(doctorId, '15:30');
    const feedConnected = page.waitForEvent('websocket').then(socket =>
      socket.waitForEvent('framereceived', ({ payload }) =>
        // Socket.IO's CONNECT packet.
        String(payload).startsWith('40'),
      ),
    );
    await openSignedIn(page, await clinic.addMember('frontdesk'));
    await expect(page.getByText('No appointments for this day')).toBeVisible();
    await feedConnected;

    await executeSql(
      'INSERT INTO appointment (slot_id, patient_id) VALUES ($1, $2)',
      [slotId, patientId],
    );

    await Promise.all([
      expect(page.getByRole('status')).toHaveText(
        'New booking: Asha Kulkarni, 3:30 pm',
        { timeout: 5000 },
      ),
      expect(findButton(page, 'Check in, Asha Kulkarni')).toBeVisible({
        timeout: 5000,
      }),
    ]);
  },
);

test(
  'No-show is disabled before the slot starts',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    await clinic.addAppointment(await clinic.addDoctor(), { time: '12:15' });
    await openSignedIn(page, await clinic.addMember('frontdesk'));

    await page.getByText('Asha Kulkarni').click();

    await expect(
      findButton(page, /No-show\s*Available after 12:15 pm/),
    ).toBeDisabled();
  },
);

test('check in, start and end take one tap each', async ({ page, clinic }) => {
  await clinic.addAppointment(await clinic.addDoctor());
  await openSignedIn(page, await clinic.addMember('frontdesk'));

  await findButton(page, 'Check in, Asha Kulkarni').click();
  await findButton(page, 'Start, Asha Kulkarni').click();
  await findButton(page, 'End, Asha Kulkarni').click();

  await expect(findButton(page, /Asha Kulkarni.*Done/)).toBeVisible();
});

test('starting a second consultation ends the first after a prompt', async ({
  page,
  clinic,
}) => {
  const doctorId = await clinic.addDoctor();
  const first = await clinic.addAppointment(doctorId, { shouldCheckIn: true });
  await clinic.callAsAdmin(`POST /appointments/${first.id}/start`, {});
  await clinic.addAppointment(doctorId, {
    time: '14:15',
    name: 'Imran Qureshi',
    shouldCheckIn: true,
  });
  await openSignedIn(page, clinic.admin);

  await findButton(page, 'Start, Imran Qureshi').click();
  await findButton(page, 'End and start').click();

  await expect(findButton(page, /Asha Kulkarni.*Done/)).toBeVisible();
  await expect(findButton(page, 'End, Imran Qureshi')).toBeVisible();
});

test('an admin undoes an ended consultation', async ({ page, clinic }) => {
  const { id } = await clinic.addAppointment(await clinic.addDoctor(), {
    shouldCheckIn: true,
  });
  await clinic.callAsAdmin(`POST /appointments/${id}/start`, {});
  await clinic.callAsAdmin(`POST /appointments/${id}/end`);
  await openSignedIn(page, clinic.admin);

  await page.getByText('Asha Kulkarni').click();
  await findButton(page, 'Undo').click();

  await expect(findButton(page, 'End, Asha Kulkarni')).toBeVisible();
});

test.describe('on a short phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the date switcher opens from the header', async ({ page, clinic }) => {
    await openSignedIn(page, clinic.admin);

    await findButton(page, 'Change the day').click();
    await findButton(page, 'Next day').click();

    await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  });

  test("a walk-in scrolls to the new patient's fields", async ({
    page,
    clinic,
  }) => {
    const doctorId = await clinic.addDoctor();
    await clinic.addSlot(doctorId, '15:00');
    await openSignedIn(page, clinic.admin);
    await findButton(page, 'Walk-in').click();

    await findField(page, "Patient's mobile number").fill('9822054321');

    await expect(findField(page, 'Year of birth')).toBeInViewport();
  });
});

for (const timezoneId of ['Asia/Dubai', 'America/Los_Angeles']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a picked date lists its IST times', async ({ page, clinic }) => {
      await clinic.addAppointment(await clinic.addDoctor(), {
        date: '2027-01-14',
        time: '00:15',
      });
      await openSignedIn(page, clinic.admin);

      await findButton(page, /Choose a date/).click();
      await page.getByLabel('Picker date').fill('2027-01-14');
      await findButton(page, 'OK').click();

      await expect(page.getByText('12:15 am · Dr Rao')).toBeVisible();
    });
  });
}
