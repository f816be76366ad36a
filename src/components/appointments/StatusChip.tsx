import { useTranslation } from 'react-i18next';

import type { AppointmentStatus } from '../../services/api';
import { Chip } from '../common/Chip';
import { STATUS_TONES } from './appointmentDisplay';

export function StatusChip({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`appointments.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
