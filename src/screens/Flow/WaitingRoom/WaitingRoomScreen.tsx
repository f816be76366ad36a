import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useFeed } from '../../../hooks/useFeed';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useGetWaitingRoomQuery } from '../../../services/api';
import { selectClockOffsetMs } from '../../../shared/redux/clockSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { formatTime } from '../../../shared/utils/dates';
import { layout } from '../../../styles/layout';
import { colors } from '../../../styles/theme';
import { BoardHeader } from './components/BoardHeader';
import { BoardMessage } from './components/BoardMessage';
import { DoctorPages } from './components/DoctorPages';
import { ExitDialog } from './components/ExitDialog';
import { useBoardLayout } from './useBoardLayout';
import { useKioskMode } from './useKioskMode';

// Covers what the feed does not report, such as midnight, and keeps the session from idling.
const POLLING_INTERVAL_MS = 30_000;

export function WaitingRoomScreen() {
  const { t } = useTranslation();
  const { scale } = useBoardLayout();
  const isOffline = useIsOffline();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [isExitOpen, setIsExitOpen] = useState(false);
  const {
    data: board,
    error,
    fulfilledTimeStamp,
  } = useGetWaitingRoomQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  useFeed();
  useKioskMode(() => setIsExitOpen(false));

  const isDisconnected = isOffline || error !== undefined;
  const warning =
    isDisconnected && fulfilledTimeStamp !== undefined
      ? t('queue.waitingRoom.reconnecting', {
          time: formatTime(fulfilledTimeStamp + clockOffsetMs),
        })
      : undefined;

  function renderContent() {
    if (board === undefined) {
      const state = isDisconnected ? 'disconnected' : 'loading';
      return (
        <BoardMessage
          icon={isDisconnected ? 'cloud-off-outline' : 'television'}
          title={t(`queue.waitingRoom.${state}.title`)}
          message={t(`queue.waitingRoom.${state}.message`)}
        />
      );
    }
    if (board.doctors.length === 0) {
      return (
        <BoardMessage
          icon="calendar-blank-outline"
          title={t('queue.waitingRoom.empty.title')}
          message={t('queue.waitingRoom.empty.message')}
        />
      );
    }
    return <DoctorPages doctors={board.doctors} />;
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden />
      <View
        aria-hidden={isExitOpen}
        style={[layout.fill, { paddingHorizontal: 20 * scale }]}
      >
        <BoardHeader
          clinicName={board?.clinicName}
          warning={warning}
          onExit={() => setIsExitOpen(true)}
        />
        {renderContent()}
      </View>
      {isExitOpen && <ExitDialog onClose={() => setIsExitOpen(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.waitingRoomBackground },
});
