import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../hooks/useIsOffline';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/theme';
import { OfflineBanner } from './OfflineBanner';

/** The teal band under the status bar. It shows the offline banner. */
export function HeaderBand({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <View style={[styles.band, { paddingTop: insets.top + spacing.md }]}>
      <View style={[layout.column, styles.content]}>
        {isOffline && <OfflineBanner />}
        {children}
      </View>
    </View>
  );
}

/** Goes directly below the band, and extends it behind the top of its children. */
export function BandOverlap({ children }: PropsWithChildren) {
  return (
    <View>
      <View style={styles.extension} />
      <View style={[layout.column, styles.overlapContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.primary, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  // Reaches far to each side, so that it spans a tablet from inside the content column.
  extension: {
    position: 'absolute',
    top: -1,
    left: -1000,
    right: -1000,
    height: 41,
    backgroundColor: colors.primary,
  },
  overlapContent: { paddingHorizontal: spacing.lg },
});
