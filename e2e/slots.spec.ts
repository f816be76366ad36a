import type { Page } from '@playwright/test';

import { executeSql } from './support/backend';
import type { TestClinic } from './support/clinic';
import { expect, findButton, test } from './support/fixtures';
import { openPracticeTile, pickValue } from './support/practice';

const BOOKINGS = [
  { date: '2027-01-18', name: 'Asha Kulkarni' },
  { date: '2027-01-19', name: 'Imran Qureshi' },
  { date: '2027-01-20', name: 'Meera Joshi' },
];

async function readSlotStates(doctorId: string) {
  const slots = await executeSql<{ state: string }>(
    'SELECT state FROM slot WHERE doctor_id = $1 ORDER BY starts_at',
    [doctorId],
  );
  return slots.map(slot => slot.state);
}

/** Next week has three bookings, an open slot on Friday and another on Saturday. */
async function previewBlockOfNextWeek(page: Page, clinic: TestClinic) {
  const doctorId = await clinic.addDoctor();
  for (const booking of BOOKINGS) {
    await clinic.addAppointment(doctorId, booking);
  }
  await clinic.addSlot(doctorId, '10:00', '2027-01-22');
  await clinic.addSlot(doctorId, '10:00', '2027-01-23');
  await openPracticeTile(page, clinic.admin, 'Slots');
  await findButton(page, 'Block or unblock').click();
  await pickValue(page, 'First day', '2027-01-18');
  await pickValue(page, 'Last day', '2027-01-24');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await findButton(page, 'Preview').click();
  return doctorId;
}

test(
  'a bulk block lists booked slots as conflicts and leaves them booked',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    const doctorId = await previewBlockOfNextWeek(page, clinic);
    await expect(page.getByText('3 conflicts')).toBeVisible();
    for (const { name } of BOOKINGS) {
      await expect(page.getByText(name)).toBeVisible();
    }

    await findButton(page, 'Block 1 slot').click();

    await expect(page.getByText('3 booked slots were skipped')).toBeVisible();
    expect(await readSlotStates(doctorId)).toEqual([
      'booked',
      'booked',
      'booked',
      'blocked',
      'open',
    ]);
  },
);

test('cancelling a conflict leaves its slot blocked', async ({
  page,
  clinic,
}) => {
  const doctorId = await previewBlockOfNextWeek(page, clinic);

  await findButton(page, 'Cancel booking, Asha Kulkarni').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Cancel/ })
    .click();

  await expect(page.getByText('2 conflicts')).toBeVisible();
  expect((await readSlotStates(doctorId))[0]).toBe('blocked');
});

test('rescheduling a conflict leaves its slot blocked', async ({
  page,
  clinic,
}) => {
  const doctorId = await previewBlockOfNextWeek(page, clinic);
  await clinic.addSlot(doctorId, '10:00', '2027-01-25');

  await findButton(page, 'Reschedule, Asha Kulkarni').click();
  await findButton(page, /^Choose a date/).click();
  await page.getByLabel('Picker date').fill('2027-01-25');
  await findButton(page, 'OK').click();
  await page.getByRole('radio', { name: '10:00 am' }).click();
  await findButton(page, /^(Reschedule|Move)/).click();

  await expect(page.getByText('2 conflicts')).toBeVisible();
  expect((await readSlotStates(doctorId))[0]).toBe('blocked');
});

test('a tap blocks one slot', async ({ page, clinic }) => {
  const doctorId = await clinic.addDoctor();
  await clinic.addSlot(doctorId, '14:00');
  await openPracticeTile(page, clinic.admin, 'Slots');

  await findButton(page, '2:00 pm, Open').click();

  await expect(findButton(page, '2:00 pm, Blocked')).toBeVisible();
  expect(await readSlotStates(doctorId)).toEqual(['blocked']);
});
