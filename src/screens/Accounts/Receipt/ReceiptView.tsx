import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Card, RowCard } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { Section } from '../../../components/common/Section';
import type { Bill, TransactionView } from '../../../services/api';
import { t } from '../../../shared/i18n';
import { formatDateTime } from '../../../shared/utils/dates';
import { formatPaise } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';
import { AmountList } from '../components/AmountList';
import { DetailList } from '../components/DetailList';
import { HeadlineAmount } from '../components/HeadlineAmount';
import {
  describeRefund,
  isRefundable,
  listTransactionDetails,
} from '../transactionDisplay';
import { RefundButton } from './RefundButton';
import { ShareReceiptButton } from './ShareReceiptButton';

interface ReceiptViewProps {
  bill: Bill;
  initialPaymentId: string | undefined;
  header: ReactElement;
}

function describeRefundDue(
  { appointment }: Bill,
  payment: TransactionView,
): string | undefined {
  if (!appointment.isRefundDue || payment.refundedAt !== null) {
    return undefined;
  }
  const cause = t(
    `billing.receipt.refundDue.${appointment.status === 'cancelled' ? 'cancelled' : 'duplicate'}`,
  );
  return payment.kind === 'online'
    ? `${cause} ${t('billing.receipt.refundDue.online')}`
    : cause;
}

export function ReceiptView({
  bill,
  initialPaymentId,
  header,
}: ReceiptViewProps) {
  const navigation = useNavigation();
  const [paymentId, setPaymentId] = useState(initialPaymentId);
  const { payments } = bill;
  const payment =
    payments.find(({ id }) => id === paymentId) ??
    payments.find(isRefundable) ??
    payments.find(({ refundedAt }) => refundedAt === null) ??
    payments[0];

  if (payment === undefined) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="receipt"
          title={t('billing.receipt.emptyTitle')}
          message={t('billing.receipt.emptyMessage')}
        />
      </Screen>
    );
  }

  const isRefunded = payment.refundedAt !== null;
  return (
    <ScrollScreen
      header={header}
      summary={
        <Card style={styles.totalCard}>
          <Avatar
            icon={isRefunded ? 'cash-refund' : 'check-bold'}
            tone={isRefunded ? 'neutral' : 'success'}
          />
          <HeadlineAmount paise={payment.totalPaise} />
          <AppText color="textSecondary" isCentered>
            {describeRefund(payment) ??
              t('billing.receipt.paid', {
                method: t(`billing.methods.${payment.method}`),
              })}
          </AppText>
        </Card>
      }
      footer={
        <View style={layout.row}>
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={navigation.goBack}
            style={styles.done}
          />
          <ShareReceiptButton bill={bill} payment={payment} />
        </View>
      }
    >
      <Notice tone="warning" message={describeRefundDue(bill, payment)} />
      {payments.length > 1 && (
        <Section title={t('billing.receipt.payments')}>
          <RowCard role="radiogroup">
            {payments.map(
              ({ id, method, totalPaise, occurredAt, refundedAt }) => (
                <ListRow
                  key={id}
                  title={joinDetails(
                    formatPaise(totalPaise),
                    t(`billing.methods.${method}`),
                  )}
                  subtitle={joinDetails(
                    formatDateTime(occurredAt),
                    refundedAt !== null && t('billing.ledger.refunded'),
                  )}
                  isSelected={id === payment.id}
                  onPress={() => setPaymentId(id)}
                />
              ),
            )}
          </RowCard>
        </Section>
      )}
      <Card>
        <DetailList details={listTransactionDetails(payment)} />
      </Card>
      <Card>
        <AmountList amounts={payment} />
      </Card>
      <RefundButton payment={payment} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  totalCard: { alignItems: 'center', gap: spacing.xs },
  done: { minWidth: 108 },
});
