import { type Ref, useContext, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { inputStyles } from './Field';
import { TextInputContext } from './TextInputContext';

interface CodeInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChange(value: string): void;
  length?: number;
  isSecret?: boolean;
  autoFocus?: boolean;
}

/** One box per digit, beneath a single transparent input so that paste and autofill work. */
export function CodeInput({
  ref,
  label,
  value,
  onChange,
  length = 6,
  isSecret,
  autoFocus,
}: CodeInputProps) {
  const Input = useContext(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.box,
              isFocused && index === activeIndex && inputStyles.focused,
            ]}
          >
            <AppText variant="heading">
              {isSecret && value[index] ? '•' : value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, length))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete={isSecret ? 'off' : 'one-time-code'}
        secureTextEntry={isSecret}
        autoFocus={autoFocus}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 58, paddingLeft: 0, justifyContent: 'center' },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { color: colors.transparent, opacity: 0.02 },
});
