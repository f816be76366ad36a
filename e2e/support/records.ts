import type { Page } from '@playwright/test';

import { findButton, findField, openTab } from './fixtures';

/** Finds the patient from the Patients tab. The defaults match `addAppointment`'s. */
export async function openRecord(
  page: Page,
  name = 'Asha Kulkarni',
  phone = '9822012345',
) {
  await openTab(page, 'Patients');
  await findField(page, 'Search by mobile number').fill(phone);
  await findButton(page, new RegExp(`^${name}.*(Female|Male)`)).click();
}

export async function openAuditLog(page: Page) {
  await openTab(page, 'Practice');
  await findButton(page, /^Audit log/).click();
}
