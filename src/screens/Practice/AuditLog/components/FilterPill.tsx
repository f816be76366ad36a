import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, radii, sizes, spacing } from '../../../../styles/theme';

interface FilterPillProps {
  label: string;
  valueText: string | undefined;
  onOpen(): void;
  onClear(): void;
}

/** Opens its picker while unset, and clears itself while set. */
export function FilterPill({
  label,
  valueText,
  onOpen,
  onClear,
}: FilterPillProps) {
  const { t } = useTranslation();
  const isSet = valueText !== undefined;
  const color = isSet ? 'textOnPrimary' : 'text';
  return (
    <Touchable
      aria-label={
        isSet
          ? t('records.audit.clearFor', { value: valueText })
          : t('records.audit.filterFor', { filter: label })
      }
      onPress={isSet ? onClear : onOpen}
      style={[styles.pill, isSet && styles.set]}
    >
      <AppText
        variant="secondary"
        weight="medium"
        color={color}
        numberOfLines={1}
        style={styles.text}
      >
        {valueText ?? label}
      </AppText>
      <Icon name={isSet ? 'close' : 'chevron-down'} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    maxWidth: 200,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  set: { backgroundColor: colors.text },
  text: { flexShrink: 1 },
});
