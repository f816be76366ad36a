import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Field, type FieldProps, inputStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon: IconName;
  onPress(): void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText ?? t('common.select');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          inputStyles.box,
          styles.box,
          Boolean(fieldProps.error) && inputStyles.invalid,
        ]}
      >
        <AppText
          variant="title"
          weight="regular"
          color={valueText ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: spacing.md },
  value: { flex: 1 },
});
