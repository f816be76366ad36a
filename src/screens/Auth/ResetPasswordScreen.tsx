import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import {
  buildNextKeyProps,
  singleUseCodeInput,
} from '../../components/common/inputPresets';
import { NewPasswordField } from '../../components/common/NewPasswordField';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequestAction } from '../../hooks/useRequestAction';
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { singleUseCodeField } from '../../shared/validation/account';
import { newPasswordField } from '../../shared/validation/fields';
import { AuthLayout } from './components/AuthLayout';
import { AuthSubmit } from './components/AuthSubmit';

const schema = z.object({
  code: singleUseCodeField,
  password: newPasswordField,
});

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRequestAction();
  const [resetPassword] = useResetPasswordMutation();
  const [requestReset, { isLoading: isResending }] =
    useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(
    form,
    async resetPasswordRequest => {
      await resetPassword({ resetPasswordRequest }).unwrap();
      showToast({ message: t('account.resetPassword.saved') });
      markSaved();
      navigation.popToTop();
    },
    { invalid_email_code: 'code' },
  );

  return (
    <AuthLayout
      icon="email-lock-outline"
      title={t('account.resetPassword.title')}
      subtitle={
        email
          ? t('account.resetPassword.subtitleWithEmail', { email })
          : t('account.resetPassword.subtitle')
      }
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('account.resetPassword.code')}
        {...singleUseCodeInput}
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('account.fields.newPassword')}
        onSubmit={submission.submitForm}
      />
      <AuthSubmit
        label={t('account.resetPassword.submit')}
        submission={submission}
      />
      {email ? (
        <Button
          label={t('account.resetPassword.resend')}
          variant="text"
          isBusy={isResending}
          onPress={() =>
            runAction({
              sendRequest: () =>
                requestReset({ forgotPasswordRequest: { email } }).unwrap(),
              successMessage: t('account.resetPassword.resent'),
            })
          }
        />
      ) : null}
    </AuthLayout>
  );
}
