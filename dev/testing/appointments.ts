import { waitFor } from '@testing-library/react-native';

import type { AppointmentView } from '../../src/services/api';
import { buildAppointment } from '../fake-server/fixtures';
import { server, TODAY } from './renderApp';

export function addAppointment(overrides: Partial<AppointmentView> = {}) {
  const appointment = buildAppointment(overrides);
  server.state.appointments.push(appointment);
  return appointment;
}

/** Changes the server's copy, as another device would, and reports it on the feed. */
export function changeAppointment(
  appointment: AppointmentView,
  changes: Partial<AppointmentView>,
) {
  server.emitEvent('appointment.updated', Object.assign(appointment, changes));
}

export function countDayRequests(date = TODAY): number {
  return server
    .getRequests('GET /appointments')
    .filter(({ query }) => (query as { date: string }).date === date).length;
}

export async function waitForFeed() {
  await waitFor(() => expect(server.countSockets()).toBe(1));
}
