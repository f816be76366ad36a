import { randomUUID } from 'node:crypto';

import type {
  AppointmentView,
  CurrentMember,
  DoctorView,
  PatientSummary,
  Permission,
  Role,
  SlotView,
} from '../../src/services/api';
import { MINUTE_MS, toIstDate } from '../../src/shared/utils/dates';

const DESK_PERMISSIONS: Permission[] = [
  'run_consultations',
  'book_appointments',
  'show_waiting_room',
  'print_qr_codes',
  'view_patients',
  'edit_patients',
  'collect_payments',
];

const PERMISSIONS: Record<Role, Permission[]> = {
  admin: [
    ...DESK_PERMISSIONS,
    'undo_appointments',
    'manage_reports',
    'create_recalls',
    'view_accounts',
    'refund_payments',
    'manage_practice',
    'view_audit_log',
  ],
  frontdesk: DESK_PERMISSIONS,
  doctor: [
    'run_consultations',
    'view_patients',
    'manage_reports',
    'create_recalls',
  ],
  accounts: ['collect_payments', 'view_accounts', 'refund_payments'],
};

export function buildInstant(minutesFromNow: number): string {
  return new Date(Date.now() + minutesFromNow * MINUTE_MS).toISOString();
}

export function buildDoctor(overrides: Partial<DoctorView> = {}): DoctorView {
  return {
    id: randomUUID(),
    staffId: null,
    departmentId: 'department-general',
    name: 'Dr Anjali Rao',
    specialty: 'General Medicine',
    registrationNo: 'MMC 2009/04/1182',
    feePaise: 50000,
    active: true,
    ...overrides,
  };
}

export const drRao = buildDoctor({ id: 'doctor-rao' });
export const drMenon = buildDoctor({
  id: 'doctor-menon',
  name: 'Dr Suresh Menon',
  specialty: 'Orthopaedics',
});

export function buildMember(
  role: Role,
  overrides: Partial<CurrentMember> = {},
): CurrentMember {
  return {
    id: `member-${role}`,
    name: 'Neha Patil',
    email: `${role}@example.com`,
    role,
    permissions: PERMISSIONS[role],
    doctorId: role === 'doctor' ? drRao.id : null,
    clinic: {
      id: 'clinic-sahyadri',
      name: 'Sahyadri Family Clinic',
      status: 'live',
      gstRateBasisPoints: 1800,
    },
    ...overrides,
  };
}

export function buildPatient(
  overrides: Partial<PatientSummary> = {},
): PatientSummary {
  return {
    id: randomUUID(),
    name: 'Meera Joshi',
    birthYear: 1993,
    sex: 'f',
    ...overrides,
  };
}

export function buildSlot(
  minutesFromNow: number,
  overrides: Partial<SlotView> = {},
): SlotView {
  return {
    id: randomUUID(),
    doctorId: drRao.id,
    startsAt: buildInstant(minutesFromNow),
    endsAt: buildInstant(minutesFromNow + 15),
    bookableUntil: buildInstant(minutesFromNow + 15),
    state: 'open',
    ...overrides,
  };
}

export function buildAppointment(
  overrides: Partial<AppointmentView> = {},
): AppointmentView {
  const startsAt = overrides.startsAt ?? buildInstant(0);
  return {
    id: randomUUID(),
    slotId: randomUUID(),
    patientId: randomUUID(),
    patientName: 'Asha Kulkarni',
    doctorId: drRao.id,
    doctorName: drRao.name,
    source: 'app',
    token: 1,
    status: 'booked',
    paymentState: 'unpaid',
    isRefundDue: false,
    serviceDate: toIstDate(startsAt),
    startsAt,
    checkedInAt: null,
    startedAt: null,
    endedAt: null,
    queuePosition: null,
    noShowAllowedAfter: startsAt,
    undoAllowedUntil: null,
    ...overrides,
  };
}
