import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FormTextField } from '../../../components/common/FormTextField';
import { buildNextKeyProps } from '../../../components/common/inputPresets';
import { Notice } from '../../../components/common/Notice';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useToast } from '../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  type ClinicView,
  useGetClinicQuery,
  useUpdateClinicMutation,
} from '../../../services/api';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { formatPhone } from '../../../shared/utils/phone';
import { FieldRow } from '../components/FieldRow';
import { QueryScreen } from '../components/QueryScreen';
import { ProfileLinks } from './ProfileLinks';
import { profileSchema } from './profileSchema';

interface ProfileFormProps extends ScreenProps<'ClinicProfile'> {
  clinic: ClinicView;
}

const header = <ScreenHeader title={t('practice.profile.title')} />;

function ProfileForm({ clinic, navigation, route }: ProfileFormProps) {
  const focusedField = route.params?.focusedField;
  const showToast = useToast();
  const [updateClinic] = useUpdateClinicMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      name: clinic.name,
      address: clinic.address,
      city: clinic.city,
      pincode: clinic.pincode ?? '',
      registrationNo: clinic.registrationNo,
      phone: clinic.phone ? formatPhone(clinic.phone) : '',
    },
  });
  const { control } = form;
  const requiredTexts = useWatch({
    control,
    name: ['address', 'registrationNo'],
  });
  const willHideClinic =
    clinic.status === 'live' && requiredTexts.some(text => !text.trim());
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async clinicPatch => {
    await updateClinic({ clinicPatch }).unwrap();
    markSaved();
    showToast({ message: t('practice.profile.saved') });
    navigation.goBack();
  });

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {willHideClinic && (
            <Notice tone="warning" message={t('practice.profile.willHide')} />
          )}
          <SubmitFooter label={t('common.save')} submission={submission} />
        </>
      }
    >
      {!focusedField && <ProfileLinks clinic={clinic} />}
      <FormTextField
        control={control}
        name="name"
        label={t('practice.profile.name')}
        autoCapitalize="words"
        autoFocus={focusedField === 'name'}
        {...buildNextKeyProps(() => form.setFocus('address'))}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('practice.profile.address')}
        placeholder={t('practice.profile.addressPlaceholder')}
        multiline
        autoCapitalize="words"
        autoFocus={focusedField === 'address'}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="city"
          label={t('practice.profile.city')}
          autoCapitalize="words"
          {...buildNextKeyProps(() => form.setFocus('pincode'))}
        />
        <FormTextField
          control={control}
          name="pincode"
          label={t('practice.profile.pincode')}
          inputMode="numeric"
          autoComplete="postal-code"
          {...buildNextKeyProps(() => form.setFocus('registrationNo'))}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="registrationNo"
        label={t('practice.profile.registrationNo')}
        hint={t('practice.setup.items.registrationNo.hint')}
        autoCapitalize="characters"
        autoFocus={focusedField === 'registrationNo'}
        {...buildNextKeyProps(() => form.setFocus('phone'))}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('practice.profile.phone')}
        hint={t('practice.profile.phoneHint')}
        inputMode="tel"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </ScrollScreen>
  );
}

export function ClinicProfileScreen(props: ScreenProps<'ClinicProfile'>) {
  const clinicQuery = useGetClinicQuery();
  return (
    <QueryScreen header={header} query={clinicQuery}>
      {clinic => <ProfileForm {...props} clinic={clinic} />}
    </QueryScreen>
  );
}
