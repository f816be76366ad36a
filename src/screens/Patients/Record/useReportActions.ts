import { useTranslation } from 'react-i18next';

import { useRequestAction } from '../../../hooks/useRequestAction';
import {
  type ReportView,
  useDeleteReportMutation,
  useSetReportSharingMutation,
} from '../../../services/api';

export type ReplaceReport = (
  reportId: string,
  replacement: ReportView | null,
) => void;

export function useReportActions(
  patientName: string,
  onReplace: ReplaceReport,
) {
  const { t } = useTranslation();
  const runAction = useRequestAction();
  const [setReportSharing, sharingState] = useSetReportSharingMutation();
  const [deleteReport, deletionState] = useDeleteReportMutation();

  function setSharing(reportId: string, sharedWithPatient: boolean) {
    runAction({
      async sendRequest() {
        const report = await setReportSharing({
          reportId,
          reportSharingRequest: { sharedWithPatient },
        }).unwrap();
        onReplace(reportId, report);
      },
    });
  }

  function removeReport(reportId: string) {
    runAction({
      confirmation: {
        title: t('records.report.confirmRemove.title', { name: patientName }),
        message: t('records.report.confirmRemove.message'),
        confirmLabel: t('records.report.confirmRemove.confirm'),
        isDestructive: true,
      },
      async sendRequest() {
        await deleteReport({ reportId }).unwrap();
        onReplace(reportId, null);
      },
      successMessage: t('records.report.removed'),
    });
  }

  return {
    setSharing,
    removeReport,
    isBusy: sharingState.isLoading || deletionState.isLoading,
  };
}
