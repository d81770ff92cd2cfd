import { ApiError } from '@atobanashi/contract/core/errors';
import { addMilliseconds } from './clock';
import type { Transaction } from './database/transaction';

/**
 * A sliding-window limit that all processes share through PostgreSQL. Callers hold a lock (see
 * `acquireLock`) that covers `key`, so that concurrent requests cannot pass the same check.
 */
export interface Quota {
  key: string;
  maxCount: number;
  windowMs: number;
}

/** Returns the seconds until `quota` allows another use, or 0 if it allows one now. */
export async function getQuotaDelaySeconds(
  { db, now }: Transaction,
  quota: Quota,
): Promise<number> {
  const limitingUsage = await db
    .selectFrom('quota_usages')
    .select('expires_at')
    .where('key', '=', quota.key)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .offset(quota.maxCount - 1)
    .limit(1)
    .executeTakeFirst();
  return limitingUsage ? Math.ceil((limitingUsage.expires_at.getTime() - now.getTime()) / 1000) : 0;
}

export async function assertWithinQuota(transaction: Transaction, quota: Quota): Promise<void> {
  const retryAfterSeconds = await getQuotaDelaySeconds(transaction, quota);
  if (retryAfterSeconds > 0) throw new ApiError('slow_down', 'Slow down', { retryAfterSeconds });
}

/** Counts one use against each of `quotas`, and returns the ids of the usages. */
export async function recordQuotaUsage(
  { db, now }: Transaction,
  quotas: Quota[],
): Promise<string[]> {
  const usages = await db
    .insertInto('quota_usages')
    .values(
      quotas.map(({ key, windowMs }) => ({ key, expires_at: addMilliseconds(now, windowMs) })),
    )
    .returning('id')
    .execute();
  return usages.map((usage) => usage.id);
}
