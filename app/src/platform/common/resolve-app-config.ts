import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import type { AppConfig, BuildSettings } from '../app-config';

/** `bundleOrigin` is the origin that served the app, or null if the bundle is embedded. */
export function resolveAppConfig(settings: BuildSettings, bundleOrigin: string | null): AppConfig {
  const serverUrl = resolveServerUrl(settings, bundleOrigin);
  const { mapStyleUrl = DEFAULT_MAP_STYLE_URL } = settings;
  return {
    serverUrl,
    mapStyleUrl: mapStyleUrl.startsWith('/') ? serverUrl + mapStyleUrl : mapStyleUrl,
  };
}

function resolveServerUrl(settings: BuildSettings, bundleOrigin: string | null): string {
  if (settings.serverUrl) return settings.serverUrl;
  if (!bundleOrigin) throw new Error('SERVER_URL must be set for a build that embeds its bundle.');
  if (!settings.serverPort) return bundleOrigin;
  return `http://${new URL(bundleOrigin).hostname}:${settings.serverPort}`;
}
