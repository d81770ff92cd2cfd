import { registerRootComponent } from 'expo';
import { browserPlatform } from '../platform/browser/browser-platform';
import { getBrowserConfig } from '../platform/browser/config';
import { registerServiceWorker } from '../platform/browser/register-service-worker';
import { createApp } from '../shell/create-app';

registerRootComponent(createApp(getBrowserConfig(), browserPlatform));

// Only an exported build has a service worker.
if (!__DEV__) registerServiceWorker();
