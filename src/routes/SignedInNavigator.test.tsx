import { screen, waitFor } from '@testing-library/react-native';

import { waitForFeed } from '../../dev/testing/appointments';
import {
  findUser,
  pressControl,
  renderSignedIn,
  server,
} from '../../dev/testing/renderApp';

it("closes an admin's screen when the member's role changes", async () => {
  await renderSignedIn('admin');
  await waitForFeed();
  await pressControl('Practice', 'tab');
  await pressControl(/^Departments/);
  await screen.findByRole('heading', { name: 'Departments' });

  const { role, permissions } = findUser('frontdesk').member;
  Object.assign(findUser('admin').member, { role, permissions });
  server.dropSockets();

  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: 'Departments' })).toBeNull(),
  );
});
