import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { useToday } from '../../../hooks/useServerClock';
import type { PeriodSelection } from '../../../shared/navigation/billing';
import { joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../styles/theme';
import { formatPeriod, getAdjacentDates } from '../periods';

interface PeriodSwitcherProps extends PropsWithChildren {
  selection: PeriodSelection;
  onDateChange(date: string): void;
}

/** Previous and next around the period's name and `children`, which open a calendar. */
export function PeriodSwitcher({
  selection,
  onDateChange,
  children,
}: PeriodSwitcherProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [previousDate, nextDate] = getAdjacentDates(selection);

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        label={t(`billing.previous.${selection.period}`)}
        onPress={() => onDateChange(previousDate)}
      />
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.center}>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {joinDetails(
            t('billing.summary.net'),
            formatPeriod(selection, today),
          )}
        </AppText>
        {children}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t(`billing.next.${selection.period}`)}
        isDisabled={nextDate > today}
        onPress={() => onDateChange(nextDate)}
      />
      <DateTimePicker
        mode="date"
        value={selection.date}
        maximumDate={today}
        isVisible={isPickerOpen}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={date => {
          setIsPickerOpen(false);
          onDateChange(date);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    marginHorizontal: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  center: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
