import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Field } from '../../../components/common/Field';
import { FormTextField } from '../../../components/common/FormTextField';
import { emailInput } from '../../../components/common/inputPresets';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useToast } from '../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { type Role, useCreateInvitationMutation } from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { emailField } from '../../../shared/validation/fields';
import { RolePicker } from './components/RolePicker';

const schema = z.object({ email: emailField, role: z.custom<Role>() });

export function InviteStaffScreen({ navigation }: ScreenProps<'InviteStaff'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createInvitation] = useCreateInvitationMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', role: 'frontdesk' as Role },
  });
  const { field: role } = useController({
    control: form.control,
    name: 'role',
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(
    form,
    async invitationRequest => {
      const { email } = await createInvitation({ invitationRequest }).unwrap();
      showToast({ message: t('account.invitation.sent', { email }) });
      markSaved();
      navigation.goBack();
    },
    { already_member: 'email', already_invited: 'email' },
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader exit="close" title={t('account.invitation.title')} />
      }
      footer={
        <SubmitFooter
          label={t('account.invitation.submit')}
          submission={submission}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('common.fields.email')}
        hint={t('account.invitation.emailHint')}
        {...emailInput}
        // Autofill would offer the admin's own address.
        autoComplete="off"
        returnKeyType="done"
      />
      <Field
        label={t('account.staff.role')}
        hint={
          role.value === 'doctor'
            ? t('account.invitation.doctorHint')
            : undefined
        }
      >
        <RolePicker value={role.value} onChange={role.onChange} />
      </Field>
    </ScrollScreen>
  );
}
