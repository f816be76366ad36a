import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import type { StatusAction } from '../../hooks/useAppointmentActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { AppointmentView } from '../../services/api';
import type { Tone } from '../../styles/theme';
import { Avatar } from '../common/Avatar';
import { RowCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { isPaid } from './appointmentDisplay';
import { useStatusAction } from './useStatusAction';

interface AppointmentMenuProps {
  appointment: AppointmentView;
  onClose(): void;
}

interface MenuRowProps {
  title: string;
  icon: IconName;
  tone?: Tone;
  unavailableReason?: string | null;
  opensScreen: boolean;
  onPress(): void;
}

interface ActionRowProps extends AppointmentMenuProps {
  action: StatusAction;
  icon: IconName;
  tone?: Tone;
}

function MenuRow({
  title,
  icon,
  tone,
  unavailableReason,
  opensScreen,
  onPress,
}: MenuRowProps) {
  const isDisabled = Boolean(unavailableReason);
  return (
    <ListRow
      title={title}
      subtitle={unavailableReason ?? undefined}
      leading={<Avatar icon={icon} tone={isDisabled ? 'neutral' : tone} />}
      trailing={opensScreen ? undefined : null}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

function ActionRow({
  action,
  appointment,
  onClose,
  icon,
  tone,
}: ActionRowProps) {
  const control = useStatusAction(action, appointment);
  if (control === null) {
    return null;
  }
  return (
    <MenuRow
      title={control.label}
      icon={icon}
      tone={tone}
      unavailableReason={control.unavailableReason}
      opensScreen={false}
      onPress={() => {
        onClose();
        control.run();
      }}
    />
  );
}

/** The appointment sheet's actions, other than the main one. */
export function AppointmentMenu(props: AppointmentMenuProps) {
  const { appointment, onClose } = props;
  const { id: appointmentId, patientId, doctorId, status } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { permissions } = useCurrentMember();
  const canBook = permissions.includes('book_appointments');
  const canCollect = permissions.includes('collect_payments');
  const canUndo = permissions.includes('undo_appointments');
  const isPending = status === 'booked' || status === 'checked_in';
  const isMissed = status === 'no_show' || status === 'cancelled';
  const offlineReason = isOffline
    ? t('common.offline.actionUnavailable')
    : null;

  function renderLink(
    title: string,
    icon: IconName,
    openScreen: () => void,
    unavailableReason?: string | null,
  ) {
    return (
      <MenuRow
        title={title}
        icon={icon}
        unavailableReason={unavailableReason}
        opensScreen
        onPress={() => {
          onClose();
          openScreen();
        }}
      />
    );
  }

  function openBooking() {
    const patient = { id: patientId, name: appointment.patientName };
    navigation.navigate('Booking', { doctorId, patient });
  }

  return (
    <RowCard>
      {canBook &&
        isMissed &&
        renderLink(
          t('appointments.sheet.bookAgain'),
          'calendar-plus',
          openBooking,
          offlineReason,
        )}
      {canCollect &&
        !isPaid(appointment) &&
        status !== 'cancelled' &&
        renderLink(
          t('appointments.sheet.collect'),
          'currency-inr',
          () => navigation.navigate('CollectPayment', { appointmentId }),
          offlineReason,
        )}
      {canCollect &&
        isPaid(appointment) &&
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
      {status === 'checked_in' && (
        <ActionRow {...props} action="moveToEnd" icon="arrow-collapse-down" />
      )}
      {canBook &&
        isPending &&
        renderLink(
          t('appointments.sheet.reschedule'),
          'calendar-arrow-right',
          () => navigation.navigate('Reschedule', { appointmentId }),
          offlineReason,
        )}
      {isPending && (
        <ActionRow
          {...props}
          action="noShow"
          icon="account-off-outline"
          tone="error"
        />
      )}
      {canBook && isPending && (
        <ActionRow
          {...props}
          action="cancel"
          icon="calendar-remove"
          tone="error"
        />
      )}
      {canUndo && (status === 'done' || status === 'no_show') && (
        <ActionRow {...props} action="undo" icon="undo" />
      )}
    </RowCard>
  );
}
