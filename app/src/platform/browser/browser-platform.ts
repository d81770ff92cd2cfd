import { copyText } from '../common/clipboard';
import { watchForeground } from '../common/foreground';
import { getLanguageCode } from '../common/language';
import { openLink } from '../common/open-link';
import { pickSquareImage } from '../common/square-image';
import type { Platform } from '../platform';
import { watchKeyPresses } from './keyboard';
import { location } from './location';
import { MapView } from './MapView';
import { watchNetwork } from './network';
import { RefreshControl } from './RefreshControl';
import { saveJsonFile } from './save-file';
import { shareText } from './share-text';
import { browserStorage } from './storage';
import { createUuid } from './uuid';

export const browserPlatform: Platform = {
  storage: browserStorage,
  // A browser has no keychain. The content security policy keeps other scripts off localStorage.
  secrets: browserStorage,
  watchNetwork,
  watchForeground,
  watchKeyPresses,
  getLanguageCode,
  createUuid,
  pickSquareImage,
  openLink,
  copyText,
  deviceLock: null,
  shareText,
  saveJsonFile,
  location,
  push: null,
  MapView,
  RefreshControl,
  hideSplashScreen() {
    // A page has no splash screen.
  },
  interceptBackButton() {
    // The browser's Back button follows its history.
    return () => undefined;
  },
  playSelectionFeedback() {
    // Browsers have no selection haptic.
  },
  setContentLanguage(locale) {
    document.documentElement.lang = locale;
  },
};
