import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServerClock } from '../../../../hooks/useServerClock';
import type { WaitingRoomDoctor } from '../../../../services/api';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/theme';
import { findPageIndex, splitIntoPages } from '../boardPages';
import { useBoardLayout } from '../useBoardLayout';
import { BoardText } from './BoardText';
import { DoctorPanel } from './DoctorPanel';

/** `doctors` must not be empty. */
export function DoctorPages({ doctors }: { doctors: WaitingRoomDoctor[] }) {
  const { t } = useTranslation();
  const { isLandscape, maxPageSize, scale } = useBoardLayout();
  const pages = splitIntoPages(doctors, maxPageSize);
  const pageIndex = useServerClock(nowMs => findPageIndex(pages, nowMs));

  return (
    <View style={layout.fill}>
      <View
        style={[
          layout.fill,
          isLandscape && styles.columns,
          { gap: spacing.md * scale },
        ]}
      >
        {pages[pageIndex]?.map(doctor => (
          <DoctorPanel key={doctor.id} doctor={doctor} />
        ))}
      </View>
      <View style={[styles.footer, { height: 20 * scale }]}>
        {pages.length > 1 && (
          <BoardText size={12} color="waitingRoomTextSecondary">
            {t('queue.waitingRoom.page', {
              pageNumber: pageIndex + 1,
              pageCount: pages.length,
            })}
          </BoardText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  footer: { alignItems: 'center', justifyContent: 'center' },
});
