import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { QueryView } from '../../../../components/common/QueryView';
import { Section } from '../../../../components/common/Section';
import { Skeleton } from '../../../../components/common/Skeleton';
import { Touchable } from '../../../../components/common/Touchable';
import { formatDate, formatTime } from '../../../../shared/utils/dates';
import { colors, radii, sizes, spacing } from '../../../../styles/theme';
import type { SlotSelection } from '../useSlotSelection';
import { ExtraSlotOffer } from './ExtraSlotOffer';

const COLLAPSED_CELL_COUNT = 6;

interface CellProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

function Cell({ label, isSelected, onPress }: CellProps) {
  return (
    <View style={styles.cell}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.slot, isSelected && styles.selected]}
      >
        <AppText weight="medium" color={isSelected ? 'textOnPrimary' : 'text'}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

export function SlotPicker({ selection }: { selection: SlotSelection }) {
  const { t } = useTranslation();
  const { date, isToday, doctor, openSlots, slotsQuery } = selection;
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedIndex = openSlots.findIndex(
    ({ id }) => id === selection.slot?.id,
  );
  const visibleSlots =
    isExpanded ||
    selectedIndex >= COLLAPSED_CELL_COUNT - 1 ||
    openSlots.length <= COLLAPSED_CELL_COUNT
      ? openSlots
      : openSlots.slice(0, COLLAPSED_CELL_COUNT - 1);
  const hiddenCount = openSlots.length - visibleSlots.length;

  return (
    <Section
      title={
        isToday
          ? t('booking.slotsToday')
          : t('booking.slotsOnDate', { date: formatDate(date) })
      }
    >
      <QueryView query={slotsQuery} skeleton={<Skeleton height={96} />}>
        {() =>
          doctor && openSlots.length === 0 ? (
            <ExtraSlotOffer
              key={`${doctor.id} ${date}`}
              doctorId={doctor.id}
              date={date}
              onCreated={selection.pickSlot}
            />
          ) : (
            <View role="radiogroup" style={styles.grid}>
              {visibleSlots.map(slot => (
                <Cell
                  key={slot.id}
                  label={formatTime(slot.startsAt)}
                  isSelected={slot.id === selection.slot?.id}
                  onPress={() => selection.pickSlot(slot)}
                />
              ))}
              {hiddenCount > 0 && (
                <Cell
                  label={t('booking.moreSlots', { count: hiddenCount })}
                  onPress={() => setIsExpanded(true)}
                />
              )}
            </View>
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  slot: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
});
