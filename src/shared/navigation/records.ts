import type { AppointmentView, PatientIdentity } from '../../services/api';

export type RecordsParamList = {
  PatientRecord: { patientId: string };
  EditPatient: { patientId: string; identity: PatientIdentity };
  AttachReport: { appointment: AppointmentView };
  AddRecall: { patientId: string; doctorId: string; patientName: string };
  AuditLog: undefined;
};
