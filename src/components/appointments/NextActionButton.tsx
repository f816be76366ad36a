import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { StatusAction } from '../../hooks/useAppointmentActions';
import type { AppointmentView } from '../../services/api';
import { Button } from '../common/Button';
import { useStatusAction } from './useStatusAction';

interface NextActionButtonProps {
  action: StatusAction;
  appointment: AppointmentView;
  style?: StyleProp<ViewStyle>;
}

/** A row's one action. It is absent on a day when it does not apply. */
export function NextActionButton({
  action,
  appointment,
  style,
}: NextActionButtonProps) {
  const { t } = useTranslation();
  const control = useStatusAction(action, appointment);
  if (!control?.isAvailableNow) {
    return null;
  }
  return (
    <Button
      label={control.label}
      accessibilityLabel={t('appointments.actions.labelFor', {
        action: control.label,
        name: appointment.patientName,
      })}
      variant={action === 'start' ? 'primary' : 'secondary'}
      isCompact
      isBusy={control.isBusy}
      isDisabled={control.unavailableReason !== null}
      onPress={control.run}
      style={style}
    />
  );
}
