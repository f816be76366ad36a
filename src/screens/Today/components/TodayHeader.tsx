import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSwitcher } from '../../../components/common/DateSwitcher';
import { IconButton } from '../../../components/common/IconButton';
import { TabHeader } from '../../../components/common/TabHeader';
import { TextField } from '../../../components/common/TextField';
import { useCurrentMember } from '../../../contexts/CurrentMemberContext';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useToday } from '../../../hooks/useServerClock';
import { countDaysBetween, formatDate } from '../../../shared/utils/dates';
import { useIsShortWindow } from '../useIsShortWindow';

const RELATIVE_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

interface TodayHeaderProps {
  date: string;
  onDateChange(date: string): void;
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange(searchText: string | null): void;
}

export function TodayHeader({
  date,
  onDateChange,
  searchText,
  onSearchTextChange,
}: TodayHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useCurrentMember();
  const today = useToday();
  const isFocused = useIsFocused();
  const isShortWindow = useIsShortWindow();
  const [isSwitcherRequested, setIsSwitcherRequested] = useState(false);
  const relativeDay = RELATIVE_DAYS[countDaysBetween(today, date)];
  const isSearching = searchText !== null;
  const isSwitcherCollapsed =
    isShortWindow && date === today && !isSwitcherRequested;
  const hasCounterSummary =
    permissions.includes('collect_payments') &&
    !permissions.includes('view_accounts');

  useBackHandler(() => onSearchTextChange(null), isSearching && isFocused);

  function returnToToday() {
    setIsSwitcherRequested(false);
    onDateChange(today);
  }

  return (
    <TabHeader
      overline={isSwitcherCollapsed ? formatDate(date) : undefined}
      title={
        relativeDay ? t(`common.${relativeDay}`) : formatDate(date, 'EEEE')
      }
      actions={
        <>
          {isSwitcherCollapsed && !isSearching && (
            <IconButton
              icon="calendar-blank-outline"
              color="textOnPrimary"
              label={t('today.changeDay')}
              onPress={() => setIsSwitcherRequested(true)}
            />
          )}
          {date !== today && (
            <IconButton
              icon="calendar-today"
              color="textOnPrimary"
              label={t('today.goToToday')}
              onPress={returnToToday}
            />
          )}
          {date === today && hasCounterSummary && (
            <IconButton
              icon="cash-register"
              color="textOnPrimary"
              label={t('today.counterSummary')}
              onPress={() => navigation.navigate('CounterSummary')}
            />
          )}
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            color="textOnPrimary"
            label={t(isSearching ? 'today.closeSearch' : 'today.search')}
            onPress={() => onSearchTextChange(isSearching ? null : '')}
          />
        </>
      }
    >
      {isSearching && (
        <TextField
          label={t('today.searchPlaceholder')}
          isLabelHidden
          placeholder={t('today.searchPlaceholder')}
          icon="magnify"
          autoFocus
          returnKeyType="search"
          isClearable
          value={searchText}
          onChangeText={onSearchTextChange}
        />
      )}
      {!isSearching && !isSwitcherCollapsed && (
        <DateSwitcher date={date} onChange={onDateChange} />
      )}
    </TabHeader>
  );
}
