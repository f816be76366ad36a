import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '../../../components/common/AppText';
import { formatPaise } from '../../../shared/utils/money';
import { colors } from '../../../styles/theme';
import { type ChartBar, getGrossPaise } from '../chartBars';

export const CHART_HEIGHT = 124;
export const SERIES_COLORS = {
  counter: colors.primary,
  online: colors.primaryLight,
};

const PLOT_HEIGHT = 100;
const BAR_WIDTH_RATIO = 0.66;
const LABEL_WIDTH = 48;

function buildStacks({ counterPaise, onlinePaise }: ChartBar, radius: number) {
  const roundedTop = {
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  };
  return [
    {
      value: counterPaise,
      color: SERIES_COLORS.counter,
      ...(onlinePaise === 0 && roundedTop),
    },
    { value: onlinePaise, color: SERIES_COLORS.online, ...roundedTop },
  ];
}

export function CollectionsChart({ bars }: { bars: ChartBar[] }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const maxPaise = Math.max(0, ...bars.map(getGrossPaise));
  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const gapWidth = columnWidth - barWidth;
  const description =
    maxPaise === 0
      ? t('billing.summary.emptyChart')
      : t('billing.summary.chart', {
          interval: bars.find(bar => getGrossPaise(bar) === maxPaise)?.name,
          amount: formatPaise(maxPaise),
        });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View style={[styles.plot, { paddingLeft: gapWidth / 2 }]}>
        {maxPaise === 0 && (
          <AppText color="textSecondary" isCentered style={styles.emptyText}>
            {description}
          </AppText>
        )}
        {maxPaise > 0 && width > 0 && (
          <BarChart
            stackData={bars.map(bar => ({
              stacks: buildStacks(bar, Math.min(5, barWidth / 3)),
            }))}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={maxPaise}
            barWidth={barWidth}
            spacing={gapWidth}
            initialSpacing={0}
            endSpacing={0}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      {/* The chart's own labels are clipped to the width of their bars. */}
      {bars.map(
        ({ startsAt, axisLabel }, index) =>
          axisLabel !== '' && (
            <AppText
              key={startsAt}
              variant="chip"
              weight="regular"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.2}
              style={[
                styles.label,
                { left: (index + 0.5) * columnWidth - LABEL_WIDTH / 2 },
              ]}
            >
              {axisLabel}
            </AppText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  plot: {
    height: PLOT_HEIGHT + 1,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  emptyText: { marginVertical: 'auto' },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
