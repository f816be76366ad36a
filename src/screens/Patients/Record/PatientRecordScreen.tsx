import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ListSkeleton } from '../../../components/common/Skeleton';
import { isApiError } from '../../../services/api';
import { getErrorMessage } from '../../../shared/i18n/errorMessages';
import type { ScreenProps } from '../../../shared/navigation';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';
import { ContactCard } from './components/ContactCard';
import { RecordHeader } from './components/RecordHeader';
import { ReportViewer } from './components/ReportViewer';
import { VisitList } from './components/VisitList';
import { usePatientRecord } from './usePatientRecord';

export function PatientRecordScreen({ route }: ScreenProps<'PatientRecord'>) {
  const { t } = useTranslation();
  const { record, error, openRecord, replaceReport } = usePatientRecord(
    route.params.patientId,
  );
  const [viewedReportId, setViewedReportId] = useState<string | null>(null);
  const viewedVisit = record?.visits.find(({ reports }) =>
    reports.some(({ id }) => id === viewedReportId),
  );

  // The viewer is no route, because a return from one would be another audited opening.
  usePreventRemove(viewedVisit !== undefined, () => setViewedReportId(null));

  if (record === undefined) {
    return (
      <Screen header={<ScreenHeader title={t('records.record.title')} />}>
        {error ? (
          <EmptyState
            illustration="disconnected"
            title={t('records.record.openFailed')}
            message={
              isApiError(error, 'offline')
                ? t('records.record.openOffline')
                : getErrorMessage(error)
            }
            action={{ label: t('common.retry'), onPress: openRecord }}
          />
        ) : (
          <View style={styles.skeleton}>
            <ListSkeleton rowCount={2} />
            <ListSkeleton rowCount={3} />
          </View>
        )}
      </Screen>
    );
  }

  return (
    <>
      <View aria-hidden={viewedVisit !== undefined} style={layout.fill}>
        <RecordHeader record={record} />
        <VisitList
          visits={record.visits}
          summary={<ContactCard record={record} onRecallChange={openRecord} />}
          refreshError={error}
          openRecord={openRecord}
          onViewReport={setViewedReportId}
        />
      </View>
      {viewedVisit && (
        <ReportViewer
          visit={viewedVisit}
          reportId={viewedReportId}
          openRecord={openRecord}
          onSelect={setViewedReportId}
          onReplace={replaceReport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg, gap: spacing.xl },
});
