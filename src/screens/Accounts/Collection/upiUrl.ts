import type { Bill } from '../../../services/api';
import { t } from '../../../shared/i18n';
import { formatAmount } from '../../../shared/utils/money';

/** The note names the token, so that the patient's name stays out of bank statements. */
export function buildUpiUrl(
  upiId: string,
  bill: Bill,
  totalPaise: number,
): string {
  const note = t('appointments.token', { token: bill.appointment.token });
  const parameters = [
    // The server admits only URL-safe characters in a UPI ID.
    `pa=${upiId}`,
    `pn=${encodeURIComponent(bill.clinic.name)}`,
    `am=${formatAmount(totalPaise).replaceAll(',', '')}`,
    'cu=INR',
    `tn=${encodeURIComponent(note)}`,
  ];
  return `upi://pay?${parameters.join('&')}`;
}
