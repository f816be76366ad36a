/** `npm run dev:fake`: the fake server with a sample day, and switches over HTTP. */
import { Router } from 'express';

import {
  buildAppointment,
  buildInstant,
  buildPatient,
  buildSlot,
} from './fixtures';
import { type FakeServer, startFakeServer } from './startFakeServer';
import type { FakeState } from './state';

function addSampleDay(state: FakeState) {
  state.appointments.push(
    buildAppointment({
      status: 'in_consultation',
      startedAt: buildInstant(-6),
    }),
    buildAppointment({
      token: 2,
      patientName: 'Imran Qureshi',
      status: 'checked_in',
      checkedInAt: buildInstant(-14),
      queuePosition: 1,
    }),
    buildAppointment({
      token: 3,
      patientName: 'Harpreet Gill',
      startsAt: buildInstant(15),
    }),
  );
  state.slots.push(...[30, 45, 60, 75].map(minutes => buildSlot(minutes)));
  state.patientsByPhone['+919822012345'] = [
    buildPatient(),
    buildPatient({ name: 'Aarav Joshi', birthYear: 2021, sex: 'm' }),
  ];
}

function createSwitches(server: FakeServer): Record<string, () => void> {
  return {
    'drop-socket': server.dropSockets,
    409: () =>
      server.failRoute('POST /appointments', 409, { code: 'slot_taken' }),
    423: () =>
      server.failRoute('POST /auth/totp/verify', 423, {
        code: 'account_locked',
        retryAfterSeconds: 900,
      }),
    500: () => server.failRoute('*', 500, { code: 'internal_error' }),
    reset: server.restoreRoutes,
  };
}

async function runFakeServer() {
  const controlRouter = Router();
  const port = Number(process.env.API_PORT ?? 8000);
  const server = await startFakeServer(port, controlRouter);
  addSampleDay(server.state);

  console.log(`Fake server on ${server.url}. Switches:`);
  for (const [name, applySwitch] of Object.entries(createSwitches(server))) {
    controlRouter.post(`/switches/${name}`, (_request, response) => {
      applySwitch();
      response.sendStatus(204);
    });
    console.log(`  curl -X POST ${server.url}/switches/${name}`);
  }
}

runFakeServer();
