import type { Question } from '@atobanashi/contract/features/questions';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import type { Transaction } from '../../core/database/transaction';
import { selectQuestions, toQuestion } from '../questions/queries';
import { extractKeywords } from './keywords';

const MAX_RESULT_COUNT = 3;
const CANDIDATES_PER_KEYWORD = 200;
const MAX_RANKED_COUNT = 50;

/** Replaces the keywords of a new or edited question. They are deleted with the question. */
export async function writeQuestionKeywords(
  { db }: Transaction,
  id: string,
  title: string,
): Promise<void> {
  await db.deleteFrom('question_keywords').where('question_id', '=', id).execute();
  const rows = extractKeywords(title).map((keyword) => ({ question_id: id, keyword }));
  if (rows.length > 0) await db.insertInto('question_keywords').values(rows).execute();
}

/** Ranks the newest answered questions of each keyword by shared keywords. Rare ones weigh more. */
async function rankCandidateIds(db: Database, keywords: string[]): Promise<string[]> {
  const minSharedCount = keywords.length <= 2 ? 1 : 2;
  const { rows } = await sql<{ id: string }>`
    WITH postings AS MATERIALIZED (
      SELECT typed.keyword, ARRAY(
        SELECT question_id FROM question_keywords
        WHERE keyword = typed.keyword
          AND NOT (SELECT is_unanswered FROM questions WHERE questions.id = question_id)
        ORDER BY question_id DESC LIMIT ${sql.lit(CANDIDATES_PER_KEYWORD)}
      ) AS question_ids
      FROM unnest(${keywords}::text[]) AS typed (keyword)
    )
    SELECT question_id AS id FROM question_keywords JOIN postings USING (keyword)
    WHERE question_id = ANY(ARRAY(SELECT unnest(question_ids) FROM postings))
    GROUP BY question_id HAVING count(*) >= ${minSharedCount}
    ORDER BY sum(1 / ln(2 + cardinality(question_ids))) DESC, question_id DESC
    LIMIT ${sql.lit(MAX_RANKED_COUNT)}
  `.execute(db);
  return rows.map((row) => row.id);
}

export async function findSimilarQuestions(
  db: Database,
  viewerId: string,
  title: string,
): Promise<Question[]> {
  const ids = await rankCandidateIds(db, extractKeywords(title));
  const rows = await selectQuestions(db, viewerId)
    .where(sql<boolean>`content.id = ANY(${ids})`)
    .orderBy(sql`array_position(${ids}::bigint[], content.id)`)
    .limit(sql.lit(MAX_RESULT_COUNT))
    .execute();
  return rows.map(toQuestion);
}
