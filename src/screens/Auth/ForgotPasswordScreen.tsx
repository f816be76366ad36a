import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { emailInput } from '../../components/common/inputPresets';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequestPasswordResetMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { emailField } from '../../shared/validation/fields';
import { AuthLayout } from './components/AuthLayout';
import { AuthSubmit } from './components/AuthSubmit';

const schema = z.object({ email: emailField });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const [requestReset] = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: route.params,
  });
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestReset({ forgotPasswordRequest: { email } }).unwrap();
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthLayout
      icon="lock-reset"
      title={t('account.forgotPassword.title')}
      subtitle={t('account.forgotPassword.subtitle')}
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('common.fields.email')}
        {...emailInput}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <AuthSubmit
        label={t('account.forgotPassword.submit')}
        submission={submission}
      />
      <Button
        label={t('account.forgotPassword.haveCode')}
        variant="text"
        onPress={() => navigation.navigate('ResetPassword', {})}
      />
    </AuthLayout>
  );
}
