import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces Android's Back while `isEnabled`. The handler that was enabled last is called. */
export function useBackHandler(onBackPress: () => void, isEnabled = true) {
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
