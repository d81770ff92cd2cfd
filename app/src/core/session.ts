import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { accountEndpoints, type PostsChoice } from '@atobanashi/contract/features/accounts';
import { authEndpoints } from '@atobanashi/contract/features/auth';
import type { User } from '@atobanashi/contract/features/profiles';
import { action, makeObservable, observableRef } from 'mobx';
import type { Platform, Unsubscribe } from '../platform/platform';
import { Account, openStoredAccountData, type StoredAccountData } from './account';
import { createApi, getSessionEndReason, type CallApi, type SessionEndReason } from './api';
import type { Connectivity } from './connectivity';
import { StoredValue } from './stored-value';

type SessionState =
  | { status: 'loading' | 'signedOut' | SessionEndReason }
  | { status: 'needsProfile'; token: string }
  | { status: 'signedIn'; token: string; account: Account; storedData: StoredAccountData };

/** Who is signed in on this device, and the transitions between signed out and signed in. */
export class Session {
  state: SessionState = { status: 'loading' };
  /** The address that a sign-in in progress uses. It is no route parameter, which would put it in the URL. */
  signInEmail = '';
  private readonly storedToken: StoredValue<string>;
  private readonly storedUser: StoredValue<User | null>;
  private readonly tokensToRevoke: StoredValue<string[]>;

  constructor(
    private readonly platform: Platform,
    private readonly apiOptions: { serverUrl: string; connectivity: Connectivity },
  ) {
    this.storedToken = new StoredValue(platform.secrets, 'token');
    this.storedUser = new StoredValue(platform.storage, 'user');
    this.tokensToRevoke = new StoredValue(platform.secrets, 'tokensToRevoke');
    makeObservable<this, 'setState'>(this, { state: observableRef, setState: action });
  }

  get account(): Account | null {
    return this.state.status === 'signedIn' ? this.state.account : null;
  }

  /** Calls the server before an `Account` exists: as a guest, or with the token of a new account. */
  get callApi(): CallApi {
    const { token } = this;
    return createApi({
      ...this.apiOptions,
      token,
      onError: (error) => {
        const endReason = getSessionEndReason(error);
        if (endReason) this.handleTokenRefusal(token, endReason);
      },
    });
  }

  private get token(): string | undefined {
    return 'token' in this.state ? this.state.token : undefined;
  }

  async restoreSession(): Promise<void> {
    const [token, user] = await Promise.all([
      this.storedToken.readValue(),
      this.storedUser.readValue(),
    ]);
    // The iOS keychain outlives an uninstall, so a token without its user is no session.
    if (token === undefined || user === undefined) this.setState({ status: 'signedOut' });
    else await this.openSession(token, user);
  }

  /** Follows a sign-in or sign-out in another browser tab, which shares this tab's storage. */
  watchOtherTabs(): Unsubscribe {
    return this.storedToken.watchValue(() => void this.restoreSession());
  }

  setSignInEmail(email: string): void {
    this.signInEmail = email;
  }

  async signIn(token: string, user: User | null): Promise<void> {
    this.signInEmail = '';
    // The token is written last, because other tabs read both values when it changes.
    await this.storedUser.writeValue(user);
    await this.storedToken.writeValue(token);
    await this.openSession(token, user);
  }

  async completeProfile(user: User): Promise<void> {
    if (this.state.status === 'needsProfile') await this.signIn(this.state.token, user);
  }

  /** Erases the account's cache and drafts. Offline, the token is revoked on the next connection. */
  async signOut(): Promise<void> {
    const { state } = this;
    if (!('token' in state)) return;
    this.endSession('signedOut');
    if (state.status === 'signedIn') {
      await Promise.all([
        state.storedData.items.removeValue(),
        state.storedData.snapshot.removeValue(),
      ]);
    }
    await this.tokensToRevoke.updateValue((tokens = []) => [...tokens, state.token]);
    await this.revokePendingTokens();
  }

  /** Deletes the account on the server, and then its cache and drafts on this device. */
  async deleteAccount(posts: PostsChoice): Promise<void> {
    const { token } = this;
    try {
      await this.callApi(accountEndpoints.deleteAccount, { posts });
    } catch (error) {
      // This refusal answers a retry whose first attempt succeeded.
      if (!hasErrorCode(error, 'account_deleted')) throw error;
    }
    this.handleTokenRefusal(token, 'deleted');
  }

  async revokePendingTokens(): Promise<void> {
    for (const token of (await this.tokensToRevoke.readValue()) ?? []) {
      try {
        await createApi({ ...this.apiOptions, token })(authEndpoints.signOut, {});
      } catch (error) {
        if (!getSessionEndReason(error)) return;
      }
      await this.tokensToRevoke.updateValue((tokens = []) =>
        tokens.filter((other) => other !== token),
      );
    }
  }

  /** Stops the account's socket and timers, and leaves what is stored. */
  close(): void {
    this.setState({ status: 'loading' });
  }

  private async openSession(token: string, user: User | null): Promise<void> {
    if (user === null) return this.setState({ status: 'needsProfile', token });
    const storedData = openStoredAccountData(this.platform.storage, user.id);
    const account = new Account({
      ...this.apiOptions,
      storedData,
      token,
      user,
      onUserChange: (changedUser) =>
        token === this.token && void this.storedUser.writeValue(changedUser),
      onUnauthorized: (reason) => this.handleTokenRefusal(token, reason),
    });
    await account.open();
    this.setState({ status: 'signedIn', token, account, storedData });
  }

  /** An expiry keeps the drafts for the account's next sign-in. A refusal of an earlier token is ignored. */
  private handleTokenRefusal(refusedToken: string | undefined, reason: SessionEndReason): void {
    const { state } = this;
    if (refusedToken !== this.token) return;
    this.endSession(reason);
    if (state.status !== 'signedIn') return;
    void state.storedData.snapshot.removeValue();
    if (reason === 'deleted') void state.storedData.items.removeValue();
  }

  private endSession(status: 'signedOut' | SessionEndReason): void {
    this.setState({ status });
    void this.storedToken.removeValue();
    void this.storedUser.removeValue();
  }

  private setState(state: SessionState): void {
    this.account?.close();
    this.state = state;
  }
}
