import type { Locale } from '@atobanashi/contract/core/fields';
import { inboxEndpoints } from '@atobanashi/contract/features/inbox';
import { action, makeObservable, observable } from 'mobx';
import type { Account } from '../../core/account';
import type { PushService } from '../../platform/push';

const OPT_IN_KEY = 'push.hasOptedIn';

/** The member's choice of push on this device, and its registration on the server. */
export class PushStore {
  /** Assumed until the first check, so that the setting does not flicker. */
  hasPermission = true;
  private registeredLocale: Locale | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly account: Account) {
    makeObservable<this, 'setPermission'>(this, {
      hasPermission: observable,
      setPermission: action,
    });
  }

  get hasOptedIn(): boolean {
    return this.account.storage.getItem(OPT_IN_KEY) === true;
  }

  get isEnabled(): boolean {
    return this.hasOptedIn && this.hasPermission;
  }

  /** Without permission it only stores the choice, which `syncRegistration` completes later. */
  enablePush(push: PushService, locale: Locale): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.registerDevice(push, locale);
      this.account.storage.setItem(OPT_IN_KEY, true);
    });
  }

  disablePush(): Promise<void> {
    return this.enqueueOperation(async () => {
      this.registeredLocale = undefined;
      await this.account.callApi(inboxEndpoints.unregisterPushDevice, {});
      this.account.storage.setItem(OPT_IN_KEY, undefined);
    });
  }

  /** Follows a new session, token, permission or language. */
  syncRegistration(push: PushService, locale: Locale): void {
    // A failure is retried on the next return to the foreground or the network.
    void this.enqueueOperation(async () => {
      if (this.hasOptedIn) await this.registerDevice(push, locale);
    });
  }

  private async registerDevice(push: PushService, locale: Locale): Promise<void> {
    this.setPermission(await push.hasPermission());
    if (!this.hasPermission || this.registeredLocale === locale) return;
    const token = await push.fetchToken();
    await this.account.callApi(inboxEndpoints.registerPushDevice, { token, locale });
    this.registeredLocale = locale;
  }

  private setPermission(hasPermission: boolean): void {
    this.hasPermission = hasPermission;
    // The server may drop the token while permission is withdrawn.
    if (!hasPermission) this.registeredLocale = undefined;
  }

  /** Runs operations in order, so that a slow registration cannot undo a later opt-out. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
