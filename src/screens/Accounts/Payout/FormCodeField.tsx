import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '../../../components/common/CodeInput';
import { Field } from '../../../components/common/Field';
import type { FormFieldProps } from '../../../components/common/FormTextField';

export const CODE_ERROR_FIELDS = {
  invalid_code: 'code',
  code_already_used: 'code',
} as const;

export function FormCodeField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  const label = t('billing.payout.code');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <CodeInput label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
