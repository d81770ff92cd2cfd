import { ApiError } from '@atobanashi/contract/core/errors';
import { questionEndpoints as endpoints } from '@atobanashi/contract/features/questions';
import { createPost } from '../../core/content/create-post';
import { hasChanges, lockEditablePost, writePostEdit } from '../../core/content/edit-post';
import { setHelpfulMark } from '../../core/content/helpful-mark';
import { fetchOwnPostsPage } from '../../core/content/own-posts';
import { lockOwnContent } from '../../core/content/ownership';
import { deleteOwnContent } from '../../core/content/status';
import { runTransaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { selectReplies } from '../replies/queries';
import { writeQuestionKeywords } from '../search/similar-questions';
import { fetchNewestPage, fetchUnansweredFirstPage } from './paging';
import { getQuestion, selectQuestions, toQuestion } from './queries';

export function registerQuestionRoutes(context: RouteContext): void {
  const { addRoute, db, throttles } = context;

  addRoute(endpoints.listQuestions, ({ input: { sort, category, cursor }, viewer }) => {
    const questions = selectQuestions(db, viewer.id);
    const query = category ? questions.where('questions.category', '=', category) : questions;
    return sort === 'unanswered'
      ? fetchUnansweredFirstPage(db, query, cursor)
      : fetchNewestPage(query, cursor);
  });

  addRoute(endpoints.listMyQuestions, ({ input, viewer }) =>
    fetchOwnPostsPage(selectQuestions(db, viewer.id), {
      authorId: viewer.id,
      kind: 'question',
      cursor: input.cursor,
      toItem: toQuestion,
    }),
  );

  addRoute(endpoints.getQuestion, ({ input, viewer }) => getQuestion(db, viewer.id, input.id));

  addRoute(endpoints.createQuestion, (call) =>
    runTransaction(context, async (transaction) => {
      const { category, ...text } = call.input;
      const { id, isNew } = await createPost(transaction, call, { kind: 'question', ...text });
      if (isNew) {
        await transaction.db.insertInto('questions').values({ id, category }).execute();
        await writeQuestionKeywords(transaction, id, text.title);
      }
      return getQuestion(transaction.db, call.viewer.id, id);
    }),
  );

  addRoute(endpoints.updateQuestion, async ({ input: { id, ...changes }, viewer }) => {
    await throttles.edits.consumePoint(viewer.id);
    return runTransaction(context, async (transaction) => {
      const post = await lockEditablePost(transaction, {
        id,
        kind: 'question',
        viewerId: viewer.id,
      });
      const current = await getQuestion(transaction.db, viewer.id, id);
      if (!hasChanges(current, changes)) return current;
      const { category, ...text } = changes;
      await writePostEdit(transaction, post, text);
      if (text.title) await writeQuestionKeywords(transaction, id, text.title);
      if (category)
        await transaction.db
          .updateTable('questions')
          .set({ category })
          .where('id', '=', id)
          .execute();
      return getQuestion(transaction.db, viewer.id, id);
    });
  });

  addRoute(endpoints.deleteQuestion, ({ input, viewer }) =>
    deleteOwnContent(context, { id: input.id, kind: 'question', viewerId: viewer.id }),
  );

  addRoute(endpoints.setHelpfulAnswer, async ({ input: { id, replyId }, viewer }) => {
    await throttles.edits.consumePoint(viewer.id);
    return runTransaction(context, async (transaction) => {
      // Removing an answer locks its question too, so it cannot commit between the check and the mark.
      await lockOwnContent(transaction, { id, kind: 'question', viewerId: viewer.id });
      if (replyId !== null) {
        const answer = await selectReplies(transaction.db, viewer.id)
          .select('content.author_id as answerer_id')
          .where('content.id', '=', replyId)
          .where('content.parent_id', '=', id)
          .executeTakeFirstOrThrow(createNotFoundError);
        if (answer.answerer_id === viewer.id)
          throw new ApiError('forbidden', `Reply ${replyId} is the asker's own answer`);
      }
      await setHelpfulMark(transaction, id, replyId);
      return getQuestion(transaction.db, viewer.id, id);
    });
  });
}
