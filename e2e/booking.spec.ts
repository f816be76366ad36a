import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Login } from './support/backend';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  test,
} from './support/fixtures';

async function fillWalkIn(
  page: Page,
  login: Login,
  name: string,
  phone: string,
) {
  await openSignedIn(page, login);
  await findButton(page, 'Walk-in').click();
  await findField(page, "Patient's mobile number").fill(phone);
  await findField(page, 'Full name').fill(name);
  await findField(page, 'Year of birth').fill('1980');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
}

/** Holds each page's booking request until all of `pages` have sent theirs. */
async function synchronizeBookings(pages: Page[]) {
  const releases: (() => Promise<void>)[] = [];
  for (const page of pages) {
    await page.route(
      '**/api/appointments',
      async route => {
        releases.push(() => route.continue());
        if (releases.length === pages.length) {
          await Promise.all(releases.map(release => release()));
        }
      },
      { times: 1 },
    );
  }
}

test(
  'of two walk-ins for one slot, one succeeds and the other sees "Slot just taken"',
  { tag: '@acceptance' },
  async ({ page, secondPage, clinic }) => {
    await clinic.addSlot(await clinic.addDoctor(), '14:00');
    await fillWalkIn(page, clinic.admin, 'Raju', '9822054321');
    await fillWalkIn(
      secondPage,
      await clinic.addMember('frontdesk'),
      'Imran Qureshi',
      '9822067890',
    );
    const pages = [page, secondPage];
    await synchronizeBookings(pages);

    await Promise.all(
      pages.map(device => findButton(device, 'Book and check in').click()),
    );

    const outcomes = await Promise.all(
      pages.map(device =>
        device
          .getByText(/^(Booked and checked in|Slot just taken)$/)
          .innerText(),
      ),
    );
    expect(outcomes.sort()).toEqual([
      'Booked and checked in',
      'Slot just taken',
    ]);
  },
);

test('a slot taken while the form is open gives way to the next', async ({
  page,
  clinic,
}) => {
  const doctorId = await clinic.addDoctor();
  const { patientId } = await clinic.addAppointment(doctorId, {
    time: '13:00',
  });
  const slotId = await clinic.addSlot(doctorId, '14:00');
  await clinic.addSlot(doctorId, '14:15');
  await fillWalkIn(page, clinic.admin, 'Raju', '9822054321');

  await clinic.callAsAdmin('POST /appointments', {
    id: randomUUID(),
    slotId,
    patientId,
    shouldCheckIn: false,
  });
  await findButton(page, 'Use 2:15 pm instead').click();
  await findButton(page, 'Book and check in').click();

  await expect(page.getByText('11 Jan, 2:15 pm')).toBeVisible();
});

test('a full day takes a walk-in in an extra slot', async ({
  page,
  clinic,
}) => {
  await clinic.addAppointment(await clinic.addDoctor(), {
    shouldCheckIn: true,
  });
  await fillWalkIn(page, clinic.admin, 'Raju', '9822054321');

  await findButton(page, 'Add an extra slot').click();
  await findButton(page, 'Book and check in').click();

  await expect(page.getByText('Booked and checked in')).toBeVisible();
});

test('a cancelled appointment frees its slot', async ({ page, clinic }) => {
  await clinic.addAppointment(await clinic.addDoctor());
  await openSignedIn(page, await clinic.addMember('frontdesk'));
  await page.getByText('Asha Kulkarni').click();

  await findButton(page, 'Cancel appointment').click();
  await page
    .getByRole('dialog', { name: 'Cancel the appointment of Asha Kulkarni?' })
    .getByRole('button', { name: 'Cancel appointment' })
    .click();

  await expect(findButton(page, /Asha Kulkarni.*Cancelled/)).toBeVisible();
  await findButton(page, 'Walk-in').click();
  await expect(page.getByRole('radio', { name: '2:00 pm' })).toBeChecked();
});

test('a rescheduled appointment moves to the new day', async ({
  page,
  clinic,
}) => {
  const doctorId = await clinic.addDoctor();
  await clinic.addAppointment(doctorId, { shouldCheckIn: true });
  await clinic.addSlot(doctorId, '09:30', '2027-01-12');
  await openSignedIn(page, await clinic.addMember('frontdesk'));
  await page.getByText('Asha Kulkarni').click();

  await findButton(page, 'Reschedule').click();
  await expect(page.getByText('Booked now')).toBeVisible();
  await findButton(page, 'Next day').click();
  await findButton(page, 'Move to this slot').click();

  await expect(page.getByText('No appointments for this day')).toBeVisible();
  await findButton(page, 'Next day').click();
  await expect(
    findButton(page, /Asha Kulkarni.*9:30 am.*Booked/),
  ).toBeVisible();
});
