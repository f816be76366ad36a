import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '../../../components/common/FormTextField';
import { singleUseCodeInput } from '../../../components/common/inputPresets';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { singleUseCodeField } from '../../../shared/validation/account';
import { AuthSubmit } from './AuthSubmit';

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
  const submission = useFormSubmit(form, ({ code }) => onSubmit(code), {
    invalid_code: 'code',
    invalid_email_code: 'code',
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={label}
        hint={hint}
        {...singleUseCodeInput}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <AuthSubmit label={t('account.continue')} submission={submission} />
    </>
  );
}
