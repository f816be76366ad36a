import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '../../../../components/appointments/StatusChip';
import { useStatusAction } from '../../../../components/appointments/useStatusAction';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { useHasPermission } from '../../../../contexts/CurrentMemberContext';
import { useToday } from '../../../../hooks/useServerClock';
import type { AppointmentView, Visit } from '../../../../services/api';
import { formatDate, formatTime } from '../../../../shared/utils/dates';
import { formatPaise } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/theme';
import { useShortDoctorName } from '../../useRecordLabels';
import { ReportThumbnail } from './ReportThumbnail';

interface VisitRowProps {
  visit: Visit;
  openRecord(): Promise<void>;
  onViewReport(reportId: string): void;
}

interface ConsultationButtonProps {
  appointment: AppointmentView;
  onChange(): void;
}

function ConsultationButton({
  appointment,
  onChange,
}: ConsultationButtonProps) {
  const { t } = useTranslation();
  const action = appointment.status === 'checked_in' ? 'start' : 'end';
  const control = useStatusAction(action, appointment);
  return (
    control && (
      <Button
        label={t(`records.record.actions.${action}`)}
        isCompact
        isBusy={control.isBusy}
        isDisabled={control.unavailableReason !== null}
        onPress={() => control.run().then(onChange)}
        style={styles.action}
      />
    )
  );
}

export function VisitRow({ visit, openRecord, onViewReport }: VisitRowProps) {
  const { appointment, reports, paidPaise, isReadOnly } = visit;
  const { status, serviceDate, startsAt, token } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getShortDoctorName = useShortDoctorName();
  const isToday = serviceDate === useToday();
  const canAttach =
    useHasPermission('manage_reports') &&
    !isReadOnly &&
    status !== 'cancelled' &&
    status !== 'no_show';
  const canAdvance =
    isToday &&
    !isReadOnly &&
    (status === 'checked_in' || status === 'in_consultation');
  const title = isToday
    ? t('records.record.todayAt', { time: formatTime(startsAt) })
    : formatDate(serviceDate, 'd MMM yyyy');
  const attachReport = () =>
    navigation.navigate('AttachReport', { appointment });

  return (
    <View style={styles.visit}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {joinDetails(
              getShortDoctorName(appointment),
              isToday && t('appointments.token', { token }),
              paidPaise > 0 &&
                t('records.record.paid', { amount: formatPaise(paidPaise) }),
            )}
          </AppText>
        </View>
        {canAttach && !isToday && (
          <IconButton
            icon="camera-plus-outline"
            color="primary"
            label={t('records.attach.labelFor', { date: title })}
            onPress={attachReport}
          />
        )}
        <StatusChip status={status} />
      </View>
      {reports.length > 0 && (
        <View style={styles.wrappingRow}>
          {reports.map(report => (
            <ReportThumbnail
              key={report.id}
              report={report}
              openRecord={openRecord}
              onPress={() => onViewReport(report.id)}
            />
          ))}
        </View>
      )}
      {isToday && (canAttach || canAdvance) && (
        <View style={styles.wrappingRow}>
          {canAttach && (
            <Button
              label={t('records.attach.title')}
              variant="secondary"
              isCompact
              onPress={attachReport}
              style={styles.action}
            />
          )}
          {canAdvance && (
            <ConsultationButton
              appointment={appointment}
              onChange={openRecord}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  visit: { padding: spacing.md, gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
