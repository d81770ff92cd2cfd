import type { KeyValueStore, Unsubscribe } from '../platform/platform';

/** Stored beside each value. An incompatible change of shape raises it and migrates in `parseValue`. */
const FORMAT_VERSION = 1;

function parseValue<Value>(json: string | null): Value | undefined {
  return json === null ? undefined : (JSON.parse(json) as { value: Value }).value;
}

/** One JSON value on the device. Its operations run in the order in which they were called. */
export class StoredValue<Value> {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
  ) {}

  readValue(): Promise<Value | undefined> {
    return this.enqueueOperation(async () => parseValue<Value>(await this.store.getItem(this.key)));
  }

  writeValue(value: Value): Promise<void> {
    return this.enqueueOperation(() => this.storeValue(value));
  }

  /** Starts from the stored value, which another browser tab may have changed. */
  updateValue(update: (value: Value | undefined) => Value): Promise<void> {
    return this.enqueueOperation(async () =>
      this.storeValue(update(parseValue(await this.store.getItem(this.key)))),
    );
  }

  removeValue(): Promise<void> {
    return this.enqueueOperation(() => this.store.removeItem(this.key));
  }

  /** Calls `listener` when another browser tab changes the value. */
  watchValue(listener: () => void): Unsubscribe {
    const unsubscribe = this.store.watchItem?.(this.key, listener);
    return () => unsubscribe?.();
  }

  private storeValue(value: Value): Promise<void> {
    return this.store.setItem(this.key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
  }

  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result | undefined> {
    // A full or unreadable store must not stop the app, which keeps its state in memory too.
    const result = this.lastOperation.then(operation).catch((error: unknown) => {
      console.warn(`Storage operation on "${this.key}" failed`, error);
      return undefined;
    });
    this.lastOperation = result;
    return result;
  }
}
