import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sendError } from '../../../../dev/fake-server/errors';
import { buildAppointment } from '../../../../dev/fake-server/fixtures';
import {
  buildRecord,
  buildReport,
  buildVisit,
  PNG_BASE64,
} from '../../../../dev/fake-server/recordFixtures';
import { mockBackButton } from '../../../../dev/testing/backButton';
import {
  OPEN_ROUTE,
  openAshaRecord,
  openPatientsTab,
} from '../../../../dev/testing/records';
import { pressControl, server } from '../../../../dev/testing/renderApp';
import type { Role, Visit } from '../../../services/api';

const IMAGE_ROUTE = 'GET /reports/report-xray/image';

function stubVisit(overrides: Partial<Visit>) {
  server.stubRoute(
    OPEN_ROUTE,
    buildRecord({ visits: [buildVisit(overrides)] }),
  );
}

function countOpenings() {
  return server.getRequests(OPEN_ROUTE).length;
}

async function openViewer(role: Role = 'doctor') {
  await openAshaRecord(role);
  await pressControl('Chest X-ray, Shared');
}

describe('opening', () => {
  it('shows the identity and recall', async () => {
    await openAshaRecord('frontdesk');

    expect(screen.getByText('52 years · Female · 1 visit')).toBeOnTheScreen();
    expect(screen.getByText('+91 98220 54321')).toBeOnTheScreen();
    expect(screen.getByText('15 Jan · Dr Rao')).toBeOnTheScreen();
  });

  it('shows nothing of an earlier opening when the next one fails', async () => {
    await openAshaRecord('frontdesk');
    await pressControl('Back');
    server.failRoute(OPEN_ROUTE, 500, { code: 'internal_error' });

    await pressControl(/Asha Kulkarni/);

    expect(
      await screen.findByText('Cannot open record, try again'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('+91 98220 54321')).toBeNull();
  });

  it('opens on Retry', async () => {
    server.failRoute(OPEN_ROUTE, 500, { code: 'internal_error' });
    await openPatientsTab('frontdesk');
    await pressControl(/Asha Kulkarni/);
    await screen.findByText('Cannot open record, try again');

    server.restoreRoutes();
    await pressControl('Retry');

    expect(await screen.findByText('+91 98220 54321')).toBeOnTheScreen();
  });

  it('stays closed offline', async () => {
    await openPatientsTab('frontdesk');
    await screen.findByText('Asha Kulkarni');
    server.dropRoute('*');

    await pressControl(/Asha Kulkarni/);

    expect(
      await screen.findByText('Cannot open record, try again'),
    ).toBeOnTheScreen();
  });
});

describe('visits', () => {
  it('shows what a past visit paid', async () => {
    const appointment = buildAppointment({
      status: 'done',
      startsAt: '2026-12-14T11:00+05:30',
    });
    stubVisit({ appointment, paidPaise: 59000 });

    await openAshaRecord('frontdesk');

    expect(await screen.findByText('14 Dec 2026')).toBeOnTheScreen();
    expect(screen.getByText('Dr Rao · Paid ₹590.00')).toBeOnTheScreen();
  });

  it('ends the consultation and offers a recall', async () => {
    await openAshaRecord('doctor');
    server.state.appointments.push(buildVisit().appointment);

    await pressControl('End consultation');

    expect(
      await screen.findByText('Consultation with Asha Kulkarni ended'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['frontdesk', ['Edit details']],
    ['doctor', ['Attach report', 'Add a recall']],
    ['admin', ['Edit details', 'Attach report', 'Add a recall']],
  ] as const)('offers %s %j', async (role, expectedNames) => {
    await openAshaRecord(role);
    await screen.findByText('Today, 11:00 am');

    const names = ['Edit details', 'Attach report', 'Add a recall'].filter(
      name => screen.queryByRole('button', { name }),
    );

    expect(names).toEqual(expectedNames);
  });

  it("offers a doctor no action on a colleague's visit", async () => {
    stubVisit({ isReadOnly: true });
    await openAshaRecord('doctor');
    await screen.findByText('Today, 11:00 am');

    expect(
      screen.queryByRole('button', { name: /Attach report|End consultation/ }),
    ).toBeNull();
  });
});

describe('booking', () => {
  it('is not offered to a doctor', async () => {
    await openAshaRecord('doctor');

    expect(
      screen.queryByRole('button', { name: 'Book an appointment' }),
    ).toBeNull();
  });
});

describe('viewer', () => {
  it('shows the image as a data URI', async () => {
    await openViewer();

    expect(await screen.findByRole('img', { name: 'Chest X-ray' })).toHaveProp(
      'source',
      {
        uri: `data:image/png;base64,${PNG_BASE64}`,
      },
    );
  });

  it.each([
    [9_000_000, 'none'],
    [48_000_000, 'resize'],
  ])(
    'decodes %d pixels with resizeMethod %s',
    async (pixelCount, resizeMethod) => {
      stubVisit({ reports: [buildReport({ pixelCount })] });

      await openViewer();

      expect(
        await screen.findByRole('img', { name: 'Chest X-ray' }),
      ).toHaveProp('resizeMethod', resizeMethod);
    },
  );

  it('opens the record again by itself when image access has expired', async () => {
    server.overrideRoute(IMAGE_ROUTE, (_request, response, next) =>
      countOpenings() > 1
        ? next()
        : sendError(response, 409, { code: 'record_not_open' }),
    );

    await openViewer();

    expect(
      await screen.findByRole('img', { name: 'Chest X-ray' }),
    ).toBeOnTheScreen();
    expect(countOpenings()).toBe(2);
  });

  it('stops after one renewal that does not help', async () => {
    server.failRoute(IMAGE_ROUTE, 409, { code: 'record_not_open' });

    await openViewer();

    expect(
      await screen.findByText("Couldn't load this image"),
    ).toBeOnTheScreen();
    expect(countOpenings()).toBe(2);
  });

  it('loads the image on Retry', async () => {
    server.failRoute(IMAGE_ROUTE, 500, { code: 'internal_error' });
    await openViewer();
    await screen.findByText("Couldn't load this image");

    server.restoreRoutes();
    await pressControl('Retry');

    expect(
      await screen.findByRole('img', { name: 'Chest X-ray' }),
    ).toBeOnTheScreen();
  });

  it("returns to the record on Android's Back", async () => {
    const pressBack = mockBackButton();
    await openViewer();
    await screen.findByRole('img', { name: 'Chest X-ray' });

    pressBack();

    expect(
      await screen.findByRole('heading', { name: 'Visits' }),
    ).toBeOnTheScreen();
  });

  it('steps to the next report', async () => {
    stubVisit({
      reports: [
        buildReport(),
        buildReport({ id: 'report-scan', caption: 'Scan' }),
      ],
    });
    await openViewer();

    await pressControl('Next report');

    expect(await screen.findByRole('img', { name: 'Scan' })).toBeOnTheScreen();
  });

  it('unshares a report', async () => {
    await openViewer();

    fireEvent(
      await screen.findByLabelText('Share with patient'),
      'valueChange',
      false,
    );

    await screen.findByText('Only your clinic can see this');
    await pressControl('Close');
    expect(
      await screen.findByRole('button', { name: 'Chest X-ray, Private' }),
    ).toBeOnTheScreen();
  });

  it('stays shared when unsharing fails', async () => {
    server.failRoute('PATCH /reports/report-xray', 500, {
      code: 'internal_error',
    });
    await openViewer();

    fireEvent(
      await screen.findByLabelText('Share with patient'),
      'valueChange',
      false,
    );

    await screen.findByText(/Something went wrong/);
    expect(screen.getByText("Visible in the patient's app")).toBeOnTheScreen();
  });

  it('removes a report after a confirmation that names the patient', async () => {
    await openViewer();
    await pressControl('Remove');
    await screen.findByText(
      'Remove this report from the record of Asha Kulkarni?',
    );

    await pressControl('Remove report');

    await screen.findByText('Report removed');
    await waitFor(() => expect(screen.queryByText('Chest X-ray')).toBeNull());
  });

  it('is read-only for the front desk', async () => {
    await openViewer('frontdesk');
    await screen.findByText("Visible in the patient's app");

    expect(screen.queryByLabelText(/Share with patient|Remove/)).toBeNull();
  });
});
