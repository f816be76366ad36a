import { Router } from 'express';

import type {
  AppointmentView,
  BookingRequest,
} from '../../../src/services/api';
import { toIstDate } from '../../../src/shared/utils/dates';
import { sendError } from '../errors';
import { buildAppointment, buildInstant } from '../fixtures';
import type { FakeState } from '../state';

/** Each action is applied unconditionally; the rules live in the real server. */
const CHANGES: Record<string, () => Partial<AppointmentView>> = {
  'check-in': () => ({ status: 'checked_in', checkedInAt: buildInstant(0) }),
  start: () => ({ status: 'in_consultation', startedAt: buildInstant(0) }),
  end: () => ({ status: 'done', undoAllowedUntil: buildInstant(24 * 60) }),
  'no-show': () => ({
    status: 'no_show',
    undoAllowedUntil: buildInstant(24 * 60),
  }),
  undo: () => ({ status: 'checked_in', undoAllowedUntil: null }),
  cancel: () => ({ status: 'cancelled' }),
  'move-to-end': () => ({}),
};

export function createDeskRouter(state: FakeState): Router {
  const router = Router();

  router.get('/doctors', (_request, response) => {
    response.json({ items: state.doctors });
  });

  router.get('/slots', ({ query }, response) => {
    const items = state.slots.filter(
      slot =>
        slot.doctorId === query.doctorId &&
        toIstDate(slot.startsAt) === query.date,
    );
    response.json({ items });
  });

  router.post('/patients/search', ({ body }, response) => {
    response.json({ items: state.patientsByPhone[body.phone] ?? [] });
  });

  router.get('/appointments', ({ query }, response) => {
    response.json({
      items: state.appointments.filter(item => item.serviceDate === query.date),
    });
  });

  router.post('/appointments', (request, response) => {
    const body: BookingRequest = request.body;
    const slot = state.slots.find(({ id }) => id === body.slotId);
    const patient = Object.values(state.patientsByPhone)
      .flat()
      .find(({ id }) => id === body.patientId);
    if (slot === undefined) {
      return sendError(response, 404, { code: 'not_found' });
    }
    slot.state = 'booked';
    const appointment = buildAppointment({
      id: body.id,
      source: 'walkin',
      token: state.appointments.length + 1,
      startsAt: slot.startsAt,
      doctorId: slot.doctorId,
      doctorName: state.doctors.find(({ id }) => id === slot.doctorId)?.name,
      patientName: (body.newPatient ?? patient)?.name,
      ...(body.shouldCheckIn && CHANGES['check-in']?.()),
    });
    state.appointments.push(appointment);
    response.status(201).json(appointment);
  });

  router.param('appointmentId', (_request, response, next, id) => {
    response.locals.appointment = state.appointments.find(
      item => item.id === id,
    );
    next(response.locals.appointment ? undefined : 'route');
  });

  router.get('/appointments/:appointmentId', (_request, response) => {
    response.json(response.locals.appointment);
  });

  for (const [action, buildChange] of Object.entries(CHANGES)) {
    router.post(
      `/appointments/:appointmentId/${action}`,
      (_request, response) => {
        response.json(
          Object.assign(response.locals.appointment, buildChange()),
        );
      },
    );
  }

  return router;
}
