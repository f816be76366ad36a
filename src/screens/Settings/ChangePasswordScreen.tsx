import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '../../components/common/FormTextField';
import {
  buildNextKeyProps,
  currentPasswordInput,
} from '../../components/common/inputPresets';
import { NewPasswordField } from '../../components/common/NewPasswordField';
import { Notice } from '../../components/common/Notice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useChangePasswordMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import {
  newPasswordField,
  passwordField,
} from '../../shared/validation/fields';

const schema = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(
    form,
    async changePasswordRequest => {
      await changePassword({ changePasswordRequest }).unwrap();
      showToast({ message: t('account.changePassword.saved') });
      markSaved();
      navigation.goBack();
    },
    { incorrect_password: 'currentPassword' },
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.changePassword.title')} />}
      footer={
        <SubmitFooter
          label={t('account.changePassword.submit')}
          submission={submission}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('account.fields.currentPassword')}
        {...currentPasswordInput}
        {...buildNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('account.fields.newPassword')}
        onSubmit={submission.submitForm}
      />
      <Notice tone="info" message={t('account.changePassword.notice')} />
    </ScrollScreen>
  );
}
