export type RecordsParamList = {
  PatientRecord: { patientId: string };
  AddRecall: { patientId: string; doctorId: string; patientName: string };
  AuditLog: undefined;
};
