import Constants from 'expo-constants';
import type { AppConfig } from '../app-config';
import { resolveAppConfig } from '../common/resolve-app-config';

export function getPhoneConfig(): AppConfig {
  // `hostUri` is the development server's `host:port`. A release build has none.
  const { extra = {}, hostUri } = Constants.expoConfig ?? {};
  return resolveAppConfig(extra, hostUri ? `http://${hostUri}` : null);
}
