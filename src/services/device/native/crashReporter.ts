import * as Sentry from '@sentry/react-native';
import Config from 'react-native-config';

import type { CrashReporter } from '../DeviceServices';
import { filterBreadcrumb, filterEvent } from './crashReportFilters';

export function startCrashReporter() {
  if (!Config.SENTRY_DSN) {
    return;
  }
  Sentry.init({
    dsn: Config.SENTRY_DSN,
    beforeSend: filterEvent,
    beforeBreadcrumb: filterBreadcrumb,
    // The native SDKs send their own events, which bypass both filters.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
  });
}

export const crashReporter: CrashReporter = {
  captureError(error) {
    Sentry.captureException(error);
  },
};
