import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Button } from '../../../components/common/Button';
import { Card, RowCard } from '../../../components/common/Card';
import { FormSegmentedField } from '../../../components/common/FormSegmentedField';
import { FormTextField } from '../../../components/common/FormTextField';
import { rupeesInput } from '../../../components/common/inputPresets';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { type Bill, useCollectPaymentMutation } from '../../../services/api';
import { addCachedPayment } from '../../../services/api/cache/billing';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  calculateGstPaise,
  formatAmount,
  formatPaise,
} from '../../../shared/utils/money';
import { AmountList } from '../components/AmountList';
import { BillingAppointmentRow } from '../components/BillingAppointmentRow';
import type { Amounts } from '../transactionDisplay';
import {
  basePaiseField,
  collectionSchema,
  COUNTER_METHODS,
} from './collectionSchema';
import { UncollectableNotice } from './UncollectableNotice';
import { UpiQrCard } from './UpiQrCard';

interface CollectionFormProps {
  bill: Bill;
  header: ReactElement;
  onOpenReceipt(): void;
}

function previewAmounts(
  amountText: string,
  gstRateBasisPoints: number,
): Amounts | null {
  const { data: basePaise } = basePaiseField.safeParse(amountText);
  if (basePaise === undefined) {
    return null;
  }
  const gstPaise = calculateGstPaise(basePaise, gstRateBasisPoints);
  return {
    basePaise,
    gstPaise,
    gstRateBasisPoints,
    totalPaise: basePaise + gstPaise,
  };
}

export function CollectionForm({
  bill,
  header,
  onOpenReceipt,
}: CollectionFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [collectPayment, { isLoading, isSuccess }] =
    useCollectPaymentMutation();
  // One id for every attempt, so that a retry after a lost response collects once.
  const [paymentId] = useState(() => generateUuid());
  const form = useForm({
    resolver: zodResolver(collectionSchema),
    mode: 'onTouched',
    defaultValues: {
      basePaise: bill.feePaise > 0 ? formatAmount(bill.feePaise) : '',
      method: 'cash' as const,
    },
  });

  const { appointment } = bill;
  // While this form saves, the feed can report its payment before the response arrives.
  const existingPayment =
    isLoading || isSuccess
      ? undefined
      : bill.payments.find(payment => payment.refundedAt === null);
  const canCollect = !existingPayment && appointment.status !== 'cancelled';
  const amounts = previewAmounts(
    form.watch('basePaise'),
    bill.gstRateBasisPoints,
  );
  const markSaved = useDiscardGuard(
    canCollect && Boolean(form.formState.dirtyFields.basePaise),
  );

  const submission = useFormSubmit(form, async values => {
    const payment = await collectPayment({
      appointmentId: appointment.id,
      collectionRequest: { id: paymentId, ...values },
    }).unwrap();
    dispatch(addCachedPayment(appointment.id, payment));
    markSaved();
    onOpenReceipt();
  });

  const summary = (
    <RowCard>
      <BillingAppointmentRow appointment={appointment} />
    </RowCard>
  );

  if (!canCollect) {
    return (
      <ScrollScreen header={header} summary={summary}>
        <UncollectableNotice payment={existingPayment} attemptId={paymentId} />
        {existingPayment && (
          <Button
            label={t('billing.collect.viewReceipt')}
            onPress={onOpenReceipt}
          />
        )}
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      summary={summary}
      footer={
        <SubmitFooter
          label={
            amounts
              ? t('billing.collect.submit', {
                  total: formatPaise(amounts.totalPaise),
                })
              : t('billing.collect.submitWithoutTotal')
          }
          submission={submission}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="basePaise"
        label={t('billing.collect.amount')}
        {...rupeesInput}
        selectTextOnFocus
        returnKeyType="done"
      />
      <FormSegmentedField
        control={form.control}
        name="method"
        label={t('billing.collect.method')}
        options={COUNTER_METHODS.map(value => ({
          value,
          label: t(`billing.methods.${value}`),
        }))}
      />
      {amounts && form.watch('method') === 'upi' && (
        <UpiQrCard bill={bill} totalPaise={amounts.totalPaise} />
      )}
      {amounts && (
        <Card>
          <AmountList amounts={amounts} />
        </Card>
      )}
    </ScrollScreen>
  );
}
