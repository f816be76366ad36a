import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { ScreenHeader } from '../../../../components/common/ScreenHeader';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { useHasPermission } from '../../../../contexts/CurrentMemberContext';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import type { Visit } from '../../../../services/api';
import { formatDateTime } from '../../../../shared/utils/dates';
import { joinDetails } from '../../../../shared/utils/text';
import { layout } from '../../../../styles/layout';
import { colors, spacing } from '../../../../styles/theme';
import { type ReplaceReport, useReportActions } from '../useReportActions';
import { ReportImage } from './ReportImage';

interface ReportViewerProps {
  visit: Visit;
  reportId: string | null;
  openRecord(): Promise<void>;
  /** Null closes the viewer. */
  onSelect(reportId: string | null): void;
  onReplace: ReplaceReport;
}

/** Covers the record with one of `visit`'s reports. */
export function ReportViewer({
  visit,
  reportId,
  openRecord,
  onSelect,
  onReplace,
}: ReportViewerProps) {
  const { reports, appointment, isReadOnly } = visit;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const canManage = useHasPermission('manage_reports') && !isReadOnly;
  const { setSharing, removeReport, isBusy } = useReportActions(
    appointment.patientName,
    onReplace,
  );
  const index = reports.findIndex(({ id }) => id === reportId);
  const report = reports[index];
  if (report === undefined) {
    return null;
  }
  const caption = report.caption || t('records.report.untitled');
  const isShared = report.sharedWithPatient;
  const sharingHint = t(
    isShared ? 'records.report.sharedHint' : 'records.report.privateHint',
  );

  function renderStepButton(direction: 'previous' | 'next') {
    const target = reports[direction === 'next' ? index + 1 : index - 1];
    return (
      <IconButton
        icon={direction === 'next' ? 'chevron-right' : 'chevron-left'}
        color="textOnPrimary"
        label={t(`records.report.${direction}`)}
        isDisabled={target === undefined}
        onPress={() => onSelect(target?.id ?? null)}
      />
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.viewer]}>
      <ScreenHeader
        exit="close"
        title={caption}
        subtitle={joinDetails(
          appointment.patientName,
          formatDateTime(report.createdAt),
        )}
        onExit={() => onSelect(null)}
        actions={
          canManage && (
            <IconButton
              icon="trash-can-outline"
              color="textOnPrimary"
              label={t('records.report.remove')}
              isDisabled={isBusy || isOffline}
              onPress={() => removeReport(report.id)}
            />
          )
        }
      />
      <ReportImage
        key={report.id}
        report={report}
        label={caption}
        openRecord={openRecord}
      />
      {reports.length > 1 && (
        <View style={[layout.row, styles.pager]}>
          {renderStepButton('previous')}
          <AppText color="textOnPrimary" isTabular>
            {t('records.report.position', {
              position: index + 1,
              count: reports.length,
            })}
          </AppText>
          {renderStepButton('next')}
        </View>
      )}
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View style={layout.column}>
          {canManage ? (
            <SwitchRow
              title={t('records.report.share')}
              subtitle={sharingHint}
              value={isShared}
              isDisabled={isBusy || isOffline}
              onChange={value => setSharing(report.id, value)}
            />
          ) : (
            <ListRow
              title={t(
                isShared ? 'records.report.shared' : 'records.report.private',
              )}
              subtitle={sharingHint}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.text },
  pager: { justifyContent: 'center' },
  footer: { padding: spacing.xs, backgroundColor: colors.surface },
});
