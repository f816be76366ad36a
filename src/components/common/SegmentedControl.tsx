import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './options';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  label: string;
  /** Colours for the teal header. */
  isOnBand?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnBand,
}: SegmentedControlProps<Value>) {
  const colorsByState = isOnBand
    ? ({ selected: 'primary', idle: 'textOnPrimary' } as const)
    : ({ selected: 'textOnPrimary', idle: 'text' } as const);
  const selectedStyle = isOnBand ? styles.selectedOnBand : styles.selected;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnBand && styles.trackOnBand]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText
              weight="semiBold"
              isCentered
              color={colorsByState[isSelected ? 'selected' : 'idle']}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  trackOnBand: { backgroundColor: colors.primaryDark },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
  selectedOnBand: { backgroundColor: colors.surface },
});
