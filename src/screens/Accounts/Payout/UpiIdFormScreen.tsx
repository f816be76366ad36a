import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import {
  CODE_ERROR_FIELDS,
  FormCodeField,
} from '../../../components/common/FormCodeField';
import { FormTextField } from '../../../components/common/FormTextField';
import { buildNextKeyProps } from '../../../components/common/inputPresets';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useToast } from '../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSaveUpiIdMutation } from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { createUpiIdSchema } from './payoutSchemas';

export function UpiIdFormScreen({
  navigation,
  route,
}: ScreenProps<'UpiIdForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [saveUpiId] = useSaveUpiIdMutation();
  const { upiId } = route.params;
  const form = useForm({
    resolver: zodResolver(createUpiIdSchema(upiId !== null)),
    defaultValues: { value: upiId ?? '', code: '' },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(
    form,
    async upiIdRequest => {
      await saveUpiId({ upiIdRequest }).unwrap();
      showToast({
        message: t(
          upiIdRequest.value ? 'billing.upi.saved' : 'billing.upi.removed',
        ),
      });
      markSaved();
      navigation.goBack();
    },
    CODE_ERROR_FIELDS,
  );

  return (
    <ScrollScreen
      header={<ScreenHeader exit="close" title={t('billing.upi.section')} />}
      footer={<SubmitFooter label={t('common.save')} submission={submission} />}
    >
      <AppText color="textSecondary">{t('billing.upi.formMessage')}</AppText>
      <FormTextField
        control={form.control}
        name="value"
        label={t('billing.upi.title')}
        placeholder={t('billing.upi.placeholder')}
        hint={upiId === null ? undefined : t('billing.upi.removeHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        isClearable
        {...buildNextKeyProps(() => form.setFocus('code'))}
      />
      <FormCodeField control={form.control} name="code" />
    </ScrollScreen>
  );
}
