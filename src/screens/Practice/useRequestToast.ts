import { useToast } from '../../contexts/ToastContext';
import { getErrorMessage } from '../../shared/i18n/errorMessages';

/** The returned function reports a mutation's outcome in a toast, and resolves to its success. */
export function useRequestToast() {
  const showToast = useToast();
  return async function reportRequest(
    request: { unwrap(): Promise<unknown> },
    successMessage: string,
  ): Promise<boolean> {
    try {
      await request.unwrap();
      showToast({ message: successMessage });
      return true;
    } catch (error) {
      showToast({ kind: 'error', message: getErrorMessage(error) });
      return false;
    }
  };
}
