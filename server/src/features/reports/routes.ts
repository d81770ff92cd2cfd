import { ApiError } from '@atobanashi/contract/core/errors';
import {
  reportEndpoints as endpoints,
  type ReportInput,
} from '@atobanashi/contract/features/reports';
import { DAY_MS } from '../../core/clock';
import { isVisibleByStatusTo } from '../../core/content/visibility';
import { acquireLock } from '../../core/database/database';
import { runTransaction, type Transaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { recordModerationAction } from '../../core/moderation/log';
import { enqueueReport } from '../../core/moderation/review-queue';
import { assertWithinQuota, recordQuotaUsage } from '../../core/quotas';
import { AUTO_HIDE_REPORT_COUNT, summarizeOpenReports } from '../moderation/open-reports';
import { hideContent, lockTarget, type LockedTarget } from '../moderation/targets';
import { lockUser } from '../moderation/user-actions';

const MAX_REPORTS_PER_DAY = 30;

/** Returns true for a retry of an open report. Rejects any other second report on the target. */
async function isRetry(
  { db }: Transaction,
  reporterId: string,
  input: ReportInput,
): Promise<boolean> {
  const earlier = await db
    .selectFrom('reports')
    .select(['status', 'reason', 'note'])
    .where('reporter_id', '=', reporterId)
    .where('target_id', '=', input.targetId)
    .executeTakeFirst();
  if (!earlier) return false;
  const isIdentical = earlier.reason === input.reason && earlier.note === (input.note || null);
  if (isIdentical && earlier.status === 'open') return true;
  throw new ApiError('already_exists', 'The member has already reported this target');
}

async function assertReportable(
  transaction: Transaction,
  reporterId: string,
  { content, affectedUserId }: LockedTarget,
): Promise<void> {
  if (content) {
    await transaction.db
      .selectFrom('content')
      .select('id')
      .where('id', '=', content.id)
      .where(isVisibleByStatusTo(reporterId))
      .executeTakeFirstOrThrow(createNotFoundError);
  } else {
    await lockUser(transaction, affectedUserId);
  }
  if (affectedUserId === reporterId)
    throw new ApiError('invalid', 'Members cannot report themselves or their own content');
}

async function hideAtThreshold(transaction: Transaction, target: LockedTarget): Promise<void> {
  if (!target.content) return;
  const { countedReportCount, mostReportedReason: reason } = await summarizeOpenReports(
    transaction,
    target.targetId,
  );
  if (countedReportCount < AUTO_HIDE_REPORT_COUNT) return;
  await hideContent(transaction, target.content, reason);
  await transaction.db
    .updateTable('review_queue')
    .set({ is_auto_hidden: true, digest_due_at: transaction.now })
    .where('target_id', '=', target.targetId)
    .execute();
  await recordModerationAction(transaction, {
    ...target,
    moderatorId: null,
    action: 'autoHide',
    reason,
  });
}

export function registerReportRoutes(context: RouteContext): void {
  const { addRoute, config } = context;

  addRoute(endpoints.createReport, ({ input, viewer }) =>
    runTransaction(context, async (transaction) => {
      const quota = {
        key: `reports:${viewer.id}`,
        maxCount: MAX_REPORTS_PER_DAY,
        windowMs: DAY_MS,
      };
      await acquireLock(transaction.db, quota.key);
      if (await isRetry(transaction, viewer.id, input)) return;
      await assertWithinQuota(transaction, quota);

      const target = await lockTarget(transaction, input);
      await assertReportable(transaction, viewer.id, target);
      await recordQuotaUsage(transaction, [quota]);
      await enqueueReport(transaction, { ...input, reporterId: viewer.id });
      await hideAtThreshold(transaction, target);
    }),
  );

  addRoute(endpoints.getContactAddress, async () => ({ email: config.contactEmail }));
}
