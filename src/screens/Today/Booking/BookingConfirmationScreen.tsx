import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { useWaitEstimate } from '../../../hooks/useWaitEstimate';
import type { ScreenProps } from '../../../shared/navigation';
import { formatDateTime } from '../../../shared/utils/dates';
import { spacing } from '../../../styles/theme';

export function BookingConfirmationScreen({
  navigation,
  route,
}: ScreenProps<'BookingConfirmation'>) {
  const { t } = useTranslation();
  const { appointment } = route.params;
  const isCheckedIn = appointment.status === 'checked_in';
  const waitEstimate = useWaitEstimate(appointment);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          exit="close"
          title={t(
            `booking.confirmation.${isCheckedIn ? 'checkedIn' : 'booked'}`,
          )}
        />
      }
      summary={
        <Card style={styles.tokenCard}>
          <AppText variant="title" color="textSecondary">
            {t('booking.confirmation.token')}
          </AppText>
          <AppText
            aria-label={t('appointments.token', { token: appointment.token })}
            variant="display"
            color="primary"
            allowFontScaling={false}
            style={styles.token}
          >
            {appointment.token}
          </AppText>
          <AppText variant="subheading" isCentered>
            {appointment.patientName}
          </AppText>
        </Card>
      }
      footer={
        <>
          <Button label={t('common.done')} onPress={navigation.goBack} />
          <Button
            label={t('booking.confirmation.collect')}
            variant="secondary"
            onPress={() =>
              navigation.replace('CollectPayment', {
                appointmentId: appointment.id,
              })
            }
          />
        </>
      }
    >
      <Card>
        <DetailRow
          label={t('appointments.sheet.doctor')}
          value={appointment.doctorName}
        />
        <DetailRow
          label={t('appointments.sheet.slot')}
          value={formatDateTime(appointment.startsAt)}
        />
        {waitEstimate && (
          <DetailRow
            label={t('appointments.wait.label')}
            value={waitEstimate}
          />
        )}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  tokenCard: { paddingVertical: spacing.xl, alignItems: 'center', gap: 0 },
  token: { fontSize: 120, lineHeight: 136 },
});
