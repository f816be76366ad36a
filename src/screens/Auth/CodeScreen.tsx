import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import type { ScreenProps } from '../../shared/navigation';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';
import { AuthLayout } from './components/AuthLayout';
import { CodeForm } from './components/CodeForm';

export function CodeScreen({ navigation }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <AuthLayout
      icon="shield-key-outline"
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle')}
      onBack={() => dispatch(signOut())}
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
