import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildPatient,
  buildSlot,
  drMenon,
} from '../../dev/fake-server/fixtures';
import { addAppointment, waitForFeed } from '../../dev/testing/appointments';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../dev/testing/renderApp';
import type { AppointmentView, Role } from '../services/api';
import type { PermissionStatus } from '../services/device/DeviceServices';

async function renderConnected(
  role: Role,
  permissionStatus: PermissionStatus = 'granted',
) {
  const services = await renderSignedIn(role);
  jest
    .mocked(services.permissions.checkPermission)
    .mockResolvedValue(permissionStatus);
  await waitForFeed();
  return services;
}

function emitBooking(overrides: Partial<AppointmentView> = {}) {
  const appointment = addAppointment({
    startsAt: '2027-01-11T15:30:00+05:30',
    ...overrides,
  });
  server.emitEvent('appointment.created', appointment);
  return appointment;
}

/** The app fetches a booking only to announce it. Events are handled in order. */
async function expectNoAlertFor({ id }: AppointmentView) {
  emitBooking({ patientName: 'Raju', token: 9 });
  await screen.findByText('New booking: Raju, 3:30 pm');
  expect(server.getRequests(`GET /appointments/${id}`)).toEqual([]);
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('shows a toast while the app is on screen', async () => {
  await renderConnected('frontdesk');

  emitBooking();

  expect(
    await screen.findByText('New booking: Asha Kulkarni, 3:30 pm'),
  ).toBeOnTheScreen();
});

it('notifies without the name while the app is in the background', async () => {
  const { notifications } = await renderConnected('frontdesk');
  AppState.currentState = 'background';

  const { id } = emitBooking();

  await waitFor(() =>
    expect(notifications.showNotification).toHaveBeenCalledWith({
      id,
      title: 'New booking',
      body: '3:30 pm · Dr Anjali Rao',
    }),
  );
});

it('tells a doctor of a walk-in for them', async () => {
  await renderConnected('doctor');

  emitBooking({ source: 'walkin' });

  expect(await screen.findByText(/^New booking: Asha/)).toBeOnTheScreen();
});

it("does not tell a doctor of another doctor's booking", async () => {
  await renderConnected('doctor');

  await expectNoAlertFor(emitBooking({ doctorId: drMenon.id }));
});

it('does not tell a desk of its own walk-in', async () => {
  server.state.slots.push(buildSlot(30));
  server.state.patientsByPhone['+919822012345'] = [buildPatient()];
  await renderConnected('frontdesk');
  await pressControl('Walk-in');
  await fillField("Patient's mobile number", '9822012345');
  await pressControl(/Meera Joshi/, 'radio');
  await pressControl('Book and check in');
  await screen.findByText('Booked and checked in');
  const walkIn = server.state.appointments[0]!;

  server.emitEvent('appointment.created', walkIn);

  await expectNoAlertFor(walkIn);
});

describe('permission', () => {
  it('is not requested by a booking alone', async () => {
    const { permissions } = await renderConnected('frontdesk', 'denied');

    emitBooking();

    await screen.findByRole('button', { name: 'Turn on alerts' });
    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });

  it("is requested from a booking's toast", async () => {
    await renderConnected('frontdesk', 'denied');
    emitBooking();

    await pressControl('Turn on alerts');

    expect(await screen.findByText('Booking alerts are on')).toBeOnTheScreen();
  });

  it("leads to the phone's settings when it is blocked", async () => {
    const { permissions } = await renderConnected('frontdesk', 'blocked');
    jest.mocked(permissions.requestPermission).mockResolvedValue('blocked');
    emitBooking();
    await pressControl('Turn on alerts');

    await pressControl('Open settings');

    await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
  });
});
