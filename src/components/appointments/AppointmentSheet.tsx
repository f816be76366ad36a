import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StatusAction } from '../../hooks/useAppointmentActions';
import { useWaitEstimate } from '../../hooks/useWaitEstimate';
import type { AppointmentView } from '../../services/api';
import { formatDateTime } from '../../shared/utils/dates';
import { joinDetails } from '../../shared/utils/text';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DetailRow } from '../common/DetailRow';
import { Sheet } from '../common/Sheet';
import { describePayment } from './appointmentDisplay';
import { AppointmentMenu } from './AppointmentMenu';
import { NEXT_ACTIONS } from './statusActions';
import { StatusChip } from './StatusChip';
import { TokenBadge } from './TokenBadge';
import { useStatusAction } from './useStatusAction';

interface AppointmentSheetProps {
  appointment: AppointmentView;
  onClose(): void;
}

interface MainActionProps extends AppointmentSheetProps {
  action: StatusAction;
}

function MainAction({ action, appointment, onClose }: MainActionProps) {
  const control = useStatusAction(action, appointment);
  if (control === null) {
    return null;
  }
  return (
    <>
      <Button
        label={control.label}
        isDisabled={control.unavailableReason !== null}
        onPress={() => {
          onClose();
          control.run();
        }}
      />
      {control.unavailableReason !== null && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {control.unavailableReason}
        </AppText>
      )}
    </>
  );
}

export function AppointmentSheet(props: AppointmentSheetProps) {
  const { appointment, onClose } = props;
  const { t } = useTranslation();
  const waitEstimate = useWaitEstimate(appointment);
  const { status } = appointment;
  const nextAction = NEXT_ACTIONS[status];

  return (
    <Sheet
      title={appointment.patientName}
      subtitle={joinDetails(
        formatDateTime(appointment.startsAt),
        appointment.doctorName,
      )}
      leading={<TokenBadge token={appointment.token} status={status} />}
      onClose={onClose}
    >
      <View style={layout.row}>
        <StatusChip status={status} />
        <AppText variant="secondary" color="textSecondary" style={layout.fill}>
          {joinDetails(
            describePayment(appointment),
            t(`appointments.source.${appointment.source}`),
          )}
        </AppText>
      </View>
      {/* The row is there before its value, so that the buttons below do not shift. */}
      {status === 'checked_in' && (
        <DetailRow
          label={t('appointments.wait.label')}
          value={waitEstimate ?? '–'}
        />
      )}
      {nextAction && <MainAction {...props} action={nextAction} />}
      <AppointmentMenu {...props} />
    </Sheet>
  );
}
