import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { buildInstant } from '../../../dev/fake-server/fixtures';
import { addAppointment, waitForFeed } from '../../../dev/testing/appointments';
import {
  readDecryptedCache,
  readRawStorage,
  relaunchApp,
  setNetwork,
} from '../../../dev/testing/device';
import {
  pressControl,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';
import type { DeviceServices } from '../../services/device/DeviceServices';

let services: DeviceServices;

async function waitForCache(text: string) {
  await waitFor(async () =>
    expect(await readDecryptedCache(services)).toContain(text),
  );
}

async function waitForRemovalFromCache(text: string) {
  await waitFor(async () =>
    expect(await readDecryptedCache(services)).not.toContain(text),
  );
}

beforeEach(async () => {
  addAppointment({ startsAt: buildInstant(-5) });
  addAppointment({ patientName: 'प्रिया', startsAt: buildInstant(24 * 60) });
  services = await renderSignedIn('frontdesk');
  await waitForFeed();
  await waitForCache('Asha Kulkarni');
  await waitForCache('प्रिया');
});

describe('storage', () => {
  it('holds no readable name or access token', async () => {
    const [accessToken] = server.state.sessions.keys();

    expect(await readRawStorage()).not.toMatch(
      new RegExp(`Asha|प्रिया|Neha|${accessToken}`),
    );
  });

  it('holds no access token when decrypted', async () => {
    const [accessToken] = server.state.sessions.keys();

    expect(await readDecryptedCache(services)).not.toContain(accessToken);
  });

  it('is wiped on sign-out', async () => {
    await pressControl('Settings');
    await pressControl('Sign out');
    const dialog = await screen.findByLabelText(/^Sign out .*\?$/);

    fireEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));

    await waitForRemovalFromCache('Asha Kulkarni');
  });

  it('is wiped when the server ends the session', async () => {
    server.state.sessions.clear();
    server.dropSockets();

    await waitForRemovalFromCache('Asha Kulkarni');
  });

  it('drops a day that was fetched three days ago', async () => {
    jest.setSystemTime(new Date(buildInstant(3 * 24 * 60)));

    relaunchApp(services);

    await waitForRemovalFromCache('Asha Kulkarni');
  });

  it('is ignored when its key is lost', async () => {
    await services.keychain.deleteSecret('cacheKey');

    relaunchApp(services);

    expect(await screen.findByText('Asha Kulkarni')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the banner with the time of the last update', async () => {
    setNetwork(false);

    expect(
      await screen.findByText(/^You're offline · Last updated 11:0\d am$/),
    ).toBeOnTheScreen();
  });

  it('shows an unreachable server on a working network', async () => {
    server.dropRoute('*');
    server.dropSockets();

    expect(await screen.findByText(/^Can't reach Baari · /)).toBeOnTheScreen();
  });

  it("disables a row's action", async () => {
    setNetwork(false);

    expect(
      await screen.findByRole('button', { name: 'Check in, Asha Kulkarni' }),
    ).toBeDisabled();
  });

  it('says why each write in the sheet is disabled', async () => {
    setNetwork(false);

    await pressControl(/Token 1/);

    // Check in, Collect fee, Reschedule, No-show and Cancel appointment.
    expect(
      await screen.findAllByText("Available when you're back online"),
    ).toHaveLength(5);
  });

  it('blocks a write that is confirmed after the network is lost', async () => {
    await pressControl(/Token 1/);
    await pressControl('No-show');
    setNetwork(false);

    await pressControl('Mark as no-show');

    expect(
      await screen.findByText(/Changes can be made once you're back online/),
    ).toBeOnTheScreen();
  });

  it("shows today's list after a cold start", async () => {
    server.dropRoute('*');

    relaunchApp(services);

    await screen.findByText(/^Can't reach Baari · /);
    expect(screen.getByText('Asha Kulkarni')).toBeOnTheScreen();
  });

  it("shows tomorrow's list, which was never opened, after a cold start", async () => {
    server.dropRoute('*');
    relaunchApp(services);

    await pressControl('Next day');

    expect(await screen.findByText('प्रिया')).toBeOnTheScreen();
  });

  it('refreshes the list when the network returns', async () => {
    setNetwork(false);
    addAppointment({ patientName: 'Imran Qureshi', token: 2 });

    setNetwork(true);

    expect(await screen.findByText('Imran Qureshi')).toBeOnTheScreen();
  });
});
