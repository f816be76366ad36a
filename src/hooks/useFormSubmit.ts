import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { type ApiErrorCode, isApiError } from '../services/api';
import { t } from '../shared/i18n';
import { getErrorMessage } from '../shared/i18n/errorMessages';

/**
 * Validates `form` and calls `saveValues`. A refusal goes beside its field if the
 * server names one or `fieldByErrorCode` does; otherwise it becomes `errorMessage`.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
  fieldByErrorCode: Partial<Record<ApiErrorCode, Path<Input>>> = {},
) {
  const { crashReporter } = useDeviceServices();
  const { errors, isSubmitting } = form.formState;

  function showError(error: unknown) {
    const message = getErrorMessage(error);
    if (!isApiError(error)) {
      crashReporter.captureError(error);
      form.setError('root', { message });
      return;
    }
    const invalidFields = Object.keys(error.fieldErrors ?? {})
      .map(path => path.split('.').at(-1) ?? path)
      .filter((name): name is Path<Input> => name in form.getValues());
    for (const name of invalidFields) {
      form.setError(name, { message: t('common.validation.invalid') });
    }
    if (invalidFields.length === 0) {
      form.setError(fieldByErrorCode[error.code] ?? 'root', { message });
    }
  }

  async function submitForm() {
    if (!isSubmitting) {
      await form.handleSubmit(values => saveValues(values).catch(showError))();
    }
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
