import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { useRecoverAccountMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { useAppDispatch } from '../../shared/redux/hooks';
import { startPasswordSession } from '../../shared/redux/sessionThunks';
import { AuthLayout } from './components/AuthLayout';
import { SingleUseCodeForm } from './components/SingleUseCodeForm';

export function RecoveryCodeScreen({
  navigation,
}: ScreenProps<'RecoveryCode'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [recoverAccount] = useRecoverAccountMutation();

  async function redeemCode(code: string) {
    const session = await recoverAccount({
      singleUseCodeRequest: { code },
    }).unwrap();
    await dispatch(startPasswordSession(session));
  }

  return (
    <AuthLayout
      icon="lifebuoy"
      title={t('account.recovery.title')}
      subtitle={t('account.recovery.subtitle')}
      onBack={navigation.goBack}
    >
      <SingleUseCodeForm
        label={t('account.recovery.code')}
        hint={t('account.recovery.hint')}
        onSubmit={redeemCode}
      />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('account.recovery.noCode')}
      </AppText>
    </AuthLayout>
  );
}
