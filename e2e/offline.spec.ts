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
    await clinic.addAppointment(await clinic.addDoctor(), {
      date: '2027-01-12',
      time: '00:15',
    });
    // The app corrects its clock by each response, so the server's time is moved in the header.
    const midnightMs = Date.parse('2027-01-12T00:00:00+05:30');
    let serverTimeMs = midnightMs - 60_000;
    await page.clock.setFixedTime(serverTimeMs);
    await page.route('**/api/**', async route => {
      const response = await route.fetch();
      const headers = {
        ...response.headers(),
        date: new Date(serverTimeMs).toUTCString(),
      };
      await route.fulfill({ response, headers });
    });
    await openSignedIn(page, clinic.admin);
    await expect(findButton(page, 'Choose a date, Mon, 11 Jan')).toBeVisible();

    serverTimeMs = midnightMs;
    await page.clock.setFixedTime(midnightMs);

    await expect(findButton(page, 'Choose a date, Tue, 12 Jan')).toBeVisible();
    await expect(findButton(page, 'Check in, Asha Kulkarni')).toBeVisible();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
});
