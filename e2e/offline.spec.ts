import { gcm } from '@noble/ciphers/aes.js';
import { bytesToUtf8, hexToBytes, managedNonce } from '@noble/ciphers/utils.js';
import type { Page } from '@playwright/test';

import { expect, findButton, openSignedIn, test } from './support/fixtures';
import { disconnectServer } from './support/queue';

/** Reads the encrypted cache out of the browser's storage, with the stand-in keychain's key. */
async function readCache(page: Page): Promise<string> {
  const key = await page.evaluate(() =>
    localStorage.getItem('keychain.cacheKey'),
  );
  const state = await page.context().storageState({ indexedDB: true });
  // The cache is the only hex string that is longer than the key.
  const [ciphertext] = JSON.stringify(state).match(/[0-9a-f]{100,}/) ?? [];
  if (key === null || ciphertext === undefined) {
    return '';
  }
  const cipher = managedNonce(gcm)(hexToBytes(key));
  return bytesToUtf8(cipher.decrypt(hexToBytes(ciphertext)));
}

/** Makes responses report a clock that reads `instant` now, and runs on from there. */
async function shiftDateHeader(page: Page, instant: string) {
  const offsetMs = Date.parse(instant) - Date.now();
  await page.route('**/api/**', async route => {
    const response = await route.fetch();
    const date = new Date(Date.now() + offsetMs).toUTCString();
    await route.fulfill({ response, headers: { ...response.headers(), date } });
  });
}

test('a cold start without the server shows the last list, then catches up', async ({
  page,
  clinic,
}) => {
  const doctorId = await clinic.addDoctor();
  await clinic.addAppointment(doctorId);
  await openSignedIn(page, await clinic.addMember('frontdesk'));
  await expect(findButton(page, 'Check in, Asha Kulkarni')).toBeEnabled();
  await expect.poll(() => readCache(page)).toContain('Asha Kulkarni');
  const reconnectServer = await disconnectServer(page);

  await page.reload();

  await expect(
    page.getByText(/Can't reach Baari · Last updated/),
  ).toBeVisible();
  await expect(findButton(page, 'Check in, Asha Kulkarni')).toBeDisabled();

  await clinic.addAppointment(doctorId, { time: '14:15', name: 'Raju' });
  reconnectServer();

  await expect(findButton(page, 'Check in, Raju')).toBeEnabled();
});

test.describe('on a phone in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('Today rolls over at IST midnight', async ({ page, clinic }) => {
    const doctorId = await clinic.addDoctor();
    await clinic.addAppointment(doctorId, {
      date: '2027-01-12',
      time: '00:15',
    });
    await openSignedIn(page, clinic.admin);
    await expect(findButton(page, 'Choose a date, Mon, 11 Jan')).toBeVisible();

    // The app takes its clock from the Date header; the booking makes it send a request.
    await shiftDateHeader(page, '2027-01-11T23:59:57+05:30');
    await clinic.addAppointment(doctorId, { name: 'Raju' });

    await expect(findButton(page, 'Choose a date, Tue, 12 Jan')).toBeVisible();
    await expect(findButton(page, 'Check in, Asha Kulkarni')).toBeVisible();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
});
