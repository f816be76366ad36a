import { randomUUID } from 'node:crypto';

import type {
  AppointmentView,
  Bill,
  CollectionSummary,
  CounterSummary,
  PayoutSettings,
  TransactionView,
} from '../../src/services/api';
import { toIstDate } from '../../src/shared/utils/dates';
import { buildInstant, drRao } from './fixtures';

export const ZERO_TOTALS = {
  onlinePaise: 0,
  counterPaise: 0,
  refundPaise: 0,
  gstPaise: 0,
  netPaise: 0,
  paymentCount: 0,
};

// One cash payment of ₹590.
const CASH_TOTALS = {
  ...ZERO_TOTALS,
  counterPaise: 59000,
  gstPaise: 9000,
  netPaise: 59000,
  paymentCount: 1,
};

export const PAYOUT_SETTINGS = {
  account: {
    holder: 'Sahyadri Family Clinic',
    accountLast4: '6789',
    ifsc: 'HDFC0001234',
    state: 'verified',
  },
  upiId: 'sahyadri@examplebank',
} satisfies PayoutSettings;

export function buildTransaction(
  overrides: Partial<TransactionView> = {},
): TransactionView {
  return {
    id: randomUUID(),
    kind: 'counter',
    method: 'cash',
    basePaise: 50000,
    gstPaise: 9000,
    totalPaise: 59000,
    gstRateBasisPoints: 1800,
    occurredAt: buildInstant(0),
    appointmentId: randomUUID(),
    patientName: 'Asha Kulkarni',
    doctorName: drRao.name,
    staffName: 'Pooja Nair',
    providerRef: null,
    receiptNumber: 'R/26-27/000001',
    refundReason: null,
    refundedAt: null,
    ...overrides,
  };
}

export function buildBill(
  appointment: AppointmentView,
  overrides: Partial<Bill> = {},
): Bill {
  return {
    appointment,
    feePaise: drRao.feePaise,
    gstRateBasisPoints: 1800,
    upiId: PAYOUT_SETTINGS.upiId,
    clinic: {
      name: 'Sahyadri Family Clinic',
      address: '14 Mayur Colony, Kothrud',
      city: 'Pune',
      pincode: '411038',
      phone: '+912025431200',
      registrationNo: 'PMC/NH/2016/0412',
      gstin: '27AAPFU0939F1ZV',
    },
    payments: [],
    ...overrides,
  };
}

export function buildCounterSummary(): CounterSummary {
  return {
    ...CASH_TOTALS,
    date: toIstDate(Date.now()),
    byMethod: [
      { ...CASH_TOTALS, method: 'cash' },
      { ...ZERO_TOTALS, method: 'upi' },
      { ...ZERO_TOTALS, method: 'card' },
    ],
    byCollector: [
      { ...CASH_TOTALS, id: 'member-frontdesk', name: 'Pooja Nair' },
    ],
  };
}

export function buildCollectionSummary(
  overrides: Partial<CollectionSummary> = {},
): CollectionSummary {
  const { date, ...counterSummary } = buildCounterSummary();
  return {
    ...counterSummary,
    byInterval: Array.from({ length: 24 }, (_, hour) => ({
      ...(hour === 10 ? CASH_TOTALS : ZERO_TOTALS),
      startsAt: `${date}T${String(hour).padStart(2, '0')}:00:00+05:30`,
    })),
    byDoctor: [{ ...CASH_TOTALS, id: drRao.id, name: drRao.name }],
    doneUnpaidCount: 0,
    refundDueCount: 0,
    ...overrides,
  };
}
