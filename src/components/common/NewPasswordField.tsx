import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FormFieldProps, FormTextField } from './FormTextField';
import { newPasswordInput } from './inputPresets';

interface NewPasswordFieldProps {
  label: string;
  onSubmit(): void;
}

/** The last field of a form: its return key submits. */
export function NewPasswordField<Input extends FieldValues, Output>({
  onSubmit,
  ...fieldProps
}: FormFieldProps<Input, Output> & NewPasswordFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      {...newPasswordInput}
      hint={t('auth.signUp.passwordHint')}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
