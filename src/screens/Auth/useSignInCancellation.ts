import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';

/**
 * Returns a function that ends the password-only session. Android's Back calls it too,
 * and would otherwise close the app, because the screen is the first of its stack.
 */
export function useSignInCancellation(): () => void {
  const dispatch = useAppDispatch();
  const cancelSignIn = useCallback(() => dispatch(signOut()), [dispatch]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          cancelSignIn();
          return true;
        },
      );
      return () => subscription.remove();
    }, [cancelSignIn]),
  );

  return cancelSignIn;
}
