import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPatient } from '../../../dev/fake-server/fixtures';
import { buildRecall } from '../../../dev/fake-server/recordFixtures';
import { openPatientsTab } from '../../../dev/testing/records';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../dev/testing/renderApp';

const STATUS_ROUTE = 'PATCH /recalls/recall-asha';

async function openRecallSheet(role: 'frontdesk' | 'doctor' = 'frontdesk') {
  await openPatientsTab(role);
  await pressControl('Recalls (1)', 'radio');
  await pressControl(/In 4 days/);
}

function listStatusBodies() {
  return server.getRequests(STATUS_ROUTE).map(request => request.body);
}

describe('recent patients', () => {
  it('shows the age, sex and last visit', async () => {
    await openPatientsTab('frontdesk');

    expect(
      await screen.findByText('52 years · Female · Today'),
    ).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    server.stubRoute('GET /patients/recent', { items: [] });
    await openPatientsTab('frontdesk');

    expect(await screen.findByText('No recent patients')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    server.failRoute('GET /patients/recent', 500, { code: 'internal_error' });
    await openPatientsTab('frontdesk');
    await screen.findByText("Couldn't load this");

    server.restoreRoutes();
    await pressControl('Retry');

    expect(await screen.findByText('Asha Kulkarni')).toBeOnTheScreen();
  });

  it('refetches on a return to the tab', async () => {
    await openPatientsTab('frontdesk');
    await screen.findByText('Asha Kulkarni');
    await pressControl('Today', 'tab');
    await screen.findByText('No appointments for this day');

    server.stubRoute('GET /patients/recent', { items: [] });
    await pressControl('Patients', 'tab');

    expect(await screen.findByText('No recent patients')).toBeOnTheScreen();
  });

  it('tells an unlinked doctor why there are none', async () => {
    await renderSignedIn('doctor', { member: { doctorId: null } });
    await pressControl('Patients', 'tab');
    await screen.findByLabelText('Search by mobile number');

    expect(
      screen.getByText("Your login isn't linked to a doctor yet"),
    ).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each([
    ['098220 12345', 'Meera Joshi'],
    ['982201234', 'Enter the full number'],
    ['9822099999', 'No patient with this number'],
  ])('answers %s with "%s"', async (phoneText, expectedText) => {
    server.state.patientsByPhone['+919822012345'] = [buildPatient()];
    await openPatientsTab('frontdesk');

    await fillField('Search by mobile number', phoneText);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('recalls', () => {
  it('explains an empty list', async () => {
    server.stubRoute('GET /recalls', { items: [] });
    await openPatientsTab('frontdesk');

    await pressControl('Recalls', 'radio');

    expect(await screen.findByText('No patients due back')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-08', '3 days overdue'],
    ['2027-01-11', 'Due today'],
    ['2027-01-12', 'Tomorrow'],
  ])('labels %s as "%s"', async (dueOn, expectedLabel) => {
    server.stubRoute('GET /recalls', { items: [buildRecall({ dueOn })] });
    await openPatientsTab('frontdesk');

    await pressControl('Recalls (1)', 'radio');

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('fetches the number on Call, then dials it', async () => {
    await openPatientsTab('frontdesk');
    await pressControl('Recalls (1)', 'radio');

    await pressControl('Call Asha Kulkarni');

    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('tel:+919822054321'),
    );
  });

  it('shows the number on a device without a dialler', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler'));
    await openPatientsTab('frontdesk');
    await pressControl('Recalls (1)', 'radio');

    await pressControl('Call Asha Kulkarni');

    expect(
      await screen.findByText(/The number is \+91 98220 54321/),
    ).toBeOnTheScreen();
  });

  it('undoes Called from its toast', async () => {
    await openRecallSheet();
    await pressControl(/^Called/);

    await pressControl('Undo');

    await waitFor(() =>
      expect(listStatusBodies()).toEqual([
        { status: 'called', expectedStatus: 'due' },
        { status: 'due', expectedStatus: 'called' },
      ]),
    );
  });

  it('opens the booking flow at the due date on Booked', async () => {
    await openRecallSheet();

    await pressControl(/^Booked/);

    expect(await screen.findByText('Book ahead')).toBeOnTheScreen();
    expect(
      await screen.findByText('Open slots on Fri, 15 Jan'),
    ).toBeOnTheScreen();
  });

  it('only marks it for a doctor, who cannot book', async () => {
    await openRecallSheet('doctor');

    await pressControl('Booked');

    expect(
      await screen.findByText('Asha Kulkarni marked as booked'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Book ahead')).toBeNull();
  });

  it('asks before Dismiss, naming the patient', async () => {
    await openRecallSheet();

    await pressControl(/^Dismiss/);

    expect(
      await screen.findByText('Dismiss the recall for Asha Kulkarni?'),
    ).toBeOnTheScreen();
    expect(listStatusBodies()).toEqual([]);
  });

  it('says when a colleague changed it first', async () => {
    server.failRoute(STATUS_ROUTE, 409, { code: 'recall_changed' });
    await openRecallSheet();

    await pressControl(/^Booked/);

    expect(
      await screen.findByText('A colleague has just updated this recall.'),
    ).toBeOnTheScreen();
  });
});
