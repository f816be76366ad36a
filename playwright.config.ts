import { defineConfig } from '@playwright/test';

import { environment, previewUrl } from './e2e/support/environment';
import { launchOptions } from './e2e/support/launchOptions';

const SERVER_TIMEOUT_MS = 240_000;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['screenshots/**', 'benchmark/**'],
    },
    { name: 'benchmark', testDir: 'e2e/benchmark', workers: 1 },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    {
      command: 'npm run -s e2e:server',
      port: Number(environment.API_PORT),
      env: environment,
      timeout: SERVER_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: 'npm run -s preview:build && npm run -s preview:serve',
      port: Number(environment.PREVIEW_PORT),
      env: environment,
      timeout: SERVER_TIMEOUT_MS,
    },
  ],
});
