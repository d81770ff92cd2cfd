import type { Author } from '@atobanashi/contract/core/content';
import type { Page } from '@atobanashi/contract/core/paging';
import type { LogAction, LogEntry, Report } from '@atobanashi/contract/features/moderation';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../core/database/database';
import { fetchPage } from '../../core/database/paging';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../../core/users';
import { isReportOnModerator } from './own-targets';

type ReporterRecord = Record<'openCount' | 'actionedCount' | 'dismissedCount', number>;

function selectReporterRecord(
  moderatorId: string,
  reporterIdColumn: string,
): RawBuilder<ReporterRecord> {
  return sql`(
    SELECT json_build_object(
      'openCount', count(*) FILTER (WHERE status = 'open'),
      'actionedCount', count(*) FILTER (WHERE status = 'actioned'),
      'dismissedCount', count(*) FILTER (WHERE status = 'dismissed')
    )
    FROM reports
    WHERE reporter_id = ${sql.ref(reporterIdColumn)} AND NOT ${isReportOnModerator(moderatorId)}
  )`;
}

function selectProfile(db: Database, userIdColumn: string): RawBuilder<AuthorRow | null> {
  return jsonObjectFrom(
    db
      .selectFrom('users')
      .select(AUTHOR_COLUMNS)
      .where('users.id', '=', sql.ref<string>(userIdColumn)),
  );
}

function toProfile(row: AuthorRow | null): Author | null {
  return row && toAuthor(row);
}

export function listReports(
  db: Database,
  moderatorId: string,
  { targetId, cursor }: { targetId: string; cursor?: string },
): Promise<Page<Report>> {
  const query = db
    .selectFrom('reports as listed')
    .selectAll()
    .select([
      selectProfile(db, 'listed.reporter_id').as('profile'),
      selectReporterRecord(moderatorId, 'listed.reporter_id').as('record'),
      isReportOnModerator(moderatorId, 'listed').as('is_on_moderator'),
    ])
    .where('target_id', '=', targetId);
  return fetchPage(query, {
    orderBy: 'listed.id',
    direction: 'desc',
    cursor,
    toItem: (row) => ({
      id: row.id,
      reason: row.reason,
      note: row.is_on_moderator ? null : row.note,
      reportedText: row.reported_text,
      status: row.status,
      createdAt: row.created_at.toISOString(),
      isAutomaticFlag: row.reporter_id === null,
      reporter:
        row.reporter_id === null || row.is_on_moderator
          ? null
          : { id: row.reporter_id, profile: toProfile(row.profile), ...row.record },
    }),
  });
}

/** Joins names and excerpts at read time, because the log itself stores none. */
export function listLog(
  db: Database,
  { action, cursor }: { action?: LogAction; cursor?: string },
): Promise<Page<LogEntry>> {
  const query = db
    .selectFrom('moderation_log')
    .selectAll()
    .select([
      selectProfile(db, 'moderation_log.moderator_id').as('moderator'),
      selectProfile(db, 'moderation_log.affected_user_id').as('affected_user'),
      // CASE guards the cast, because only the id of content is always a bigint.
      sql<
        string | null
      >`CASE WHEN target_type::text = ANY(enum_range(NULL::content_kind)::text[]) THEN (
        SELECT coalesce(title, excerpt) FROM content WHERE content.id = target_id::bigint
      ) END`.as('excerpt'),
    ]);
  return fetchPage(action ? query.where('action', '=', action) : query, {
    orderBy: 'moderation_log.id',
    direction: 'desc',
    cursor,
    toItem: (row) => ({
      id: row.id,
      action: row.action,
      targetType: row.target_type,
      targetId: row.target_id,
      reason: row.reason,
      createdAt: row.created_at.toISOString(),
      isBySystem: row.moderator_id === null,
      moderator: toProfile(row.moderator),
      affectedUser: toProfile(row.affected_user),
      excerpt: row.excerpt,
    }),
  });
}
