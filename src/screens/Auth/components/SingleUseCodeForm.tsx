import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { singleUseCodeInput } from '../../../components/common/inputPresets';
import { Notice } from '../../../components/common/Notice';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { singleUseCodeField } from '../../../shared/validation/account';

const schema = z.object({ code: singleUseCodeField });

interface SingleUseCodeFormProps {
  label: string;
  hint?: string;
  onSubmit(code: string): Promise<void>;
}

export function SingleUseCodeForm({
  label,
  hint,
  onSubmit,
}: SingleUseCodeFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    ({ code }) => onSubmit(code),
    { invalid_code: 'code', invalid_email_code: 'code' },
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={label}
        hint={hint}
        {...singleUseCodeInput}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Notice message={errorMessage} />
      <Button
        label={t('account.continue')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
