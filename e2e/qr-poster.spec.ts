import type { Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { expect, openSignedIn, openTab, test } from './support/fixtures';
import {
  CLINIC_PROFILE,
  openPoster,
  openPracticeTile,
} from './support/practice';

/** Returns the decoded URL's path and query. */
async function scanPoster(poster: Page): Promise<string> {
  const { data, width, height } = PNG.sync.read(await poster.screenshot());
  const url = new URL(
    decodeQrCode(new Uint8ClampedArray(data), width, height)!.data,
  );
  return url.pathname + url.search;
}

test("the front desk's poster leads to the clinic", async ({
  page,
  clinic,
}) => {
  await clinic.addDoctor();
  await clinic.callAsAdmin('PATCH /clinic', CLINIC_PROFILE);
  await openSignedIn(page, await clinic.addMember('frontdesk'));
  await openTab(page, 'Practice');

  expect(await scanPoster(await openPoster(page))).toBe(
    `/clinics/${clinic.id}`,
  );
});

test("a doctor's poster leads to that doctor", async ({ page, clinic }) => {
  const doctorId = await clinic.addDoctor();
  await clinic.callAsAdmin('PATCH /clinic', CLINIC_PROFILE);
  await openPracticeTile(page, clinic.admin, 'QR codes');

  await page.getByRole('radio', { name: 'Dr Rao' }).click();

  expect(await scanPoster(await openPoster(page))).toBe(
    `/clinics/${clinic.id}?doctor=${doctorId}`,
  );
});

test('the longest name and address fit one A4 page', async ({
  page,
  clinic,
}) => {
  const name = 'Multispeciality '.repeat(8).slice(0, 120);
  await clinic.addDoctor(name);
  await clinic.callAsAdmin('PATCH /clinic', {
    ...CLINIC_PROFILE,
    name,
    address: 'Main Road\n'.repeat(50),
  });
  await openPracticeTile(page, clinic.admin, 'QR codes');
  await page.getByRole('radio', { name }).click();

  const poster = await openPoster(page);

  const pdf = await poster.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  await expect(poster.locator('footer')).toBeInViewport({ ratio: 1 });
});
