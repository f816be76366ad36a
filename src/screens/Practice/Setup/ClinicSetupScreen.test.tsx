import { screen, waitFor } from '@testing-library/react-native';

import { createSession } from '../../../../dev/fake-server/routes/auth';
import { createFakeDeviceServices } from '../../../../dev/testing/createFakeDeviceServices';
import {
  fillField,
  findUser,
  pressControl,
  renderApp,
  server,
} from '../../../../dev/testing/renderApp';

async function renderNewOwner() {
  const owner = findUser('admin');
  owner.member.name = '';
  const { keychain } = createFakeDeviceServices();
  const accessToken = createSession(server.state, owner, true);
  await keychain.setSecret(
    'session',
    JSON.stringify({ accessToken, stage: 'signedIn' }),
  );
  renderApp({ keychain });
}

it('opens for a new owner, with the steps that remain', async () => {
  server.stubRoute('GET /clinic/setup', {
    status: 'draft',
    missingItems: ['address', 'doctor'],
  });
  await renderNewOwner();

  expect(
    await screen.findByText('2 more steps and patients can book you.'),
  ).toBeOnTheScreen();
});

it("saves the owner's name", async () => {
  await renderNewOwner();

  await fillField('Your name', ' Neha Patil ');
  await pressControl('Save your name');

  await waitFor(() =>
    expect(server.getRequests('PATCH /me')[0]?.body).toEqual({
      name: 'Neha Patil',
    }),
  );
});

it('marks the next steps that a live clinic has done', async () => {
  await renderNewOwner();

  const step = await screen.findByRole('button', { name: 'Publish slots' });
  await waitFor(() => expect(step).toHaveTextContent(/Done/));
});

it('closes to Today', async () => {
  await renderNewOwner();

  await pressControl('Go to Today');

  expect(
    await screen.findByText('No appointments for this day'),
  ).toBeOnTheScreen();
});
