import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { TargetKey } from '@atobanashi/contract/features/reports';
import { sql } from 'kysely';
import { addMilliseconds, HOUR_MS } from '../clock';
import type { Transaction } from '../database/transaction';

/** A target that has waited this long triggers a digest e-mail. */
export const OVERDUE_HOURS = 12;

// Literals, so that a prepared statement can use the partial index on moderators.
export const IS_ACTIVE_MODERATOR = sql<boolean>`users.role = 'moderator' AND users.status = 'active'`;

/** All that the author typed into a row of `content`, one field a line. */
export const CONTENT_TEXT = sql<string>`concat_ws(
  chr(10),
  (SELECT app_name FROM experiences WHERE experiences.id = content.id AND other_app_key IS NOT NULL),
  content.title,
  nullif(content.body, '')
)`;

interface NewReport extends TargetKey {
  /** Null for a flag of the think-twice classifier. */
  reporterId: string | null;
  reason: ReportReason;
  note?: string;
}

export async function notifyQueueChanged(transaction: Transaction): Promise<void> {
  const moderators = await transaction.db
    .selectFrom('users')
    .select('id')
    .where(IS_ACTIVE_MODERATOR)
    .execute();
  for (const { id } of moderators)
    transaction.publishNotification({
      audience: { userIds: [id] },
      event: { type: 'queueChanged' },
    });
}

/** Stores `report` with a copy of the target's text, and queues the target, which the caller has locked. */
export async function enqueueReport(transaction: Transaction, report: NewReport): Promise<void> {
  const { db, now } = transaction;
  const { targetId, reason } = report;
  const isUser = report.targetType === 'user';
  const targetColumns = isUser ? { user_id: targetId } : { content_id: targetId };
  await db
    .insertInto('reports')
    .values({
      ...targetColumns,
      reporter_id: report.reporterId,
      reason,
      note: report.note || null,
      reported_text: isUser
        ? db.selectFrom('users').select('nickname').where('id', '=', targetId)
        : db.selectFrom('content').select(CONTENT_TEXT.as('text')).where('id', '=', targetId),
      created_at: now,
    })
    // An edit can raise a flag that is already open.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('review_queue')
    .values({
      ...targetColumns,
      has_personal_info: reason === 'personalInfo',
      opened_at: now,
      digest_due_at: addMilliseconds(now, OVERDUE_HOURS * HOUR_MS),
    })
    .onConflict((conflict) =>
      conflict.column('target_id').doUpdateSet({
        has_personal_info: sql`review_queue.has_personal_info OR excluded.has_personal_info`,
      }),
    )
    .execute();
  await notifyQueueChanged(transaction);
}
