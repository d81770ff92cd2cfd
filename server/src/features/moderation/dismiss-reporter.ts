import type { TargetKey } from '@atobanashi/contract/features/reports';
import { changeContentStatus } from '../../core/content/status';
import { runTransaction, type Transaction } from '../../core/database/transaction';
import { recordModerationAction } from '../../core/moderation/log';
import type { Services } from '../../core/services';
import { AUTO_HIDE_REPORT_COUNT, closeReports, summarizeOpenReports } from './open-reports';
import { isReportOnModerator } from './own-targets';
import { lockTarget } from './targets';

interface Dismissal {
  moderatorId: string;
  reporterId: string;
}

/** Dismisses one report, and undoes an automatic hide that the remaining reports do not support. */
async function dismissReport(
  transaction: Transaction,
  key: TargetKey,
  { moderatorId, reporterId }: Dismissal,
): Promise<void> {
  const target = await lockTarget(transaction, key);
  const { targetId, content } = target;
  const wasOpen = await closeReports(transaction, {
    targetId,
    status: 'dismissed',
    moderatorId,
    reporterId,
  });
  if (!wasOpen) return;
  await recordModerationAction(transaction, { ...target, moderatorId, action: 'dismissReporter' });

  const { isAutoHidden, countedReportCount } = await summarizeOpenReports(transaction, targetId);
  if (!isAutoHidden || content?.status !== 'hidden' || countedReportCount >= AUTO_HIDE_REPORT_COUNT)
    return;
  await changeContentStatus(transaction, content, 'visible');
  await transaction.db
    .updateTable('review_queue')
    .set({ is_auto_hidden: false })
    .where('target_id', '=', targetId)
    .execute();
  await recordModerationAction(transaction, { ...target, moderatorId, action: 'restore' });
}

export async function dismissReporter(services: Services, dismissal: Dismissal): Promise<void> {
  const reports = await services.db
    .selectFrom('reports')
    .leftJoin('content', 'content.id', 'reports.content_id')
    .select(['reports.target_id', 'content.kind'])
    .where('reports.reporter_id', '=', dismissal.reporterId)
    .where('reports.status', '=', 'open')
    // A row that left the queue with this dismissal would reveal its reporter.
    .where((eb) => eb.not(isReportOnModerator(dismissal.moderatorId)))
    .execute();
  for (const report of reports) {
    const key: TargetKey = { targetType: report.kind ?? 'user', targetId: report.target_id };
    await runTransaction(services, (transaction) => dismissReport(transaction, key, dismissal));
  }
}
