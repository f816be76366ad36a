import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, radii, spacing } from '../../../../styles/theme';

const KEY_WIDTH = 68;

interface KeypadProps {
  isDisabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

/** The system keyboard would cover a phone's whole screen in landscape. */
export function Keypad({ isDisabled, onDigit, onDelete }: KeypadProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.keypad}>
      {[...'1234567890'].map(digit => (
        <Touchable
          key={digit}
          disabled={isDisabled}
          onPress={() => onDigit(digit)}
          style={[styles.key, styles.digit]}
        >
          <AppText variant="heading" weight="semiBold" allowFontScaling={false}>
            {digit}
          </AppText>
        </Touchable>
      ))}
      <Touchable
        aria-label={t('queue.waitingRoom.exit.deleteDigit')}
        disabled={isDisabled}
        onPress={onDelete}
        style={styles.key}
      >
        <Icon name="backspace-outline" size={24} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    width: 3 * KEY_WIDTH + 2 * spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  key: {
    width: KEY_WIDTH,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digit: { borderRadius: radii.control, backgroundColor: colors.background },
});
