import { ApiError } from '@atobanashi/contract/core/errors';
import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { Decision, ModerationAction } from '@atobanashi/contract/features/moderation';
import type { TargetKey } from '@atobanashi/contract/features/reports';
import type { LockedContent } from '../../core/content/ownership';
import { changeContentStatus } from '../../core/content/status';
import type { Transaction } from '../../core/database/transaction';
import { recordModerationAction } from '../../core/moderation/log';
import { addFormerAuthors } from './former-authors';
import { closeReports, summarizeOpenReports } from './open-reports';
import { hideContent, lockTarget, type LockedTarget } from './targets';
import { lockUser, resetAvatar, resetNickname, setSuspension } from './user-actions';

const USER_ACTIONS: ModerationAction[] = ['suspend', 'unsuspend', 'resetNickname', 'resetAvatar'];

interface ActionRequest extends LockedTarget {
  action: ModerationAction;
  moderatorId: string;
  reason: ReportReason;
  isAutoHidden: boolean;
}

function requireContent({ content, action }: ActionRequest): LockedContent {
  if (content) return content;
  throw new ApiError('invalid', `action "${action}" does not apply to targetType "user"`, {
    fields: { action: 'invalid' },
  });
}

async function restoreContent(transaction: Transaction, content: LockedContent): Promise<boolean> {
  if (content.status !== 'hidden') return false;
  await changeContentStatus(transaction, content, 'visible');
  return true;
}

/** Applies the action to the content or the user. Returns false if that state was already reached. */
async function changeTarget(transaction: Transaction, request: ActionRequest): Promise<boolean> {
  const { affectedUserId, reason, isAutoHidden } = request;
  switch (request.action) {
    case 'dismiss':
      return isAutoHidden && restoreContent(transaction, requireContent(request));
    case 'restore':
      return restoreContent(transaction, requireContent(request));
    case 'hide': {
      const content = requireContent(request);
      if (content.status !== 'visible' && !isAutoHidden) return false;
      await hideContent(transaction, content, reason);
      return true;
    }
    case 'suspend':
      if (affectedUserId === request.moderatorId)
        throw new ApiError('forbidden', 'A moderator cannot suspend their own account');
      return setSuspension(transaction, await lockUser(transaction, affectedUserId), reason);
    case 'unsuspend':
      return setSuspension(transaction, await lockUser(transaction, affectedUserId), null);
    case 'resetNickname':
      return resetNickname(transaction, await lockUser(transaction, affectedUserId));
    case 'resetAvatar':
      return resetAvatar(transaction, await lockUser(transaction, affectedUserId));
  }
}

/** Returns the status that the action gives the target's open reports, or undefined to leave them open. */
function getReportStatus({ action, content }: ActionRequest): 'dismissed' | 'actioned' | undefined {
  switch (action) {
    case 'dismiss':
    case 'restore':
      return 'dismissed';
    case 'hide':
    case 'suspend':
      return 'actioned';
    case 'resetNickname':
    case 'resetAvatar':
      return content ? undefined : 'actioned';
    case 'unsuspend':
      return undefined;
  }
}

/** An action on the user also reaches a spot's former author, who is no longer told of the spot itself. */
async function findAffectedUserId(
  { db }: Transaction,
  { content, affectedUserId }: LockedTarget,
  action: ModerationAction,
): Promise<string | null> {
  if (!content || !USER_ACTIONS.includes(action)) return affectedUserId;
  const [attributedContent = content] = await addFormerAuthors(db, [content]);
  return attributedContent.author_id;
}

/** Applies `decision` under the target's row lock. A repeat changes nothing and is not logged. */
export async function applyDecision(
  transaction: Transaction,
  moderatorId: string,
  decision: TargetKey & Decision,
): Promise<void> {
  const { action, targetId } = decision;
  const target = await lockTarget(transaction, decision);
  const { isAutoHidden, mostReportedReason } = await summarizeOpenReports(transaction, targetId);
  const reason = decision.reason ?? mostReportedReason;
  const affectedUserId = await findAffectedUserId(transaction, target, action);
  const request = { ...target, affectedUserId, action, moderatorId, reason, isAutoHidden };

  const hasChangedTarget = await changeTarget(transaction, request);
  const status = getReportStatus(request);
  const hasClosedReports =
    status !== undefined && (await closeReports(transaction, { targetId, status, moderatorId }));
  if (!hasChangedTarget && !hasClosedReports) return;

  const namesRule = ['hide', 'suspend', 'resetNickname', 'resetAvatar'].includes(action);
  await recordModerationAction(transaction, {
    ...request,
    // A restore that only closed reports is a dismissal, which the author's export omits.
    action: action === 'restore' && !hasChangedTarget ? 'dismiss' : action,
    reason: namesRule ? reason : undefined,
    hasChangedTarget,
  });
  // Each change of visibility has an entry of its own, because authors are never told of a dismissal.
  if (action === 'dismiss' && hasChangedTarget)
    await recordModerationAction(transaction, { ...target, moderatorId, action: 'restore' });
}
