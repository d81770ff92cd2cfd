import type { ContentKind } from '@atobanashi/contract/core/content';
import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { sql } from 'kysely';
import { isConstraintViolation } from '../database/database';
import { runTransaction, type Transaction } from '../database/transaction';
import { createNotFoundError } from '../http/errors';
import type { RouteContext } from '../http/router';
import { INSERT_REPLY_ENTRY, notifyInboxChanged } from '../inbox';
import { findFlagReasons, flagContent } from '../moderation/flags';
import { notifyRepliesChanged, type ThreadRow } from './events';
import { findIdempotentContentId, toIdempotencyColumns, type CreateRequest } from './idempotency';
import { toTextColumns } from './rows';
import { isOpenTo } from './visibility';

interface NewChild {
  kind: ContentKind;
  parentId: string;
  /** The kinds that the parent may have. */
  parentKinds: readonly ContentKind[];
  body: string;
}

async function insertChild(
  transaction: Transaction,
  request: CreateRequest,
  child: NewChild,
): Promise<string> {
  const authorId = request.viewer.id;
  const columns = {
    kind: child.kind,
    author_id: authorId,
    parent_id: child.parentId,
    created_at: transaction.now,
    ...toTextColumns(child),
    ...toIdempotencyColumns(request),
  };
  // One statement, so that the counter and the row commit together in one round trip. The parent is
  // locked before the id is drawn, so the ids of a thread ascend in commit order.
  const { rows } = await sql<ThreadRow & { child_id: string; recipient_id: string | null }>`
    WITH parent AS (
      UPDATE content SET reply_count = reply_count + 1, reply_version = reply_version + 1
      WHERE id = ${child.parentId} AND kind = ANY(${child.parentKinds}) AND ${isOpenTo(authorId)}
      RETURNING id, kind, author_id, reply_count, reply_version
    ), child AS (
      INSERT INTO content (${sql.join(Object.keys(columns).map((name) => sql.id(name)))})
      SELECT ${sql.join(Object.values(columns))} FROM parent
      RETURNING id, kind, author_id, created_at
    ), inbox_entry AS (${INSERT_REPLY_ENTRY})
    SELECT parent.id, reply_count, reply_version, child.id AS child_id,
      (SELECT recipient_id FROM inbox_entry)
    FROM parent, child
  `.execute(transaction.db);
  const [thread] = rows;
  if (!thread) throw createNotFoundError();
  notifyRepliesChanged(transaction, thread, authorId);
  if (thread.recipient_id) notifyInboxChanged(transaction, thread.recipient_id);
  return thread.child_id;
}

/** Like `createChild`, for a caller that has its own transaction, limit and idempotency. */
export async function createChildInTransaction(
  transaction: Transaction,
  request: CreateRequest,
  child: NewChild,
): Promise<string> {
  const id = await insertChild(transaction, request, child);
  await flagContent(transaction, { ...child, id });
  return id;
}

/** Inserts a reply or comment and counts it on its parent. Returns its id, also for a repeated request. */
export async function createChild(
  context: RouteContext,
  request: CreateRequest,
  child: NewChild,
): Promise<string> {
  try {
    await context.throttles.replies.consumePoint(request.viewer.id);
    // Ordinary text takes one statement, which is a transaction by itself.
    if (findFlagReasons(child).length === 0)
      return await insertChild({ ...context, now: context.clock.now() }, request, child);
    return await runTransaction(context, (transaction) =>
      createChildInTransaction(transaction, request, child),
    );
  } catch (error) {
    // Repeats are rare, so the key is looked up only after a refusal that a repeat can cause.
    const mayBeRepeat =
      isConstraintViolation(error, 'content_idempotency_unique') ||
      hasErrorCode(error, 'slow_down');
    const earlierId = mayBeRepeat ? await findIdempotentContentId(context.db, request) : undefined;
    if (earlierId === undefined) throw error;
    return earlierId;
  }
}
