import type { AppointmentView, PatientSummary } from '../../services/api';

export type QueueParamList = {
  Booking: {
    date?: string;
    doctorId?: string;
    patient?: Pick<PatientSummary, 'id' | 'name'>;
  };
  BookingConfirmation: { appointment: AppointmentView };
  Reschedule: { appointmentId: string; shouldBlockSlot?: boolean };
  WaitingRoom: undefined;
};
