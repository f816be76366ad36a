import {
  type ConfirmationOptions,
  useConfirmation,
} from '../contexts/ConfirmationContext';
import { useToast } from '../contexts/ToastContext';
import { getErrorMessage } from '../shared/i18n/errorMessages';

interface RequestAction {
  /** Asked first; the request is sent only if the user confirms. */
  confirmation?: ConfirmationOptions;
  sendRequest(): Promise<unknown>;
  successMessage?: string;
}

/** For a request that has no form: its outcome is shown as a toast. */
export function useRequestAction() {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async function runAction({
    confirmation,
    sendRequest,
    successMessage,
  }: RequestAction) {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    try {
      await sendRequest();
      if (successMessage) {
        showToast({ message: successMessage });
      }
    } catch (error) {
      showToast({ kind: 'error', message: getErrorMessage(error) });
    }
  };
}
