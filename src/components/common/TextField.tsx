import { type Ref, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts, sizes, spacing, typography } from '../../styles/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Field, type FieldProps, inputStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TextInputContext } from './TextInputContext';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  isPassword?: boolean;
  isClearable?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  icon,
  prefix,
  isPassword,
  isClearable,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const Input = useContext(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field {...{ label, hint, error, isLabelHidden }}>
      <View
        style={[
          inputStyles.box,
          isFocused && !error && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        {prefix ? <AppText color="textSecondary">{prefix}</AppText> : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={false}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.style,
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {isClearable && inputProps.value ? (
          <IconButton
            icon="close-circle"
            color="inputBorder"
            label={t('common.clear')}
            onPress={() => inputProps.onChangeText?.('')}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    paddingRight: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.title.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
