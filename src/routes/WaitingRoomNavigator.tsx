import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { ConfirmationProvider } from '../components/common/ConfirmationProvider';
import { WaitingRoomScreen } from '../screens/Flow/WaitingRoom/WaitingRoomScreen';
import { Stack, stackOptions } from './Stack';

const boardOptions: NativeStackNavigationOptions = {
  ...stackOptions,
  orientation: 'landscape',
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

/** The board is the only screen, and nothing here can show a toast. */
export function WaitingRoomNavigator() {
  return (
    <ConfirmationProvider>
      <Stack.Navigator screenOptions={boardOptions}>
        <Stack.Screen name="WaitingRoom" component={WaitingRoomScreen} />
      </Stack.Navigator>
    </ConfirmationProvider>
  );
}
