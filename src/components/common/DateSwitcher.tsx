import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToday } from '../../hooks/useServerClock';
import { formatDate, shiftDate } from '../../shared/utils/dates';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface DateSwitcherProps {
  date: string;
  minimumDate?: string;
  onChange(date: string): void;
}

/** Previous day, calendar and next day, for the teal header. */
export function DateSwitcher({
  date,
  minimumDate,
  onChange,
}: DateSwitcherProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentYear = date.slice(0, 4) === useToday().slice(0, 4);
  const dateText = formatDate(
    date,
    isCurrentYear ? undefined : 'EEE, d MMM yyyy',
  );

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        color="textOnPrimary"
        label={t('common.previousDay')}
        isDisabled={minimumDate !== undefined && date <= minimumDate}
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <Touchable
        aria-label={t('common.chooseDate', { date: dateText })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}
      >
        <Icon name="calendar-blank-outline" size={18} color="textOnPrimary" />
        <AppText variant="title" color="textOnPrimary">
          {dateText}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        color="textOnPrimary"
        label={t('common.nextDay')}
        onPress={() => onChange(shiftDate(date, 1))}
      />
      <DateTimePicker
        mode="date"
        value={date}
        minimumDate={minimumDate}
        isVisible={isPickerOpen}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={pickedDate => {
          setIsPickerOpen(false);
          onChange(pickedDate);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryDark,
  },
  date: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
