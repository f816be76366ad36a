import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../../components/common/AppText';
import { CardSegment } from '../../../../components/common/Card';
import { BandOverlap } from '../../../../components/common/HeaderBand';
import { Icon } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import { Section } from '../../../../components/common/Section';
import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';
import { useToday } from '../../../../hooks/useServerClock';
import type { Visit } from '../../../../services/api';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/theme';
import { VisitRow } from './VisitRow';

interface VisitListProps {
  visits: Visit[];
  /** A card that lies over the header's edge and scrolls with the visits. */
  summary: ReactNode;
  /** Set if the latest opening failed, so that `visits` may be out of date. */
  refreshError: unknown;
  openRecord(): Promise<void>;
  onViewReport(reportId: string): void;
}

export function VisitList({
  visits,
  summary,
  refreshError,
  openRecord,
  onViewReport,
}: VisitListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const pullToRefresh = usePullToRefresh(openRecord);

  /** Today's visits have a card each; consecutive other visits share one. */
  function sharesCard(visit: Visit | undefined) {
    return visit !== undefined && visit.appointment.serviceDate !== today;
  }

  function renderItem({ item: visit, index }: ListRenderItemInfo<Visit>) {
    const isFirst = !sharesCard(visit) || !sharesCard(visits[index - 1]);
    const isLast = !sharesCard(visit) || !sharesCard(visits[index + 1]);
    return (
      <View style={[layout.column, styles.inset, isLast && styles.cardEnd]}>
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <VisitRow
            visit={visit}
            openRecord={openRecord}
            onViewReport={onViewReport}
          />
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={visits}
      renderItem={renderItem}
      keyExtractor={visit => visit.appointment.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <BandOverlap>{summary}</BandOverlap>
          <View style={[layout.column, styles.inset, styles.heading]}>
            <Notice
              tone="warning"
              message={
                refreshError ? t('records.record.refreshFailed') : undefined
              }
            />
            <Section title={t('records.record.visits')} />
          </View>
        </>
      }
      ListFooterComponent={
        <View style={[layout.row, styles.auditNote]}>
          <Icon name="shield-check-outline" size={18} color="textSecondary" />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.auditText}
          >
            {t('records.record.auditNote')}
          </AppText>
        </View>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
  heading: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    gap: spacing.lg,
  },
  cardEnd: { paddingBottom: spacing.sm },
  auditNote: { padding: spacing.lg, justifyContent: 'center' },
  auditText: { flexShrink: 1 },
});
