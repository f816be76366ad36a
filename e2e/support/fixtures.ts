import { test as baseTest, expect, type Page } from '@playwright/test';

import { createAccessToken, type Login } from './backend';
import { createClinic, type TestClinic } from './clinic';

export { expect };

export const test = baseTest.extend<{
  clinic: TestClinic;
  /** Another phone, with storage of its own. */
  secondPage: Page;
}>({
  clinic: ({ baseURL: _baseURL }, provide) => createClinic().then(provide),
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
  async page({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export async function openWithToken(page: Page, accessToken: string) {
  // Any page of the origin can write the stand-in keychain; this one starts no app.
  await page.goto('/api/blank');
  await page.evaluate(
    session => localStorage.setItem('keychain.session', session),
    JSON.stringify({ accessToken, stage: 'signedIn' }),
  );
  await page.goto('/?frame=off');
}

/** Opens the app with a full session, without going through the sign-in screens. */
export async function openSignedIn(page: Page, login: Login) {
  await openWithToken(page, await createAccessToken(login));
  await expect(findButton(page, 'Settings')).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function findField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}
