import { useEffect } from 'react';

import { OverlayProvider } from '../components/common/OverlayProvider';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { useAppSelector } from '../shared/redux/hooks';
import { selectSessionStage } from '../shared/redux/sessionSlice';
import { authScreensByStage } from './accountScreens';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack, stackOptions } from './Stack';
import { WaitingRoomNavigator } from './WaitingRoomNavigator';

/** The session's stage alone decides which screens exist. */
export function RootNavigator() {
  const stage = useAppSelector(selectSessionStage);
  const { display } = useDeviceServices();
  useConnectionMonitor();

  useEffect(() => {
    if (stage !== 'restoring') {
      display.hideSplashScreen();
    }
  }, [display, stage]);

  switch (stage) {
    case 'restoring':
      return null;
    case 'waitingRoom':
      return <WaitingRoomNavigator />;
    case 'signedIn':
      return <SignedInNavigator />;
    default:
      return (
        <OverlayProvider>
          <Stack.Navigator screenOptions={stackOptions}>
            {authScreensByStage[stage]}
          </Stack.Navigator>
        </OverlayProvider>
      );
  }
}
