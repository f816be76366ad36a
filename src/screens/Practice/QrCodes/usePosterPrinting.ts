import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../contexts/ConfirmationContext';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import type { ClinicView, DoctorView } from '../../../services/api';
import { buildPosterHtml } from './poster';

export function usePosterPrinting() {
  const { t } = useTranslation();
  const { documents, crashReporter } = useDeviceServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isPrinting, setIsPrinting] = useState(false);

  async function printPoster(clinic: ClinicView, doctor?: DoctorView) {
    const shouldPrint =
      clinic.status === 'live' ||
      (await requestConfirmation({
        title: t('practice.qr.notLiveTitle'),
        message: t('practice.qr.notLiveMessage'),
        confirmLabel: t('practice.qr.printAnyway'),
      }));
    if (!shouldPrint) {
      return;
    }
    setIsPrinting(true);
    try {
      await documents.sharePdf({
        html: await buildPosterHtml(clinic, doctor),
        fileName: 'booking-poster',
      });
    } catch (error) {
      crashReporter.captureError(error);
      showToast({ kind: 'error', message: t('practice.qr.printFailed') });
    } finally {
      setIsPrinting(false);
    }
  }

  return { printPoster, isPrinting };
}
