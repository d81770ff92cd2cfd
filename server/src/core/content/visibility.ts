import { sql, type Nullable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Operand } from '../database/compiled-query';
import type { Database } from '../database/database';
import type { DB } from '../database/schema.generated';
import { CONTENT_COLUMNS, type ContentRow } from './rows';

/** The schema of a query that left-joins the author. */
export type ContentSchema = {
  [Table in keyof DB]: Table extends 'users' ? Nullable<DB[Table]> : DB[Table];
};

/** Tests that the viewer does not block the user whose id is in `userIdColumn`. */
export function isNotBlockedBy(
  viewerId: Operand<string>,
  userIdColumn: string,
): RawBuilder<boolean> {
  // OFFSET 0 forces one index lookup for each row. An anti-join would compare each row with all of
  // the viewer's blocks.
  return sql`NOT EXISTS (
    SELECT FROM blocks WHERE blocks.blocker_id = ${viewerId} AND blocks.blocked_id = ${sql.ref(userIdColumn)}
    OFFSET 0
  )`;
}

function hasStatusVisibleTo(viewerId: Operand<string>, alias: string): RawBuilder<boolean> {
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
export function isVisibleTo(viewerId: Operand<string>): RawBuilder<boolean> {
  return testRowAndParent(
    (alias) =>
      sql`${hasStatusVisibleTo(viewerId, alias)} AND ${isNotBlockedBy(viewerId, `${alias}.author_id`)}`,
  );
}

/** The visibility rule without blocks, so that a member can block first and report afterwards. */
export function isVisibleByStatusTo(viewerId: Operand<string>): RawBuilder<boolean> {
  return testRowAndParent((alias) => hasStatusVisibleTo(viewerId, alias));
}

/** Tests that the viewer may reply or react to the row of `content`. Hidden content takes neither. */
export function isOpenTo(viewerId: Operand<string>): RawBuilder<boolean> {
  return sql`content.status = 'visible' AND ${isNotBlockedBy(viewerId, 'content.author_id')}`;
}

/** Starts a read for a moderator. It ignores status and blocks. */
export function selectAllContent(
  db: Database,
): SelectQueryBuilder<ContentSchema, 'content' | 'users', ContentRow> {
  return db
    .selectFrom('content')
    .leftJoin('users', 'users.id', 'content.author_id')
    .select(CONTENT_COLUMNS);
}

/** Starts every read of content for a member. */
export function selectVisibleContent(
  db: Database,
  viewerId: Operand<string>,
): SelectQueryBuilder<ContentSchema, 'content' | 'users', ContentRow> {
  return selectAllContent(db).where(isVisibleTo(viewerId));
}
