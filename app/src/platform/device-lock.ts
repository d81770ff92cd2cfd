/** `inactive` occurs on iOS only: in the app switcher, and under a system dialog. */
export type AppActivity = 'active' | 'inactive' | 'background';

/** `failed` includes a cancelled prompt. */
export type AuthenticationResult = 'succeeded' | 'failed' | 'noPasscode';

/** What the app lock needs from a phone. */
export interface DeviceLock {
  /** Prompts for biometrics, with the device's passcode as the fallback. */
  authenticateOwner(labels: {
    promptMessage: string;
    cancelLabel: string;
  }): Promise<AuthenticationResult>;
  /** Sets whether the system's app switcher hides the app's content. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
  /** Calls `listener` with the current activity, then on each change. Returns an unsubscriber. */
  watchActivity(listener: (activity: AppActivity) => void): () => void;
}
