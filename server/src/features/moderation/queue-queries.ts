import type { Page } from '@atobanashi/contract/core/paging';
import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import { MAX_QUEUE_COUNT, type QueueItem } from '@atobanashi/contract/features/moderation';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { fetchPage } from '../../core/database/paging';
import { CONTENT_TEXT } from '../../core/moderation/review-queue';
import { loadTargetSummaries } from './target-queries';

const OPEN_REPORTS = sql`reports WHERE reports.target_id = review_queue.target_id AND reports.status = 'open'`;

const REASONS = sql<QueueItem['reasons']>`to_json(ARRAY(
  SELECT json_build_object('reason', reason, 'count', count(*))
  FROM ${OPEN_REPORTS} AND reporter_id IS NOT NULL
  GROUP BY reason ORDER BY count(*) DESC, reason
))`;

const FLAGGED_REASONS = sql<ReportReason[]>`ARRAY(
  SELECT reason::text FROM ${OPEN_REPORTS} AND reporter_id IS NULL ORDER BY reports.reason
)`;

const NOTES = sql<string[]>`ARRAY(
  SELECT note FROM ${OPEN_REPORTS} AND note IS NOT NULL ORDER BY reports.id LIMIT 3
)`;

const CHANGED_REPORTED_TEXT = sql<string | null>`(
  SELECT reported_text FROM ${OPEN_REPORTS} AND reported_text <> coalesce(users.nickname, ${CONTENT_TEXT})
  ORDER BY reports.id LIMIT 1
)`;

export async function listQueue(
  db: Database,
  moderatorId: string,
  cursor: string | undefined,
): Promise<Page<QueueItem>> {
  const query = db
    .selectFrom('review_queue')
    .leftJoin('content', 'content.id', 'review_queue.content_id')
    .leftJoin('content as parent', 'parent.id', 'content.parent_id')
    .leftJoin('users', 'users.id', 'review_queue.user_id')
    .selectAll('review_queue')
    .select((eb) => [
      eb.fn.coalesce('parent.title', 'parent.excerpt').as('parent_excerpt'),
      REASONS.as('reasons'),
      FLAGGED_REASONS.as('flagged_reasons'),
      NOTES.as('notes'),
      CHANGED_REPORTED_TEXT.as('reported_text'),
    ]);
  const { items: rows, nextCursor } = await fetchPage(query, {
    orderBy: 'review_queue.sort_key',
    direction: 'asc',
    cursor,
    toItem: (row) => row,
  });
  const summariesById = await loadTargetSummaries(db, rows);

  const items = rows.map((row): QueueItem => {
    const summary = summariesById.get(row.target_id);
    if (!summary) throw new Error(`review_queue row ${row.id} has no target`);
    return Object.assign(summary, {
      id: row.id,
      isAutoHidden: row.is_auto_hidden,
      openedAt: row.opened_at.toISOString(),
      parentExcerpt: row.parent_excerpt,
      reportCount: row.reasons.reduce((sum, { count }) => sum + count, 0),
      reasons: row.reasons,
      flaggedReasons: row.flagged_reasons,
      // A note could identify the reporter to the author.
      notes: summary.user?.id === moderatorId ? [] : row.notes,
      reportedText: row.reported_text,
    });
  });
  return { items, nextCursor };
}

export function countQueue(db: Database): Promise<{ count: number }> {
  return db
    .selectFrom(
      db.selectFrom('review_queue').select('id').limit(MAX_QUEUE_COUNT).as('capped_queue'),
    )
    .select(sql<number>`count(*)::integer`.as('count'))
    .executeTakeFirstOrThrow();
}
