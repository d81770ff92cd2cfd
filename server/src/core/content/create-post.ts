import type { ContentKind } from '@atobanashi/contract/core/content';
import { HOUR_MS } from '../clock';
import { acquireLock } from '../database/database';
import type { Transaction } from '../database/transaction';
import { flagContent } from '../moderation/flags';
import { assertWithinQuota, recordQuotaUsage } from '../quotas';
import { findIdempotentContentId, toIdempotencyColumns, type CreateRequest } from './idempotency';
import { toTextColumns, type ContentText } from './rows';
import { writeSearchDocument } from './search-document';

const MAX_POSTS_PER_HOUR = 10;

/**
 * Inserts top-level content under the hourly limit. `isNew` is false for a repeated request, in
 * which case the caller must not insert the kind's own row again.
 */
export async function createPost(
  transaction: Transaction,
  request: CreateRequest,
  post: ContentText & { kind: ContentKind },
): Promise<{ id: string; isNew: boolean }> {
  const { db, now } = transaction;
  const quota = {
    key: `posts:${request.viewer.id}`,
    maxCount: MAX_POSTS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await acquireLock(db, quota.key);

  const earlierId = await findIdempotentContentId(db, request);
  if (earlierId !== undefined) return { id: earlierId, isNew: false };

  await assertWithinQuota(transaction, quota);
  await recordQuotaUsage(transaction, [quota]);
  const { id } = await db
    .insertInto('content')
    .values({
      kind: post.kind,
      author_id: request.viewer.id,
      created_at: now,
      ...toTextColumns(post),
      ...toIdempotencyColumns(request),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await flagContent(transaction, { ...post, id });
  await writeSearchDocument(transaction, { id, ...post });
  return { id, isNew: true };
}
