import { number, object, string, type InferType } from 'yup';
import { contentIdInputSchema, postSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { definePublicText, serialIdSchema, type TextLimit } from '../core/fields';
import { definePage, pageInputSchema } from '../core/paging';
import { replySchema } from './replies';

export const QUESTION_CATEGORIES = ['approach', 'messaging', 'apps', 'safety', 'other'] as const;
export type QuestionCategory = (typeof QUESTION_CATEGORIES)[number];

export const QUESTION_SORTS = ['newest', 'unanswered'] as const;

export const QUESTION_TITLE_LIMIT: TextLimit = { min: 5, max: 80 };
export const QUESTION_BODY_LIMIT: TextLimit = { min: 0, max: 1000, isMultiline: true };

const categorySchema = string().oneOf(QUESTION_CATEGORIES);
const bodySchema = definePublicText(QUESTION_BODY_LIMIT);

export const questionInputSchema = object({
  title: definePublicText(QUESTION_TITLE_LIMIT).defined(),
  body: bodySchema.defined(),
  category: categorySchema.required(),
});
export type QuestionInput = InferType<typeof questionInputSchema>;

export const questionSchema = postSchema.shape({
  kind: string()
    .oneOf(['question'] as const)
    .required(),
  title: string().required(),
  category: categorySchema.required(),
  /** Equals `replyCount`. */
  answerCount: number().integer().required(),
  /** Null also for a viewer who blocks the author of that answer. */
  helpfulReplyId: serialIdSchema.nullable().defined(),
  /** The answer itself, which may lie on any page of the thread. Absent in lists. */
  helpfulReply: replySchema.optional().default(undefined),
});
export type Question = InferType<typeof questionSchema>;

const questionPageSchema = definePage(questionSchema);

export const questionEndpoints = {
  listQuestions: defineEndpoint({
    method: 'GET',
    path: '/questions',
    summary: 'List questions, newest first or unanswered first',
    access: 'member',
    input: object({
      sort: string().oneOf(QUESTION_SORTS),
      category: categorySchema,
      /** Valid only with the `sort` that returned it. */
      cursor: string(),
    }),
    response: questionPageSchema,
  }),
  listMyQuestions: defineEndpoint({
    method: 'GET',
    path: '/me/questions',
    summary: "List the member's own questions, newest first",
    access: 'member',
    input: pageInputSchema,
    response: questionPageSchema,
  }),
  createQuestion: defineEndpoint({
    method: 'POST',
    path: '/questions',
    summary: 'Ask a question',
    access: 'activeMember',
    acceptsIdempotencyKey: true,
    input: questionInputSchema.shape({ body: bodySchema.default('') }),
    response: questionSchema,
  }),
  getQuestion: defineEndpoint({
    method: 'GET',
    path: '/questions/:id',
    summary: 'Get a question with its body and its helpful answer',
    access: 'member',
    input: contentIdInputSchema,
    response: questionSchema,
  }),
  updateQuestion: defineEndpoint({
    method: 'PATCH',
    path: '/questions/:id',
    summary: "Edit the member's own question within 24 hours of asking",
    access: 'activeMember',
    input: contentIdInputSchema.concat(questionInputSchema.partial()),
    response: questionSchema,
  }),
  deleteQuestion: defineEndpoint({
    method: 'DELETE',
    path: '/questions/:id',
    summary: "Delete the member's own question and erase its text",
    access: 'member',
    input: contentIdInputSchema,
  }),
  setHelpfulAnswer: defineEndpoint({
    method: 'PUT',
    path: '/questions/:id/helpful',
    summary: "Mark one answer to the member's own question as helpful, or clear the mark with null",
    access: 'activeMember',
    input: contentIdInputSchema.shape({ replyId: serialIdSchema.nullable().defined() }),
    response: questionSchema,
  }),
};
