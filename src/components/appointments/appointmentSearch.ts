import type { AppointmentView } from '../../services/api';

export function matchesSearch(
  appointment: AppointmentView,
  searchText: string,
) {
  const name = appointment.patientName.toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every(word => name.includes(word) || word === String(appointment.token));
}
