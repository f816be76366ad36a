import Config from 'react-native-config';

import type { AppConfig } from '../DeviceServices';

export function readAppConfig(isDebugBuild = __DEV__): AppConfig {
  const apiUrl = Config.API_URL?.replace(/\/+$/, '');
  if (!apiUrl) {
    throw new Error(
      'API_URL is not set: copy .env.example to .env and rebuild',
    );
  }
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must use https in a release build, got ${apiUrl}`);
  }
  return { apiUrl, feedUrl: new URL(apiUrl).origin };
}
