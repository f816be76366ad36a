import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import type { PatientSummary, RecallView } from '../../../services/api';
import { CardList } from '../../../components/common/CardList';
import { RecallRow } from './RecallRow';
import { RecallSheet } from './RecallSheet';

interface RecallListProps {
  recalls: RecallView[];
  onOpenRecord(patient: PatientSummary): void;
  onRefresh(): Promise<unknown>;
}

export function RecallList({
  recalls,
  onOpenRecord,
  onRefresh,
}: RecallListProps) {
  const { t } = useTranslation();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const openedRecall = recalls.find(({ id }) => id === openedId);

  if (recalls.length === 0) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('records.recall.empty.title')}
        message={t('records.recall.empty.message')}
      />
    );
  }
  return (
    <>
      <CardList
        items={recalls}
        onRefresh={onRefresh}
        renderRow={recall => (
          <RecallRow recall={recall} onOpen={() => setOpenedId(recall.id)} />
        )}
      />
      {openedRecall && (
        <RecallSheet
          recall={openedRecall}
          onOpenRecord={() => onOpenRecord(openedRecall.patient)}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}
