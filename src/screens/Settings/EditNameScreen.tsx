import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '../../components/common/FormTextField';
import { ownNameInput } from '../../components/common/inputPresets';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUpdateCurrentMemberMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { memberNameField } from '../../shared/validation/account';

const schema = z.object({ name: memberNameField });

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { name } = useCurrentMember();
  const [updateMember] = useUpdateCurrentMemberMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async memberNameRequest => {
    await updateMember({ memberNameRequest }).unwrap();
    showToast({ message: t('account.name.saved') });
    markSaved();
    navigation.goBack();
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.name.edit')} />}
      footer={<SubmitFooter label={t('common.save')} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.fields.name')}
        hint={t('account.name.hint')}
        {...ownNameInput}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </ScrollScreen>
  );
}
