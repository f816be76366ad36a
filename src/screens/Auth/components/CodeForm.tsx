import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { CodeInput } from '../../../components/common/CodeInput';
import { Notice } from '../../../components/common/Notice';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { isApiError, useVerifyCodeMutation } from '../../../services/api';
import { getErrorMessage } from '../../../shared/i18n/errorMessages';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { startSession } from '../../../shared/redux/sessionThunks';
import { codeField } from '../../../shared/validation/fields';
import { useCountdown } from '../useCountdown';

interface CodeFormProps {
  submitLabel: string;
  autoFocus?: boolean;
}

/** Exchanges the password-only session for a full one. Submits on the last digit. */
export function CodeForm({ submitLabel, autoFocus }: CodeFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceInfo } = useDeviceServices();
  const [verifyCode, { isLoading }] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { countdown, startCountdown } = useCountdown();

  async function submitCode(enteredCode: string) {
    if (!codeField.safeParse(enteredCode).success) {
      setErrorMessage(t('common.validation.code'));
      return;
    }
    setErrorMessage(undefined);
    try {
      const { accessToken } = await verifyCode({
        verifyCodeRequest: {
          code: enteredCode,
          device: deviceInfo.getDeviceName(),
        },
      }).unwrap();
      await dispatch(startSession({ accessToken, stage: 'signedIn' }));
    } catch (error) {
      if (!isApiError(error, 'unreachable')) {
        setCode('');
      }
      if (isApiError(error, 'account_locked') && error.retryAfterSeconds) {
        startCountdown(error.retryAfterSeconds);
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }
  }

  function changeCode(newCode: string) {
    setCode(newCode);
    const isComplete = newCode !== code && codeField.safeParse(newCode).success;
    if (isComplete && countdown === null && !isLoading) {
      submitCode(newCode);
    }
  }

  return (
    <>
      <CodeInput
        label={t('common.fields.code')}
        value={code}
        onChange={changeCode}
        autoFocus={autoFocus}
      />
      <Notice message={errorMessage} />
      {countdown !== null && (
        <Notice tone="warning" message={t('auth.code.locked', { countdown })} />
      )}
      <Button
        label={submitLabel}
        isBusy={isLoading}
        isDisabled={countdown !== null}
        onPress={() => submitCode(code)}
      />
    </>
  );
}
