import type {
  OutstandingKind,
  PayoutAccountView,
  Period,
  TransactionView,
} from '../../services/api';

/** The day, week or month that contains `date`. */
export type PeriodSelection = { period: Period; date: string };

export type BillingParamList = {
  CollectPayment: { appointmentId: string };
  CollectionPicker: undefined;
  CounterSummary: undefined;
  Receipt: { appointmentId: string; paymentId?: string };
  Refund: { payment: TransactionView };
  Ledger: PeriodSelection;
  Outstanding: PeriodSelection & { kind: OutstandingKind };
  PayoutSettings: undefined;
  PayoutAccountForm: { account: PayoutAccountView | null };
  UpiIdForm: { upiId: string | null };
};
