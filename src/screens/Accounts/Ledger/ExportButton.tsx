import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { api, isApiError } from '../../../services/api';
import { getErrorMessage } from '../../../shared/i18n/errorMessages';
import type { PeriodSelection } from '../../../shared/navigation/billing';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { colors, sizes } from '../../../styles/theme';
import { getPeriodDates } from '../periods';

/** Excel needs the byte order mark, which HTTP clients drop when they decode text. */
function restoreByteOrderMark(csv: string): string {
  return csv.replace(/^\uFEFF?/, '\uFEFF');
}

export function ExportButton({ selection }: { selection: PeriodSelection }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { documents, crashReporter } = useDeviceServices();
  const [isExporting, setIsExporting] = useState(false);

  async function exportLedger() {
    setIsExporting(true);
    try {
      const csv = await dispatch(
        api.endpoints.exportTransactions.initiate(selection, {
          subscribe: false,
          forceRefetch: true,
        }),
      ).unwrap();
      await documents.shareCsv({
        content: restoreByteOrderMark(csv),
        fileName: `ledger-${getPeriodDates(selection).join('-to-')}`,
      });
    } catch (error) {
      if (!isApiError(error)) {
        crashReporter.captureError(error);
      }
      showToast({
        kind: 'error',
        message: t('billing.export.failed', { reason: getErrorMessage(error) }),
      });
    } finally {
      setIsExporting(false);
    }
  }

  return isExporting ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.textOnPrimary}
      style={styles.indicator}
    />
  ) : (
    <IconButton
      icon="tray-arrow-up"
      color="textOnPrimary"
      label={t('billing.export.action')}
      onPress={exportLedger}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget },
});
