import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { t } from '../../../shared/i18n';
import { parseRupees } from '../../../shared/utils/money';
import { createRequiredField } from '../../../shared/validation/fields';

const MAX_FEE_PAISE = 10_000_000;
const feeMessage = t('practice.doctors.feeInvalid');

export const doctorSchema = z.object({
  name: createRequiredField(t('practice.doctors.nameRequired')),
  specialty: createRequiredField(t('practice.doctors.specialtyRequired')),
  registrationNo: createRequiredField(
    t('practice.doctors.registrationNoRequired'),
  ),
  feePaise: z
    .string()
    .transform(parseRupees)
    .pipe(z.number(feeMessage).max(MAX_FEE_PAISE, feeMessage)),
  departmentId: z.string().min(1, t('practice.doctors.departmentRequired')),
  staffId: z.string().nullable(),
});

export type DoctorFormControl = Control<
  z.input<typeof doctorSchema>,
  unknown,
  z.output<typeof doctorSchema>
>;
