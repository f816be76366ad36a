import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { PatientRow } from '../../../components/patients/PatientRow';
import { useToday } from '../../../hooks/useServerClock';
import type { RecentPatient } from '../../../services/api';
import { formatDate } from '../../../shared/utils/dates';
import { CardList } from '../../../components/common/CardList';

interface RecentPatientListProps {
  patients: RecentPatient[];
  onSelect(patient: RecentPatient): void;
  onRefresh(): Promise<unknown>;
}

export function RecentPatientList({
  patients,
  onSelect,
  onRefresh,
}: RecentPatientListProps) {
  const { t } = useTranslation();
  const today = useToday();
  if (patients.length === 0) {
    return (
      <EmptyState
        illustration="people"
        title={t('records.recent.empty.title')}
        message={t('records.recent.empty.message')}
      />
    );
  }
  return (
    <CardList
      items={patients}
      onRefresh={onRefresh}
      renderRow={patient => (
        <PatientRow
          patient={patient}
          detail={
            patient.lastVisitDate === today
              ? t('common.today')
              : formatDate(patient.lastVisitDate, 'd MMM')
          }
          onPress={() => onSelect(patient)}
        />
      )}
    />
  );
}
