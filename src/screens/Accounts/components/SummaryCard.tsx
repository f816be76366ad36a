import { Card } from '../../../components/common/Card';
import { Skeleton } from '../../../components/common/Skeleton';
import type { CollectionSummary } from '../../../services/api';
import type { PeriodSelection } from '../../../shared/navigation/billing';
import { buildChartBars } from '../chartBars';
import { CHART_HEIGHT, CollectionsChart } from './CollectionsChart';
import { HeadlineAmount } from './HeadlineAmount';
import { PeriodSwitcher } from './PeriodSwitcher';
import { SummaryFigures } from './SummaryFigures';

interface SummaryCardProps {
  selection: PeriodSelection;
  summary: CollectionSummary | undefined;
  isFetching: boolean;
  onDateChange(date: string): void;
}

export function SummaryCard({
  selection,
  summary,
  isFetching,
  onDateChange,
}: SummaryCardProps) {
  const isLoading = summary === undefined && isFetching;
  return (
    <Card>
      <PeriodSwitcher selection={selection} onDateChange={onDateChange}>
        {summary && <HeadlineAmount paise={summary.netPaise} />}
        {isLoading && <Skeleton width={160} height={42} />}
      </PeriodSwitcher>
      {summary && (
        <>
          <CollectionsChart
            bars={buildChartBars(selection.period, summary.byInterval)}
          />
          <SummaryFigures summary={summary} />
        </>
      )}
      {isLoading && (
        <>
          <Skeleton height={CHART_HEIGHT} />
          <Skeleton height={92} />
        </>
      )}
    </Card>
  );
}
