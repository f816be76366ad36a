import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/common/FormTextField';
import { patientPhoneInput } from '../../components/common/inputPresets';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import { PatientFields } from '../../components/patients/PatientFields';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToday } from '../../hooks/useServerClock';
import { useUpdatePatientMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { formatPhone } from '../../shared/utils/phone';
import { createPatientSchema } from '../../shared/validation/fields';

export function EditPatientScreen({
  navigation,
  route,
}: ScreenProps<'EditPatient'>) {
  const { patientId, identity } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const [updatePatient] = useUpdatePatientMutation();
  const form = useForm({
    resolver: zodResolver(createPatientSchema(useToday())),
    defaultValues: {
      name: identity.name,
      // The field shows the prefix itself.
      phone: formatPhone(identity.phone).replace(
        `${patientPhoneInput.prefix} `,
        '',
      ),
      birthYear: String(identity.birthYear),
      sex: identity.sex,
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async patientIdentity => {
    await updatePatient({ patientId, patientIdentity }).unwrap();
    showToast({ message: t('records.record.saved') });
    markSaved();
    navigation.goBack();
  });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          exit="close"
          title={t('records.record.edit')}
          subtitle={identity.name}
        />
      }
      footer={<SubmitFooter label={t('common.save')} submission={submission} />}
    >
      <PatientFields form={form} />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('common.fields.phone')}
        {...patientPhoneInput}
      />
    </ScrollScreen>
  );
}
