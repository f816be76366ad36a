import { screen, waitFor } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { sendError } from '../../../../dev/fake-server/errors';
import {
  buildAppointment,
  buildPatient,
  buildSlot,
  drMenon,
} from '../../../../dev/fake-server/fixtures';
import {
  addAppointment,
  waitForFeed,
} from '../../../../dev/testing/appointments';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../../dev/testing/renderApp';
import type { BookingRequest, SlotView } from '../../../services/api';

const meera = buildPatient();
let firstSlot: SlotView;
let secondSlot: SlotView;

beforeEach(() => {
  firstSlot = buildSlot(30);
  secondSlot = buildSlot(45);
  server.state.slots.push(firstSlot, secondSlot);
  server.state.patientsByPhone['+919822012345'] = [meera];
});

async function openWalkIn() {
  await renderSignedIn('frontdesk');
  await pressControl('Walk-in');
}

async function pickMeera() {
  await fillField("Patient's mobile number", '098220 12345');
  await pressControl(/Meera Joshi/, 'radio');
}

function listBookingRequests() {
  return server
    .getRequests('POST /appointments')
    .map(({ body }) => body as BookingRequest);
}

async function expectBooking(expected: Partial<BookingRequest>) {
  await screen.findByRole('button', { name: 'Done' });
  expect(listBookingRequests().at(-1)).toMatchObject(expected);
}

describe('booking', () => {
  it('checks a returning patient in to the earliest slot', async () => {
    await openWalkIn();
    await pickMeera();

    await pressControl('Book and check in');

    await expectBooking({
      slotId: firstSlot.id,
      patientId: meera.id,
      shouldCheckIn: true,
    });
  });

  it('closes the keyboard when the number has been searched', async () => {
    await openWalkIn();

    await fillField("Patient's mobile number", '9822012345');

    await waitFor(() => expect(KeyboardController.dismiss).toHaveBeenCalled());
  });

  it('ends on the estimated wait', async () => {
    await openWalkIn();
    await pickMeera();

    await pressControl('Book and check in');

    expect(await screen.findByText('2 ahead, about 20 min')).toBeOnTheScreen();
  });

  it('registers a new patient', async () => {
    await openWalkIn();
    await fillField("Patient's mobile number", '9822054321');
    await fillField('Full name', "K. D'Souza");
    await fillField('Year of birth', '1980');
    await pressControl('Other', 'radio');

    await pressControl('Book and check in');

    await expectBooking({
      newPatient: {
        name: "K. D'Souza",
        phone: '9822054321',
        birthYear: 1980,
        sex: 'other',
      },
    });
  });

  it('books another day without checking in', async () => {
    const slot = buildSlot(24 * 60);
    server.state.slots.push(slot);
    await openWalkIn();
    await pickMeera();
    await pressControl('Next day');

    await pressControl('Book');

    await expectBooking({ slotId: slot.id, shouldCheckIn: false });
  });

  it('books later today without checking in', async () => {
    await openWalkIn();
    await pickMeera();
    await pressControl('Coming later', 'radio');

    await pressControl('Book');

    await expectBooking({ slotId: firstSlot.id, shouldCheckIn: false });
  });

  it('repeats the same id after a failure', async () => {
    server.failRoute('POST /appointments', 500, { code: 'internal_error' });
    await openWalkIn();
    await pickMeera();
    await pressControl('Book and check in');
    await screen.findByText('Something went wrong on our side. Try again.');
    server.restoreRoutes();

    await pressControl('Book and check in');

    await expectBooking({ id: listBookingRequests()[0]!.id });
  });

  it('explains a clinic without doctors', async () => {
    server.state.doctors = [];

    await openWalkIn();

    expect(await screen.findByText('No doctors yet')).toBeOnTheScreen();
  });
});

describe('a booking whose response is lost', () => {
  beforeEach(async () => {
    await openWalkIn();
    await waitForFeed();
    await pickMeera();
    server.dropRoute('POST /appointments');
    await pressControl('Book and check in');
    await screen.findByText(/Check your connection/);
  });

  function saveFirstAttempt() {
    firstSlot.state = 'booked';
    return addAppointment({ id: listBookingRequests()[0]!.id, token: 7 });
  }

  it('ends on its token when the feed reports it', async () => {
    server.emitEvent('appointment.created', saveFirstAttempt());

    await screen.findByRole('button', { name: 'Done' });

    expect(screen.getByLabelText('Token 7')).toBeOnTheScreen();
  });

  it('ends on its token when a changed retry is refused', async () => {
    await waitFor(() => expect(screen.queryByText(/Last updated/)).toBeNull());
    server.overrideRoute('POST /appointments', (_request, response) => {
      saveFirstAttempt();
      sendError(response, 409, { code: 'id_conflict' });
    });

    await pressControl('11:45 am', 'radio');
    await pressControl('Book and check in');
    await screen.findByRole('button', { name: 'Done' });

    expect(screen.getByLabelText('Token 7')).toBeOnTheScreen();
  });
});

describe('a slot that another desk takes', () => {
  beforeEach(async () => {
    await openWalkIn();
    await waitForFeed();
    await pickMeera();
    await pressControl('11:30 am', 'radio');
  });

  async function takeSlotOnFeed() {
    firstSlot.state = 'booked';
    server.emitEvent('appointment.updated', buildAppointment());
    await screen.findByText('Slot just taken');
  }

  it('is reported after a refusal', async () => {
    server.failRoute('POST /appointments', 409, { code: 'slot_taken' });

    await pressControl('Book and check in');

    expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  });

  it('is not replaced silently when the feed reports it', async () => {
    await takeSlotOnFeed();

    expect(
      screen.getByRole('button', { name: 'Book and check in' }),
    ).toBeDisabled();
  });

  it('keeps the patient and offers the next slot', async () => {
    await takeSlotOnFeed();

    await pressControl('Use 11:45 am instead');
    await pressControl('Book and check in');

    await expectBooking({ slotId: secondSlot.id, patientId: meera.id });
  });
});

describe('a full day', () => {
  beforeEach(async () => {
    await openWalkIn();
    await pressControl(/Dr Menon/, 'radio');
  });

  it('adds and selects an extra slot', async () => {
    await pressControl('Add an extra slot');

    await screen.findByRole('radio', { name: /^11:0\d am$/, checked: true });
    expect(server.getRequests('POST /slots/extra')).toMatchObject([
      { body: { doctorId: drMenon.id, date: '2027-01-11' } },
    ]);
  });

  it('shows why no slot could be added', async () => {
    server.failRoute('POST /slots/extra', 500, { code: 'internal_error' });

    await pressControl('Add an extra slot');

    expect(
      await screen.findByText('Something went wrong on our side. Try again.'),
    ).toBeOnTheScreen();
  });
});
