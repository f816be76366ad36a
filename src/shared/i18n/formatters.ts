import type { PatientSummary } from '../../services/api';
import { joinDetails } from '../utils/text';
import { t } from '.';

/** "14 min" or "1 h 5 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours === 0
    ? t('common.minutes', { minutes })
    : t('common.hoursAndMinutes', { hours, minutes });
}

/** "34 years · Female" */
export function formatAgeAndSex(
  patient: Pick<PatientSummary, 'birthYear' | 'sex'>,
  today: string,
): string {
  const age = Number(today.slice(0, 4)) - patient.birthYear;
  return joinDetails(
    age === 0 ? t('common.infant') : t('common.age', { count: age }),
    t(`common.sex.${patient.sex}`),
  );
}
