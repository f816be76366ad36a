import type { Bill, TransactionView } from '../../../services/api';
import { t } from '../../../shared/i18n';
import { formatPaise } from '../../../shared/utils/money';
import { formatPhone } from '../../../shared/utils/phone';
import { escapeHtml, joinDetails } from '../../../shared/utils/text';
import { colors } from '../../../styles/theme';
import {
  describeRefund,
  type Detail,
  formatFullDateTime,
  formatGstLabel,
  listTransactionDetails,
} from '../transactionDisplay';

// The system's fonts, since the PDF renderer cannot load the app's.
const STYLES = `
  @page { size: A4; margin: 0; }
  body { margin: 0; padding: 48pt; font: 11pt/1.5 -apple-system, Roboto, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  header { padding-bottom: 14pt; border-bottom: 2pt solid ${colors.primary}; }
  h1 { margin: 0 0 4pt; font-size: 20pt; line-height: 1.25; color: ${colors.primary}; }
  h2 { margin: 22pt 0 8pt; font-size: 14pt; }
  p { margin: 0; color: ${colors.textSecondary}; white-space: pre-line; }
  table { width: 100%; margin-bottom: 20pt; border-collapse: collapse; }
  th { width: 30%; padding: 3pt 0; text-align: left; vertical-align: top; font-weight: normal; color: ${colors.textSecondary}; }
  td { padding: 3pt 0; }
  .amounts th, .amounts td { padding: 8pt 0; border-top: 1px solid ${colors.divider}; color: inherit; }
  .amounts td { text-align: right; }
  .amounts tr:last-child > * { border-top: 1.5pt solid ${colors.text}; font-size: 14pt; font-weight: bold; }
  .refunded { margin-bottom: 20pt; padding: 8pt 12pt; border: 1.5pt solid; font-weight: bold; color: ${colors.error}; }
  .disclaimer { font-size: 9pt; }
`;

function renderParagraph(text: string | undefined, className = ''): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

function renderTable(details: Detail[], className = ''): string {
  const rows = details.map(
    ({ label, value }) =>
      `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return `<table class="${className}">${rows.join('')}</table>`;
}

function listIssuerLines({ clinic }: Bill): string[] {
  return [
    [clinic.address, clinic.city, clinic.pincode].filter(Boolean).join(', '),
    joinDetails(
      clinic.phone && formatPhone(clinic.phone),
      clinic.registrationNo &&
        t('billing.receipt.registrationNo', { number: clinic.registrationNo }),
      clinic.gstin && t('billing.receipt.gstin', { gstin: clinic.gstin }),
    ),
  ];
}

export function buildReceiptHtml(bill: Bill, payment: TransactionView): string {
  const visit = {
    label: t('billing.fields.visit'),
    value: joinDetails(
      formatFullDateTime(bill.appointment.startsAt),
      t('appointments.token', { token: bill.appointment.token }),
    ),
  };
  const amounts = [
    {
      label: t('billing.receipt.consultation'),
      value: formatPaise(payment.basePaise),
    },
    {
      label: formatGstLabel(payment.gstRateBasisPoints),
      value: formatPaise(payment.gstPaise),
    },
    {
      label: t('billing.receipt.totalPaid'),
      value: formatPaise(payment.totalPaise),
    },
  ];
  return `<!DOCTYPE html>
<html lang="en-IN">
<head><meta charset="utf-8"><style>${STYLES}</style></head>
<body>
<header>
<h1>${escapeHtml(bill.clinic.name)}</h1>
${listIssuerLines(bill)
  .map(line => renderParagraph(line))
  .join('')}
</header>
<h2>${escapeHtml(t('billing.receipt.heading'))}</h2>
${renderTable([...listTransactionDetails(payment), visit])}
${renderTable(amounts, 'amounts')}
${renderParagraph(describeRefund(payment), 'refunded')}
${renderParagraph(t('billing.receipt.disclaimer'), 'disclaimer')}
</body>
</html>`;
}
