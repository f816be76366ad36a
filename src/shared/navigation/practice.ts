import type { BulkAction, BulkSlotRequest } from '../../services/api';

export type PracticeParamList = {
  ClinicSetup: undefined;
  ClinicProfile:
    { focusedField: 'name' | 'address' | 'registrationNo' } | undefined;
  ClinicPhotos: undefined;
  GstRate: undefined;
  Doctors: undefined;
  /** Without `doctorId`, adds a doctor. */
  DoctorForm: { doctorId: string } | undefined;
  DoctorDeactivation: { doctorId: string };
  Departments: undefined;
  Slots: undefined;
  BulkSlots: { action: BulkAction; doctorId?: string; date?: string };
  BulkSlotsPreview: { request: BulkSlotRequest };
  QrCodes: undefined;
};
