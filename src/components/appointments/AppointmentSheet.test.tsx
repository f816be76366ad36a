import { screen, waitFor } from '@testing-library/react-native';

import { buildSlot } from '../../../dev/fake-server/fixtures';
import { addAppointment } from '../../../dev/testing/appointments';
import {
  pressControl,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';
import type { AppointmentView, Role } from '../../services/api';

async function openSheet(
  overrides: Partial<AppointmentView> = {},
  role: Role = 'frontdesk',
) {
  const appointment = addAppointment(overrides);
  await renderSignedIn(role);
  await pressControl(/Token 1/);
  await screen.findByRole('button', { name: 'Open record' });
  return appointment;
}

async function confirmCancellation() {
  await pressControl('Cancel appointment');
  await screen.findByText('Cancel the appointment of Asha Kulkarni?');
  await pressControl('Cancel appointment');
}

describe('estimated wait', () => {
  it('is in the sheet of a waiting patient', async () => {
    await openSheet({ status: 'checked_in' });

    expect(await screen.findByText('2 ahead, about 20 min')).toBeOnTheScreen();
  });

  it('follows a check-in', async () => {
    await openSheet();

    await pressControl('Check in');

    expect(
      await screen.findByText('Token 1 checked in · 2 ahead, about 20 min'),
    ).toBeOnTheScreen();
  });
});

describe('cancel', () => {
  it('reopens the slot that the user saw', async () => {
    const { id, slotId } = await openSheet();

    await confirmCancellation();

    await screen.findByText('Appointment of Asha Kulkarni cancelled');
    expect(server.getRequests(`POST /appointments/${id}/cancel`)).toMatchObject(
      [{ body: { shouldBlockSlot: false, expectedSlotId: slotId } }],
    );
  });

  it('sends nothing when the user keeps the appointment', async () => {
    const { id } = await openSheet();
    await pressControl('Cancel appointment');

    await pressControl('Keep appointment');

    await waitFor(() => expect(screen.queryByText(/^Cancel the/)).toBeNull());
    expect(server.getRequests(`POST /appointments/${id}/cancel`)).toEqual([]);
  });

  it('says that a paid appointment is due a refund', async () => {
    const appointment = await openSheet({ paymentState: 'paid_online' });
    server.stubRoute(`POST /appointments/${appointment.id}/cancel`, {
      ...appointment,
      status: 'cancelled',
      isRefundDue: true,
    });

    await confirmCancellation();

    expect(await screen.findByText(/A refund is due\.$/)).toBeOnTheScreen();
  });

  it('is not offered to a doctor, nor is Reschedule', async () => {
    await openSheet({}, 'doctor');

    expect(
      screen.queryByRole('button', { name: /Cancel appointment|Reschedule/ }),
    ).toBeNull();
  });
});

describe('after another device acted first', () => {
  it('says what changed', async () => {
    const appointment = await openSheet();
    server.failRoute(`POST /appointments/${appointment.id}/check-in`, 409, {
      code: 'invalid_transition',
      currentAppointment: { ...appointment, status: 'cancelled' },
    });

    await pressControl('Check in');

    expect(
      await screen.findByText(
        'Already changed on another device. Asha Kulkarni is now: Cancelled.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the current state', async () => {
    const appointment = await openSheet();
    server.failRoute(`POST /appointments/${appointment.id}/check-in`, 409, {
      code: 'invalid_transition',
      currentAppointment: Object.assign(appointment, {
        status: 'cancelled' as const,
      }),
    });

    await pressControl('Check in');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('names the new time of a rescheduled appointment', async () => {
    const appointment = await openSheet();
    server.failRoute(`POST /appointments/${appointment.id}/cancel`, 409, {
      code: 'appointment_moved',
      currentAppointment: {
        ...appointment,
        startsAt: '2027-01-12T09:00:00+05:30',
      },
    });

    await confirmCancellation();

    expect(
      await screen.findByText(/is now on 12 Jan, 9:00 am with Dr Anjali Rao/),
    ).toBeOnTheScreen();
  });
});

it('moves a waiting patient to the end of the queue', async () => {
  await openSheet({ status: 'checked_in' });

  await pressControl('Move to end of queue');

  expect(
    await screen.findByText('Asha Kulkarni moved to the end of the queue'),
  ).toBeOnTheScreen();
});

it('books the same patient again after a no-show', async () => {
  server.state.slots.push(buildSlot(30));
  const { patientId } = await openSheet({ status: 'no_show' });

  await pressControl('Book again');
  await pressControl('Book and check in');

  await waitFor(() =>
    expect(server.getRequests('POST /appointments')).toMatchObject([
      { body: { patientId } },
    ]),
  );
});
