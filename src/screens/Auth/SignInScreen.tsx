import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import {
  buildNextKeyProps,
  currentPasswordInput,
  emailInput,
} from '../../components/common/inputPresets';
import { Notice } from '../../components/common/Notice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignInMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import {
  selectWasAccountDeleted,
  selectWasSessionRevoked,
} from '../../shared/redux/sessionSlice';
import { startPasswordSession } from '../../shared/redux/sessionThunks';
import { emailField, passwordField } from '../../shared/validation/fields';
import { spacing } from '../../styles/theme';
import { AuthLayout } from './components/AuthLayout';
import { AuthSubmit } from './components/AuthSubmit';

const schema = z.object({ email: emailField, password: passwordField });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wasRevoked = useAppSelector(selectWasSessionRevoked);
  const wasAccountDeleted = useAppSelector(selectWasAccountDeleted);
  const [signIn] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmit(form, async signInRequest => {
    const session = await signIn({ signInRequest }).unwrap();
    await dispatch(startPasswordSession(session));
  });

  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
    >
      {wasAccountDeleted && (
        <Notice tone="success" message={t('account.deletion.deleted')} />
      )}
      {wasRevoked && (
        <Notice tone="info" message={t('errors.unauthenticated')} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('common.fields.email')}
        {...emailInput}
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('common.fields.password')}
        {...currentPasswordInput}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        label={t('account.forgotPassword.link')}
        variant="text"
        isCompact
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
        style={styles.forgotPassword}
      />
      <AuthSubmit label={t('auth.signIn.submit')} submission={submission} />
      <View style={styles.links}>
        <Button
          label={t('auth.signIn.signUp')}
          variant="secondary"
          isCompact
          style={styles.link}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label={t('account.join.link')}
          variant="secondary"
          isCompact
          style={styles.link}
          onPress={() => navigation.navigate('InvitationCode')}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { flexGrow: 1, paddingHorizontal: spacing.sm },
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.md,
    paddingHorizontal: 0,
  },
});
