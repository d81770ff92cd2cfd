import { registerRootComponent } from 'expo';
import { browserPlatform } from '../platform/browser/browser-platform';
import { getBrowserConfig } from '../platform/browser/config';
import { createApp } from '../shell/create-app';

registerRootComponent(createApp(getBrowserConfig(), browserPlatform));
