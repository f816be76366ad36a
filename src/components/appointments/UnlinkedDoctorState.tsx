import { useTranslation } from 'react-i18next';

import type { CurrentMember } from '../../services/api';
import { EmptyState } from '../common/EmptyState';

export function isUnlinkedDoctor(member: CurrentMember): boolean {
  return member.role === 'doctor' && member.doctorId === null;
}

export function UnlinkedDoctorState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="people"
      title={t('appointments.unlinkedDoctor.title')}
      message={t('appointments.unlinkedDoctor.message')}
    />
  );
}
