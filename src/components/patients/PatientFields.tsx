import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { createPatientSchema } from '../../shared/validation/fields';
import { FormSegmentedField } from '../common/FormSegmentedField';
import { FormTextField } from '../common/FormTextField';
import { buildNextKeyProps } from '../common/inputPresets';

type PatientSchema = ReturnType<typeof createPatientSchema>;

type PatientForm = UseFormReturn<
  z.input<PatientSchema>,
  unknown,
  z.output<PatientSchema>
>;

const SEXES = ['f', 'm', 'other'] as const;

/** Name, year of birth and sex. The owner of `form` places the phone field. */
export function PatientFields({ form }: { form: PatientForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.fields.fullName')}
        autoCapitalize="words"
        autoComplete="off"
        {...buildNextKeyProps(() => form.setFocus('birthYear'))}
      />
      <FormTextField
        control={form.control}
        name="birthYear"
        label={t('common.fields.birthYear')}
        placeholder={t('common.fields.birthYearPlaceholder')}
        inputMode="numeric"
      />
      <FormSegmentedField
        control={form.control}
        name="sex"
        label={t('common.fields.sex')}
        options={SEXES.map(value => ({
          value,
          label: t(`common.sex.${value}`),
        }))}
      />
    </>
  );
}
