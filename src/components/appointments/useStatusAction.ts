import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../contexts/CurrentMemberContext';
import {
  type StatusAction,
  useAppointmentActions,
} from '../../hooks/useAppointmentActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerClock } from '../../hooks/useServerClock';
import type { AppointmentView } from '../../services/api';
import { ACTION_PERMISSIONS, getUnavailableReason } from './statusActions';

/** What a control for `action` needs; null if the member's role lacks the action. */
export function useStatusAction(
  action: StatusAction,
  appointment: AppointmentView,
) {
  const { t } = useTranslation();
  const runAction = useAppointmentActions();
  const isPermitted = useHasPermission(ACTION_PERMISSIONS[action]);
  const isOffline = useIsOffline();
  const timeReason = useServerClock(nowMs =>
    getUnavailableReason(action, appointment, nowMs),
  );
  // An id rather than a flag, because a list recycles its rows.
  const [busyAppointmentId, setBusyAppointmentId] = useState<string>();

  if (!isPermitted) {
    return null;
  }
  return {
    label: t(`appointments.actions.${action}`),
    isAvailableNow: timeReason === null,
    unavailableReason:
      timeReason ?? (isOffline ? t('common.offline.actionUnavailable') : null),
    isBusy: busyAppointmentId === appointment.id,
    async run() {
      setBusyAppointmentId(appointment.id);
      await runAction(action, appointment);
      setBusyAppointmentId(undefined);
    },
  };
}
