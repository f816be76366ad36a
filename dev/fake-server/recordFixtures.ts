import { randomUUID } from 'node:crypto';

import type {
  AuditEntryView,
  PatientRecord,
  RecallView,
  ReportView,
  Visit,
} from '../../src/services/api';
import { toIstDate } from '../../src/shared/utils/dates';
import {
  buildAppointment,
  buildInstant,
  buildPatient,
  drRao,
} from './fixtures';

export const asha = buildPatient({
  id: 'patient-asha',
  name: 'Asha Kulkarni',
  birthYear: 1975,
});

/** A 1 × 1 grey PNG. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==';

export function buildReport(overrides: Partial<ReportView> = {}): ReportView {
  return {
    id: 'report-xray',
    appointmentId: 'appointment-asha',
    objectKey: 'reports/xray',
    pixelCount: 1,
    caption: 'Chest X-ray',
    sharedWithPatient: true,
    createdAt: buildInstant(0),
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    appointment: buildAppointment({
      id: 'appointment-asha',
      patientId: asha.id,
      status: 'in_consultation',
    }),
    paidPaise: 0,
    isReadOnly: false,
    reports: [buildReport()],
    ...overrides,
  };
}

export function buildRecall(overrides: Partial<RecallView> = {}): RecallView {
  return {
    id: 'recall-asha',
    patient: asha,
    doctorId: drRao.id,
    doctorName: drRao.name,
    dueOn: toIstDate(buildInstant(4 * 24 * 60)),
    status: 'due',
    note: '',
    ...overrides,
  };
}

export function buildRecord(
  overrides: Partial<PatientRecord> = {},
): PatientRecord {
  return {
    ...asha,
    phone: '+919822054321',
    visits: [buildVisit()],
    recalls: [buildRecall()],
    ...overrides,
  };
}

export function buildAuditEntry(
  overrides: Partial<AuditEntryView> = {},
): AuditEntryView {
  return {
    id: randomUUID(),
    staffId: 'member-frontdesk',
    staffName: 'Pooja Nair',
    staffRole: 'frontdesk',
    patientId: asha.id,
    patientName: asha.name,
    action: 'view',
    at: buildInstant(-18),
    device: 'Google Pixel 8, Android 15',
    ...overrides,
  };
}
