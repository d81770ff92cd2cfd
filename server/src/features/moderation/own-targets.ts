import { sql, type RawBuilder } from 'kysely';

/**
 * Tests that the row of `reports` is about the moderator or their content. An author never learns
 * who reported them, and a moderator is no exception.
 */
export function isReportOnModerator(moderatorId: string, alias = 'reports'): RawBuilder<boolean> {
  const report = sql.table(alias);
  return sql`(coalesce(
    ${report}.user_id,
    ${report}.former_author_id,
    (SELECT author_id FROM content AS reported WHERE reported.id = ${report}.content_id)
  ) IS NOT DISTINCT FROM ${moderatorId})`;
}
