import type { Question, QuestionCategory } from '@atobanashi/contract/features/questions';
import { sql, type SelectQueryBuilder } from 'kysely';
import { POST_COLUMNS, toPost, type PostRow } from '../../core/content/rows';
import {
  isNotBlockedBy,
  selectVisibleContent,
  type ContentSchema,
} from '../../core/content/visibility';
import type { Database } from '../../core/database/database';
import { createNotFoundError } from '../../core/http/errors';
import { selectReplies, toReply } from '../replies/queries';

export interface QuestionRow extends PostRow {
  title: string;
  category: QuestionCategory;
  helpful_reply_id: string | null;
}

export type QuestionQuery<Row = QuestionRow> = SelectQueryBuilder<
  ContentSchema,
  'content' | 'users' | 'questions',
  Row
>;

export function selectQuestions(db: Database, viewerId: string): QuestionQuery {
  const helpfulReplyId = sql<string | null>`(
    SELECT answer.id FROM content AS answer
    WHERE answer.id = questions.helpful_reply_id AND ${isNotBlockedBy(viewerId, 'answer.author_id')}
  )`;
  return selectVisibleContent(db, viewerId)
    .innerJoin('questions', 'questions.id', 'content.id')
    .select([...POST_COLUMNS, 'questions.category', helpfulReplyId.as('helpful_reply_id')])
    .select((eb) => eb.ref('content.title').$notNull().as('title'));
}

export function toQuestion(row: QuestionRow): Question {
  return Object.assign(toPost(row), {
    kind: 'question' as const,
    title: row.title,
    category: row.category,
    answerCount: row.reply_count,
    helpfulReplyId: row.helpful_reply_id,
  });
}

export async function getQuestion(db: Database, viewerId: string, id: string): Promise<Question> {
  const row = await selectQuestions(db, viewerId)
    .select('content.body')
    .where('content.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (row.helpful_reply_id === null) return toQuestion(row);
  const replyRow = await selectReplies(db, viewerId)
    .where('content.id', '=', row.helpful_reply_id)
    .executeTakeFirst();
  return { ...toQuestion(row), helpfulReply: replyRow && toReply(replyRow) };
}
