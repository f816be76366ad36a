import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { environment } from './environment';

const START_TIMEOUT_MS = 60_000;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Runs a second API process on the tests' database, with its clock set to `instant`. */
export async function runApiAtTime(
  instant: string,
  sendRequests: (url: string) => Promise<void>,
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const offsetSeconds = Math.round((Date.parse(instant) - Date.now()) / 1000);
  const child = spawn('npm', ['run', '-s', 'dev:api'], {
    detached: true,
    stdio: 'ignore',
    env: {
      ...process.env,
      ...environment,
      API_PORT: String(port),
      DEV_CLOCK_OFFSET_SECONDS: String(offsetSeconds),
    },
  });
  try {
    await expect(() => fetch(`${url}/health`)).toPass({
      timeout: START_TIMEOUT_MS,
    });
    await sendRequests(url);
  } finally {
    // The negative id names the process group, which includes npm's children.
    process.kill(-child.pid!);
  }
}
