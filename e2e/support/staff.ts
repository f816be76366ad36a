import type { Page } from '@playwright/test';

import type { Login } from './backend';
import { findButton, openSignedIn } from './fixtures';

export async function openStaff(page: Page, admin: Login) {
  await openSignedIn(page, admin);
  await page.getByRole('tab', { name: 'Practice' }).click();
  await findButton(page, /^Staff/).click();
}
