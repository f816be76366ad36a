import { screen, waitFor } from '@testing-library/react-native';

import { buildSlot, drMenon } from '../../../../dev/fake-server/fixtures';
import { addAppointment } from '../../../../dev/testing/appointments';
import {
  pressControl,
  renderSignedIn,
  server,
} from '../../../../dev/testing/renderApp';
import type { SlotView } from '../../../services/api';

let secondSlot: SlotView;

beforeEach(() => {
  const firstSlot = buildSlot(30);
  secondSlot = buildSlot(45);
  server.state.slots.push(firstSlot, secondSlot);
});

describe('reschedule', () => {
  async function openReschedule() {
    await renderSignedIn('frontdesk');
    await pressControl(/Token 1/);
    await pressControl('Reschedule');
  }

  it('moves the appointment to the picked slot', async () => {
    const { id, slotId } = addAppointment();
    await openReschedule();
    await pressControl('11:45 am', 'radio');

    await pressControl('Move to this slot');

    await screen.findByText('Asha Kulkarni moved to 11 Jan, 11:45 am, token 1');
    expect(
      server.getRequests(`POST /appointments/${id}/reschedule`),
    ).toMatchObject([
      {
        body: {
          slotId: secondSlot.id,
          expectedSlotId: slotId,
          shouldBlockSlot: false,
        },
      },
    ]);
  });

  it('says that another doctor means a new token', async () => {
    addAppointment();
    server.state.slots.push(buildSlot(60, { doctorId: drMenon.id }));
    await openReschedule();

    await pressControl(/Dr Menon/, 'radio');

    expect(
      await screen.findByText('Dr Menon · 11 Jan, 12:00 pm · New token'),
    ).toBeOnTheScreen();
  });

  it('offers the next slot when the picked one is taken', async () => {
    const { id } = addAppointment();
    server.failRoute(`POST /appointments/${id}/reschedule`, 409, {
      code: 'slot_taken',
    });
    await openReschedule();

    await pressControl('Move to this slot');

    expect(await screen.findByText('Use 11:45 am instead')).toBeOnTheScreen();
  });

  it('closes when another device has started the consultation', async () => {
    const appointment = addAppointment();
    server.failRoute(`POST /appointments/${appointment.id}/reschedule`, 409, {
      code: 'invalid_transition',
      currentAppointment: { ...appointment, status: 'in_consultation' },
    });
    await openReschedule();

    await pressControl('Move to this slot');

    await screen.findByText(/Asha Kulkarni is now: In consultation/);
    await waitFor(() => expect(screen.queryByText('Booked now')).toBeNull());
  });

  it('offers Retry when the appointment fails to load', async () => {
    const { id } = addAppointment();
    server.failRoute(`GET /appointments/${id}`, 500, {
      code: 'internal_error',
    });

    await openReschedule();

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });
});
