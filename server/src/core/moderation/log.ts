import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { LogAction, LogTargetType } from '@atobanashi/contract/features/moderation';
import type { Transaction } from '../database/transaction';

interface NewLogEntry {
  /** Null for an automatic hide and for the server command. */
  moderatorId: string | null;
  action: LogAction;
  targetType: LogTargetType;
  /** Null for an action on a whole list. */
  targetId: string | null;
  /** The target user, or the author of the target content. */
  affectedUserId?: string | null;
  reason?: ReportReason;
}

/** The one way to write the moderation log. Call it only for an action that changed something. */
export async function recordModerationAction(
  { db, now }: Pick<Transaction, 'db' | 'now'>,
  entry: NewLogEntry,
): Promise<void> {
  await db
    .insertInto('moderation_log')
    .values({
      moderator_id: entry.moderatorId,
      action: entry.action,
      target_type: entry.targetType,
      target_id: entry.targetId,
      affected_user_id: entry.affectedUserId ?? null,
      reason: entry.reason ?? null,
      created_at: now,
    })
    .execute();
}
