import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../styles/theme';
import { RowCard } from './Card';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A pulsing placeholder. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ height, width = '100%' }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View style={[styles.block, { height, width }, pulseStyle]} />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <RowCard accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.control, backgroundColor: colors.divider },
  row: {
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
