import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import type { ScreenProps } from '../../shared/navigation';
import { AuthLayout } from './components/AuthLayout';
import { CodeForm } from './components/CodeForm';
import { useSignInCancellation } from './useSignInCancellation';

export function CodeScreen({ navigation }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const cancelSignIn = useSignInCancellation();
  return (
    <AuthLayout
      icon="shield-key-outline"
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle')}
      onBack={cancelSignIn}
    >
      <CodeForm submitLabel={t('auth.code.submit')} autoFocus />
      <Button
        label={t('account.recovery.link')}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('RecoveryCode')}
      />
    </AuthLayout>
  );
}
