import type {
  AppointmentView,
  CurrentMember,
  DoctorView,
  PatientSummary,
  SlotView,
} from '../../src/services/api';
import logins from '../logins.json';
import { buildMember, drMenon, drRao } from './fixtures';

export interface FakeUser {
  member: CurrentMember;
  password: string;
  totpSecret: string;
  isEnrolled: boolean;
  failedAttemptCount: number;
  lockedUntilMs: number;
}

export interface FakeState {
  users: FakeUser[];
  sessions: Map<string, { user: FakeUser; isFull: boolean }>;
  doctors: DoctorView[];
  slots: SlotView[];
  /** Keyed by E.164 phone number. */
  patientsByPhone: Record<string, PatientSummary[]>;
  appointments: AppointmentView[];
}

export function createState(): FakeState {
  return {
    users: logins.logins.map(({ role, name, email, totpSecret }) => ({
      member: buildMember(role as CurrentMember['role'], { name, email }),
      password: logins.password,
      totpSecret,
      isEnrolled: true,
      failedAttemptCount: 0,
      lockedUntilMs: 0,
    })),
    sessions: new Map(),
    doctors: [drRao, drMenon],
    slots: [],
    patientsByPhone: {},
    appointments: [],
  };
}
