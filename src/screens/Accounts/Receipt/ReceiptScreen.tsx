import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/common/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation';
import { BillLoader } from '../components/BillLoader';
import { ReceiptView } from './ReceiptView';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { appointmentId, paymentId } = route.params;
  const header = (
    <ScreenHeader exit="close" title={t('billing.receipt.title')} />
  );

  return (
    <BillLoader appointmentId={appointmentId} header={header}>
      {bill => (
        <ReceiptView bill={bill} initialPaymentId={paymentId} header={header} />
      )}
    </BillLoader>
  );
}
