import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildInstant,
  buildSlot,
} from '../../../../dev/fake-server/fixtures';
import { buildBulkResult } from '../../../../dev/fake-server/routes/practice';
import { openPracticeTile } from '../../../../dev/testing/practice';
import {
  fillField,
  pressControl,
  server,
} from '../../../../dev/testing/renderApp';

async function openPreview(buttonName: 'Publish slots' | 'Block or unblock') {
  await openPracticeTile('Slots');
  await pressControl(buttonName);
  await pressControl('Preview');
}

describe('day grid', () => {
  it.each([
    ['open', '12:00 pm, Open', '12:00 pm, Blocked'],
    ['blocked', '12:00 pm, Blocked', '12:00 pm, Open'],
  ] as const)(
    'toggles a slot that is %s',
    async (state, name, expectedName) => {
      server.state.slots = [buildSlot(60, { state })];
      await openPracticeTile('Slots');

      await pressControl(name);

      expect(
        await screen.findByRole('button', { name: expectedName }),
      ).toBeOnTheScreen();
    },
  );

  it('says so when the slot was booked before the tap', async () => {
    const slot = buildSlot(60);
    server.state.slots = [slot];
    server.failRoute(`POST /slots/${slot.id}/block`, 409, {
      code: 'slot_booked',
    });
    await openPracticeTile('Slots');

    await pressControl('12:00 pm, Open');

    expect(
      await screen.findByText('This slot has just been booked.'),
    ).toBeOnTheScreen();
  });

  it('opens the appointment of a booked slot', async () => {
    const slot = buildSlot(60, { state: 'booked' });
    server.state.slots = [slot];
    server.state.appointments = [buildAppointment({ slotId: slot.id })];
    await openPracticeTile('Slots');

    await pressControl('12:00 pm, Booked, Asha Kulkarni');

    expect(
      await screen.findByRole('heading', { name: 'Asha Kulkarni' }),
    ).toBeOnTheScreen();
  });

  it('disables a slot that is over', async () => {
    server.state.slots = [buildSlot(-60)];
    await openPracticeTile('Slots');

    expect(
      await screen.findByRole('button', { name: '10:00 am, Over' }),
    ).toBeDisabled();
  });

  it('asks for a doctor first when there is none', async () => {
    server.state.doctors = [];
    await openPracticeTile('Slots');

    expect(await screen.findByText('No doctors yet')).toBeOnTheScreen();
  });

  it('asks for a doctor first when all are deactivated', async () => {
    server.state.doctors = server.state.doctors.map(doctor => ({
      ...doctor,
      active: false,
    }));
    await openPracticeTile('Slots');

    expect(await screen.findByText('No active doctors')).toBeOnTheScreen();
  });
});

describe('bulk actions', () => {
  it('publishes for the chosen doctors, then closes the form', async () => {
    await openPracticeTile('Slots');
    await pressControl('Publish slots');
    await pressControl('Dr Menon', 'checkbox');
    await pressControl('Preview');
    await pressControl('Publish 16 slots');

    await screen.findByText('No slots on this day');
    expect(server.getRequests('POST /slots/bulk')[0]?.body).toEqual({
      action: 'publish',
      doctorIds: ['doctor-rao', 'doctor-menon'],
      startDate: '2027-01-11',
      endDate: '2027-02-09',
      weekdays: [1, 2, 3, 4, 5, 6],
      startTime: '09:00',
      endTime: '13:00',
      slotDurationMinutes: 15,
    });
  });

  it('shows an error beside a 4-minute slot length', async () => {
    await openPracticeTile('Slots');
    await pressControl('Publish slots');
    await fillField('Slot length in minutes', '4');
    await pressControl('Preview');

    expect(
      await screen.findByText('Enter a length from 5 to 60 minutes'),
    ).toBeOnTheScreen();
  });

  it('lists the slots that are rejected as overlaps', async () => {
    const rejectedSlots = [
      {
        doctorName: 'Dr Anjali Rao',
        startsAt: buildInstant(60),
        endsAt: buildInstant(75),
      },
    ];
    server.stubRoute(
      'POST /slots/bulk/preview',
      buildBulkResult({ rejectedCount: 1, rejectedSlots }),
    );
    await openPreview('Publish slots');

    expect(
      await screen.findByText('11 Jan, 12:00 pm – 12:15 pm'),
    ).toBeOnTheScreen();
  });

  it('states the limit of a request that is too large', async () => {
    server.failRoute('POST /slots/bulk/preview', 422, {
      code: 'too_many_slots',
    });
    await openPreview('Publish slots');

    expect(
      await screen.findByText(/more than 1,00,000 slots/),
    ).toBeOnTheScreen();
  });

  it('says why nothing would change', async () => {
    server.stubRoute(
      'POST /slots/bulk/preview',
      buildBulkResult({ slotCount: 0 }),
    );
    await openPreview('Block or unblock');

    expect(
      await screen.findByText(/no open slots in these hours/),
    ).toBeOnTheScreen();
  });

  it('reports a booking that was made after the preview', async () => {
    server.stubRoute(
      'POST /slots/bulk',
      buildBulkResult({ slotCount: 15, conflicts: [buildAppointment()] }),
    );
    await openPreview('Block or unblock');

    await pressControl('Block 16 slots');

    expect(
      await screen.findByText('15 slots blocked. 1 booked slot was skipped.'),
    ).toBeOnTheScreen();
  });

  it('can be applied again after a failure', async () => {
    server.failRoute('POST /slots/bulk', 500, { code: 'internal_error' });
    await openPreview('Publish slots');
    await pressControl('Publish 16 slots');
    await screen.findByText(/Something went wrong/);

    server.restoreRoutes();
    await pressControl('Publish 16 slots');

    expect(await screen.findByText('16 slots published')).toBeOnTheScreen();
  });
});
