import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';
import { AuthLayout } from './components/AuthLayout';
import { CodeForm } from './components/CodeForm';

export function CodeScreen() {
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
    </AuthLayout>
  );
}
