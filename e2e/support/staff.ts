import type { Page } from '@playwright/test';

import type { Login } from './backend';
import { findButton, openSignedIn, openTab } from './fixtures';

export async function openStaff(page: Page, admin: Login) {
  await openSignedIn(page, admin);
  await openTab(page, 'Practice');
  await findButton(page, /^Staff/).click();
}
