import type { Content, ContentKind } from '@atobanashi/contract/core/content';
import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { sql } from 'kysely';
import { defineCompiledQuery } from '../database/compiled-query';
import { isConstraintViolation, type Database } from '../database/database';
import { runTransaction, type Transaction } from '../database/transaction';
import { createNotFoundError } from '../http/errors';
import type { RouteContext } from '../http/router';
import { INSERT_REPLY_ENTRY, notifyInboxChanged } from '../inbox';
import { findFlagReasons, flagContent } from '../moderation/flags';
import { notifyRepliesChanged, type ThreadRow } from './events';
import { findIdempotentContentId, toIdempotencyColumns, type CreateRequest } from './idempotency';
import { toContent, toTextColumns } from './rows';
import { isOpenTo, selectVisibleContent } from './visibility';

interface NewChild {
  kind: ContentKind;
  parentId: string;
  /** The kinds that the parent may have. */
  parentKinds: readonly ContentKind[];
  body: string;
}

interface CreatedChild {
  content: Content;
  parentKind: ContentKind;
}

interface ChildValues {
  kind: ContentKind;
  authorId: string;
  parentId: string;
  parentKinds: readonly ContentKind[];
  createdAt: Date;
  body: string;
  excerpt: string;
  idempotencyKey: string | null;
  requestHash: Buffer | null;
}

interface InsertedRow extends ThreadRow {
  kind: ContentKind;
  child_id: string;
  child_version: number;
  recipient_id: string | null;
}

// One statement, so that the counter and the row commit together in one round trip. The parent is
// locked before the id is drawn, so the ids of a thread ascend in commit order.
const insertChildRow = defineCompiledQuery<ChildValues, InsertedRow>(
  (getParameter) => sql<InsertedRow>`
    WITH parent AS (
      UPDATE content SET reply_count = reply_count + 1, reply_version = reply_version + 1
      WHERE id = ${getParameter('parentId')} AND kind = ANY(${getParameter('parentKinds')})
        AND ${isOpenTo(getParameter('authorId'))}
      RETURNING id, kind, author_id, reply_count, reply_version
    ), child AS (
      INSERT INTO content (
        parent_id, kind, author_id, created_at, body, excerpt, idempotency_key, request_hash
      )
      SELECT id, ${getParameter('kind')}, ${getParameter('authorId')}, ${getParameter('createdAt')},
        ${getParameter('body')}, ${getParameter('excerpt')},
        ${getParameter('idempotencyKey')}, ${getParameter('requestHash')}
      FROM parent
      RETURNING id, kind, author_id, version, created_at
    ), inbox_entry AS (${INSERT_REPLY_ENTRY})
    SELECT parent.id, parent.kind, reply_count, reply_version,
      child.id AS child_id, child.version AS child_version, (SELECT recipient_id FROM inbox_entry)
    FROM parent, child
  `,
);

async function insertChild(
  transaction: Transaction,
  request: CreateRequest,
  child: NewChild,
): Promise<CreatedChild> {
  const { viewer } = request;
  const { body, excerpt } = toTextColumns(child);
  const { idempotency_key, request_hash } = toIdempotencyColumns(request);
  const [thread] = await insertChildRow(transaction.db, {
    kind: child.kind,
    authorId: viewer.id,
    parentId: child.parentId,
    parentKinds: child.parentKinds,
    createdAt: transaction.now,
    body,
    excerpt,
    idempotencyKey: idempotency_key,
    requestHash: request_hash,
  });
  if (!thread) throw createNotFoundError();
  notifyRepliesChanged(transaction, thread, viewer.id);
  if (thread.recipient_id) notifyInboxChanged(transaction, thread.recipient_id);
  const content: Content = {
    id: thread.child_id,
    status: 'visible',
    version: thread.child_version,
    createdAt: transaction.now.toISOString(),
    author: viewer.profile,
  };
  return { content, parentKind: thread.kind };
}

async function getEarlierChild(db: Database, viewerId: string, id: string): Promise<CreatedChild> {
  const row = await selectVisibleContent(db, viewerId)
    .innerJoin('content as parent', 'parent.id', 'content.parent_id')
    .select('parent.kind as parent_kind')
    .where('content.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { content: toContent(row), parentKind: row.parent_kind };
}

/** Like `createChild`, for a caller that has its own transaction, limit and idempotency. */
export async function createChildInTransaction(
  transaction: Transaction,
  request: CreateRequest,
  child: NewChild,
): Promise<CreatedChild> {
  const created = await insertChild(transaction, request, child);
  await flagContent(transaction, { ...child, id: created.content.id });
  return created;
}

/** Inserts a reply or comment and counts it on its parent. A repeated request returns the same one. */
export async function createChild(
  context: RouteContext,
  request: CreateRequest,
  child: NewChild,
): Promise<CreatedChild> {
  const { db, clock, publishNotification } = context;
  try {
    await context.throttles.replies.consumePoint(request.viewer.id);
    // Ordinary text takes one statement, which is a transaction by itself.
    if (findFlagReasons(child).length === 0)
      return await insertChild({ db, now: clock.now(), publishNotification }, request, child);
    return await runTransaction(context, (transaction) =>
      createChildInTransaction(transaction, request, child),
    );
  } catch (error) {
    // Repeats are rare, so the key is looked up only after a refusal that a repeat can cause.
    const mayBeRepeat =
      isConstraintViolation(error, 'content_idempotency_unique') ||
      hasErrorCode(error, 'slow_down');
    const earlierId = mayBeRepeat ? await findIdempotentContentId(db, request) : undefined;
    if (earlierId === undefined) throw error;
    return getEarlierChild(db, request.viewer.id, earlierId);
  }
}
