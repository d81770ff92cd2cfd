import '../platform/phone/intl-polyfills';
import { registerRootComponent } from 'expo';
import { getPhoneConfig } from '../platform/phone/config';
import { phonePlatform } from '../platform/phone/phone-platform';
import { deleteSharedFiles } from '../platform/phone/save-file';
import { createApp } from '../shell/create-app';

registerRootComponent(createApp(getPhoneConfig(), phonePlatform));
deleteSharedFiles();
