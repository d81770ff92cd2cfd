import { array, boolean, number, object, string, type InferType } from 'yup';
import { authorSchema, CONTENT_KINDS, contentSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { serialIdSchema, timestampSchema, uuidSchema } from '../core/fields';
import { definePage, pageInputSchema } from '../core/paging';
import { reportReasonSchema } from '../core/report-reasons';
import { TARGET_TYPES, targetKeySchema } from './reports';

export const MAX_BULK_TARGETS = 50;
/** The badge counts no further, so that its cost does not grow with the queue. */
export const MAX_QUEUE_COUNT = 999;

const MODERATION_ACTIONS = [
  'dismiss',
  'hide',
  'restore',
  'suspend',
  'unsuspend',
  'resetNickname',
  'resetAvatar',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export const LOG_ACTIONS = [
  ...MODERATION_ACTIONS,
  'autoHide',
  'dismissReporter',
  'grantModerator',
  'revokeModerator',
  'create',
  'edit',
  'delete',
  'publish',
  'unpublish',
  'reorder',
  'feature',
  'unfeature',
] as const;
export type LogAction = (typeof LOG_ACTIONS)[number];

const LOG_TARGET_TYPES = [...TARGET_TYPES, 'news', 'talkGenre', 'talkTopic'] as const;
export type LogTargetType = (typeof LOG_TARGET_TYPES)[number];

const countSchema = number().integer().required();
const optionalUserSchema = authorSchema.nullable().defined();

/** Content as a moderator sees it, whatever its status and whoever blocks its author. */
const reviewedContentSchema = contentSchema.shape({
  kind: string().oneOf(CONTENT_KINDS).required(),
  /** All that the author typed, one field a line. Empty once deleted. */
  text: string().defined(),
});
export type ReviewedContent = InferType<typeof reviewedContentSchema>;

const targetSchema = targetKeySchema.shape({
  /** Null if the target is a user. */
  content: reviewedContentSchema.nullable().defined(),
  /** The reported user, or the content's author. Null for a deleted user. */
  user: optionalUserSchema,
  isUserSuspended: boolean().required(),
  isAutoHidden: boolean().required(),
});
export type ModerationTarget = InferType<typeof targetSchema>;

const queueItemSchema = targetSchema.shape({
  id: serialIdSchema.required(),
  openedAt: timestampSchema.required(),
  /** The title or excerpt of the post that a reply or comment belongs to. */
  parentExcerpt: string().nullable().defined(),
  reportCount: countSchema,
  /** Members' open reports, most frequent reason first. */
  reasons: array(object({ reason: reportReasonSchema.required(), count: countSchema })).required(),
  /** What the think-twice classifier found. These are not reports. */
  flaggedReasons: array(reportReasonSchema.required()).required(),
  /** The first three notes. Empty if the target is the viewer or their content. */
  notes: array(string().required()).required(),
  /** The earliest reported copy that differs from the current text or nickname. */
  reportedText: string().nullable().defined(),
});
export type QueueItem = InferType<typeof queueItemSchema>;

const targetDetailSchema = targetSchema.shape({
  isQueued: boolean().required(),
  /** The post, then the replies nearest to the target. For a user, their latest content. */
  thread: array(reviewedContentSchema).required(),
});
export type TargetDetail = InferType<typeof targetDetailSchema>;

const reportSchema = object({
  id: serialIdSchema.required(),
  reason: reportReasonSchema.required(),
  note: string().nullable().defined(),
  reportedText: string().nullable().defined(),
  status: string()
    .oneOf(['open', 'dismissed', 'actioned'] as const)
    .required(),
  createdAt: timestampSchema.required(),
  /** True for a flag of the think-twice classifier. */
  isAutomaticFlag: boolean().required(),
  /** Null for a flag. Also null, as `note` is, if the report is about the viewer or their content. */
  reporter: object({
    id: uuidSchema.required(),
    profile: optionalUserSchema,
    openCount: countSchema,
    actionedCount: countSchema,
    dismissedCount: countSchema,
  })
    .nullable()
    .defined(),
});
export type Report = InferType<typeof reportSchema>;

const logEntrySchema = object({
  id: serialIdSchema.required(),
  action: string().oneOf(LOG_ACTIONS).required(),
  targetType: string().oneOf(LOG_TARGET_TYPES).required(),
  targetId: string().nullable().defined(),
  reason: reportReasonSchema.nullable().defined(),
  createdAt: timestampSchema.required(),
  /** True for an automatic hide and for the server command. */
  isBySystem: boolean().required(),
  moderator: optionalUserSchema,
  affectedUser: optionalUserSchema,
  /** The content's current title or excerpt. */
  excerpt: string().nullable().defined(),
});
export type LogEntry = InferType<typeof logEntrySchema>;

const decisionSchema = object({
  action: string().oneOf(MODERATION_ACTIONS).required(),
  /** The rule that the author is told. Defaults to the most reported one. */
  reason: reportReasonSchema,
});
export type Decision = InferType<typeof decisionSchema>;

export const moderationEndpoints = {
  listQueue: defineEndpoint({
    method: 'GET',
    path: '/moderation/queue',
    summary: 'List the targets to review: hidden and personal-info ones first, then the oldest',
    access: 'moderator',
    input: pageInputSchema,
    response: definePage(queueItemSchema),
  }),
  countQueue: defineEndpoint({
    method: 'GET',
    path: '/moderation/queue/count',
    summary: `Count the targets to review, up to ${MAX_QUEUE_COUNT}`,
    access: 'moderator',
    response: object({ count: countSchema }),
  }),
  getTarget: defineEndpoint({
    method: 'GET',
    path: '/moderation/targets/:targetType/:targetId',
    summary: 'Get a target and the thread around it',
    access: 'moderator',
    input: targetKeySchema,
    response: targetDetailSchema,
  }),
  listReports: defineEndpoint({
    method: 'GET',
    path: '/moderation/targets/:targetType/:targetId/reports',
    summary: "List a target's reports with each reporter's record, newest first",
    access: 'moderator',
    input: targetKeySchema.concat(pageInputSchema),
    response: definePage(reportSchema),
  }),
  applyAction: defineEndpoint({
    method: 'POST',
    path: '/moderation/actions',
    summary: 'Act on one target',
    access: 'moderator',
    isIdempotent: true,
    input: targetKeySchema.concat(decisionSchema),
  }),
  applyBulkAction: defineEndpoint({
    method: 'POST',
    path: '/moderation/bulk-actions',
    summary: 'Act on several targets, and skip those to which the action cannot apply',
    access: 'moderator',
    isIdempotent: true,
    input: decisionSchema.shape({
      targets: array(targetKeySchema).min(1).max(MAX_BULK_TARGETS).required(),
    }),
    response: object({ skippedCount: countSchema }),
  }),
  dismissReporter: defineEndpoint({
    method: 'POST',
    path: '/moderation/reporters/:userId/dismiss',
    summary: 'Dismiss every open report that one member has filed',
    access: 'moderator',
    isIdempotent: true,
    input: object({ userId: uuidSchema.required() }),
  }),
  listLog: defineEndpoint({
    method: 'GET',
    path: '/moderation/log',
    summary: 'List moderation actions, newest first',
    access: 'moderator',
    input: pageInputSchema.shape({ action: string().oneOf(LOG_ACTIONS) }),
    response: definePage(logEntrySchema),
  }),
};
