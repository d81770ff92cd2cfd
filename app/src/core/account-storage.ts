import { action, makeObservable, observable } from 'mobx';
import type { StoredValue } from './stored-value';

export type AccountItems = Record<string, unknown>;

/** Small observable values that belong to one account on this device, such as drafts. Signing out erases them. */
export class AccountStorage {
  private readonly items = observable.map<string, unknown>({}, { deep: false });
  private isClosed = false;

  constructor(private readonly storedItems: StoredValue<AccountItems>) {
    makeObservable(this, { setItem: action });
  }

  async restoreItems(): Promise<void> {
    this.items.replace((await this.storedItems.readValue()) ?? {});
  }

  getItem(key: string): unknown {
    return this.items.get(key);
  }

  /** Stores `value` as JSON. `undefined` removes the item. */
  setItem(key: string, value: unknown): void {
    if (this.isClosed) return;
    this.items.set(key, value);
    void this.storedItems.updateValue((items) => ({ ...items, [key]: value }));
  }

  /** Ignores later writes, so that a request that outlives a sign-out stores nothing. */
  close(): void {
    this.isClosed = true;
  }
}
