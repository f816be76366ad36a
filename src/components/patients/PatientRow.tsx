import { useToday } from '../../hooks/useServerClock';
import type { PatientSummary } from '../../services/api';
import { formatAgeAndSex } from '../../shared/i18n/formatters';
import { joinDetails } from '../../shared/utils/text';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';

interface PatientRowProps {
  patient: PatientSummary;
  /** Follows the age and sex. */
  detail?: string;
  onPress(): void;
}

export function PatientRow({ patient, detail, onPress }: PatientRowProps) {
  const today = useToday();
  return (
    <ListRow
      title={patient.name}
      subtitle={joinDetails(formatAgeAndSex(patient, today), detail)}
      leading={<Avatar name={patient.name} />}
      onPress={onPress}
    />
  );
}
