import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CODE_ERROR_FIELDS,
  FormCodeField,
} from '../../../components/common/FormCodeField';
import { FormTextField } from '../../../components/common/FormTextField';
import { buildNextKeyProps } from '../../../components/common/inputPresets';
import { Notice } from '../../../components/common/Notice';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useToast } from '../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSavePayoutAccountMutation } from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { payoutAccountSchema } from './payoutSchemas';

const accountNumberInput = {
  inputMode: 'numeric',
  autoComplete: 'off',
} as const;

export function PayoutAccountFormScreen({
  navigation,
  route,
}: ScreenProps<'PayoutAccountForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [savePayoutAccount] = useSavePayoutAccountMutation();
  const { account } = route.params;
  const form = useForm({
    resolver: zodResolver(payoutAccountSchema),
    defaultValues: {
      holder: account?.holder ?? '',
      accountNumber: '',
      accountNumberConfirmation: '',
      ifsc: account?.ifsc ?? '',
      code: '',
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(
    form,
    async payoutAccountRequest => {
      await savePayoutAccount({ payoutAccountRequest }).unwrap();
      showToast({ message: t('billing.payout.saved') });
      markSaved();
      navigation.goBack();
    },
    CODE_ERROR_FIELDS,
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader exit="close" title={t('billing.payout.formTitle')} />
      }
      footer={<SubmitFooter label={t('common.save')} submission={submission} />}
    >
      {account?.state === 'verified' && (
        <Notice tone="warning" message={t('billing.payout.reverification')} />
      )}
      <FormTextField
        control={form.control}
        name="holder"
        label={t('billing.payout.holder')}
        autoCapitalize="words"
        {...buildNextKeyProps(() => form.setFocus('accountNumber'))}
      />
      <FormTextField
        control={form.control}
        name="accountNumber"
        label={t('billing.payout.accountNumber')}
        hint={t('billing.payout.accountNumberHint')}
        {...accountNumberInput}
        {...buildNextKeyProps(() => form.setFocus('accountNumberConfirmation'))}
      />
      <FormTextField
        control={form.control}
        name="accountNumberConfirmation"
        label={t('billing.payout.accountNumberConfirmation')}
        {...accountNumberInput}
        {...buildNextKeyProps(() => form.setFocus('ifsc'))}
      />
      <FormTextField
        control={form.control}
        name="ifsc"
        label={t('billing.payout.ifsc')}
        placeholder={t('billing.payout.ifscPlaceholder')}
        autoCapitalize="characters"
        autoComplete="off"
        {...buildNextKeyProps(() => form.setFocus('code'))}
      />
      <FormCodeField control={form.control} name="code" />
    </ScrollScreen>
  );
}
