import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '../../../../components/common/Card';
import { FormTextField } from '../../../../components/common/FormTextField';
import { ownNameInput } from '../../../../components/common/inputPresets';
import { SubmitFooter } from '../../../../components/common/SubmitFooter';
import { useToast } from '../../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../../hooks/useFormSubmit';
import { useUpdateCurrentMemberMutation } from '../../../../services/api';
import { t } from '../../../../shared/i18n';
import { memberNameField } from '../../../../shared/validation/account';

const schema = z.object({ name: memberNameField });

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
        {...ownNameInput}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitFooter
        label={t('practice.setup.memberName.save')}
        submission={submission}
      />
    </Card>
  );
}
