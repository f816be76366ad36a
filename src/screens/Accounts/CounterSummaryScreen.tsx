import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { ListSkeleton } from '../../components/common/Skeleton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useGetCounterSummaryQuery } from '../../services/api';
import { formatDate } from '../../shared/utils/dates';
import { MethodBreakdown, PersonBreakdown } from './components/Breakdowns';
import { HeadlineAmount } from './components/HeadlineAmount';

export function CounterSummaryScreen() {
  const { t } = useTranslation();
  const query = useGetCounterSummaryQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);

  return (
    <ScrollScreen
      pullToRefresh={pullToRefresh}
      header={<ScreenHeader title={t('billing.counter.title')} />}
      summary={
        query.data && (
          <Card style={styles.totalCard}>
            <AppText variant="secondary" color="textSecondary" isCentered>
              {t('billing.counter.net', { date: formatDate(query.data.date) })}
            </AppText>
            <HeadlineAmount paise={query.data.netPaise} />
          </Card>
        )
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {summary => (
          <>
            <MethodBreakdown rows={summary.byMethod} />
            <PersonBreakdown
              title={t('billing.breakdown.byCollector')}
              rows={summary.byCollector}
            />
            <AppText variant="secondary" color="textSecondary" isCentered>
              {t('billing.counter.hint')}
            </AppText>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ totalCard: { gap: 0 } });
