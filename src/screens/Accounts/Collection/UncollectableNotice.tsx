import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import type { TransactionView } from '../../../services/api';
import { formatPaise } from '../../../shared/utils/money';

interface UncollectableNoticeProps {
  /** Undefined for an appointment that is cancelled and unpaid. */
  payment: TransactionView | undefined;
  /** The id that the form sends. A payment with this id was saved, and its response lost. */
  attemptId: string;
}

export function UncollectableNotice({
  payment,
  attemptId,
}: UncollectableNoticeProps) {
  const { t } = useTranslation();
  if (payment?.id === attemptId) {
    return (
      <Notice
        tone="success"
        message={t('billing.collect.earlierAttemptSaved', {
          total: formatPaise(payment.totalPaise),
          method: t(`billing.methods.${payment.method}`),
        })}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={t(
        payment ? 'errors.already_paid' : 'errors.appointment_cancelled',
      )}
    />
  );
}
