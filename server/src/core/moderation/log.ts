import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { InboxKind } from '@atobanashi/contract/features/inbox';
import type { LogAction, LogTargetType } from '@atobanashi/contract/features/moderation';
import type { Transaction } from '../database/transaction';
import { addInboxEntry } from '../inbox';

/** The actions that the affected user is told of. */
const INBOX_KIND_BY_ACTION: Partial<Record<LogAction, InboxKind>> = {
  autoHide: 'autoHidden',
  hide: 'hidden',
  restore: 'restored',
  suspend: 'suspended',
  unsuspend: 'unsuspended',
  resetNickname: 'nicknameReset',
  resetAvatar: 'avatarReset',
};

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
  /** False if the action only closed reports, in which case the affected user is not notified. */
  hasChangedTarget?: boolean;
}

/** The one way to write the moderation log. Call it only for an action that changed something. */
export async function recordModerationAction(
  transaction: Transaction,
  entry: NewLogEntry,
): Promise<void> {
  await transaction.db
    .insertInto('moderation_log')
    .values({
      moderator_id: entry.moderatorId,
      action: entry.action,
      target_type: entry.targetType,
      target_id: entry.targetId,
      affected_user_id: entry.affectedUserId ?? null,
      reason: entry.reason ?? null,
      created_at: transaction.now,
    })
    .execute();

  const kind = INBOX_KIND_BY_ACTION[entry.action];
  const { affectedUserId: recipientId, hasChangedTarget = true } = entry;
  if (!kind || !hasChangedTarget || !recipientId || recipientId === entry.moderatorId) return;
  const contentId = entry.targetType === 'user' ? null : entry.targetId;
  await addInboxEntry(transaction, { recipientId, kind, contentId, reason: entry.reason });
}
