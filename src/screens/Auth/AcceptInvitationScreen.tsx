import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Avatar } from '../../components/common/Avatar';
import { RowCard } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import {
  buildNextKeyProps,
  ownNameInput,
} from '../../components/common/inputPresets';
import { ListRow } from '../../components/common/ListRow';
import { NewPasswordField } from '../../components/common/NewPasswordField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAcceptInvitationMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { useAppDispatch } from '../../shared/redux/hooks';
import { startPasswordSession } from '../../shared/redux/sessionThunks';
import { memberNameField } from '../../shared/validation/account';
import { newPasswordField } from '../../shared/validation/fields';
import { AuthLayout } from './components/AuthLayout';
import { AuthSubmit } from './components/AuthSubmit';

const schema = z.object({ name: memberNameField, password: newPasswordField });

export function AcceptInvitationScreen({
  navigation,
  route,
}: ScreenProps<'AcceptInvitation'>) {
  const { code, invitation } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', password: '' },
  });
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async values => {
    const session = await acceptInvitation({
      acceptInvitationRequest: { code, ...values },
    }).unwrap();
    await dispatch(startPasswordSession(session));
  });

  return (
    <AuthLayout
      icon="account-plus-outline"
      title={t('account.join.acceptTitle', {
        clinicName: invitation.clinicName,
      })}
      subtitle={t('auth.signUp.subtitle')}
      onBack={navigation.goBack}
    >
      <RowCard>
        <ListRow
          title={t(`common.roles.${invitation.role}`)}
          subtitle={invitation.email}
          leading={<Avatar icon="badge-account-outline" />}
        />
      </RowCard>
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.fields.name')}
        {...ownNameInput}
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
