import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { NOTIFICATIONS_LOST, type PublishNotification } from './notification';

export const LIVE_CHANNEL = 'live';

const BATCH_INTERVAL_MS = 25;
// PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more.
const MAX_PAYLOAD_BYTES = 7900;
const RETRY_DELAY_MS = 500;
export const MAX_UNSENT_PAYLOADS = 200;

interface Publisher {
  publishNotification: PublishNotification;
  flushNotifications(): Promise<void>;
}

/** Packs JSON `values` into as few JSON arrays as the payload limit allows, in order. */
function packPayloads(values: string[]): string[] {
  const batches: string[][] = [];
  let freeBytes = 0;
  for (const value of values) {
    const byteCount = Buffer.byteLength(value) + 1;
    if (byteCount > freeBytes) {
      batches.push([]);
      freeBytes = MAX_PAYLOAD_BYTES;
    }
    batches.at(-1)?.push(value);
    freeBytes -= byteCount;
  }
  return batches.map((batch) => `[${batch.join(',')}]`);
}

/** Sends notifications in batches, because a NOTIFY inside each write would serialise commits. */
export function createPublisher(db: Database, log: Pick<FastifyBaseLogger, 'warn'>): Publisher {
  let pendingValues: string[] = [];
  let unsentPayloads: string[] = [];
  let timer: NodeJS.Timeout | undefined;
  let lastFlush = Promise.resolve();
  let nextBatchTime = 0;

  function scheduleRetry(payloads: string[], error: unknown): void {
    log.warn({ err: error }, 'Publishing live notifications failed');
    unsentPayloads =
      payloads.length > MAX_UNSENT_PAYLOADS ? [JSON.stringify(NOTIFICATIONS_LOST)] : payloads;
    timer ??= setTimeout(flushNotifications, RETRY_DELAY_MS).unref();
  }

  async function sendPendingValues(): Promise<void> {
    const payloads = [...unsentPayloads, ...packPayloads(pendingValues)];
    unsentPayloads = [];
    pendingValues = [];
    if (payloads.length === 0) return;
    await sql`SELECT pg_notify(${LIVE_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`
      .execute(db)
      .catch((error: unknown) => scheduleRetry(payloads, error));
  }

  function flushNotifications(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    nextBatchTime = performance.now() + BATCH_INTERVAL_MS;
    lastFlush = lastFlush.then(sendPendingValues);
    return lastFlush;
  }

  return {
    flushNotifications,
    publishNotification(notification) {
      pendingValues.push(JSON.stringify(notification));
      // After an idle interval, the first notification does not wait for others.
      timer ??= setTimeout(flushNotifications, Math.max(0, nextBatchTime - performance.now()));
    },
  };
}
