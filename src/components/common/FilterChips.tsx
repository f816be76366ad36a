import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './options';
import { Touchable } from './Touchable';

/** A horizontally scrolling single choice. It brings its own side padding. */
export function FilterChips<Value extends string | null>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText
                variant="secondary"
                weight="medium"
                color={isSelected ? 'textOnPrimary' : 'text'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
});
