import { expect } from '@playwright/test';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { environment } from './environment';

const MAIL_DIRECTORY = join(environment.DEV_DATA_DIRECTORY, 'mail');

export const SINGLE_USE_CODE_PATTERN = /[0-9A-Z]{4}(-[0-9A-Z]{4}){3}/;

function findLatestCode(recipient: string): string | undefined {
  const fileNames = existsSync(MAIL_DIRECTORY)
    ? readdirSync(MAIL_DIRECTORY)
    : [];
  return fileNames
    .sort()
    .reverse()
    .map(name => readFileSync(join(MAIL_DIRECTORY, name), 'utf8'))
    .find(text => text.startsWith(`To: ${recipient}\n`))
    ?.match(SINGLE_USE_CODE_PATTERN)?.[0];
}

/** Waits for the worker to write an email to `recipient`, and returns its code. */
export async function receiveCode(recipient: string): Promise<string> {
  await expect
    .poll(() => findLatestCode(recipient), { timeout: 45_000 })
    .toBeDefined();
  return findLatestCode(recipient)!;
}
