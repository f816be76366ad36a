import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { ScreenProps } from '../../shared/navigation';
import { RecoveryCodeList } from './components/RecoveryCodeList';
import { RecoveryCodesForm } from './components/RecoveryCodesForm';

export function RecoveryCodesScreen({
  navigation,
}: ScreenProps<'RecoveryCodes'>) {
  const { t } = useTranslation();
  const [codes, setCodes] = useState<string[]>();
  const header = <ScreenHeader title={t('account.recoveryCodes.title')} />;
  return codes ? (
    <RecoveryCodeList
      header={header}
      codes={codes}
      onDone={navigation.goBack}
    />
  ) : (
    <RecoveryCodesForm header={header} onCreated={setCodes} />
  );
}
