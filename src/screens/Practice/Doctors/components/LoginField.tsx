import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../../components/common/SelectField';
import { useDoctors } from '../../../../hooks/useDoctors';
import {
  type StaffMemberView,
  useListStaffQuery,
} from '../../../../services/api';
import { joinDetails } from '../../../../shared/utils/text';
import type { DoctorFormControl } from '../doctorSchema';

interface LoginFieldProps {
  control: DoctorFormControl;
  /** The login that the doctor is linked to now, which stays selectable. */
  linkedStaffId: string | null;
}

export function LoginField({ control, linkedStaffId }: LoginFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'staffId' });
  const doctors = useDoctors();
  const members = useListStaffQuery().data?.items ?? [];

  function isLinkable({ id, role, active }: StaffMemberView): boolean {
    const isTaken = doctors.some(doctor => doctor.staffId === id);
    return (
      id === linkedStaffId ||
      (active && !isTaken && (role === 'doctor' || role === 'admin'))
    );
  }

  return (
    <SelectField
      label={t('practice.doctors.login')}
      hint={t('practice.doctors.loginHint')}
      options={[
        { value: null, label: t('practice.doctors.noLogin') },
        ...members.filter(isLinkable).map(({ id, name, email }) => ({
          value: id,
          label: joinDetails(name, email),
        })),
      ]}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
