import { Router } from 'express';
import { randomUUID } from 'node:crypto';

import type {
  AppointmentList,
  BulkSlotResult,
  ClinicPhotoList,
  ClinicPhotoView,
  ClinicView,
  DepartmentList,
  DepartmentView,
  SetupChecklist,
  SlotSummary,
} from '../../../src/services/api';
import { shiftDate, toIstDate } from '../../../src/shared/utils/dates';
import { buildDoctor, buildMember, drRao } from '../fixtures';
import type { FakeState } from '../state';

export function buildClinic(overrides: Partial<ClinicView> = {}): ClinicView {
  const { clinic } = buildMember('admin');
  return {
    ...clinic,
    address: '12 FC Road, Shivajinagar',
    city: 'Pune',
    pincode: '411004',
    registrationNo: 'PMC/2019/0421',
    gstin: null,
    phone: '+912025531234',
    isGstRateConfirmed: true,
    bookingUrl: `https://patients.example.com/clinics/${clinic.id}`,
    ...overrides,
  };
}

export function buildBulkResult(
  overrides: Partial<BulkSlotResult> = {},
): BulkSlotResult {
  return {
    slotCount: 16,
    existingCount: 0,
    existingBlockedCount: 0,
    rejectedCount: 0,
    rejectedSlots: [],
    conflicts: [],
    ...overrides,
  };
}

/** Each change is applied unconditionally; the rules live in the real server. */
export function createPracticeRouter(state: FakeState): Router {
  const router = Router();
  const clinic = buildClinic();
  let departments: DepartmentView[] = [
    { id: drRao.departmentId, name: 'General' },
    { id: 'department-dental', name: 'Dental' },
  ];

  function changeDoctor(doctorId: string, changes: object) {
    state.doctors = state.doctors.map(doctor =>
      doctor.id === doctorId ? { ...doctor, ...changes } : doctor,
    );
    return state.doctors.find(({ id }) => id === doctorId);
  }

  router.get('/clinic', (_request, response) => response.json(clinic));
  router.patch('/clinic', ({ body }, response) =>
    response.json(Object.assign(clinic, body)),
  );
  router.get('/clinic/setup', (_request, response) =>
    response.json({
      status: 'live',
      missingItems: [],
    } satisfies SetupChecklist),
  );
  router.get('/clinic/photos', (_request, response) =>
    response.json({ items: [] } satisfies ClinicPhotoList),
  );
  router.post('/clinic/photos', (_request, response) =>
    response.status(201).json({ id: randomUUID() } satisfies ClinicPhotoView),
  );
  router.post('/clinic/photos/:id/cover', (_request, response) =>
    response.sendStatus(204),
  );
  router.delete('/clinic/photos/:id', (_request, response) =>
    response.sendStatus(204),
  );

  router.get('/departments', (_request, response) =>
    response.json({ items: departments } satisfies DepartmentList),
  );
  router.post('/departments', ({ body }, response) => {
    departments.push({ id: randomUUID(), name: body.name });
    response.status(201).json(departments.at(-1));
  });
  router.patch('/departments/:id', ({ params, body }, response) =>
    response.json(
      Object.assign(
        departments.find(({ id }) => id === params.id)!,
        body,
      ),
    ),
  );
  router.delete('/departments/:id', ({ params }, response) => {
    departments = departments.filter(({ id }) => id !== params.id);
    response.sendStatus(204);
  });

  router.post('/doctors', ({ body }, response) => {
    state.doctors = [...state.doctors, buildDoctor(body)];
    response.status(201).json(state.doctors.at(-1));
  });
  router.put('/doctors/:id', ({ params, body }, response) =>
    response.json(changeDoctor(params.id, body)),
  );
  router.post('/doctors/:id/:action', ({ params }, response) =>
    response.json(
      changeDoctor(params.id, { active: params.action === 'reactivate' }),
    ),
  );
  router.get('/doctors/:id/upcoming-appointments', ({ params }, response) => {
    const items = state.appointments.filter(
      ({ doctorId }) => doctorId === params.id,
    );
    response.json({ items } satisfies AppointmentList);
  });

  router.get('/slots/summary', (_request, response) =>
    response.json({
      lastSlotDate: shiftDate(toIstDate(Date.now()), 20),
    } satisfies SlotSummary),
  );
  router.post(['/slots/bulk', '/slots/bulk/preview'], (_request, response) =>
    response.json(buildBulkResult()),
  );
  router.post('/slots/:id/:action', ({ params }, response) => {
    const slot = state.slots.find(({ id }) => id === params.id)!;
    slot.state = params.action === 'block' ? 'blocked' : 'open';
    response.json(slot);
  });

  return router;
}
