import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceServices } from '../../services/device/DeviceServices';
import { t } from '../../shared/i18n';
import { colors } from '../../styles/theme';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  services: DeviceServices;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.services.crashReporter.captureError(error);
    this.props.services.display.hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          illustration="disconnected"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{
            label: t('common.crash.action'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
