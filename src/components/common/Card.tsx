import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '../../styles/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with dividers between them. */
export function RowCard({ children, style, ...viewProps }: ViewProps) {
  return (
    <View {...viewProps} style={[styles.card, styles.outlined, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list; consecutive segments look like a `RowCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // Keeps the card's edge visible on a white sheet.
  outlined: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.surfaceMuted,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.surfaceMuted },
  segment: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
