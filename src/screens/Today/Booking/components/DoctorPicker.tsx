import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Section } from '../../../../components/common/Section';
import { Touchable } from '../../../../components/common/Touchable';
import { useListAppointmentsQuery } from '../../../../services/api';
import { colors, radii, spacing } from '../../../../styles/theme';
import type { SlotSelection } from '../useSlotSelection';

export function DoctorPicker({ selection }: { selection: SlotSelection }) {
  const { t } = useTranslation();
  const { date, isToday, doctors, doctor: selectedDoctor } = selection;
  const { data: day } = useListAppointmentsQuery({ date }, { skip: !isToday });

  function describeQueue(doctorId: string) {
    const waiting = day?.items.filter(
      item => item.doctorId === doctorId && item.status === 'checked_in',
    );
    return t('booking.waitingCount', { count: waiting?.length ?? 0 });
  }

  return (
    <Section title={t('booking.doctor')}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {doctors.map(doctor => {
          const isSelected = doctor.id === selectedDoctor?.id;
          return (
            <Touchable
              key={doctor.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selection.pickDoctor(doctor.id)}
              style={[styles.card, isSelected && styles.selected]}
            >
              <AppText variant="title" numberOfLines={1}>
                {doctor.shortName}
              </AppText>
              <AppText
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}
              >
                {isToday ? describeQueue(doctor.id) : doctor.specialty}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg, flexGrow: 0 },
  cards: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.sm },
  card: {
    flexGrow: 1,
    minWidth: 104,
    maxWidth: 220,
    padding: 10,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
});
