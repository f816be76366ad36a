import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, tones } from '../../styles/theme';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  tone: Tone;
}

export function Chip({ label, tone }: ChipProps) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].background }]}>
      <AppText variant="chip" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: 6 },
});
