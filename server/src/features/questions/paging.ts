import { ApiError } from '@atobanashi/contract/core/errors';
import { serialIdSchema } from '@atobanashi/contract/core/fields';
import { PAGE_SIZE, type Page } from '@atobanashi/contract/core/paging';
import type { Question } from '@atobanashi/contract/features/questions';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { fetchPage, MAX_BIGINT } from '../../core/database/paging';
import { toQuestion, type QuestionQuery, type QuestionRow } from './queries';

const UNANSWERED_CURSOR_PATTERN = /^(\d{1,18})-([01])-(\d{1,18})$/;
// Bounds the cost of a very old cursor, which sorts by the state this many changes ago instead.
export const MAX_TRACKED_CHANGES = 5000;

interface UnansweredCursor {
  /** The latest row of `question_state_changes` when the first page was read. */
  changeId: string;
  /** With `id`, the sort key of the page's first question. */
  wasUnanswered: boolean;
  id: string;
}

function createCursorError(): ApiError {
  return new ApiError('invalid', 'cursor must be a nextCursor of the same sort', {
    fields: { cursor: 'invalid' },
  });
}

export function fetchNewestPage(query: QuestionQuery, cursor?: string): Promise<Page<Question>> {
  if (!serialIdSchema.isValidSync(cursor)) throw createCursorError();
  return fetchPage(query, {
    orderBy: 'questions.id',
    direction: 'desc',
    cursor,
    toItem: toQuestion,
  });
}

function parseCursor(cursor: string): UnansweredCursor {
  const [, changeId, flag, id] = UNANSWERED_CURSOR_PATTERN.exec(cursor) ?? [];
  if (changeId === undefined || id === undefined) throw createCursorError();
  return { changeId, wasUnanswered: flag === '1', id };
}

async function createInitialCursor(db: Database): Promise<UnansweredCursor> {
  const { changeId } = await db
    .selectFrom('question_state_changes')
    .select(sql<string>`coalesce(max(id), 0)`.as('changeId'))
    .executeTakeFirstOrThrow();
  return { changeId, wasUnanswered: true, id: MAX_BIGINT };
}

function selectFromCursor(
  query: QuestionQuery,
  wasUnanswered: RawBuilder<boolean>,
  cursor: UnansweredCursor,
): QuestionQuery<QuestionRow & { was_unanswered: boolean }> {
  // The bound is inclusive, because the planner estimates `(flag, id) < (false, …)` at zero rows.
  return query
    .select(wasUnanswered.as('was_unanswered'))
    .where(
      sql<boolean>`(${wasUnanswered}, questions.id) <= (${cursor.wasUnanswered}, ${cursor.id})`,
    )
    .orderBy(wasUnanswered, 'desc')
    .orderBy('questions.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
}

/**
 * Lists unanswered questions, then answered ones, each newest first. Every page sorts by the state
 * at the time of the first page, so a question that changes state is neither dropped nor repeated.
 */
export async function fetchUnansweredFirstPage(
  db: Database,
  query: QuestionQuery,
  encodedCursor?: string,
): Promise<Page<Question>> {
  const cursor =
    encodedCursor === undefined ? await createInitialCursor(db) : parseCursor(encodedCursor);
  const hasFlipped = sql<boolean>`questions.id = ANY(ARRAY(SELECT question_id FROM flipped))`;
  const hasNotFlipped = sql<boolean>`questions.id NOT IN (SELECT question_id FROM flipped)`;
  // A subquery hides `changeId` from the planner, which would otherwise plan each call again.
  const { rows } = await sql<QuestionRow & { was_unanswered: boolean }>`
    WITH flipped AS (
      SELECT question_id FROM (
        SELECT question_id FROM question_state_changes WHERE id > (SELECT ${cursor.changeId}::bigint)
        ORDER BY id DESC LIMIT ${sql.lit(MAX_TRACKED_CHANGES)}
      ) AS changes
      GROUP BY question_id HAVING count(*) % 2 = 1
    )
    ${selectFromCursor(query.where(hasNotFlipped), sql`is_unanswered`, cursor)}
    UNION ALL
    ${selectFromCursor(query.where(hasFlipped), sql`NOT is_unanswered`, cursor)}
    ORDER BY was_unanswered DESC, id DESC
  `.execute(db);
  const nextRow = rows[PAGE_SIZE];
  return {
    items: rows.slice(0, PAGE_SIZE).map(toQuestion),
    nextCursor: nextRow
      ? `${cursor.changeId}-${Number(nextRow.was_unanswered)}-${nextRow.id}`
      : null,
  };
}
