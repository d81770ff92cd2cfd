import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { makeAutoObservable, reaction, runInAction } from 'mobx';
import type { Account } from '../../core/account';
import type { AppActivity, AuthenticationResult, DeviceLock } from '../../platform/device-lock';
import type { Unsubscribe } from '../../platform/platform';

const STORAGE_KEY = 'appLock.isEnabled';

/** Locks one account on this device at launch and whenever the app enters the background. */
export class AppLock {
  isEnabled: boolean;
  isLocked: boolean;
  private activity: AppActivity = 'active';
  private isAuthenticating = false;
  private shouldPromptWhenActive = true;

  constructor(
    private readonly deviceLock: DeviceLock,
    private readonly storage: Account['storage'],
    private readonly i18n: I18n,
  ) {
    this.isEnabled = storage.getItem(STORAGE_KEY) === true;
    this.isLocked = this.isEnabled;
    makeAutoObservable<this, 'deviceLock' | 'storage' | 'i18n'>(
      this,
      { deviceLock: false, storage: false, i18n: false },
      { autoBind: true },
    );
  }

  /** iOS shows an inactive app in the app switcher before it enters the background. */
  get isCovered(): boolean {
    return this.isLocked || (this.isEnabled && this.activity !== 'active');
  }

  watchDevice(): Unsubscribe {
    const stopWatching = this.deviceLock.watchActivity(this.changeActivity);
    const stopProtecting = reaction(() => this.isEnabled, this.setPreviewHidden, {
      fireImmediately: this.isEnabled,
    });
    return () => {
      stopWatching();
      stopProtecting();
      if (this.isEnabled) this.setPreviewHidden(false);
    };
  }

  /** Also unlocks on a device whose passcode was removed, which took that passcode. */
  async unlockApp(): Promise<void> {
    if ((await this.authenticateOwner()) === 'failed') return;
    runInAction(() => {
      this.isLocked = false;
    });
  }

  /** Authenticates first, so that the lock is enabled only where it can be opened. */
  async toggleLock(): Promise<AuthenticationResult> {
    const shouldEnable = !this.isEnabled;
    const result = await this.authenticateOwner();
    if (result === 'succeeded' || (result === 'noPasscode' && !shouldEnable))
      this.setEnabled(shouldEnable);
    return result;
  }

  private setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.isLocked = false;
    this.storage.setItem(STORAGE_KEY, isEnabled);
  }

  private changeActivity(activity: AppActivity): void {
    this.activity = activity;
    if (activity === 'background' && this.isEnabled) {
      this.isLocked = true;
      // Android's passcode prompt backgrounds the app. Prompting again on its return would loop.
      this.shouldPromptWhenActive = !this.isAuthenticating;
    }
    if (activity === 'active' && this.isLocked && this.shouldPromptWhenActive)
      void this.unlockApp();
  }

  private async authenticateOwner(): Promise<AuthenticationResult> {
    if (this.isAuthenticating) return 'failed';
    this.isAuthenticating = true;
    this.shouldPromptWhenActive = false;
    try {
      return await this.deviceLock.authenticateOwner({
        promptMessage: this.i18n._(msg`Confirm that it's you`),
        cancelLabel: this.i18n._(msg`Cancel`),
      });
    } catch (error) {
      console.warn('Device authentication failed', error);
      return 'failed';
    } finally {
      runInAction(() => {
        this.isAuthenticating = false;
      });
    }
  }

  private setPreviewHidden(isHidden: boolean): void {
    this.deviceLock
      .setPreviewHidden(isHidden)
      .catch((error: unknown) => console.warn(`setPreviewHidden(${isHidden}) failed`, error));
  }
}
