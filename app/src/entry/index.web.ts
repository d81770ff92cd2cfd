import { registerRootComponent } from 'expo';
import { browserPlatform } from '../platform/browser/browser-platform';
import { getBrowserConfig } from '../platform/browser/config';
import { enableControlKeys } from '../platform/browser/keyboard';
import { registerServiceWorker } from '../platform/browser/register-service-worker';
import { watchReleases } from '../platform/browser/watch-releases';
import { createApp } from '../shell/create-app';

enableControlKeys();
registerRootComponent(createApp(getBrowserConfig(), browserPlatform));

// Only an exported build has a service worker and releases.
if (!__DEV__) {
  registerServiceWorker();
  watchReleases();
}
