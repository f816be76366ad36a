import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '../../../../components/common/Card';
import { FormTextField } from '../../../../components/common/FormTextField';
import { useToast } from '../../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../../hooks/useFormSubmit';
import { useUpdateCurrentMemberMutation } from '../../../../services/api';
import { t } from '../../../../shared/i18n';
import { createRequiredField } from '../../../../shared/validation/fields';
import { SubmitButton } from '../../components/SubmitButton';

const schema = z.object({
  name: createRequiredField(t('practice.setup.memberName.required')),
});

export function MemberNameCard() {
  const showToast = useToast();
  const [updateCurrentMember] = useUpdateCurrentMemberMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async memberNameRequest => {
    const { name } = await updateCurrentMember({ memberNameRequest }).unwrap();
    markSaved();
    showToast({ message: t('practice.setup.memberName.saved', { name }) });
  });

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="name"
        label={t('practice.setup.memberName.label')}
        hint={t('practice.setup.memberName.hint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton
        label={t('practice.setup.memberName.save')}
        submission={submission}
      />
    </Card>
  );
}
