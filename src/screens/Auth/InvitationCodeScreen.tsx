import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { isApiError, usePreviewInvitationMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { AuthLayout } from './components/AuthLayout';
import { SingleUseCodeForm } from './components/SingleUseCodeForm';

export function InvitationCodeScreen({
  navigation,
}: ScreenProps<'InvitationCode'>) {
  const { t } = useTranslation();
  const [previewInvitation] = usePreviewInvitationMutation();
  const [isEmailTaken, setIsEmailTaken] = useState(false);

  async function openInvitation(code: string) {
    setIsEmailTaken(false);
    try {
      const invitation = await previewInvitation({
        singleUseCodeRequest: { code },
      }).unwrap();
      navigation.navigate('AcceptInvitation', { code, invitation });
    } catch (error) {
      if (!isApiError(error, 'email_taken')) {
        throw error;
      }
      setIsEmailTaken(true);
    }
  }

  return (
    <AuthLayout
      icon="email-open-outline"
      title={t('account.join.title')}
      subtitle={t('account.join.subtitle')}
      onBack={navigation.goBack}
    >
      {isEmailTaken && <Notice message={t('account.join.emailTaken')} />}
      <SingleUseCodeForm
        label={t('account.join.code')}
        onSubmit={openInvitation}
      />
    </AuthLayout>
  );
}
