import Constants from 'expo-constants';
import type { AppConfig } from '../app-config';
import { resolveAppConfig } from '../common/resolve-app-config';

export function getBrowserConfig(): AppConfig {
  return resolveAppConfig(Constants.expoConfig?.extra ?? {}, window.location.origin);
}
