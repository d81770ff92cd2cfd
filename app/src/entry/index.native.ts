import '../platform/phone/intl-polyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getPhoneConfig } from '../platform/phone/config';
import { phonePlatform } from '../platform/phone/phone-platform';
import { deleteSharedFiles } from '../platform/phone/save-file';
import { createApp } from '../shell/create-app';

// By default the splash screen hides before the stored session is read, and leaves a blank view.
void preventAutoHideAsync();
registerRootComponent(createApp(getPhoneConfig(), phonePlatform));
deleteSharedFiles();
