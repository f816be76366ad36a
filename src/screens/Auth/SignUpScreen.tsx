import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '../../components/common/FormTextField';
import {
  buildNextKeyProps,
  emailInput,
} from '../../components/common/inputPresets';
import { NewPasswordField } from '../../components/common/NewPasswordField';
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
import { AuthSubmit } from './components/AuthSubmit';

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
  const submission = useFormSubmit(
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
        onSubmit={submission.submitForm}
      />
      <AuthSubmit label={t('auth.signUp.submit')} submission={submission} />
    </AuthLayout>
  );
}
