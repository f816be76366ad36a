import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  colors,
  fonts,
  type Tone,
  tones,
  typography,
} from '../../styles/theme';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: ColorName;
  /** Takes the tone's foreground in place of `color`. */
  tone?: Tone;
  isCentered?: boolean;
  /** Digits of equal width, for columns of money and for timers. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  tone,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color] },
        weight && { fontFamily: fonts[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Android's font padding would set Anek high in its line box.
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
