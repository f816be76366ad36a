import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoctorFilter } from '../../../components/appointments/DoctorFilter';
import { EmptyState } from '../../../components/common/EmptyState';
import { FilterChips } from '../../../components/common/FilterChips';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useToday } from '../../../hooks/useServerClock';
import { useListLedgerPagesInfiniteQuery } from '../../../services/api/cache/billing';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../styles/theme';
import { PagedCardList } from '../components/PagedCardList';
import { formatPeriod } from '../periods';
import { ExportButton } from './ExportButton';
import { useTransactionRenderer } from './useTransactionRenderer';

const FILTERS = [
  { labelKey: 'billing.ledger.all', params: {} },
  { labelKey: 'billing.methods.cash', params: { method: 'cash' } },
  { labelKey: 'billing.methods.upi', params: { method: 'upi' } },
  { labelKey: 'billing.methods.card', params: { method: 'card' } },
  { labelKey: 'billing.methods.online', params: { kind: 'online' } },
  { labelKey: 'billing.ledger.refunds', params: { kind: 'refund' } },
  { labelKey: 'billing.ledger.payouts', params: { kind: 'payout' } },
] as const;
const ALL_FILTER_KEY = FILTERS[0].labelKey;

export function LedgerScreen({ route }: ScreenProps<'Ledger'>) {
  const { t } = useTranslation();
  const today = useToday();
  const renderTransaction = useTransactionRenderer();
  const [filterKey, setFilterKey] = useState<string>(ALL_FILTER_KEY);
  const [doctorId, setDoctorId] = useState<string | null>(null);
  const query = useListLedgerPagesInfiniteQuery({
    ...route.params,
    ...FILTERS.find(filter => filter.labelKey === filterKey)?.params,
    doctorId,
  });

  function clearFilters() {
    setFilterKey(ALL_FILTER_KEY);
    setDoctorId(null);
  }

  const emptyState =
    filterKey === ALL_FILTER_KEY && doctorId === null ? (
      <EmptyState
        illustration="receipt"
        title={t('billing.ledger.emptyTitle')}
        message={t('billing.ledger.emptyMessage')}
      />
    ) : (
      <EmptyState
        illustration="search"
        title={t('billing.ledger.noMatchTitle')}
        message={t('billing.ledger.noMatchMessage')}
        action={{
          label: t('billing.ledger.clearFilters'),
          onPress: clearFilters,
        }}
      />
    );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('billing.ledger.title')}
          subtitle={formatPeriod(route.params, today)}
          actions={<ExportButton selection={route.params} />}
        />
      }
    >
      <View style={styles.filters}>
        <FilterChips<string>
          options={FILTERS.map(({ labelKey }) => ({
            value: labelKey,
            label: t(labelKey),
          }))}
          value={filterKey}
          onChange={setFilterKey}
        />
        <DoctorFilter doctorId={doctorId} onChange={setDoctorId} />
      </View>
      <PagedCardList
        // A new filter starts at the top.
        key={`${filterKey}:${doctorId}`}
        query={query}
        emptyState={emptyState}
        renderRow={renderTransaction}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.sm } });
