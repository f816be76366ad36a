import { Router } from 'express';

import type { TransactionView } from '../../../src/services/api';
import {
  buildBill,
  buildCollectionSummary,
  buildCounterSummary,
  buildTransaction,
  PAYOUT_SETTINGS,
} from '../billingFixtures';
import { sendError } from '../errors';
import type { FakeState } from '../state';

/** Amounts and totals are fixtures; the real server calculates them. */
export function createBillingRouter(state: FakeState): Router {
  const router = Router();
  const payments: TransactionView[] = [];

  router.get('/appointments/:id/bill', ({ params }, response) => {
    const appointment = state.appointments.find(({ id }) => id === params.id);
    if (appointment === undefined) {
      return sendError(response, 404, { code: 'not_found' });
    }
    response.json(
      buildBill(appointment, {
        payments: payments.filter(
          payment => payment.appointmentId === params.id,
        ),
      }),
    );
  });

  router.post('/appointments/:id/collections', ({ params, body }, response) => {
    const payment = buildTransaction({
      id: body.id,
      method: body.method,
      appointmentId: params.id,
    });
    payments.unshift(payment);
    response.status(201).json(payment);
  });

  router.post('/transactions/:id/refund', ({ body }, response) => {
    response.status(201).json(
      buildTransaction({
        id: body.id,
        kind: 'refund',
        refundReason: body.reason,
      }),
    );
  });

  const bodiesByPath: Record<string, () => object> = {
    '/collections/collectable': () => ({ items: state.appointments }),
    '/collections/counter-summary': buildCounterSummary,
    '/collections/summary': buildCollectionSummary,
    '/collections/outstanding': () => ({ items: [], nextCursor: null }),
    '/transactions': () => ({ items: payments, nextCursor: null }),
    '/payout-settings{/:field}': () => PAYOUT_SETTINGS,
  };
  for (const [path, buildBody] of Object.entries(bodiesByPath)) {
    router.all(path, (_request, response) => response.json(buildBody()));
  }

  router.get('/transactions/export', (_request, response) => {
    response.type('csv').send('\uFEFFPatient,Total (INR)\r\nप्रिया,590.00\r\n');
  });

  return router;
}
