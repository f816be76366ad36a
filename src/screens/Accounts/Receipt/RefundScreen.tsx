import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FormTextField } from '../../../components/common/FormTextField';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useToast } from '../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRefundPaymentMutation } from '../../../services/api';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { formatPaise } from '../../../shared/utils/money';
import { createRequiredField } from '../../../shared/validation/fields';
import { DetailList } from '../components/DetailList';
import { listTransactionDetails } from '../transactionDisplay';

const refundSchema = z.object({
  reason: createRequiredField(t('billing.refund.reasonRequired')),
});

export function RefundScreen({ navigation, route }: ScreenProps<'Refund'>) {
  const showToast = useToast();
  const [refundPayment] = useRefundPaymentMutation();
  // One id for every attempt, so that a retry after a lost response succeeds.
  const [refundId] = useState(() => generateUuid());
  const form = useForm({
    resolver: zodResolver(refundSchema),
    defaultValues: { reason: '' },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const { payment } = route.params;
  const textValues = {
    total: formatPaise(payment.totalPaise),
    name: payment.patientName,
  };

  const submission = useFormSubmit(form, async ({ reason }) => {
    await refundPayment({
      transactionId: payment.id,
      refundRequest: { id: refundId, reason },
    }).unwrap();
    showToast({ message: t('billing.refund.saved', textValues) });
    markSaved();
    navigation.goBack();
  });

  return (
    <ScrollScreen
      header={<ScreenHeader exit="close" title={t('billing.refund.action')} />}
      summary={
        <Card>
          <AppText role="heading" variant="subheading">
            {t('billing.refund.question', textValues)}
          </AppText>
          <AppText color="textSecondary">{t('billing.refund.message')}</AppText>
        </Card>
      }
      footer={
        <SubmitFooter
          label={t('billing.refund.submit', textValues)}
          variant="danger"
          submission={submission}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('billing.refund.reason')}
        placeholder={t('billing.refund.reasonPlaceholder')}
        returnKeyType="done"
      />
      <Card>
        <DetailList details={listTransactionDetails(payment)} />
      </Card>
    </ScrollScreen>
  );
}
