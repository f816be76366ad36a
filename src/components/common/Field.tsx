import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isLabelHidden?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  children,
}: PropsWithChildren<FieldProps>) {
  const footnote = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="secondary"
          weight="semiBold"
          color="textSecondary"
        >
          {label}
        </AppText>
      )}
      {children}
      {footnote ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'error' : 'textSecondary'}
        >
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({ field: { gap: 6 } });
