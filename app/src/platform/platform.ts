import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { DeviceLock } from './device-lock';
import type { PushService } from './push';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Calls `listener` when another browser tab changes `key`. Absent on a phone, which has no tabs. */
  watchItem?(key: string, listener: () => void): Unsubscribe;
}

export interface PickedImage {
  /** A local address for the preview. */
  uri: string;
  jpegBytes: ArrayBuffer;
}

export type ShareMethod = 'shareSheet' | 'clipboard';

/** What the app needs from the device. The phone and the browser each implement it. */
export interface Platform {
  storage: KeyValueStore;
  /** The keychain or keystore on a phone. Keys may hold only letters, digits, `.`, `-` and `_`. */
  secrets: KeyValueStore;
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  watchNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `listener` on each change. The app starts in the foreground. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Calls `listener` with the name of each key pressed without a modifier, such as `ArrowLeft`. */
  watchKeyPresses(listener: (key: string) => void): Unsubscribe;
  /** Returns the ISO 639 code of the device's first language, such as `ja`. */
  getLanguageCode(): string | null;
  createUuid(): string;
  /** Returns a square JPEG of at most `size` pixels a side, or null if the member cancels. */
  pickSquareImage(size: number): Promise<PickedImage | null>;
  /**
   * Opens an http, https, tel or mailto URL in the app that the system assigns to it. Rejects for
   * any other scheme, and if the device has no such app.
   */
  openLink(url: string): Promise<void>;
  /** Rejects if the clipboard refuses the write. */
  copyText(text: string): Promise<void>;
  /** Null in a browser, which can neither authenticate the device's owner nor hide a tab's preview. */
  deviceLock: DeviceLock | null;
  /** Called once the first screen has rendered. */
  hideSplashScreen(): void;
  /** Calls `listener` instead of going back when Android's Back button is pressed. */
  interceptBackButton(listener: () => void): Unsubscribe;
  /** Gives a light haptic tick where the device has one. */
  playSelectionFeedback(): void;
  /** Tells assistive technology and font selection which language the app shows. */
  setContentLanguage(locale: string): void;
  /** Opens the system share sheet, or copies `text` in a browser that has none. */
  shareText(text: string): Promise<ShareMethod>;
  /** Offers `json` as a file: through the share sheet on a phone, and as a download in a browser. */
  saveJsonFile(fileName: string, json: string): Promise<void>;
  location: LocationService;
  /** Null in a browser, which Expo's push service does not reach. */
  push: PushService | null;
  MapView: ComponentType<MapViewProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}
