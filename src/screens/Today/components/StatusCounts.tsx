import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '../../../components/appointments/appointmentDisplay';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Touchable } from '../../../components/common/Touchable';
import type { AppointmentStatus, AppointmentView } from '../../../services/api';
import { colors, radii, spacing, tones } from '../../../styles/theme';
import { useIsShortWindow } from '../useIsShortWindow';

const STATUSES = ['booked', 'checked_in', 'in_consultation', 'done'] as const;

interface StatusCountsProps {
  /** Undefined until the day has loaded. */
  appointments: AppointmentView[] | undefined;
  selectedStatus: AppointmentStatus | null;
  onSelect(status: AppointmentStatus | null): void;
}

/** The day's counts; each is also a filter. */
export function StatusCounts({
  appointments,
  selectedStatus,
  onSelect,
}: StatusCountsProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <Card style={[styles.card, isShortWindow && styles.shortCard]}>
      {STATUSES.map((status, index) => {
        const tone = STATUS_TONES[status];
        const isSelected = status === selectedStatus;
        const count = appointments?.filter(
          item => item.status === status,
        ).length;
        return (
          <View key={status} style={[styles.cell, index > 0 && styles.divided]}>
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onSelect(isSelected ? null : status)}
              style={[
                styles.count,
                isSelected && { backgroundColor: tones[tone].background },
              ]}
            >
              <AppText
                variant={isShortWindow ? 'subheading' : 'heading'}
                tone={tone}
              >
                {count ?? '–'}
              </AppText>
              <AppText
                variant="secondary"
                weight={isSelected ? 'bold' : 'regular'}
                color="textSecondary"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`today.counts.${status}`)}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    padding: 0,
    paddingVertical: spacing.sm,
    gap: 0,
  },
  shortCard: { paddingVertical: 2 },
  cell: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  count: {
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radii.control,
  },
});
