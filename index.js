// Installs crypto.getRandomValues, which uuid and the cache encryption need.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { startCrashReporter } from './src/services/device/native/crashReporter';
import { deleteSharedDocuments } from './src/services/device/native/documents';
import { nativeServices } from './src/services/device/native/nativeServices';

startCrashReporter();
deleteSharedDocuments().catch(nativeServices.crashReporter.captureError);

function Root() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
