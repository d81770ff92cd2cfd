import type { Transaction } from '../database/transaction';
import { replaceHelpfulEntry } from '../inbox';
import { notifyContentChanged } from './events';
import type { LockedContent } from './ownership';

/** Moves or clears the mark of a question whose row of `content` the transaction has locked. */
export async function setHelpfulMark(
  transaction: Transaction,
  questionId: string,
  replyId: string | null,
): Promise<void> {
  const { numUpdatedRows } = await transaction.db
    .updateTable('questions')
    .set({ helpful_reply_id: replyId })
    .where('id', '=', questionId)
    .where('helpful_reply_id', 'is distinct from', replyId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  await replaceHelpfulEntry(transaction, questionId, replyId);
  const question = await transaction.db
    .updateTable('content')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', questionId)
    .returning(['id', 'version', 'author_id', 'status'])
    .executeTakeFirstOrThrow();
  if (question.status === 'visible') notifyContentChanged(transaction, 'contentChanged', question);
}

/** Clears the mark of the reply's parent if the reply has it. */
export async function clearHelpfulMark(
  transaction: Transaction,
  reply: LockedContent,
): Promise<void> {
  const question = await transaction.db
    .selectFrom('questions')
    .select('id')
    .where('id', '=', reply.parent_id)
    .where('helpful_reply_id', '=', reply.id)
    .executeTakeFirst();
  if (question) await setHelpfulMark(transaction, question.id, null);
}
