import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  info: 'information-outline',
  primary: 'information-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  /** Without a message, nothing is rendered. */
  message: string | undefined;
  tone?: Tone;
}

export function Notice({ message, tone = 'error' }: NoticeProps) {
  useEffect(() => {
    if (message && tone === 'error') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={ICONS[tone]} size={20} tone={tone} />
      <AppText variant="secondary" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
});
