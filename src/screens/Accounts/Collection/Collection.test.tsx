import { screen, waitFor } from '@testing-library/react-native';

import {
  buildBill,
  buildTransaction,
} from '../../../../dev/fake-server/billingFixtures';
import { buildAppointment } from '../../../../dev/fake-server/fixtures';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../../dev/testing/renderApp';
import type { Bill } from '../../../services/api';

const COLLECT_ROUTE = 'POST /appointments/visit-1/collections';
const AMOUNT_LABEL = 'Amount before GST';

function stubBill(overrides: Partial<Bill>) {
  server.stubRoute(
    'GET /appointments/visit-1/bill',
    buildBill(buildAppointment({ id: 'visit-1' }), overrides),
  );
}

async function openPicker() {
  server.state.appointments.push(buildAppointment({ id: 'visit-1' }));
  const services = await renderSignedIn('accounts');
  await pressControl('Collect');
  return services;
}

async function openForm() {
  const services = await openPicker();
  await pressControl(/Asha Kulkarni/);
  return services;
}

describe('picker', () => {
  it('finds an appointment by name', async () => {
    server.state.appointments.push(
      buildAppointment({ patientName: 'Imran Qureshi' }),
    );
    await openPicker();
    await screen.findByText('Asha Kulkarni');

    await fillField('Search by name or token', ' IMRAN ');

    expect(await screen.findByText('Imran Qureshi')).toBeOnTheScreen();
    expect(screen.queryByText('Asha Kulkarni')).toBeNull();
  });

  it('says when nothing is unpaid', async () => {
    server.stubRoute('GET /collections/collectable', { items: [] });

    await openPicker();

    expect(await screen.findByText('Nothing to collect')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it("prefills the doctor's fee", async () => {
    await openForm();

    expect(await screen.findByLabelText(AMOUNT_LABEL)).toHaveDisplayValue(
      '500.00',
    );
  });

  it('shows GST and the total as the amount is typed', async () => {
    await openForm();

    await fillField(AMOUNT_LABEL, '500.25');

    expect(await screen.findByText('₹90.05')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Collect ₹590.30' }),
    ).toBeOnTheScreen();
  });

  it('sends the base in paise and the method', async () => {
    await openForm();
    await fillField(AMOUNT_LABEL, '19.99');
    await pressControl('Card', 'radio');

    await pressControl('Collect ₹23.59');

    await screen.findByText('R/26-27/000001');
    expect(server.getRequests(COLLECT_ROUTE)).toMatchObject([
      { body: { basePaise: 1999, method: 'card' } },
    ]);
  });

  it('sends nothing for an invalid amount', async () => {
    await openForm();
    await fillField(AMOUNT_LABEL, '0');

    await pressControl('Collect');

    expect(
      await screen.findByText('Enter an amount from ₹1 to ₹1,00,000'),
    ).toBeOnTheScreen();
    expect(server.getRequests(COLLECT_ROUTE)).toEqual([]);
  });

  it('retries a failed save with the same id and amount', async () => {
    server.failRoute(COLLECT_ROUTE, 500, { code: 'internal_error' });
    await openForm();
    await fillField(AMOUNT_LABEL, '100');
    await pressControl('Collect ₹118.00');
    await screen.findByText(/Something went wrong on our side/);
    server.restoreRoutes();

    await pressControl('Collect ₹118.00');

    await screen.findByText('R/26-27/000001');
    const [first, second] = server.getRequests(COLLECT_ROUTE);
    expect(second?.body).toEqual(first?.body);
  });

  it('shows a UPI QR code for the total', async () => {
    await openForm();

    await pressControl('UPI', 'radio');

    expect(
      await screen.findByRole('img', { name: 'UPI QR code for ₹590.00' }),
    ).toBeOnTheScreen();
  });

  it('says how to get a QR code when no UPI ID is saved', async () => {
    stubBill({ upiId: null });
    await openForm();

    await pressControl('UPI', 'radio');

    expect(
      await screen.findByText(/an admin can save the clinic's UPI ID/),
    ).toBeOnTheScreen();
  });

  it('says that a paid appointment is paid', async () => {
    stubBill({ payments: [buildTransaction()] });

    await openForm();

    expect(
      await screen.findByText('This appointment is already paid.'),
    ).toBeOnTheScreen();
  });

  it('says that a cancelled appointment takes no fee', async () => {
    stubBill({ appointment: buildAppointment({ status: 'cancelled' }) });

    await openForm();

    expect(
      await screen.findByText(/no fee can be collected/),
    ).toBeOnTheScreen();
  });

  it('offers Retry when the bill fails to load', async () => {
    server.failRoute('GET /appointments/visit-1/bill', 500, {
      code: 'internal_error',
    });

    await openForm();

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });

  it('is disabled once the server is unreachable', async () => {
    await openForm();
    await screen.findByLabelText(AMOUNT_LABEL);
    server.dropRoute('*');

    await pressControl('Collect ₹590.00');

    await screen.findByText(/Check your connection/);
    expect(
      screen.getByRole('button', { name: 'Collect ₹590.00' }),
    ).toBeDisabled();
  });
});

describe('receipt', () => {
  it('is shared as a PDF named after its number', async () => {
    const { documents } = await openForm();
    await pressControl('Collect ₹590.00');

    await pressControl('Print or share');

    await waitFor(() =>
      expect(documents.sharePdf).toHaveBeenCalledWith({
        fileName: 'receipt-R-26-27-000001',
        html: expect.stringContaining('Asha Kulkarni'),
      }),
    );
  });

  it('reports a failed PDF', async () => {
    const { documents } = await openForm();
    jest
      .mocked(documents.sharePdf)
      .mockRejectedValue(new Error('disk is full'));
    await pressControl('Collect ₹590.00');

    await pressControl('Print or share');

    expect(
      await screen.findByText("Couldn't make the PDF. Try again."),
    ).toBeOnTheScreen();
  });

  it('offers front desk no refund', async () => {
    server.state.appointments.push(
      buildAppointment({ id: 'visit-1', paymentState: 'paid_counter' }),
    );
    stubBill({ payments: [buildTransaction()] });
    await renderSignedIn('frontdesk');

    await pressControl(/^Asha Kulkarni/);
    await pressControl(/Receipt/);

    await screen.findByText('R/26-27/000001');
    expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
  });
});
