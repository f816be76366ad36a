import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppointmentView } from '../../services/api';
import { spacing, tones } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { STATUS_TONES } from './appointmentDisplay';

type TokenBadgeProps = Pick<AppointmentView, 'token' | 'status'>;

export function TokenBadge({ token, status }: TokenBadgeProps) {
  const { t } = useTranslation();
  const tone = STATUS_TONES[status];
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <AppText
        aria-label={t('appointments.token', { token })}
        variant="subheading"
        weight="bold"
        tone={tone}
      >
        {token}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 46,
    minHeight: 46,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
