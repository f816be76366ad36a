import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../contexts/CurrentMemberContext';
import { useToast } from '../../contexts/ToastContext';
import { useRequestAction } from '../../hooks/useRequestAction';
import { useToday } from '../../hooks/useServerClock';
import { api, type RecallStatus, type RecallView } from '../../services/api';
import { useAppDispatch } from '../../shared/redux/hooks';
import { shiftDate } from '../../shared/utils/dates';

/** `onChange` runs after each change that the server accepts, an undo included. */
export function useRecallActions(recall: RecallView, onChange?: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runAction = useRequestAction();
  const showToast = useToast();
  const canBook = useHasPermission('book_appointments');
  const tomorrow = shiftDate(useToday(), 1);
  const { patient, doctorId, dueOn } = recall;

  async function sendStatus(
    status: RecallStatus,
    expectedStatus: RecallStatus,
  ) {
    const request = api.endpoints.setRecallStatus.initiate({
      recallId: recall.id,
      recallStatusRequest: { status, expectedStatus },
    });
    await dispatch(request).unwrap();
    onChange?.();
  }

  async function changeStatus(status: Exclude<RecallStatus, 'due'>) {
    await sendStatus(status, recall.status);
    showToast({
      message: t(`records.recall.changed.${status}`, { name: patient.name }),
      action: {
        label: t('appointments.actions.undo'),
        onPress: () =>
          runAction({ sendRequest: () => sendStatus(recall.status, status) }),
      },
    });
  }

  async function bookRecall() {
    await changeStatus('booked');
    if (canBook) {
      // A booking for today would check the patient in, who is still at home.
      const date = dueOn > tomorrow ? dueOn : tomorrow;
      navigation.navigate('Booking', { patient, doctorId, date });
    }
  }

  return {
    canBook,
    markCalled: () => runAction({ sendRequest: () => changeStatus('called') }),
    markBooked: () => runAction({ sendRequest: bookRecall }),
    dismissRecall: () =>
      runAction({
        confirmation: {
          title: t('records.recall.confirmDismiss.title', {
            name: patient.name,
          }),
          message: t('records.recall.confirmDismiss.message'),
          confirmLabel: t('records.recall.dismiss'),
          isDestructive: true,
        },
        sendRequest: () => changeStatus('dismissed'),
      }),
  };
}
