import type { ExpoConfig } from 'expo/config';
import { version as maplibreVersion } from 'maplibre-gl/package.json';
import english from './locales/system-en.json';
import { version } from './package.json';
import type { BuildSettings } from './src/platform/app-config';

/** Metro cannot bundle maplibre-gl's worker, so the browser loads it from this path. */
export const MAP_WORKER_PATH = `/_expo/static/maplibre-gl/${maplibreVersion}/maplibre-gl-worker.mjs`;

const LIGHT_BACKGROUND = '#FBF7F1';
const DARK_BACKGROUND = '#161312';
const ACCENT = '#ED634E';

/** Permissions that libraries or Expo's template declare and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function parseServerUrl(value: string): URL {
  if (!/^https?:\/\/[^/?#]+\/?$/i.test(value)) {
    throw new Error(`SERVER_URL must be an origin such as https://example.com, got "${value}".`);
  }
  return new URL(value);
}

const { env } = process;
const serverUrl = env.SERVER_URL ? parseServerUrl(env.SERVER_URL.trim()) : undefined;
// iOS and Android verify app links over HTTPS only.
const appLinkHosts = serverUrl?.protocol === 'https:' ? [serverUrl.hostname] : [];
const appId = env.APP_ID || 'app.atobanashi';

const buildSettings: BuildSettings = {
  serverUrl: serverUrl?.origin,
  serverPort: env.NODE_ENV === 'production' ? undefined : env.SERVER_PORT,
  mapStyleUrl: env.MAP_STYLE_URL || undefined,
};

const config: ExpoConfig = {
  name: 'Atobanashi',
  slug: 'atobanashi',
  scheme: 'atobanashi',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/system-en.json', ja: './locales/system-ja.json' },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    // A device set to neither language gets Japanese, as it does inside the app.
    infoPlist: { CFBundleAllowMixedLocalizations: true, CFBundleDevelopmentRegion: 'ja' },
  },
  android: {
    package: appId,
    allowBackup: false,
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // The foreground is a one-colour silhouette, so it also serves as the themed icon.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-local-authentication', { faceIDPermission: english.ios.NSFaceIDUsageDescription }],
    // Its backup rules also keep app data out of device-to-device transfers on Android 12 and
    // later, which ignore `allowBackup`.
    'expo-secure-store',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-image-picker',
      {
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  extra: {
    ...buildSettings,
    mapWorkerPath: MAP_WORKER_PATH,
    eas: { projectId: env.EAS_PROJECT_ID },
  },
};

export default config;
