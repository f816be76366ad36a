import { useIsFocused } from '@react-navigation/native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';

/**
 * Returns a function that ends the password-only session. Android's Back calls it too,
 * and would otherwise close the app, because the screen is the first of its stack.
 */
export function useSignInCancellation(): () => void {
  const dispatch = useAppDispatch();
  const cancelSignIn = () => dispatch(signOut());
  useBackHandler(cancelSignIn, useIsFocused());
  return cancelSignIn;
}
