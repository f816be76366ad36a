import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/common/FormTextField';
import {
  buildNextKeyProps,
  rupeesInput,
} from '../../../components/common/inputPresets';
import { Notice } from '../../../components/common/Notice';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useToast } from '../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  type DepartmentView,
  type DoctorView,
  useCreateDoctorMutation,
  useListDepartmentsQuery,
  useListDoctorsQuery,
  useUpdateDoctorMutation,
} from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { formatAmount } from '../../../shared/utils/money';
import { QueryScreen } from '../components/QueryScreen';
import { ActivationButtons } from './components/ActivationButtons';
import { DepartmentField } from './components/DepartmentField';
import { LoginField } from './components/LoginField';
import { doctorSchema } from './doctorSchema';

interface DoctorFormProps {
  header: ReactNode;
  doctor: DoctorView | undefined;
  departments: DepartmentView[];
}

function buildDefaultValues({ doctor, departments }: DoctorFormProps) {
  if (doctor) {
    const { name, specialty, registrationNo, departmentId, staffId } = doctor;
    return {
      name,
      specialty,
      registrationNo,
      departmentId,
      staffId,
      feePaise: formatAmount(doctor.feePaise),
    };
  }
  const onlyDepartment = departments.length === 1 ? departments[0] : undefined;
  return {
    name: '',
    specialty: '',
    registrationNo: '',
    departmentId: onlyDepartment?.id ?? '',
    staffId: null,
    feePaise: '',
  };
}

function DoctorForm(props: DoctorFormProps) {
  const { header, doctor, departments } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [createDoctor] = useCreateDoctorMutation();
  const [updateDoctor] = useUpdateDoctorMutation();
  const form = useForm({
    resolver: zodResolver(doctorSchema),
    defaultValues: buildDefaultValues(props),
  });
  const { control } = form;
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(
    form,
    async doctorRequest => {
      const request = doctor
        ? updateDoctor({ doctorId: doctor.id, doctorRequest })
        : createDoctor({ doctorRequest });
      const { name } = await request.unwrap();
      markSaved();
      showToast({
        message: t(
          doctor ? 'practice.doctors.saved' : 'practice.doctors.added',
          { name },
        ),
      });
      navigation.goBack();
    },
    { login_already_linked: 'staffId' },
  );

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {/* A picker takes no focus, so its own error may be scrolled out of view. */}
          <Notice message={form.formState.errors.departmentId?.message} />
          <SubmitFooter label={t('common.save')} submission={submission} />
        </>
      }
    >
      {doctor?.active === false && (
        <Notice tone="warning" message={t('practice.doctors.isInactive')} />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('practice.doctors.name')}
        placeholder={t('practice.doctors.namePlaceholder')}
        autoCapitalize="words"
        {...buildNextKeyProps(() => form.setFocus('specialty'))}
      />
      <FormTextField
        control={control}
        name="specialty"
        label={t('practice.doctors.specialty')}
        placeholder={t('practice.doctors.specialtyPlaceholder')}
        autoCapitalize="words"
        {...buildNextKeyProps(() => form.setFocus('registrationNo'))}
      />
      <FormTextField
        control={control}
        name="registrationNo"
        label={t('practice.doctors.registrationNo')}
        autoCapitalize="characters"
        {...buildNextKeyProps(() => form.setFocus('feePaise'))}
      />
      <FormTextField
        control={control}
        name="feePaise"
        label={t('practice.doctors.fee')}
        hint={t('practice.doctors.feeHint')}
        {...rupeesInput}
      />
      <DepartmentField control={control} departments={departments} />
      <LoginField control={control} linkedStaffId={doctor?.staffId ?? null} />
      {doctor && <ActivationButtons doctor={doctor} />}
    </ScrollScreen>
  );
}

export function DoctorFormScreen({ route }: ScreenProps<'DoctorForm'>) {
  const { t } = useTranslation();
  const doctorId = route.params?.doctorId;
  const doctorsQuery = useListDoctorsQuery();
  const departmentsQuery = useListDepartmentsQuery();
  const header = (
    <ScreenHeader
      title={t(doctorId ? 'practice.doctors.edit' : 'practice.doctors.add')}
    />
  );
  return (
    <QueryScreen header={header} query={doctorsQuery}>
      {doctors => (
        <QueryScreen header={header} query={departmentsQuery}>
          {departments => (
            <DoctorForm
              header={header}
              doctor={doctors.items.find(({ id }) => id === doctorId)}
              departments={departments.items}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
