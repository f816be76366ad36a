import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import { api } from '../../services/api';
import { getErrorMessage } from '../../shared/i18n/errorMessages';
import { useAppDispatch } from '../../shared/redux/hooks';
import { formatPhone } from '../../shared/utils/phone';

export function usePhoneCall() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isFetchingPhone, setIsFetchingPhone] = useState(false);

  async function dialPhone(phone: string) {
    try {
      await Linking.openURL(`tel:${phone}`);
    } catch {
      showToast({
        kind: 'info',
        message: t('records.call.noDialler', { phone: formatPhone(phone) }),
      });
    }
  }

  /** Fetches the number, which the server audits. The store does not keep it. */
  async function callPatient(patientId: string) {
    setIsFetchingPhone(true);
    const { data, error } = await dispatch(
      api.endpoints.revealPatientPhone.initiate(
        { patientId },
        { track: false },
      ),
    );
    setIsFetchingPhone(false);
    if (data) {
      await dialPhone(data.phone);
    } else {
      showToast({ kind: 'error', message: getErrorMessage(error) });
    }
  }

  return { dialPhone, callPatient, isFetchingPhone };
}
