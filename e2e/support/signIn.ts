/** Steps through the sign-in screens. */
import type { Page } from '@playwright/test';

import { generateCode, type Login } from './backend';
import { findButton, findField } from './fixtures';

export async function submitPassword(
  page: Page,
  { email, password }: Pick<Login, 'email' | 'password'>,
) {
  await findField(page, 'Email').fill(email);
  await findField(page, 'Password').fill(password);
  await findButton(page, 'Sign in').click();
}

export async function submitRecoveryCode(page: Page, code: string) {
  await findButton(page, 'Lost your phone? Use a recovery code').click();
  await findField(page, 'Recovery code').fill(code);
  await findButton(page, 'Continue').click();
}

export async function submitInvitationCode(page: Page, code: string) {
  await findButton(page, 'Join with an invite').click();
  await findField(page, 'Invite code').fill(code);
  await findButton(page, 'Continue').click();
}

export async function completeEnrolment(page: Page, email: string) {
  const key = await page.getByTestId('setup-key').innerText();
  const code = await generateCode({
    email,
    totpSecret: key.replace(/\s/g, ''),
  });
  await findField(page, '6-digit code').fill(code);
}
