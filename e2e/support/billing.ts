import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { TransactionView } from '../../src/services/api';
import { callApi } from './backend';
import type { TestClinic } from './clinic';
import { getServerTimeMs } from './environment';
import { findButton } from './fixtures';

// The development key, from dev/server/settings.py.
const PLATFORM_SERVICE_KEY = 'baari-development-platform-key-01';

export function callPlatform<Result>(route: string, body?: object) {
  return callApi<Result>(route, { accessToken: PLATFORM_SERVICE_KEY, body });
}

export function collectCash(
  clinic: TestClinic,
  appointmentId: string,
  basePaise = 50000,
) {
  return clinic.callAsAdmin<TransactionView>(
    `POST /appointments/${appointmentId}/collections`,
    {
      id: randomUUID(),
      basePaise,
      method: 'cash',
    },
  );
}

export function payOnline(appointmentId: string) {
  return callPlatform(`POST /platform/appointments/${appointmentId}/payments`, {
    providerRef: `pay_${randomUUID().slice(0, 8)}`,
    occurredAt: new Date(getServerTimeMs()).toISOString(),
    basePaise: 50000,
    gstRateBasisPoints: 1800,
  });
}

export function findHeadlineAmount(page: Page) {
  return page.getByTestId('headline-amount').filter({ visible: true });
}

export async function readDownload(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    findButton(page, buttonName).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

export async function addVisit(clinic: TestClinic, name = 'Asha Kulkarni') {
  return clinic.addAppointment(await clinic.addDoctor(), { name });
}

export async function openCollectionForm(page: Page) {
  await page.getByText('Asha Kulkarni').click();
  await findButton(page, /Collect fee/).click();
}
