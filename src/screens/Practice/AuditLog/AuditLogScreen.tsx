import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import type { AuditEntryView } from '../../../services/api';
import { useAuditLogInfiniteQuery } from '../../../services/api/auditLog';
import { AuditEntryList } from './components/AuditEntryList';
import { AuditFilters, type AuditSelection } from './components/AuditFilters';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<AuditSelection>({});
  const filter = {
    staffId: selection.member?.id,
    patientId: selection.patient?.id,
    date: selection.date,
  };
  const logQuery = useAuditLogInfiniteQuery(filter);

  function renderEntries(entries: AuditEntryView[]) {
    if (entries.length > 0) {
      return (
        <AuditEntryList
          // A new filter starts at the top.
          key={JSON.stringify(filter)}
          entries={entries}
          hasNextPage={logQuery.hasNextPage}
          isFetching={logQuery.isFetching}
          error={logQuery.error}
          onLoadMore={logQuery.fetchNextPage}
          onRefresh={logQuery.refetch}
        />
      );
    }
    return Object.values(filter).some(Boolean) ? (
      <EmptyState
        illustration="search"
        title={t('records.audit.noMatch.title')}
        message={t('records.audit.noMatch.message')}
        action={{
          label: t('records.audit.noMatch.action'),
          onPress: () => setSelection({}),
        }}
      />
    ) : (
      <EmptyState
        illustration="shield"
        title={t('records.audit.empty.title')}
        message={t('records.audit.empty.message')}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('records.audit.title')}
          subtitle={t('records.audit.subtitle')}
        />
      }
    >
      <AuditFilters selection={selection} onChange={setSelection} />
      <QueryView query={logQuery}>
        {({ pages }) => renderEntries(pages.flatMap(page => page.items))}
      </QueryView>
    </Screen>
  );
}
