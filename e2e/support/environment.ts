/** Settings of the server that the browser tests start. */
import { resolve } from 'node:path';

/** The server's clock starts at 11:05 am IST on this Monday, whatever the real time. */
export const TODAY = '2027-01-11';
const START_TIME_MS = Date.parse(`${TODAY}T11:05:00+05:30`);

// Set once in the runner; its workers inherit the value.
process.env.DEV_CLOCK_OFFSET_SECONDS ??= String(
  Math.round((START_TIME_MS - Date.now()) / 1000),
);

function replacePath(url: string, path: string): string {
  return Object.assign(new URL(url), { pathname: path }).href;
}

const apiPort = process.env.E2E_API_PORT ?? '8010';

export const environment = {
  API_PORT: apiPort,
  PREVIEW_PORT: process.env.E2E_PREVIEW_PORT ?? '5183',
  DATABASE_URL: replacePath(
    process.env.DATABASE_URL ?? 'postgresql://localhost',
    `/baari_e2e_${apiPort}`,
  ),
  REDIS_URL: replacePath(
    process.env.REDIS_URL ?? 'redis://localhost:6379',
    `/${process.env.E2E_REDIS_DATABASE ?? 15}`,
  ),
  DEV_DATA_DIRECTORY: resolve('dev/.data/e2e'),
  DEV_CLOCK_OFFSET_SECONDS: process.env.DEV_CLOCK_OFFSET_SECONDS,
};

export const apiUrl = `http://127.0.0.1:${environment.API_PORT}`;
export const previewUrl = `http://127.0.0.1:${environment.PREVIEW_PORT}`;

export function getServerTimeMs(): number {
  return Date.now() + Number(environment.DEV_CLOCK_OFFSET_SECONDS) * 1000;
}
