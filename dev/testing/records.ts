import { screen } from '@testing-library/react-native';

import type { Role } from '../../src/services/api';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { pressControl, renderSignedIn } from './renderApp';

export const OPEN_ROUTE = 'POST /patients/patient-asha/open';

export async function openPatientsTab(
  role: Role,
  overrides: Partial<DeviceServices> = {},
) {
  const services = await renderSignedIn(role, { services: overrides });
  await pressControl('Patients', 'tab');
  return services;
}

/** Opens the record of the fixture `asha`, and waits for its content. */
export async function openAshaRecord(
  role: Role,
  overrides: Partial<DeviceServices> = {},
) {
  const services = await openPatientsTab(role, overrides);
  await pressControl(/Asha Kulkarni/);
  await screen.findByRole('heading', { name: 'Visits' });
  return services;
}
