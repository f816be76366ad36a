import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/common/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation';
import { BillLoader } from '../components/BillLoader';
import { CollectionForm } from './CollectionForm';

export function CollectPaymentScreen({
  navigation,
  route,
}: ScreenProps<'CollectPayment'>) {
  const { t } = useTranslation();
  const { appointmentId } = route.params;
  const header = (
    <ScreenHeader exit="close" title={t('billing.collect.title')} />
  );

  return (
    <BillLoader appointmentId={appointmentId} header={header}>
      {bill => (
        <CollectionForm
          bill={bill}
          header={header}
          onOpenReceipt={() => navigation.replace('Receipt', { appointmentId })}
        />
      )}
    </BillLoader>
  );
}
