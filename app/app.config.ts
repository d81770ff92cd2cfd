import type { ExpoConfig } from 'expo/config';
import type { BuildSettings } from './src/platform/app-config';

const buildSettings: BuildSettings = {
  serverUrl: process.env.SERVER_URL ? new URL(process.env.SERVER_URL).origin : undefined,
  serverPort: process.env.SERVER_PORT || undefined,
  mapStyleUrl: process.env.MAP_STYLE_URL || undefined,
};

const config: ExpoConfig = {
  name: 'Atobanashi',
  slug: 'atobanashi',
  scheme: 'atobanashi',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'ja', name: 'あとばなし' },
  extra: buildSettings,
};

export default config;
