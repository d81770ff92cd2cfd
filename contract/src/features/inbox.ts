import { boolean, number, object, string, type InferType } from 'yup';
import { authorSchema, CONTENT_KINDS } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { LOCALES, serialIdSchema, timestampSchema } from '../core/fields';
import { definePage, pageInputSchema } from '../core/paging';
import { reportReasonSchema } from '../core/report-reasons';

/** Counting stops here, so that the badge costs the same for any backlog. */
export const MAX_UNREAD_COUNT = 100;
/** The Android notification channel that the app creates and the server addresses. */
export const PUSH_CHANNEL_ID = 'inbox';

const INBOX_KINDS = [
  'reply',
  'answer',
  'helpful',
  'reaction',
  'autoHidden',
  'hidden',
  'restored',
  'suspended',
  'unsuspended',
  'nicknameReset',
  'avatarReset',
  'reportReviewed',
] as const;
export type InboxKind = (typeof INBOX_KINDS)[number];

const inboxEntrySchema = object({
  id: serialIdSchema.required(),
  kind: string().oneOf(INBOX_KINDS).required(),
  createdAt: timestampSchema.required(),
  isUnread: boolean().required(),
  /** Empty for an entry that concerns no content. */
  excerpt: string().defined(),
  /** The post that the entry opens. */
  postId: serialIdSchema,
  postKind: string().oneOf(CONTENT_KINDS),
  /** Set if the entry concerns a reply to that post. */
  replyId: serialIdSchema,
  /** Who replied or answered. Null for a deleted user, and for every other kind. */
  author: authorSchema.nullable().defined(),
  /** Other members' reactions to the post. Only for the kind `reaction`. */
  reactionCount: number().integer(),
  /** The rule at issue in a moderation outcome. */
  reason: reportReasonSchema,
});
export type InboxEntry = InferType<typeof inboxEntrySchema>;

const unreadCountSchema = object({ unreadCount: number().integer().required() });

const pushDeviceSchema = object({
  token: string()
    .matches(/^Expo(nent)?PushToken\[[^\s[\]]{1,200}\]$/)
    .required(),
  locale: string().oneOf(LOCALES).required(),
});
export type PushDeviceInput = InferType<typeof pushDeviceSchema>;

export const inboxEndpoints = {
  listInbox: defineEndpoint({
    method: 'GET',
    path: '/inbox',
    summary: "List the member's inbox, newest first",
    access: 'member',
    input: pageInputSchema,
    response: definePage(inboxEntrySchema),
  }),
  countUnread: defineEndpoint({
    method: 'GET',
    path: '/inbox/unread',
    summary: `Count the unread entries, up to ${MAX_UNREAD_COUNT}`,
    access: 'member',
    response: unreadCountSchema,
  }),
  markInboxRead: defineEndpoint({
    method: 'PUT',
    path: '/inbox/read',
    summary: 'Mark the entry lastReadId and all older entries as read',
    access: 'member',
    input: object({ lastReadId: serialIdSchema.required() }),
    response: unreadCountSchema,
  }),
  registerPushDevice: defineEndpoint({
    method: 'PUT',
    path: '/me/push-device',
    summary: 'Send push notifications to an Expo push token until this session ends',
    access: 'member',
    input: pushDeviceSchema,
  }),
  unregisterPushDevice: defineEndpoint({
    method: 'DELETE',
    path: '/me/push-device',
    summary: "Delete this session's push token",
    access: 'member',
  }),
};
