import { StyleSheet } from 'react-native';

import { sizes, spacing } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Centres content at a readable width on tablets. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  /** The `contentContainerStyle` of a list beneath a floating button. */
  list: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.floatingButtonInset,
  },
});
