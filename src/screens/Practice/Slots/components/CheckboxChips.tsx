import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Field, type FieldProps } from '../../../../components/common/Field';
import { Icon } from '../../../../components/common/Icon';
import type { Option } from '../../../../components/common/options';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, radii, sizes, spacing } from '../../../../styles/theme';

interface CheckboxChipsProps<Value> extends FieldProps {
  options: Option<Value>[];
  values: Value[];
  /** Stacks each tick above its label, so that a week fits one row. */
  isCompact?: boolean;
  onChange(values: Value[]): void;
}

export function CheckboxChips<Value extends string | number>({
  options,
  values,
  isCompact,
  onChange,
  ...fieldProps
}: CheckboxChipsProps<Value>) {
  function toggleValue(toggledValue: Value) {
    onChange(
      options
        .map(option => option.value)
        .filter(value =>
          value === toggledValue
            ? !values.includes(value)
            : values.includes(value),
        ),
    );
  }

  return (
    <Field {...fieldProps}>
      <View
        role="group"
        aria-label={fieldProps.label}
        style={[styles.group, isCompact && styles.compactGroup]}
      >
        {options.map(({ value, label }) => {
          const isChecked = values.includes(value);
          const color = isChecked ? 'textOnPrimary' : 'textSecondary';
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() => toggleValue(value)}
              style={[
                styles.chip,
                isCompact && styles.compactChip,
                isChecked && styles.checked,
              ]}
            >
              <Icon
                name={isChecked ? 'check' : 'plus'}
                size={16}
                color={color}
              />
              <AppText
                variant="secondary"
                weight="semiBold"
                color={color}
                numberOfLines={1}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  compactGroup: { gap: 3 },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  compactChip: {
    flex: 1,
    paddingHorizontal: 0,
    paddingVertical: 6,
    flexDirection: 'column',
    gap: 0,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
