import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/common/Skeleton';
import { useDoctors } from '../../../hooks/useDoctors';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';
import { FLOW_STATUSES, type FlowRow } from '../flowColumns';
import { FlowCard } from './FlowCard';

const SKELETON_ROW_COUNT = 3;
const SKELETON_CARD_HEIGHT = 104;

interface FlowGridProps {
  rows: FlowRow[];
  onOpen(appointmentId: string): void;
  onRefresh(): Promise<unknown>;
}

/** One list of rows, not three lists, so that a swiped card can pass over the next column. */
export function FlowGrid({ rows, onOpen, onRefresh }: FlowGridProps) {
  const doctors = useDoctors();
  const pullToRefresh = usePullToRefresh(onRefresh);

  function renderRow({ item: row }: ListRenderItemInfo<FlowRow>) {
    return (
      <View style={styles.row}>
        {row.map((appointment, columnIndex) => (
          <View
            key={columnIndex}
            style={[layout.fill, { zIndex: row.length - columnIndex }]}
          >
            {appointment && (
              <FlowCard
                // A live update remounts the card, so a swipe never ends on another patient.
                key={appointment.id}
                appointment={appointment}
                doctorName={
                  doctors.find(({ id }) => id === appointment.doctorId)
                    ?.shortName ?? appointment.doctorName
                }
                onOpen={onOpen}
              />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      contentContainerStyle={styles.grid}
      {...pullToRefresh}
    />
  );
}

export function FlowGridSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.grid}
    >
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {FLOW_STATUSES.map(status => (
            <View key={status} style={layout.fill}>
              <Skeleton height={SKELETON_CARD_HEIGHT} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
});
