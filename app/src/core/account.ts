import type { ApiError } from '@atobanashi/contract/core/errors';
import { profileEndpoints, type User } from '@atobanashi/contract/features/profiles';
import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { KeyValueStore, Unsubscribe } from '../platform/platform';
import { AccountStorage, type AccountItems } from './account-storage';
import { createApi, getSessionEndReason, type CallApi, type SessionEndReason } from './api';
import type { Connectivity } from './connectivity';
import { applyContentEvent } from './data/content-events';
import { EntityStore } from './data/entities';
import { LiveConnection } from './data/live-connection';
import { createQueryClient } from './data/query-client';
import { revalidateSnapshot } from './data/revalidate-snapshot';
import { restoreSnapshot, startSavingSnapshots, type Snapshot } from './data/snapshot';
import { StoredValue } from './stored-value';
import { createThrottledTask } from './throttle';

// A reconnection refetches twice: when the network returns, and when the socket is ready.
const REVALIDATION_DELAY_MS = 2000;

export interface StoredAccountData {
  items: StoredValue<AccountItems>;
  snapshot: StoredValue<Snapshot>;
}

export function openStoredAccountData(
  storage: KeyValueStore,
  accountId: string,
): StoredAccountData {
  return {
    items: new StoredValue(storage, `account.${accountId}.items`),
    snapshot: new StoredValue(storage, `account.${accountId}.snapshot`),
  };
}

interface AccountOptions {
  serverUrl: string;
  connectivity: Connectivity;
  storedData: StoredAccountData;
  token: string;
  user: User;
  onUserChange(user: User): void;
  onUnauthorized(reason: SessionEndReason): void;
}

type StoreClass<Store> = new (account: Account) => Store;

/**
 * Everything that belongs to one signed-in member. Each sign-in creates a new instance, so a
 * response that arrives after a sign-out cannot reach the next member.
 */
export class Account {
  user: User;
  readonly callApi: CallApi;
  readonly entities = new EntityStore();
  readonly queryClient = createQueryClient();
  readonly live: LiveConnection;
  readonly storage: AccountStorage;
  private readonly featureStores = new Map<StoreClass<unknown>, unknown>();
  private readonly revalidationTask = createThrottledTask(
    // After a failure, the next reconnection tries again.
    () => void revalidateSnapshot(this).catch(() => undefined),
    REVALIDATION_DELAY_MS,
  );
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: AccountOptions) {
    this.user = options.user;
    this.callApi = createApi({ ...options, onError: (error) => this.handleApiError(error) });
    this.live = new LiveConnection({ ...options, onReady: () => this.refetchData() });
    this.storage = new AccountStorage(options.storedData.items);
    makeObservable(this, { user: observableRef, setUser: action });
  }

  /** Whether posting, replying and reacting are possible now. */
  get canWrite(): boolean {
    return this.options.connectivity.isOnline && this.user.status === 'active';
  }

  get isModerator(): boolean {
    return this.user.role === 'moderator' && this.user.status === 'active';
  }

  async open(): Promise<void> {
    const { connectivity, storedData } = this.options;
    await Promise.all([this.storage.restoreItems(), restoreSnapshot(this, storedData.snapshot)]);
    this.entities.putAuthor(this.user);
    this.subscriptions = [
      startSavingSnapshots(this, storedData.snapshot, connectivity),
      this.live.addEventListener((event) => applyContentEvent(this, event)),
      this.live.addEventListener((event) => {
        if (event.type === 'userChanged') void this.refetchUser();
      }),
      this.live.start(),
      // The socket triggers a refetch too, but some networks block WebSockets.
      reaction(
        () => connectivity.isOnline && connectivity.isForeground,
        (isActive) => isActive && this.refetchData(),
      ),
      this.revalidationTask.cancel,
    ];
    this.revalidationTask.schedule();
  }

  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.storage.close();
    this.queryClient.clear();
  }

  /** Calls `cleanup` when the account closes. For the timers of a feature's store. */
  addCleanup(cleanup: () => void): void {
    this.subscriptions.push(cleanup);
  }

  /** Returns this account's single instance of a feature's store. */
  getStore<Store>(storeClass: StoreClass<Store>): Store {
    if (!this.featureStores.has(storeClass))
      this.featureStores.set(storeClass, new storeClass(this));
    return this.featureStores.get(storeClass) as Store;
  }

  setUser(user: User): void {
    if (user.version < this.user.version) return;
    this.user = user;
    this.entities.putAuthor(user);
    this.options.onUserChange(user);
  }

  async refetchUser(): Promise<void> {
    // After a failure the stored user stays, and the next reconnection tries again.
    const user = await this.callApi(profileEndpoints.getProfile, {}).catch(() => undefined);
    if (user) this.setUser(user);
  }

  private refetchData(): void {
    void this.refetchUser();
    void this.queryClient.invalidateQueries();
    this.revalidationTask.schedule();
  }

  private handleApiError(error: ApiError): void {
    const endReason = getSessionEndReason(error);
    if (endReason) this.options.onUnauthorized(endReason);
    if (error.code === 'suspended') void this.refetchUser();
  }
}
