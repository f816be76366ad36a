import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { DetailRow } from '../../../components/common/DetailRow';
import { formatPaise } from '../../../shared/utils/money';
import { colors, spacing } from '../../../styles/theme';
import { type Amounts, formatGstLabel } from '../transactionDisplay';

export function AmountList({ amounts }: { amounts: Amounts }) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <DetailRow
        label={t('billing.fields.base')}
        value={formatPaise(amounts.basePaise)}
      />
      <DetailRow
        label={formatGstLabel(amounts.gstRateBasisPoints)}
        value={formatPaise(amounts.gstPaise)}
      />
      <View accessible style={styles.total}>
        <AppText variant="title">{t('billing.fields.total')}</AppText>
        <AppText variant="title">{formatPaise(amounts.totalPaise)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  total: {
    paddingTop: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
