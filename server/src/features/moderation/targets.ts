import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { TargetKey } from '@atobanashi/contract/features/reports';
import { selectContentForUpdate, type LockedContent } from '../../core/content/ownership';
import { changeContentStatus } from '../../core/content/status';
import type { Transaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';

/** A target whose row the current transaction has locked. The lock covers its reports and queue row. */
export interface LockedTarget extends TargetKey {
  /** Null if the target is a user. */
  content: LockedContent | null;
  /** The target user, or the author of the target content. */
  affectedUserId: string | null;
}

export async function lockTarget(
  transaction: Transaction,
  { targetType, targetId }: TargetKey,
): Promise<LockedTarget> {
  if (targetType === 'user') {
    await transaction.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', targetId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    return { targetType, targetId, content: null, affectedUserId: targetId };
  }
  const content = await selectContentForUpdate(transaction)
    .where('id', '=', targetId)
    .where('kind', '=', targetType)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { targetType, targetId, content, affectedUserId: content.author_id };
}

/** Hides `content`, and stores the rule that its author is told. */
export async function hideContent(
  transaction: Transaction,
  content: LockedContent,
  reason: ReportReason,
): Promise<void> {
  await transaction.db
    .updateTable('content')
    .set({ hidden_reason: reason })
    .where('id', '=', content.id)
    .execute();
  await changeContentStatus(transaction, content, 'hidden');
}
