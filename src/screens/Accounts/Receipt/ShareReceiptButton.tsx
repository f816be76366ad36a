import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { usePdfSharing } from '../../../hooks/usePdfSharing';
import type { Bill, TransactionView } from '../../../services/api';
import { layout } from '../../../styles/layout';
import { buildReceiptHtml } from './receiptHtml';

interface ShareReceiptButtonProps {
  bill: Bill;
  payment: TransactionView;
}

export function ShareReceiptButton({ bill, payment }: ShareReceiptButtonProps) {
  const { t } = useTranslation();
  const { sharePdf, isSharing } = usePdfSharing(
    t('billing.receipt.shareFailed'),
  );

  function shareReceipt() {
    const fileName = `receipt-${payment.receiptNumber?.replaceAll('/', '-')}`;
    sharePdf(fileName, () => buildReceiptHtml(bill, payment));
  }

  return (
    <Button
      label={t('billing.receipt.share')}
      icon="printer-outline"
      isBusy={isSharing}
      onPress={shareReceipt}
      style={layout.fill}
    />
  );
}
