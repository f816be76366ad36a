import { Router } from 'express';

import type {
  AppointmentView,
  WaitEstimate,
  WaitingRoomBoard,
} from '../../../src/services/api';
import { toIstDate } from '../../../src/shared/utils/dates';
import { getInitials } from '../../../src/shared/utils/names';
import { sendError } from '../errors';
import { buildSlot } from '../fixtures';
import type { FakeState } from '../state';

function maskPatient({ token, patientName, startedAt }: AppointmentView) {
  const initials = [...getInitials(patientName)].map(letter => `${letter}.`);
  return { token, startedAt, initials: initials.join(' ') };
}

function buildBoard({ doctors, appointments }: FakeState): WaitingRoomBoard {
  return {
    clinicName: 'Sahyadri Family Clinic',
    doctors: doctors.map(({ id, name, specialty }) => {
      const listPatients = (status: AppointmentView['status']) =>
        appointments
          .filter(item => item.doctorId === id && item.status === status)
          .map(maskPatient);
      return {
        id,
        name,
        specialty,
        currentPatient: listPatients('in_consultation')[0] ?? null,
        waitingPatients: listPatients('checked_in'),
      };
    }),
  };
}

export function createQueueRouter(state: FakeState): Router {
  const router = Router();

  router.get('/appointments/:id/wait-estimate', (_request, response) => {
    response.json({ aheadCount: 2, waitMinutes: 20 } satisfies WaitEstimate);
  });

  router.post('/appointments/:id/reschedule', ({ params, body }, response) => {
    const appointment = state.appointments.find(({ id }) => id === params.id);
    const slot = state.slots.find(({ id }) => id === body.slotId);
    if (appointment === undefined || slot === undefined) {
      return sendError(response, 404, { code: 'not_found' });
    }
    slot.state = 'booked';
    response.json(
      Object.assign(appointment, {
        slotId: slot.id,
        startsAt: slot.startsAt,
        serviceDate: toIstDate(slot.startsAt),
      }),
    );
  });

  router.post('/slots/extra', ({ body }, response) => {
    const slot = buildSlot(5, { doctorId: body.doctorId });
    state.slots.push(slot);
    response.status(201).json(slot);
  });

  router.get('/waiting-room', (_request, response) => {
    response.json(buildBoard(state));
  });

  router.post(
    ['/waiting-room/open', '/waiting-room/exit'],
    (_request, response) => {
      response.sendStatus(204);
    },
  );

  return router;
}
