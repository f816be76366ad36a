import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Illustration } from '../../../assets/Illustration';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FormTextField } from '../../../components/common/FormTextField';
import { currentPasswordInput } from '../../../components/common/inputPresets';
import { Notice } from '../../../components/common/Notice';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  useGetRecoveryCodeStatusQuery,
  useReplaceRecoveryCodesMutation,
} from '../../../services/api';
import { passwordField } from '../../../shared/validation/fields';
import { spacing } from '../../../styles/theme';

const schema = z.object({ password: passwordField });

interface RecoveryCodesFormProps {
  header: ReactNode;
  onCreated(codes: string[]): void;
}

export function RecoveryCodesForm({
  header,
  onCreated,
}: RecoveryCodesFormProps) {
  const { t } = useTranslation();
  const count = useGetRecoveryCodeStatusQuery().data?.remainingCount;
  const [replaceCodes] = useReplaceRecoveryCodesMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmit(
    form,
    async passwordConfirmation => {
      const { codes } = await replaceCodes({ passwordConfirmation }).unwrap();
      onCreated(codes);
    },
    { incorrect_password: 'password' },
  );

  return (
    <ScrollScreen
      header={header}
      footer={
        <SubmitFooter
          label={t('account.recoveryCodes.create')}
          submission={submission}
        />
      }
    >
      <Card style={styles.status}>
        <Illustration name="shield" />
        {count !== undefined && (
          <AppText variant="subheading">
            {t('account.recoveryCodes.remaining', { count })}
          </AppText>
        )}
        <AppText color="textSecondary" isCentered>
          {t('account.recoveryCodes.explanation')}
        </AppText>
      </Card>
      <FormTextField
        control={form.control}
        name="password"
        label={t('common.fields.password')}
        hint={t('account.recoveryCodes.passwordHint')}
        {...currentPasswordInput}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      {count !== 0 && (
        <Notice
          tone="warning"
          message={t('account.recoveryCodes.replaceWarning')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.xs },
});
