import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Avatar } from '../../components/common/Avatar';
import { RowCard } from '../../components/common/Card';
import {
  CODE_ERROR_FIELDS,
  FormCodeField,
} from '../../components/common/FormCodeField';
import { FormTextField } from '../../components/common/FormTextField';
import {
  buildNextKeyProps,
  currentPasswordInput,
} from '../../components/common/inputPresets';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { ListSkeleton } from '../../components/common/Skeleton';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  useDeleteAccountMutation,
  usePreviewAccountDeletionQuery,
} from '../../services/api';
import { useAppDispatch } from '../../shared/redux/hooks';
import { accountDeleted } from '../../shared/redux/sessionSlice';
import { endSession } from '../../shared/redux/sessionThunks';
import { codeField, passwordField } from '../../shared/validation/fields';

const schema = z.object({ password: passwordField, code: codeField });

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const clinicName = useCurrentMember().clinic.name;
  const previewQuery = usePreviewAccountDeletionQuery();
  const isLastAdmin = previewQuery.data?.isLastAdmin ?? false;
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '', code: '' },
  });
  const submission = useFormSubmit(
    form,
    async values => {
      const isConfirmed = await requestConfirmation({
        title: t('account.deletion.confirmTitle'),
        message: isLastAdmin
          ? t('account.deletion.confirmMessageLastAdmin', { clinicName })
          : t('account.deletion.confirmMessage'),
        confirmLabel: t('account.deletion.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteAccount({
          deleteAccountRequest: { ...values, shouldCloseClinic: isLastAdmin },
        }).unwrap();
        await dispatch(endSession());
        dispatch(accountDeleted());
      }
    },
    { incorrect_password: 'password', ...CODE_ERROR_FIELDS },
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      footer={
        previewQuery.data && (
          <SubmitFooter
            label={t('account.deletion.title')}
            variant="danger"
            submission={submission}
          />
        )
      }
    >
      <QueryView query={previewQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {() => (
          <>
            {isLastAdmin && (
              <Notice
                tone="warning"
                message={t('account.deletion.lastAdmin', { clinicName })}
              />
            )}
            <RowCard>
              <ListRow
                title={t('account.deletion.erasedTitle')}
                subtitle={t('account.deletion.erased')}
                leading={<Avatar icon="account-remove-outline" tone="error" />}
              />
              <ListRow
                title={t('account.deletion.keptTitle')}
                subtitle={t('account.deletion.kept')}
                leading={<Avatar icon="archive-outline" tone="neutral" />}
              />
            </RowCard>
            <FormTextField
              control={form.control}
              name="password"
              label={t('common.fields.password')}
              {...currentPasswordInput}
              {...buildNextKeyProps(() => form.setFocus('code'))}
            />
            <FormCodeField control={form.control} name="code" />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
