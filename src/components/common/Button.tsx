import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  colors,
  radii,
  sizes,
  spacing,
} from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', label: 'textOnPrimary' },
  secondary: { fill: 'surface', border: 'primary', label: 'primary' },
  text: { fill: 'transparent', border: 'transparent', label: 'primary' },
  danger: { fill: 'error', border: 'error', label: 'textOnPrimary' },
  dangerText: { fill: 'transparent', border: 'transparent', label: 'error' },
} satisfies Record<string, Record<string, ColorName>>;

const DISABLED_COLORS = {
  fill: 'surfaceMuted',
  border: 'divider',
  label: 'textSecondary',
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Where `label` alone is ambiguous, as in a list row. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const palette = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        {
          backgroundColor: colors[palette.fill],
          borderColor: colors[palette.border],
        },
        style,
      ]}
    >
      {icon && !isBusy && <Icon name={icon} size={20} color={palette.label} />}
      <AppText
        variant={isCompact ? 'body' : 'title'}
        weight="semiBold"
        color={palette.label}
        isCentered
        style={[styles.label, isBusy && styles.hidden]}
      >
        {label}
      </AppText>
      {isBusy && (
        <ActivityIndicator
          color={colors[palette.label]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: 84,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
