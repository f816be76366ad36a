import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import type { Bill } from '../../../services/api';
import { formatPaise } from '../../../shared/utils/money';
import { colors, spacing } from '../../../styles/theme';
import { buildUpiUrl } from './upiUrl';

interface UpiQrCardProps {
  bill: Bill;
  totalPaise: number;
}

export function UpiQrCard({ bill, totalPaise }: UpiQrCardProps) {
  const { t } = useTranslation();
  if (bill.upiId === null) {
    return <Notice tone="info" message={t('billing.collect.noUpiId')} />;
  }
  const total = formatPaise(totalPaise);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('billing.collect.qrLabel', { total })}
      >
        <QRCode
          value={buildUpiUrl(bill.upiId, bill, totalPaise)}
          size={156}
          color={colors.text}
        />
      </View>
      <View style={styles.texts}>
        <AppText variant="title">
          {t('billing.collect.qrTitle', { total })}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('billing.collect.qrHint')}
        </AppText>
      </View>
      <AppText variant="secondary" weight="medium" style={styles.upiId}>
        {bill.upiId}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
  upiId: { width: '100%' },
});
