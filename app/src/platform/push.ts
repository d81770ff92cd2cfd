export interface PushService {
  hasPermission(): Promise<boolean>;
  /** Prompts unless the member has refused for good. Android lists `channelName` in its settings. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Returns the device's Expo push token. Rejects offline, and in a build without push credentials. */
  fetchToken(): Promise<string>;
  /** Calls `listener` for each tap on a push, including the one that launched the app. */
  watchTaps(listener: () => void): () => void;
  /** Removes the app's pushes from the notification list. */
  dismissPushes(): Promise<void>;
  openSettings(): Promise<void>;
}
