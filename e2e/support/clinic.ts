import { randomUUID } from 'node:crypto';

import type {
  AppointmentView,
  CurrentMember,
  Enrolment,
  PasswordSession,
  Role,
} from '../../src/services/api';
import { callApi, executeSql, type Login, verifyCode } from './backend';
import { TODAY } from './environment';

export const PASSWORD = 'correct horse battery';

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export type TestClinic = Awaited<ReturnType<typeof createClinic>>;

/** A newly registered clinic with an enrolled admin, and builders for its rows. */
export async function createClinic() {
  const credentials = { email: generateEmail(), password: PASSWORD };
  const passwordSession = await callApi<PasswordSession>('POST /auth/signup', {
    body: { ...credentials, clinicName: 'Lotus Clinic' },
  });
  const { secret } = await callApi<Enrolment>(
    'POST /auth/totp/enrol',
    passwordSession,
  );
  const admin: Login = { ...credentials, totpSecret: secret };
  const accessToken = await verifyCode(admin, passwordSession.accessToken);
  const callAsAdmin = <Result>(route: string, body?: object) =>
    callApi<Result>(route, { accessToken, body });
  const { clinic } = await callAsAdmin<CurrentMember>('PATCH /me', {
    name: 'Neha Patil',
  });

  async function addMember(role: Role, name = 'Pooja Nair') {
    const email = generateEmail();
    const [member] = await executeSql(
      `WITH copy AS (
         INSERT INTO user_account (email, password_hash, totp_secret_enc, is_enrolled,
                                   last_totp_step, failed_attempt_count)
         SELECT $1, password_hash, totp_secret_enc, true, 0, 0
         FROM user_account WHERE email = $2 RETURNING id)
       INSERT INTO staff_member (clinic_id, user_id, name, email, role, active)
       SELECT $3, id, $4, $1, $5, true FROM copy RETURNING id`,
      [email, admin.email, clinic.id, name, role],
    );
    return { ...admin, email, staffId: member!.id };
  }

  async function addDoctor(name = 'Dr Anjali Rao', staffId?: string) {
    const [doctor] = await executeSql(
      `INSERT INTO doctor (clinic_id, department_id, staff_id, name, specialty,
                           registration_no, fee_paise, active)
       SELECT $1, id, $2, $3, 'General Medicine', 'MMC 1182', 50000, true
       FROM department WHERE clinic_id = $1 LIMIT 1 RETURNING id`,
      [clinic.id, staffId, name],
    );
    return doctor!.id;
  }

  /** A 15-minute slot at `time`, as `HH:MM` in IST. */
  async function addSlot(doctorId: string, time: string, date = TODAY) {
    const [slot] = await executeSql(
      `INSERT INTO slot (doctor_id, starts_at, ends_at)
       VALUES ($1, $2, $2::timestamptz + '15 min') RETURNING id`,
      [doctorId, `${date}T${time}+05:30`],
    );
    return slot!.id;
  }

  /** Books a new patient into a new slot, which must not be in the past. */
  async function addAppointment(
    doctorId: string,
    {
      time = '14:00',
      date = TODAY,
      name = 'Asha Kulkarni',
      phone = '9822012345',
      shouldCheckIn = false,
    } = {},
  ) {
    return callAsAdmin<AppointmentView>('POST /appointments', {
      id: randomUUID(),
      slotId: await addSlot(doctorId, time, date),
      shouldCheckIn,
      newPatient: { name, phone, birthYear: 1975, sex: 'f' },
    });
  }

  return {
    id: clinic.id,
    admin,
    callAsAdmin,
    addMember,
    addDoctor,
    addSlot,
    addAppointment,
  };
}
