import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { InboxKind } from '@atobanashi/contract/features/inbox';
import { sql, type RawBuilder } from 'kysely';
import type { LockedContent } from './content/ownership';
import type { Transaction } from './database/transaction';

// A literal, so that a prepared statement can use the partial index.
const IS_HELPFUL_ENTRY = sql<boolean>`inbox_entries.kind = 'helpful'`;

interface NewInboxEntry {
  recipientId: string;
  kind: InboxKind;
  contentId?: string | null;
  reason?: ReportReason;
}

/** The event is withheld if the recipient blocks `actorId`. */
export function notifyInboxChanged(
  notifier: Pick<Transaction, 'publishNotification'>,
  recipientId: string,
  actorId?: string,
): void {
  notifier.publishNotification({
    audience: { userIds: [recipientId] },
    actorId,
    event: { type: 'inboxChanged' },
  });
}

export async function addInboxEntry(
  transaction: Transaction,
  { recipientId, kind, contentId = null, reason }: NewInboxEntry,
): Promise<void> {
  await transaction.db
    .insertInto('inbox_entries')
    .values({
      recipient_id: recipientId,
      kind,
      content_id: contentId,
      post_id: sql`(SELECT coalesce(parent_id, id) FROM content WHERE id = ${contentId})`,
      reason: reason ?? null,
      created_at: transaction.now,
    })
    .execute();
  notifyInboxChanged(transaction, recipientId);
}

/** A CTE body for the statement that inserts a reply, which defines `parent` and `child`. */
export const INSERT_REPLY_ENTRY: RawBuilder<unknown> = sql`
  INSERT INTO inbox_entries (recipient_id, kind, content_id, post_id, created_at)
  SELECT parent.author_id,
    CASE parent.kind WHEN 'question' THEN 'answer'::inbox_kind ELSE 'reply' END,
    child.id, parent.id, child.created_at
  FROM parent, child
  WHERE child.kind = 'reply' AND child.author_id <> parent.author_id AND NOT EXISTS (
    SELECT FROM blocks WHERE blocker_id = parent.author_id AND blocked_id = child.author_id
  )
  RETURNING recipient_id
`;

/** Moves the question's `helpful` entry to the author of `replyId`, or deletes it for null. */
export async function replaceHelpfulEntry(
  transaction: Transaction,
  questionId: string,
  replyId: string | null,
): Promise<void> {
  const previous = await transaction.db
    .deleteFrom('inbox_entries')
    .where('post_id', '=', questionId)
    .where(IS_HELPFUL_ENTRY)
    .returning('recipient_id')
    .executeTakeFirst();
  if (previous) notifyInboxChanged(transaction, previous.recipient_id);
  if (replyId === null) return;

  const answer = await transaction.db
    .selectFrom('content as answer')
    .innerJoin('content as question', 'question.id', 'answer.parent_id')
    .select('answer.author_id')
    .where('answer.id', '=', replyId)
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT FROM blocks WHERE blocker_id = answer.author_id AND blocked_id = question.author_id
      )`,
    )
    .executeTakeFirst();
  const recipientId = answer?.author_id;
  if (recipientId)
    await addInboxEntry(transaction, { recipientId, kind: 'helpful', contentId: replyId });
}

/** Tells each member whose entries appear or disappear with the status of `content`. */
export async function notifyAffectedInboxes(
  transaction: Transaction,
  content: LockedContent,
): Promise<void> {
  if (content.author_id === null) return;
  const { db } = transaction;
  const parentAuthor = db
    .selectFrom('content')
    .select('author_id as id')
    .where('id', '=', content.parent_id);
  const helpfulAnswerer = db
    .selectFrom('inbox_entries')
    .select('recipient_id as id')
    .where('post_id', '=', content.id)
    .where(IS_HELPFUL_ENTRY);
  const other = await (
    content.kind === 'reply' ? parentAuthor : helpfulAnswerer
  ).executeTakeFirst();
  notifyInboxChanged(transaction, content.author_id);
  if (other?.id) notifyInboxChanged(transaction, other.id, content.author_id);
}
