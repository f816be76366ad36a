import { useState } from 'react';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Opens the system's print and share sheet, and shows `failureMessage` if that fails. */
export function usePdfSharing(failureMessage: string) {
  const { documents, crashReporter } = useDeviceServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf(
    fileName: string,
    buildHtml: () => string | Promise<string>,
  ) {
    setIsSharing(true);
    try {
      await documents.sharePdf({ html: await buildHtml(), fileName });
    } catch (error) {
      crashReporter.captureError(error);
      showToast({ kind: 'error', message: failureMessage });
    } finally {
      setIsSharing(false);
    }
  }

  return { sharePdf, isSharing };
}
