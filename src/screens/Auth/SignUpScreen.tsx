import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import {
  buildNextKeyProps,
  emailInput,
} from '../../components/common/inputPresets';
import { NewPasswordField } from '../../components/common/NewPasswordField';
import { Notice } from '../../components/common/Notice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignUpMutation } from '../../services/api';
import { t } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { useAppDispatch } from '../../shared/redux/hooks';
import { startPasswordSession } from '../../shared/redux/sessionThunks';
import {
  createRequiredField,
  emailField,
  newPasswordField,
} from '../../shared/validation/fields';
import { AuthLayout } from './components/AuthLayout';

const schema = z.object({
  clinicName: createRequiredField(t('auth.signUp.clinicNameRequired')),
  email: emailField,
  password: newPasswordField,
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { clinicName: '', email: '', password: '' },
  });
  useDiscardGuard(form.formState.isDirty);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async signUpRequest => {
      const session = await signUp({ signUpRequest }).unwrap();
      await dispatch(startPasswordSession(session));
    },
    { email_taken: 'email' },
  );

  return (
    <AuthLayout
      icon="hospital-building"
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="clinicName"
        label={t('auth.signUp.clinicName')}
        autoCapitalize="words"
        {...buildNextKeyProps(() => form.setFocus('email'))}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('common.fields.email')}
        {...emailInput}
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('common.fields.password')}
        onSubmit={submitForm}
      />
      <Notice message={errorMessage} />
      <Button
        label={t('auth.signUp.submit')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
