import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../contexts/ConfirmationContext';
import { usePdfSharing } from '../../../hooks/usePdfSharing';
import type { ClinicView, DoctorView } from '../../../services/api';
import { buildPosterHtml } from './poster';

export function usePosterPrinting() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { sharePdf, isSharing } = usePdfSharing(t('practice.qr.printFailed'));

  async function printPoster(clinic: ClinicView, doctor?: DoctorView) {
    const shouldPrint =
      clinic.status === 'live' ||
      (await requestConfirmation({
        title: t('practice.qr.notLiveTitle'),
        message: t('practice.qr.notLiveMessage'),
        confirmLabel: t('practice.qr.printAnyway'),
      }));
    if (shouldPrint) {
      await sharePdf('booking-poster', () => buildPosterHtml(clinic, doctor));
    }
  }

  return { printPoster, isPrinting: isSharing };
}
