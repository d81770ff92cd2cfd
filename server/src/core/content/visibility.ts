import { sql, type Nullable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { DB } from '../database/schema.generated';
import { CONTENT_COLUMNS, type ContentRow } from './rows';

/** The schema of a query that left-joins the author. */
export type ContentSchema = {
  [Table in keyof DB]: Table extends 'users' ? Nullable<DB[Table]> : DB[Table];
};

/** Tests that the viewer does not block the user whose id is in `userIdColumn`. */
export function isNotBlockedBy(viewerId: string, userIdColumn: string): RawBuilder<boolean> {
  return sql`NOT EXISTS (
    SELECT FROM blocks WHERE blocks.blocker_id = ${viewerId} AND blocks.blocked_id = ${sql.ref(userIdColumn)}
  )`;
}

function hasStatusVisibleTo(viewerId: string, alias: string): RawBuilder<boolean> {
  const row = sql.table(alias);
  return sql`(${row}.status = 'visible' OR (${row}.status = 'hidden' AND ${row}.author_id = ${viewerId}))`;
}

function testRowAndParent(testRow: (alias: string) => RawBuilder<boolean>): RawBuilder<boolean> {
  // A scalar subquery, because PostgreSQL may answer an EXISTS under OR by hashing the whole table.
  return sql`${testRow('content')} AND (content.parent_id IS NULL OR (
    SELECT ${testRow('ancestor')} FROM content AS ancestor WHERE ancestor.id = content.parent_id
  ))`;
}

/** The visibility rule: the row of `content` and its parent must each pass by status and blocks. */
export function isVisibleTo(viewerId: string): RawBuilder<boolean> {
  return testRowAndParent(
    (alias) =>
      sql`${hasStatusVisibleTo(viewerId, alias)} AND ${isNotBlockedBy(viewerId, `${alias}.author_id`)}`,
  );
}

/** The visibility rule without blocks, so that a member can block first and report afterwards. */
export function isVisibleByStatusTo(viewerId: string): RawBuilder<boolean> {
  return testRowAndParent((alias) => hasStatusVisibleTo(viewerId, alias));
}

/** Tests that the viewer may reply or react to the row of `content`. Hidden content takes neither. */
export function isOpenTo(viewerId: string): RawBuilder<boolean> {
  return sql`content.status = 'visible' AND ${isNotBlockedBy(viewerId, 'content.author_id')}`;
}

/** Starts every read of content for a member. */
export function selectVisibleContent(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<ContentSchema, 'content' | 'users', ContentRow> {
  return db
    .selectFrom('content')
    .leftJoin('users', 'users.id', 'content.author_id')
    .select(CONTENT_COLUMNS)
    .where(isVisibleTo(viewerId));
}
