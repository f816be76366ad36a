import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootStackParamList } from '../shared/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait',
};

/** Not a native modal, which would cover the app's sheets and toasts. */
export const taskScreenOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};
