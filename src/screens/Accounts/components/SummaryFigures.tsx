import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import type { CollectionSummary } from '../../../services/api';
import { formatPaise } from '../../../shared/utils/money';
import { radii, spacing } from '../../../styles/theme';
import { SERIES_COLORS } from './CollectionsChart';

interface FigureProps {
  label: string;
  paise: number;
  legendColor?: string;
}

function Figure({ label, paise, legendColor }: FigureProps) {
  const amount = formatPaise(paise);
  return (
    <View accessible aria-label={`${label}, ${amount}`} style={styles.figure}>
      <View style={styles.label}>
        {legendColor && (
          <View style={[styles.legend, { backgroundColor: legendColor }]} />
        )}
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      </View>
      <AppText variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </AppText>
    </View>
  );
}

export function SummaryFigures({ summary }: { summary: CollectionSummary }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      <Figure
        label={t('billing.summary.online')}
        paise={summary.onlinePaise}
        legendColor={SERIES_COLORS.online}
      />
      <Figure
        label={t('billing.summary.counter')}
        paise={summary.counterPaise}
        legendColor={SERIES_COLORS.counter}
      />
      <Figure
        label={t('billing.summary.refunds')}
        paise={-summary.refundPaise}
      />
      <Figure label={t('billing.summary.gst')} paise={summary.gstPaise} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { width: '50%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legend: { width: 8, height: 8, borderRadius: radii.pill },
});
