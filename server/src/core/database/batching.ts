import DataLoader from 'dataloader';
import pg from 'pg';

const MAX_BATCH_SIZE = 100;
// Well below PostgreSQL's default `deadlock_timeout` of one second. If a batch is part of a
// deadlock, it times out before PostgreSQL aborts the other transaction.
const BATCH_LOCK_TIMEOUT_MS = 200;
const NO_LOCK_TIMEOUT = 0;

/**
 * Returns a function whose calls in one turn of the event loop share one call of `runBatch`, which
 * returns a result for each item, in order. Nothing is cached, and no call joins a running batch.
 */
export function createBatcher<Item, Result>(
  runBatch: (items: readonly Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (item) => loader.load(item);
}

/**
 * Like `createBatcher`, for a `writeBatch` that is one statement and so one commit. If PostgreSQL
 * rejects it, each item is written alone, so that one item's error or lock wait affects no other.
 */
export function createBatchWriter<Item, Result>(
  writeBatch: (items: readonly Item[], lockTimeoutMs: number) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  const writeInBatch = createBatcher((items: readonly Item[]) =>
    writeBatch(items, BATCH_LOCK_TIMEOUT_MS),
  );
  return (item) =>
    writeInBatch(item).catch(async (error: unknown) => {
      // After any other error, the statement may have committed.
      if (!(error instanceof pg.DatabaseError)) throw error;
      const [result] = await writeBatch([item], NO_LOCK_TIMEOUT);
      return result as Result;
    });
}
