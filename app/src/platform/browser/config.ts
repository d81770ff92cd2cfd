import Constants from 'expo-constants';
import type { AppConfig } from '../app-config';
import { resolveAppConfig } from '../common/resolve-app-config';

export function getBrowserConfig(): AppConfig {
  return resolveAppConfig(Constants.expoConfig?.extra ?? {}, window.location.origin);
}

/** Returns the URL to pass to maplibre-gl's `setWorkerUrl`. */
export function getMapWorkerUrl(): string {
  return new URL(Constants.expoConfig?.extra?.mapWorkerPath, window.location.origin).href;
}
