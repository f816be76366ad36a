import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingButton } from '../../components/common/FloatingButton';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ListSkeleton } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useToday } from '../../hooks/useServerClock';
import {
  type Period,
  useGetCollectionSummaryQuery,
  useListTransactionsQuery,
} from '../../services/api';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/theme';
import { MethodBreakdown, PersonBreakdown } from './components/Breakdowns';
import { OutstandingLinks } from './components/OutstandingLinks';
import { SummaryCard } from './components/SummaryCard';
import { ExportButton } from './Ledger/ExportButton';
import { LedgerPreview } from './Ledger/LedgerPreview';
import { getPeriodDates } from './periods';

const PERIODS: Period[] = ['day', 'week', 'month'];

export function AccountsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('day');
  // Null follows the current day, so that the totals roll over at midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);

  const selection = { period, date: pickedDate ?? today };
  const summaryQuery = useGetCollectionSummaryQuery(selection);
  const ledgerQuery = useListTransactionsQuery(selection);

  function pickDate(date: string) {
    const [, lastDate] = getPeriodDates({ period, date });
    setPickedDate(lastDate >= today ? null : date);
  }

  function refetchAll() {
    return Promise.all([summaryQuery.refetch(), ledgerQuery.refetch()]);
  }

  const pullToRefresh = usePullToRefresh(refetchAll);

  return (
    <View style={layout.fill}>
      <ScrollScreen
        pullToRefresh={pullToRefresh}
        header={
          <TabHeader
            title={t('common.tabs.Accounts')}
            actions={
              <>
                <ExportButton selection={selection} />
                <IconButton
                  icon="bank-outline"
                  color="textOnPrimary"
                  label={t('billing.payout.title')}
                  onPress={() => navigation.navigate('PayoutSettings')}
                />
              </>
            }
          >
            <SegmentedControl<Period>
              isOnBand
              label={t('billing.periods.label')}
              options={PERIODS.map(value => ({
                value,
                label: t(`billing.periods.${value}`),
              }))}
              value={period}
              onChange={setPeriod}
            />
          </TabHeader>
        }
        summary={
          <SummaryCard
            selection={selection}
            summary={summaryQuery.currentData}
            isFetching={summaryQuery.isFetching}
            onDateChange={pickDate}
          />
        }
      >
        <QueryView
          query={{ ...summaryQuery, refetch: refetchAll }}
          skeleton={<ListSkeleton rowCount={3} />}
        >
          {summary => (
            <View style={styles.sections}>
              <OutstandingLinks selection={selection} summary={summary} />
              <LedgerPreview selection={selection} query={ledgerQuery} />
              {summary.byDoctor.length > 0 && (
                <MethodBreakdown rows={summary.byMethod} />
              )}
              <PersonBreakdown
                title={t('billing.breakdown.byDoctor')}
                rows={summary.byDoctor}
              />
              <PersonBreakdown
                title={t('billing.breakdown.byCollector')}
                rows={summary.byCollector}
              />
            </View>
          )}
        </QueryView>
      </ScrollScreen>
      <FloatingButton
        label={t('billing.summary.collect')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('CollectionPicker')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: spacing.lg,
    paddingBottom: sizes.floatingButtonInset - spacing.lg,
  },
});
