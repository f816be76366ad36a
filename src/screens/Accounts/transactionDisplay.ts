import type { IconName } from '../../components/common/Icon';
import type { PaymentMethod, TransactionView } from '../../services/api';
import { t } from '../../shared/i18n';
import { formatInstant, type Instant } from '../../shared/utils/dates';

export interface Detail {
  label: string;
  value: string;
}

export type Amounts = Pick<
  TransactionView,
  'basePaise' | 'gstPaise' | 'totalPaise' | 'gstRateBasisPoints'
>;

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  upi: 'qrcode',
  card: 'credit-card-outline',
  online: 'cellphone',
};

/** "11 Jan 2027, 11:30 am" */
export function formatFullDateTime(instant: Instant): string {
  return formatInstant(instant, 'd MMM yyyy, h:mm aaa');
}

export function formatGstLabel(gstRateBasisPoints: number): string {
  return t('billing.fields.gst', { rate: gstRateBasisPoints / 100 });
}

export function isRefundable({ kind, refundedAt }: TransactionView): boolean {
  return kind === 'counter' && refundedAt === null;
}

/** The transaction's facts other than its amounts, without those that are empty. */
export function listTransactionDetails(transaction: TransactionView): Detail[] {
  const staffField =
    transaction.kind === 'refund' ? 'refundedBy' : 'receivedBy';
  const fields = [
    ['receiptNumber', transaction.receiptNumber],
    ['date', formatFullDateTime(transaction.occurredAt)],
    ['patient', transaction.patientName],
    ['doctor', transaction.doctorName],
    ['method', t(`billing.methods.${transaction.method}`)],
    [staffField, transaction.staffName],
    ['reference', transaction.providerRef],
    ['reason', transaction.refundReason],
  ] as const;
  return fields.flatMap(([name, value]) =>
    value ? { label: t(`billing.fields.${name}`), value } : [],
  );
}

/** Undefined unless `payment` has been refunded. */
export function describeRefund({
  refundedAt,
}: TransactionView): string | undefined {
  return refundedAt === null
    ? undefined
    : t('billing.receipt.refundedOn', { date: formatFullDateTime(refundedAt) });
}
