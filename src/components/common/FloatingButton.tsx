import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** The list beneath it needs `sizes.floatingButtonInset` of bottom padding. */
export function FloatingButton({
  label,
  onPress,
  isDisabled,
}: FloatingButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name="plus" color="textOnPrimary" />
      <AppText variant="title" color="textOnPrimary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  disabled: { backgroundColor: colors.textSecondary },
});
