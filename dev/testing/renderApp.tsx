import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { CurrentMember, Role } from '../../src/services/api';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { createSession } from '../fake-server/routes/auth';
import {
  type FakeServer,
  startFakeServer,
} from '../fake-server/startFakeServer';
import { createFakeDeviceServices } from './createFakeDeviceServices';

export const TODAY = '2027-01-11';

/** The current test's fake server. Each test starts at 11:00 am IST on `TODAY`. */
export let server: FakeServer;

beforeEach(async () => {
  jest.setSystemTime(new Date(`${TODAY}T11:00:00+05:30`));
  // Updates arrive over real sockets, outside `act`; tests wait for them with `findBy`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  server = await startFakeServer();
});

afterEach(async () => {
  await server.close();
  jest.clearAllTimers();
});

export function findUser(role: Role) {
  return server.state.users.find(user => user.member.role === role)!;
}

/** Renders the whole app, signed out unless the keychain in `overrides` holds a session. */
export function renderApp(overrides: Partial<DeviceServices> = {}) {
  const services = createFakeDeviceServices({
    config: { apiUrl: server.url, feedUrl: server.url },
    ...overrides,
  });
  render(<App services={services} />);
  return services;
}

interface SignedInOptions {
  member?: Partial<CurrentMember>;
  services?: Partial<DeviceServices>;
}

/** Renders the whole app and waits for the role's first tab. */
export async function renderSignedIn(
  role: Role,
  options: SignedInOptions = {},
) {
  const user = findUser(role);
  Object.assign(user.member, options.member);
  const { keychain } = createFakeDeviceServices();
  const accessToken = createSession(server.state, user, true);
  await keychain.setSecret(
    'session',
    JSON.stringify({ accessToken, stage: 'signedIn' }),
  );
  const services = renderApp({ keychain, ...options.services });
  await screen.findByRole('button', { name: 'Settings' });
  return services;
}

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Waits for an enabled control, then presses it. */
export async function pressControl(
  name: string | RegExp,
  role: ControlRole = 'button',
) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
