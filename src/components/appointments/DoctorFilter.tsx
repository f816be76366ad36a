import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import { useDoctors } from '../../hooks/useDoctors';
import { FilterChips } from '../common/FilterChips';

interface DoctorFilterProps {
  doctorId: string | null;
  onChange(doctorId: string | null): void;
}

/** Renders nothing for a member who can see only one doctor. */
export function DoctorFilter({ doctorId, onChange }: DoctorFilterProps) {
  const { t } = useTranslation();
  const { role } = useCurrentMember();
  const doctors = useDoctors().filter(
    doctor => doctor.active || doctor.id === doctorId,
  );
  if (role === 'doctor' || doctors.length < 2) {
    return null;
  }
  return (
    <FilterChips
      value={doctorId}
      onChange={onChange}
      options={[
        { value: null, label: t('appointments.allDoctors') },
        ...doctors.map(({ id, shortName }) => ({
          value: id,
          label: shortName,
        })),
      ]}
    />
  );
}
