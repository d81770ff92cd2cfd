import { object, string, type InferType } from 'yup';
import { contentIdInputSchema, contentSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { definePublicText, serialIdSchema, type TextLimit } from '../core/fields';
import { definePage, pageInputSchema } from '../core/paging';

export const REPLY_PARENT_TYPES = ['experience', 'question'] as const;
export type ReplyParentType = (typeof REPLY_PARENT_TYPES)[number];

export const REPLY_BODY_LIMIT: TextLimit = { min: 1, max: 500, isMultiline: true };

export const replyFormSchema = object({ body: definePublicText(REPLY_BODY_LIMIT).defined() });

export const replySchema = contentSchema.shape({
  kind: string()
    .oneOf(['reply'] as const)
    .required(),
  parentId: serialIdSchema.required(),
  parentType: string().oneOf(REPLY_PARENT_TYPES).required(),
  /** The parent's title or excerpt. Only in the member's own list of replies. */
  parentExcerpt: string(),
  body: string().required(),
});
export type Reply = InferType<typeof replySchema>;

const replyPageSchema = definePage(replySchema);

export const replyEndpoints = {
  listReplies: defineEndpoint({
    method: 'GET',
    path: '/replies',
    summary: 'List the replies to a post, oldest first',
    access: 'member',
    input: pageInputSchema.shape({ parentId: serialIdSchema.required() }),
    response: replyPageSchema,
  }),
  listMyReplies: defineEndpoint({
    method: 'GET',
    path: '/me/replies',
    summary: "List the member's own replies, newest first",
    access: 'member',
    input: pageInputSchema,
    response: replyPageSchema,
  }),
  getReply: defineEndpoint({
    method: 'GET',
    path: '/replies/:id',
    summary: 'Get a reply',
    access: 'member',
    input: contentIdInputSchema,
    response: replySchema,
  }),
  createReply: defineEndpoint({
    method: 'POST',
    path: '/replies',
    summary: 'Reply to a post',
    access: 'activeMember',
    acceptsIdempotencyKey: true,
    input: replyFormSchema.shape({ parentId: serialIdSchema.required() }),
    response: replySchema,
  }),
  deleteReply: defineEndpoint({
    method: 'DELETE',
    path: '/replies/:id',
    summary: "Delete the member's own reply and erase its text",
    access: 'member',
    input: contentIdInputSchema,
  }),
};
