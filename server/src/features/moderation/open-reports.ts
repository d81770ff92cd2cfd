import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import { sql } from 'kysely';
import type { Transaction } from '../../core/database/transaction';
import { addInboxEntry } from '../../core/inbox';
import { notifyQueueChanged } from '../../core/moderation/review-queue';

export const AUTO_HIDE_REPORT_COUNT = 3;

const COUNTED_REPORT_COUNT = sql<number>`(
  count(*) FILTER (WHERE reports.status = 'open' AND users.status = 'active')
)::integer`;

// Upheld reports are the fallback, so that a suspension after a hide names the same rule.
const MOST_REPORTED_REASON = sql<ReportReason>`coalesce(
  mode() WITHIN GROUP (ORDER BY reason) FILTER (WHERE reports.status = 'open'),
  mode() WITHIN GROUP (ORDER BY reason) FILTER (WHERE reports.status = 'actioned'),
  'other'
)`;

interface OpenReportSummary {
  /** The open reports of active members, which alone count toward an automatic hide. */
  countedReportCount: number;
  mostReportedReason: ReportReason;
  isAutoHidden: boolean;
}

export function summarizeOpenReports(
  { db }: Transaction,
  targetId: string,
): Promise<OpenReportSummary> {
  const isAutoHidden = sql<boolean>`EXISTS (
    SELECT FROM review_queue WHERE target_id = ${targetId} AND is_auto_hidden
  )`;
  return db
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.reporter_id')
    .select([
      COUNTED_REPORT_COUNT.as('countedReportCount'),
      MOST_REPORTED_REASON.as('mostReportedReason'),
      isAutoHidden.as('isAutoHidden'),
    ])
    .where('reports.target_id', '=', targetId)
    .executeTakeFirstOrThrow();
}

/** Removes the target from the queue, or updates its priority if some reports are still open. */
async function updateQueueRow({ db }: Transaction, targetId: string): Promise<void> {
  const openReasons = await db
    .selectFrom('reports')
    .select('reason')
    .distinct()
    .where('target_id', '=', targetId)
    .where('status', '=', 'open')
    .execute();
  if (openReasons.length === 0) {
    await db.deleteFrom('review_queue').where('target_id', '=', targetId).execute();
    return;
  }
  await db
    .updateTable('review_queue')
    .set({ has_personal_info: openReasons.some(({ reason }) => reason === 'personalInfo') })
    .where('target_id', '=', targetId)
    .execute();
}

interface Resolution {
  targetId: string;
  status: 'dismissed' | 'actioned';
  moderatorId: string;
  /** Restricts the resolution to this member's report. */
  reporterId?: string;
}

/** Closes open reports on a locked target. Returns whether there were any. */
export async function closeReports(
  transaction: Transaction,
  { targetId, status, moderatorId, reporterId }: Resolution,
): Promise<boolean> {
  let update = transaction.db
    .updateTable('reports')
    .set({ status, resolved_by: moderatorId, resolved_at: transaction.now })
    .where('target_id', '=', targetId)
    .where('status', '=', 'open');
  if (reporterId !== undefined) update = update.where('reporter_id', '=', reporterId);
  const closedReports = await update.returning('reporter_id').execute();
  if (closedReports.length === 0) return false;
  for (const { reporter_id: recipientId } of closedReports) {
    if (recipientId !== null && recipientId !== moderatorId)
      await addInboxEntry(transaction, { recipientId, kind: 'reportReviewed' });
  }
  await updateQueueRow(transaction, targetId);
  await notifyQueueChanged(transaction);
  return true;
}
