import { screen, waitFor } from '@testing-library/react-native';

import { buildTransaction } from '../../../../dev/fake-server/billingFixtures';
import {
  fillField,
  pressControl,
  renderSignedIn,
  server,
} from '../../../../dev/testing/renderApp';
import type { TransactionView } from '../../../services/api';

async function renderLedger(...items: TransactionView[]) {
  server.stubRoute('GET /transactions', { items, nextCursor: null });
  return renderSignedIn('accounts');
}

async function openRefundForm(payment: TransactionView) {
  await renderLedger(payment);
  await pressControl(/Asha Kulkarni/);
  await pressControl('Refund');
}

describe('rows', () => {
  it('labels the base, GST and total when collapsed', async () => {
    await renderLedger(buildTransaction());

    expect(
      await screen.findByRole('button', { name: /Asha Kulkarni/ }),
    ).toHaveTextContent(/₹590.00.*Total.*Base\s500.00 \+\sGST\s90.00/);
  });

  it('labels each field when expanded', async () => {
    await renderLedger(buildTransaction());

    await pressControl(/Asha Kulkarni/);

    for (const label of [
      'Date',
      'Patient',
      'Base',
      'GST (18%)',
      'Total',
      'Method',
    ]) {
      expect(screen.getByText(label)).toBeOnTheScreen();
    }
  });

  it('shows a refund as a negative amount', async () => {
    await renderLedger(buildTransaction({ kind: 'refund' }));

    expect(
      await screen.findByRole('button', { name: /Cash refund/ }),
    ).toHaveTextContent(/−₹590.00/);
  });

  it('says that a payout is not counted', async () => {
    await renderLedger(buildTransaction({ kind: 'payout', patientName: null }));

    expect(await screen.findByText('Not in totals')).toBeOnTheScreen();
  });

  it.each([
    ['an online payment', { kind: 'online', method: 'online' }],
    ['a refunded payment', { refundedAt: '2027-01-11T05:00:00Z' }],
  ] as const)('offers no refund for %s', async (_description, overrides) => {
    await renderLedger(buildTransaction(overrides));

    await pressControl(/Asha Kulkarni/);

    expect(screen.getByRole('button', { name: 'Receipt' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
  });
});

describe('the full ledger', () => {
  it('sends its filters to the server', async () => {
    await renderLedger();
    await pressControl('See all');

    await pressControl('UPI', 'radio');
    await pressControl('Dr Menon', 'radio');

    await screen.findByText('Nothing matches');
    expect(server.getRequests('GET /transactions').at(-1)?.query).toEqual({
      period: 'day',
      date: '2027-01-11',
      method: 'upi',
      doctorId: 'doctor-menon',
    });
  });

  it('loads the next page at the end of the list', async () => {
    server.overrideRoute('GET /transactions', ({ query }, response) =>
      response.json(
        query.cursor === 'page-2'
          ? {
              items: [buildTransaction({ patientName: 'Farida Irani' })],
              nextCursor: null,
            }
          : { items: [buildTransaction()], nextCursor: 'page-2' },
      ),
    );
    await renderSignedIn('accounts');

    await pressControl('See all');

    expect(await screen.findByText('Farida Irani')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the period as CSV with a byte order mark', async () => {
    const { documents } = await renderLedger();
    await pressControl('Month', 'radio');

    await pressControl('Export as CSV');

    await waitFor(() =>
      expect(documents.shareCsv).toHaveBeenCalledWith({
        content: '\uFEFFPatient,Total (INR)\r\nप्रिया,590.00\r\n',
        fileName: 'ledger-2027-01-01-to-2027-01-31',
      }),
    );
  });

  it('reports a failure', async () => {
    server.failRoute('GET /transactions/export', 500, {
      code: 'internal_error',
    });
    await renderLedger();

    await pressControl('Export as CSV');

    expect(await screen.findByText(/Couldn't export/)).toBeOnTheScreen();
  });
});

describe('refund', () => {
  it('asks first and names the patient', async () => {
    await openRefundForm(buildTransaction());

    expect(
      await screen.findByText('Refund ₹590.00 to Asha Kulkarni?'),
    ).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await openRefundForm(buildTransaction());

    await pressControl('Refund ₹590.00');

    expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
  });

  it('sends the reason', async () => {
    await openRefundForm(buildTransaction({ id: 'payment-1' }));
    await fillField('Reason for the refund', ' Wrong patient ');

    await pressControl('Refund ₹590.00');

    await screen.findByText('Refunded ₹590.00 to Asha Kulkarni');
    expect(
      server.getRequests('POST /transactions/payment-1/refund'),
    ).toMatchObject([{ body: { reason: 'Wrong patient' } }]);
  });

  it('explains a second refund', async () => {
    server.failRoute('POST /transactions/payment-1/refund', 409, {
      code: 'already_refunded',
    });
    await openRefundForm(buildTransaction({ id: 'payment-1' }));
    await fillField('Reason for the refund', 'Wrong patient');

    await pressControl('Refund ₹590.00');

    expect(
      await screen.findByText('This payment is already refunded.'),
    ).toBeOnTheScreen();
  });
});
