import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import type { StatusAction } from '../../hooks/useAppointmentActions';
import type { AppointmentView } from '../../services/api';
import { formatDateTime } from '../../shared/utils/dates';
import { joinDetails } from '../../shared/utils/text';
import { layout } from '../../styles/layout';
import type { Tone } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { describePayment } from './appointmentDisplay';
import { NEXT_ACTIONS } from './statusActions';
import { StatusChip } from './StatusChip';
import { TokenBadge } from './TokenBadge';
import { useStatusAction } from './useStatusAction';

interface AppointmentSheetProps {
  appointment: AppointmentView;
  onClose(): void;
}

interface ActionProps extends AppointmentSheetProps {
  action: StatusAction;
}

function MainAction({ action, appointment, onClose }: ActionProps) {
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

function ActionRow({
  action,
  appointment,
  onClose,
  icon,
  tone,
}: ActionProps & { icon: IconName; tone: Tone }) {
  const control = useStatusAction(action, appointment);
  if (control === null) {
    return null;
  }
  const isDisabled = control.unavailableReason !== null;
  return (
    <ListRow
      title={control.label}
      subtitle={control.unavailableReason ?? undefined}
      leading={<Avatar icon={icon} tone={isDisabled ? 'neutral' : tone} />}
      trailing={null}
      isDisabled={isDisabled}
      onPress={() => {
        onClose();
        control.run();
      }}
    />
  );
}

export function AppointmentSheet(props: AppointmentSheetProps) {
  const { appointment, onClose } = props;
  const { id: appointmentId, patientId, status, paymentState } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useCurrentMember();
  const nextAction = NEXT_ACTIONS[status];
  const canCollect = permissions.includes('collect_payments');
  const isPaid =
    paymentState === 'paid_counter' || paymentState === 'paid_online';

  function renderLink(title: string, icon: IconName, openScreen: () => void) {
    return (
      <ListRow
        title={title}
        leading={<Avatar icon={icon} />}
        onPress={() => {
          onClose();
          openScreen();
        }}
      />
    );
  }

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
      {nextAction && <MainAction {...props} action={nextAction} />}
      <RowCard>
        {canCollect &&
          !isPaid &&
          status !== 'cancelled' &&
          renderLink(t('appointments.sheet.collect'), 'currency-inr', () =>
            navigation.navigate('CollectPayment', { appointmentId }),
          )}
        {canCollect &&
          isPaid &&
          renderLink(
            t('appointments.sheet.receipt'),
            'receipt-text-outline',
            () => navigation.navigate('Receipt', { appointmentId }),
          )}
        {renderLink(
          t('appointments.sheet.openRecord'),
          'account-details-outline',
          () => navigation.navigate('PatientRecord', { patientId }),
        )}
        {(status === 'booked' || status === 'checked_in') && (
          <ActionRow
            {...props}
            action="noShow"
            icon="account-off-outline"
            tone="error"
          />
        )}
        {(status === 'done' || status === 'no_show') &&
          permissions.includes('undo_appointments') && (
            <ActionRow {...props} action="undo" icon="undo" tone="primary" />
          )}
      </RowCard>
    </Sheet>
  );
}
