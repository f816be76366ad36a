import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import type { TransactionView } from '../../../services/api';
import { layout } from '../../../styles/layout';
import { colors, radii, spacing } from '../../../styles/theme';
import { AmountList } from '../components/AmountList';
import { DetailList } from '../components/DetailList';
import { RefundButton } from '../Receipt/RefundButton';
import { describeRefund, listTransactionDetails } from '../transactionDisplay';

export function TransactionDetails({
  transaction,
}: {
  transaction: TransactionView;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: paymentId, appointmentId, kind } = transaction;

  return (
    <View style={styles.details}>
      <DetailList details={listTransactionDetails(transaction)} />
      {kind !== 'payout' && (
        <View style={styles.amounts}>
          <AmountList amounts={transaction} />
        </View>
      )}
      <Notice tone="neutral" message={describeRefund(transaction)} />
      {appointmentId !== null && kind !== 'refund' && (
        <View style={layout.row}>
          <Button
            label={t('billing.receipt.title')}
            variant="secondary"
            isCompact
            onPress={() =>
              navigation.navigate('Receipt', { appointmentId, paymentId })
            }
            style={layout.fill}
          />
          <RefundButton payment={transaction} style={layout.fill} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.md, paddingTop: spacing.xs, gap: spacing.md },
  amounts: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
