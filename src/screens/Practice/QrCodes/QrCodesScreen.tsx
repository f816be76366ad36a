import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { QrCodeViewer } from './QrCodeViewer';

export function QrCodesScreen() {
  const { t } = useTranslation();
  return (
    <QrCodeViewer header={<ScreenHeader title={t('practice.qr.title')} />} />
  );
}
