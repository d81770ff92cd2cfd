import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { BackHandler, RefreshControl } from 'react-native';
import { copyText } from '../common/clipboard';
import { watchForeground } from '../common/foreground';
import { getLanguageCode } from '../common/language';
import { openLink } from '../common/open-link';
import { pickSquareImage } from '../common/square-image';
import type { Platform } from '../platform';
import { deviceLock } from './device-lock';
import { location } from './location';
import { MapView } from './MapView';
import { watchNetwork } from './network';
import { saveJsonFile } from './save-file';
import { push } from './push';
import { secrets } from './secrets';
import { shareText } from './share-text';

export const phonePlatform: Platform = {
  // AsyncStorage excludes itself from iCloud backups, and `app.config.ts` disables Android's.
  storage: AsyncStorage,
  secrets,
  watchNetwork,
  watchForeground,
  getLanguageCode,
  createUuid: randomUUID,
  pickSquareImage,
  openLink,
  copyText,
  deviceLock,
  shareText,
  saveJsonFile,
  location,
  push,
  MapView,
  RefreshControl,
  hideSplashScreen,
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  watchKeyPresses() {
    // React Native has no app-wide event for hardware keys.
    return () => undefined;
  },
  playSelectionFeedback() {
    void selectionAsync();
  },
  setContentLanguage() {
    // iOS and Android take the language from the system's per-app setting.
  },
};
