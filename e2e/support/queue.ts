import type { Page } from '@playwright/test';

import { expect, findButton, findField, openTab } from './fixtures';

export const EXIT_PIN = '4821';

export async function openWaitingRoom(page: Page) {
  await openTab(page, 'Flow');
  await findButton(page, 'Waiting room').click();
  await findField(page, 'Choose a 4-digit staff code').fill(EXIT_PIN);
  await findButton(page, 'Show board').click();
  await expect(findButton(page, 'Leave the board')).toBeVisible();
}

/** The exit dialog must be open. */
export async function enterExitPin(page: Page, exitPin: string) {
  for (const digit of exitPin) {
    await findButton(page, digit).click();
  }
}

/** Presses a Flow card and drags it right by `distance` pixels, without releasing it. */
export async function dragCard(page: Page, name: RegExp, distance: number) {
  await findButton(page, name).hover();
  const { x, y, width, height } = (await findButton(page, name).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
}

/** Fails every API request and feed connection; the preview's own files still load. */
export async function disconnectServer(page: Page) {
  let isConnected = false;
  await page.route('**/api/**', route =>
    isConnected ? route.continue() : route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, socket =>
    isConnected ? socket.connectToServer() : socket.close(),
  );
  return function reconnectServer() {
    isConnected = true;
  };
}
