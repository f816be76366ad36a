import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '../../../components/common/FormTextField';
import { Sheet } from '../../../components/common/Sheet';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useToast } from '../../../contexts/ToastContext';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  type DepartmentView,
  useCreateDepartmentMutation,
  useRenameDepartmentMutation,
} from '../../../services/api';
import { t } from '../../../shared/i18n';
import { createRequiredField } from '../../../shared/validation/fields';

interface DepartmentFormProps {
  /** Without it, the sheet creates a department. */
  department?: DepartmentView;
  onSaved?(department: DepartmentView): void;
  onClose(): void;
}

const schema = z.object({
  name: createRequiredField(t('practice.departments.nameRequired')),
});

function DepartmentForm({ department, onSaved, onClose }: DepartmentFormProps) {
  const showToast = useToast();
  const [createDepartment] = useCreateDepartmentMutation();
  const [renameDepartment] = useRenameDepartmentMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: department?.name ?? '' },
  });
  const submission = useFormSubmit(
    form,
    async departmentRequest => {
      const request = department
        ? renameDepartment({ departmentId: department.id, departmentRequest })
        : createDepartment({ departmentRequest });
      const savedDepartment = await request.unwrap();
      showToast({
        message: t('practice.departments.saved', {
          name: savedDepartment.name,
        }),
      });
      onSaved?.(savedDepartment);
      onClose();
    },
    { department_name_taken: 'name' },
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('practice.departments.name')}
        placeholder={t('practice.departments.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitFooter label={t('common.save')} submission={submission} />
    </>
  );
}

export function DepartmentSheet({
  children,
  ...formProps
}: PropsWithChildren<DepartmentFormProps>) {
  return (
    <Sheet
      title={t(
        formProps.department
          ? 'practice.departments.edit'
          : 'practice.departments.new',
      )}
      onClose={formProps.onClose}
    >
      <DepartmentForm {...formProps} />
      {children}
    </Sheet>
  );
}
