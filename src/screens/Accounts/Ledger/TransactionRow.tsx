import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import type { IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import type { TransactionKind, TransactionView } from '../../../services/api';
import { t } from '../../../shared/i18n';
import { formatDateTime } from '../../../shared/utils/dates';
import { formatAmount, formatPaise } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';
import { METHOD_ICONS } from '../transactionDisplay';
import { TransactionDetails } from './TransactionDetails';

const KIND_ICONS: Partial<Record<TransactionKind, IconName>> = {
  refund: 'cash-refund',
  payout: 'bank-outline',
};

interface TransactionRowProps {
  transaction: TransactionView;
  isExpanded: boolean;
  onToggle(): void;
}

function describeTimeAndMethod({ kind, method, occurredAt }: TransactionView) {
  const methodName = t(`billing.methods.${method}`);
  return joinDetails(
    formatDateTime(occurredAt),
    kind === 'refund'
      ? t('billing.ledger.refundMethod', { method: methodName })
      : kind !== 'payout' && methodName,
  );
}

export function TransactionRow({
  transaction,
  isExpanded,
  onToggle,
}: TransactionRowProps) {
  const { kind, method, totalPaise } = transaction;
  const isRefund = kind === 'refund';
  const isPayout = kind === 'payout';

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.row}
      >
        <Avatar
          icon={KIND_ICONS[kind] ?? METHOD_ICONS[method]}
          tone={isExpanded ? 'primary' : 'neutral'}
        />
        <View style={layout.fill}>
          <View style={styles.line}>
            <AppText variant="title" numberOfLines={1} style={layout.fill}>
              {transaction.patientName ?? t('billing.ledger.payout')}
            </AppText>
            <AppText
              variant="title"
              color={isRefund ? 'error' : 'text'}
              isTabular
            >
              {formatPaise(isRefund ? -totalPaise : totalPaise)}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText
              variant="secondary"
              color="textSecondary"
              style={layout.fill}
            >
              {describeTimeAndMethod(transaction)}
            </AppText>
            {!isExpanded && (
              <AppText variant="secondary" color="textSecondary">
                {t(
                  isPayout
                    ? 'billing.ledger.notCounted'
                    : 'billing.fields.total',
                )}
              </AppText>
            )}
          </View>
          {!isExpanded && !isPayout && (
            <AppText variant="secondary" color="textSecondary">
              {t('billing.ledger.baseAndGst', {
                base: formatAmount(transaction.basePaise),
                gst: formatAmount(transaction.gstPaise),
              })}
            </AppText>
          )}
        </View>
      </Touchable>
      {isExpanded && <TransactionDetails transaction={transaction} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
