import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import type { Bill, TransactionView } from '../../../services/api';
import { layout } from '../../../styles/layout';
import { buildReceiptHtml } from './receiptHtml';

interface ShareReceiptButtonProps {
  bill: Bill;
  payment: TransactionView;
}

export function ShareReceiptButton({ bill, payment }: ShareReceiptButtonProps) {
  const { t } = useTranslation();
  const { documents, crashReporter } = useDeviceServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareReceipt() {
    setIsSharing(true);
    try {
      await documents.sharePdf({
        html: buildReceiptHtml(bill, payment),
        fileName: `receipt-${payment.receiptNumber?.replaceAll('/', '-')}`,
      });
    } catch (error) {
      crashReporter.captureError(error);
      showToast({ kind: 'error', message: t('billing.receipt.shareFailed') });
    } finally {
      setIsSharing(false);
    }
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
