import type { Page } from '@playwright/test';

import logins from '../../dev/logins.json';
import type { Role } from '../../src/services/api';
import { createAccessToken, type Login } from '../support/backend';
import { openWithToken } from '../support/fixtures';

const PHONES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
export const WITH_TABLET = [{ width: 820, height: 1180 }, ...PHONES];
export const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subramanya';

/** Writes `screenshots/<name>-<width>.png` for each of `viewports`. */
export async function captureScreen(
  page: Page,
  name: string,
  viewports = PHONES,
) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    // Layout is measured asynchronously, so wait for two equal frames in a row.
    let previous: Buffer = Buffer.alloc(0);
    for (let attempt = 0; attempt < 8; attempt++) {
      const current = await page.screenshot({
        path: `screenshots/${name}-${viewport.width}.png`,
      });
      if (current.equals(previous)) {
        break;
      }
      previous = current;
    }
  }
}

export function getSeededLogin(role: Role): Login {
  const login = logins.logins.find(candidate => candidate.role === role)!;
  return { ...login, password: logins.password };
}

/** Opens the seeded clinic, which other captures share: change nothing in it. */
export async function openSeededClinic(page: Page, role: Role) {
  await openWithToken(page, await createAccessToken(getSeededLogin(role)));
}

/** Leaves matching requests unanswered, which holds a screen in its loading state. */
export async function stallRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, () => undefined);
}

export async function failRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'injected failure' },
    }),
  );
}

/** Captures a small phone at 130 % text. The page keeps the larger text afterwards. */
export async function captureLargeText(page: Page, name: string) {
  await page.evaluate(() => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir], input'),
    ];
    const styles = elements.map(element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of styles) {
      // Icons are text too, but a phone does not scale them.
      if (fontFamily.includes('Anek')) {
        element.style.fontSize = `calc(${fontSize} * 1.3)`;
        element.style.lineHeight = `calc(${lineHeight} * 1.3)`;
      }
    }
  });
  await captureScreen(page, `${name}-large-text`, PHONES.slice(0, 1));
}
