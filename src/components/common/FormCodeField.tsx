import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeInput } from './CodeInput';
import { Field } from './Field';
import type { FormFieldProps } from './FormTextField';

/** For `useFormSubmit`, in a form whose `FormCodeField` is named `code`. */
export const CODE_ERROR_FIELDS = {
  invalid_code: 'code',
  code_already_used: 'code',
  account_locked: 'code',
} as const;

/** The authenticator code that confirms a sensitive change. */
export function FormCodeField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  const label = t('common.fields.code');
  return (
    <Field
      label={label}
      hint={t('auth.code.hint')}
      error={fieldState.error?.message}
    >
      <CodeInput
        ref={field.ref}
        label={label}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
