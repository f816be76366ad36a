import { screen } from '@testing-library/react-native';

import { buildInstant } from '../../../dev/fake-server/fixtures';
import { addAppointment } from '../../../dev/testing/appointments';
import {
  pressControl,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';
import type { Role } from '../../services/api';

async function openFlow(role: Role = 'frontdesk') {
  await renderSignedIn(role);
  await pressControl('Flow', 'tab');
  await screen.findByRole('heading', { name: 'Flow' });
}

function addWaitingPatient() {
  return addAppointment({
    status: 'checked_in',
    checkedInAt: buildInstant(-14),
  });
}

describe('states', () => {
  it('shows a skeleton until the day loads', async () => {
    server.overrideRoute('GET /appointments', () => undefined);

    await openFlow();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('names the next step when nobody has checked in', async () => {
    addAppointment();

    await openFlow();

    expect(
      await screen.findByText('Nobody has checked in yet'),
    ).toBeOnTheScreen();
  });

  it('offers Retry after an error', async () => {
    server.failRoute('GET /appointments', 500, { code: 'internal_error' });

    await openFlow();

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });
});

it('shows the minutes that a patient has waited', async () => {
  addWaitingPatient();

  await openFlow();

  expect(
    await screen.findByLabelText(/^Asha Kulkarni, Waiting, 1[45] min, Token 1/),
  ).toBeOnTheScreen();
});

it('shows that a finished visit is unpaid', async () => {
  addAppointment({ status: 'done' });

  await openFlow();

  expect(
    await screen.findByLabelText(/^Asha Kulkarni, Done, Unpaid/),
  ).toBeOnTheScreen();
});

it('counts only the filtered doctor', async () => {
  addWaitingPatient();
  await openFlow();
  await screen.findByRole('heading', { name: 'Waiting, 1' });

  await pressControl('Dr Menon', 'radio');

  expect(
    await screen.findByRole('heading', { name: 'Waiting, 0' }),
  ).toBeOnTheScreen();
});

it('moves a card to In consultation from its sheet', async () => {
  addWaitingPatient();
  await openFlow();
  await pressControl(/^Asha Kulkarni, Waiting/);

  await pressControl('Start');

  expect(
    await screen.findByLabelText(/^Asha Kulkarni, In consultation/),
  ).toBeOnTheScreen();
});

it('offers a doctor no waiting-room board', async () => {
  await openFlow('doctor');

  expect(screen.queryByRole('button', { name: 'Waiting room' })).toBeNull();
});
