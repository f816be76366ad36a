import './shared/i18n';

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { DeviceServicesContext } from './contexts/DeviceServicesContext';
import { RootNavigator } from './routes/RootNavigator';
import type { DeviceServices } from './services/device/DeviceServices';
import { createStore } from './shared/redux/store';
import { layout } from './styles/layout';
import { colors } from './styles/theme';

interface AppProps {
  services: DeviceServices;
}

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function App({ services }: AppProps) {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView style={layout.fill}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={services}>
            <Provider store={store}>
              <ErrorBoundary services={services}>
                <NavigationContainer theme={navigationTheme}>
                  <RootNavigator />
                </NavigationContainer>
              </ErrorBoundary>
            </Provider>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
